import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { useBottomInset } from '@/components/useBottomInset';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useCardEditor, useEditorPath } from '../card/CardContext';
import { useFieldNavigation } from './useFieldNavigation';

function Toolbar({ path }: { path: FieldPath }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stepToPath } = useCardEditor();
  const { previousPath, nextPath, confirmAndMoveTo } = useFieldNavigation(path);

  return (
    <View role="toolbar" style={styles.toolbar}>
      <Button
        label={t('result.editor.previous')}
        icon="navArrowUp"
        variant="plain"
        size="chip"
        disabled={!previousPath}
        onPress={() => stepToPath(previousPath)}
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
        onPress={() => confirmAndMoveTo(null)}
        style={styles.doneButton}
      />
    </View>
  );
}

/** Previous, Next and Done, shown while a value is edited in the card. */
export function EditorToolbar(): ReactNode {
  const path = useEditorPath();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      {path && <Toolbar path={path} />}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  doneButton: { marginLeft: 'auto', paddingHorizontal: spacing.lg },
}));
