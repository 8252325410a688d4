import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { ValueRow, type ValueRowProps } from '@/components/ValueRow';
import type { FieldPath } from '@/domain/fields/fieldPath';
import type { IconName } from '@/theme/icons';
import { useCardEditor, useCardTone } from '../card/CardContext';
import { FIELD_ICONS } from './fieldIcons';
import { useFieldDisplay } from './useFieldDisplay';

type EditIndicatorProps = { isGuess: boolean; icon?: IconName };

/** The right end of a row: the Check tag on a guess, and otherwise a pencil. */
export function EditIndicator({ isGuess, icon = 'editPencil' }: EditIndicatorProps): ReactNode {
  const { t } = useTranslation();
  return isGuess ? (
    <Tag icon="warningCircle" label={t('result.check')} variant="warning" />
  ) : (
    <Icon name={icon} size={18} color="textSecondary" />
  );
}

type FieldRowProps = Partial<ValueRowProps> & { path: FieldPath; indicatorIcon?: IconName };

/** Shows the value at `path`. Pressing it makes that value the active one. */
export function FieldRow({ path, indicatorIcon, ...overrides }: FieldRowProps): ReactNode {
  const tone = useCardTone();
  const { setActivePath } = useCardEditor();
  const { isGuess, ...display } = useFieldDisplay(path);
  return (
    <ValueRow
      {...display}
      icon={FIELD_ICONS[path.fieldId]}
      iconColor={tone}
      accessory={<EditIndicator isGuess={isGuess} icon={indicatorIcon} />}
      onPress={() => setActivePath(path)}
      {...overrides}
    />
  );
}
