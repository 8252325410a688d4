import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FormInput } from '@/components/form/FormInput';
import { FormScreen } from '@/components/form/FormScreen';
import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import type { Note } from '@/domain/note';
import type { StackScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { useNote } from '@/state/useNote';
import { updateNote } from '@/storage/notes';
import { spacing } from '@/theme/metrics';
import { getBodyVariant } from '@/theme/typography';

const MIN_BODY_HEIGHT = 220;

export function EditNoteScreen({ route, navigation }: StackScreenProps<'EditNote'>): ReactNode {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const { noteId } = route.params;
  const note = useNote(noteId);
  if (!note) return <MissingEntryScreen isDeleted={note === null} />;

  async function saveText({ title, body }: Pick<Note, 'title' | 'body'>): Promise<void> {
    if (title === note?.title && body === note.body) return;
    await updateNote(database, noteId, {
      title: title.trim(),
      body,
      updatedAt: services.clock.getNow(),
    });
  }

  return (
    <FormScreen
      title={t('notes.editor.heading')}
      draftTarget={{ form: 'note', entryId: noteId }}
      values={{ title: note.title, body: note.body }}
      saveValues={saveText}
      onSaved={() => navigation.goBack()}
    >
      <FormInput
        name="title"
        label={t('notes.editor.title')}
        placeholder={t('notes.untitled')}
        variant="section"
      />
      <FormInput
        name="body"
        label={t('notes.editor.body')}
        variant={getBodyVariant(note.body)}
        allowsLineBreaks
        style={styles.body}
      />
      <AppText variant="meta" color="textTertiary" style={styles.hint}>
        {t('notes.editor.hint')}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: MIN_BODY_HEIGHT, verticalAlign: 'top' },
  hint: { paddingHorizontal: spacing.xs },
});
