import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackButton,
  CancelButton,
  HeaderBar,
  HeaderTitle,
  StackHeader,
} from '@/components/ScreenHeader';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { FieldId } from '@/domain/fields/descriptors';
import { spacing } from '@/theme/metrics';
import { ShareButton } from '../actions/ShareButton';
import { useFieldName } from '../fields/useFieldDisplay';
import { useCardEditor, useEditorPath } from './CardContext';
import { MoreButton } from './MoreButton';

function EditorHeader({ fieldId }: { fieldId: FieldId }): ReactNode {
  const { t } = useTranslation();
  const { cancelEditing } = useCardEditor();
  const field = useFieldName({ fieldId }).toLowerCase();
  const hasLargeText = useHasLargeText();

  return (
    <StackHeader
      left={<CancelButton onPress={cancelEditing} pillStyle={styles.cancelButton} />}
      center={
        <HeaderTitle style={!hasLargeText && styles.title}>
          {t('result.editor.title', { field })}
        </HeaderTitle>
      }
      right={<MoreButton />}
    />
  );
}

export function CardHeader({ kindChip }: { kindChip: ReactNode }): ReactNode {
  const editorPath = useEditorPath();
  if (editorPath) return <EditorHeader fieldId={editorPath.fieldId} />;
  return (
    <HeaderBar>
      <BackButton />
      <View style={styles.chipSlot}>{kindChip}</View>
      <ShareButton />
      <MoreButton />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  chipSlot: { flex: 1, flexDirection: 'row' },
  cancelButton: { paddingHorizontal: spacing.lg },
  title: { maxWidth: '46%' },
});
