import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { TintPressable } from '@/components/TintView';
import { showToast } from '@/components/toast/toastStore';
import type { RowAction } from '@/domain/fields/descriptors';
import type { FieldPath } from '@/domain/fields/fieldPath';
import type { RowCommand } from '@/domain/fields/rowCommand';
import { useServices } from '@/services/ServicesContext';
import type { IconName } from '@/theme/icons';
import { getHitSlop, iconSizes, radii, sizes } from '@/theme/metrics';
import { useCardTone } from '../card/CardContext';
import { useFieldName } from './useFieldDisplay';
import { useCopyValue } from './useRowGestures';

const ROW_ACTION_ICONS: Record<RowAction, IconName> = {
  call: 'phoneSolid',
  email: 'mailSolid',
  website: 'arrowUpRight',
  directions: 'sendDiagonalSolid',
  copy: 'copy',
};

type RowButtonProps = { path: FieldPath; command: RowCommand; value: string };

/** The round button that acts on a row's value. */
export function RowButton({ path, command: { action, target }, value }: RowButtonProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const tone = useCardTone();
  const field = useFieldName(path).toLowerCase();
  const copyValue = useCopyValue(path);

  const { mutate: runCommand } = useMutation({
    mutationFn() {
      if (action === 'copy') return copyValue(target);
      return action === 'directions' ? links.openDirections(target) : links.openUrl(target);
    },
    onError: () => showToast({ type: 'error', message: t(`result.rowActions.${action}.failed`) }),
  });

  return (
    <TintPressable
      tone={tone}
      aria-label={t(`result.rowActions.${action}.label`, { value, field })}
      hitSlop={getHitSlop(sizes.rowButton)}
      onPress={() => runCommand()}
      style={styles.button}
    >
      <Icon name={ROW_ACTION_ICONS[action]} size={iconSizes.pill} color={tone} />
    </TintPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.rowButton,
    height: sizes.rowButton,
    borderRadius: radii.full,
  },
});
