import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { acceptProposedTime } from '@/domain/fields/pickerValue';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useActivePath, useCardEditor } from '../card/CardContext';
import { useFieldNavigation } from './useFieldNavigation';

function Toolbar({ path }: { path: FieldPath }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const { setActivePath, saveChanges } = useCardEditor();
  const { isFocusable, previousPath, nextPath, confirmAndMoveTo } = useFieldNavigation(path);
  if (!isFocusable) return null;

  function finishEditing(): void {
    saveChanges((capture) => acceptProposedTime(capture, path, clock.getNow()));
    confirmAndMoveTo(null);
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      <Button
        label={t('result.editor.previous')}
        icon="navArrowUp"
        variant="plain"
        size="chip"
        disabled={!previousPath}
        onPress={() => setActivePath(previousPath)}
      />
      <Button
        label={t('result.editor.next')}
        icon="navArrowDown"
        variant="plain"
        size="chip"
        disabled={!nextPath}
        onPress={() => confirmAndMoveTo(nextPath)}
      />
      <Button
        label={t('common.done')}
        size="chip"
        onPress={finishEditing}
        style={styles.doneButton}
      />
    </View>
  );
}

/** Previous, Next and Done, shown while a value is edited in the card. */
export function EditorToolbar(): ReactNode {
  const activePath = useActivePath((path) => path);
  return activePath && <Toolbar path={activePath} />;
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: spacing.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  doneButton: { marginLeft: 'auto', paddingHorizontal: 18 },
}));
