import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { Tag } from '@/components/Tag';
import { showToast } from '@/components/toast/toastStore';
import { type Capture, getPhoneText } from '@/domain/capture';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { spacing } from '@/theme/metrics';
import { savePhoneText } from '@/workflows/actions/savePhoneText';
import { HeaderChip } from '../card/KindChip';
import { MoreButton } from '../card/MoreButton';
import { SubjectPanel } from '../panels/SubjectPanel';
import { PhoneText } from './PhoneText';
import { ResumeButton } from './RecoveryControls';

function SavedHeader({ text, onFillIn }: { text: string; onFillIn: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useRuntime().services;
  const { mutate: shareText } = useMutation({
    mutationFn: () => sharing.shareText({ title: t('pending.saved.kind'), text }),
    onError: () => showToast({ type: 'error', message: t('actions.share.failed') }),
  });
  return (
    <HeaderBar>
      <BackButton />
      <View style={styles.chipSlot}>
        <HeaderChip
          icon="mediaImage"
          tone="neutral"
          label={t('pending.saved.kind')}
          onPress={onFillIn}
        />
      </View>
      {text !== '' && (
        <IconButton icon="shareIos" label={t('common.share')} onPress={() => shareText()} />
      )}
      <MoreButton />
    </HeaderBar>
  );
}

function NotePill({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'actions.saveNote' });
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const noteId = capture.completedActions.saveNote?.targetId;
  const { mutate: saveNote, isPending } = useMutation({
    mutationFn: () => savePhoneText(runtime, capture.id),
    onSuccess(outcome) {
      if (outcome.status === 'written') showToast({ type: 'success', message: outcome.message });
    },
    onError: () => showToast({ type: 'error', message: t('failed') }),
  });
  return (
    <Pill
      icon={noteId ? 'check' : 'notes'}
      label={t(noteId ? 'done' : 'available')}
      isBusy={isPending}
      onPress={() => (noteId ? navigation.navigate('Note', { noteId }) : saveNote())}
      style={styles.pill}
    />
  );
}

type SavedResultProps = {
  capture: Capture;
  reason: 'connection' | 'unreachable' | 'busy';
  onFillIn: () => void;
};

/** A capture that waits for the server, with what the phone can do for it meanwhile. */
export function SavedResult({ capture, reason, onFillIn }: SavedResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const text = getPhoneText(capture);
  const isOffline = reason === 'connection';

  const footer = (
    <DoubleTapGuard style={styles.footer}>
      <Button icon="editPencil" label={t('pending.saved.fillIn')} onPress={onFillIn} />
      <View style={styles.pills}>
        {text !== '' && <NotePill capture={capture} />}
        <Pill
          icon="camera"
          label={t('actions.nextPhoto')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Capture' })}
          style={styles.pill}
        />
      </View>
    </DoubleTapGuard>
  );
  return (
    <Screen header={<SavedHeader text={text} onFillIn={onFillIn} />} footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        <SubjectPanel />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="title">
              {t('pending.saved.title')}
            </AppText>
            {!isOffline && (
              <ResumeButton
                captureId={capture.id}
                variant="surface"
                size="chip"
                icon="refreshDouble"
                label={t('common.retry')}
              />
            )}
          </View>
          <View aria-live="polite" style={styles.status}>
            <Tag
              variant="warning"
              icon={isOffline ? 'wifiOff' : 'clock'}
              label={t(`pending.${reason}.title`)}
            />
          </View>
          <AppText variant="small" color="textSecondary">
            {t(`pending.${reason}.message`)}
          </AppText>
        </View>
        <PhoneText text={text} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipSlot: { flex: 1, flexDirection: 'row' },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  status: { flexDirection: 'row' },
  footer: { gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
