import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { BackButton, HeaderBar, StackHeader } from '@/components/ScreenHeader';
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
  const cancelProps = { label: t('common.cancel'), onPress: cancelEditing };
  return (
    <StackHeader
      left={
        hasLargeText ? (
          <IconButton icon="xmark" {...cancelProps} />
        ) : (
          <Pill {...cancelProps} style={styles.cancelButton} />
        )
      }
      center={
        <AppText
          role="heading"
          variant="section"
          align="center"
          style={!hasLargeText && styles.title}
        >
          {t('result.editor.title', { field })}
        </AppText>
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
