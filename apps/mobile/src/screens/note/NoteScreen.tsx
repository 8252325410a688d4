import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/DeleteButton';
import { Icon } from '@/components/Icon';
import { Markdown } from '@/components/Markdown';
import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { TintView } from '@/components/TintView';
import { useShareNote } from '@/components/toast/useShareNote';
import { toLocalDateTime } from '@/domain/localTime';
import { formatDateTime } from '@/i18n/formatters';
import { type StackScreenProps, useStackNavigation } from '@/navigation/routes';
import { useNote } from '@/state/useNote';
import { iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { NotePhoto } from './NotePhoto';
import { SourceCaptureCard } from './SourceCaptureCard';

function NoteHeader({ noteId }: { noteId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <StackHeader
      center={
        <TintView tone="amber" style={styles.chip}>
          <Icon name="notes" size={iconSizes.pill} color="amber" />
          <AppText variant="chip" color="amber">
            {t('notes.note')}
          </AppText>
        </TintView>
      }
      right={<DeleteButton type="note" id={noteId} />}
    />
  );
}

function NoteActions({ noteId }: { noteId: string }): ReactNode {
  const { t } = useTranslation();
  const shareNote = useShareNote();
  const navigation = useStackNavigation();

  return (
    <View style={styles.actions}>
      <Button
        icon="editPencil"
        label={t('notes.edit')}
        variant="outline"
        onPress={() => navigation.navigate('EditNote', { noteId })}
        style={styles.action}
      />
      <Button
        icon="shareIos"
        label={t('common.share')}
        onPress={() => shareNote(noteId)}
        style={styles.action}
      />
    </View>
  );
}

export function NoteScreen({ route }: StackScreenProps<'Note'>): ReactNode {
  const { t } = useTranslation();
  const { noteId } = route.params;
  const note = useNote(noteId);
  if (!note) return <MissingEntryScreen isDeleted={note === null} />;

  return (
    <Screen header={<NoteHeader noteId={noteId} />} footer={<NoteActions noteId={noteId} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.titles}>
          <AppText role="heading" variant="screenTitle">
            {note.title || t('notes.untitled')}
          </AppText>
          <AppText variant="meta" color="textTertiary">
            {t('notes.edited', { time: formatDateTime(toLocalDateTime(note.updatedAt)) })}
          </AppText>
        </View>
        {note.captureId !== null && <SourceCaptureCard captureId={note.captureId} />}
        {note.imagePath !== null && <NotePhoto imagePath={note.imagePath} />}
        {note.body.trim() === '' ? (
          <AppText color="textTertiary">{t('notes.emptyBody')}</AppText>
        ) : (
          <Markdown text={note.body} color="textSecondary" />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.controlPadding,
    borderRadius: radii.full,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  titles: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
