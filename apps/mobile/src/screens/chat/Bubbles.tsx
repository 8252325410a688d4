import { memo, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EnterView } from '@/components/EnterView';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Spinner } from '@/components/ProgressRing';
import type { Question } from '@/domain/chatMessage';
import { getErrorMessage } from '@/i18n/apiErrorText';
import { DISABLED_OPACITY, iconSizes, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AnswerContent, type AnswerProps } from './AnswerContent';

const SENDER_CORNER_RADIUS = 8;
const LIVE_TEXT_MAX_HEIGHT = 96;

function VoiceLabel({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name="voice" size={iconSizes.pill} color="toastAction" />
      <AppText variant="tab" color="toastAction">
        {label}
      </AppText>
    </View>
  );
}

type LiveTranscriptBubbleProps = { text: string; isCancelling: boolean };

/** The question while it is being spoken. A long one shows its last lines. */
export function LiveTranscriptBubble({ text, isCancelling }: LiveTranscriptBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.user, styles.live, isCancelling && styles.cancelling]}>
      <VoiceLabel label={t('chat.listening')} />
      <View style={styles.liveText}>
        <AppText color="onPrimary" style={styles.unshrinkable}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

export function QuestionBubble({ text, isSpoken }: Question): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <EnterView accessible style={[styles.bubble, styles.user]}>
      {isSpoken && <VoiceLabel label={t('chat.youSaid')} />}
      <AppText color="onPrimary">{text}</AppText>
    </EnterView>
  );
}

export const AnswerBubble = memo(function AnswerBubble(props: AnswerProps): ReactNode {
  const styles = useStyles();
  return (
    <EnterView style={[styles.bubble, styles.assistant]}>
      <AnswerContent {...props} />
    </EnterView>
  );
});

/** Takes the position of the transcript or the answer until it arrives. */
export function PendingBubble({ step }: { step: 'transcribing' | 'answering' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const role = step === 'transcribing' ? 'user' : 'assistant';
  return (
    <EnterView accessible aria-live="polite" style={[styles.bubble, styles[role], styles.row]}>
      <Spinner size={iconSizes.small} color={role === 'user' ? 'toastAction' : 'accentText'} />
      <AppText color={role === 'user' ? 'onPrimary' : 'textSecondary'}>{t(`chat.${step}`)}</AppText>
    </EnterView>
  );
}

type ErrorBubbleProps = { error: Error | null; onRetry: () => void };

export function ErrorBubble({ error, onRetry }: ErrorBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('chat.answerFailedTitle');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <EnterView style={[styles.bubble, styles.assistant, styles.error]}>
      <View accessible role="alert">
        <View style={styles.row}>
          <Icon name="warningCircle" size={iconSizes.pill} color="errorText" />
          <AppText variant="bodyStrong" color="errorText">
            {title}
          </AppText>
        </View>
        <AppText variant="small" style={styles.errorMessage}>
          {getErrorMessage(error, t('chat.answerFailedMessage'))}
        </AppText>
      </View>
      <Pill size="chip" icon="refreshDouble" label={t('common.retry')} onPress={onRetry} />
    </EnterView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
  },
  user: {
    alignSelf: 'flex-end',
    marginTop: spacing.md,
    borderBottomRightRadius: SENDER_CORNER_RADIUS,
    backgroundColor: colors.primaryFill,
  },
  assistant: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SENDER_CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  error: {
    alignItems: 'flex-start',
    gap: spacing.itemGap,
    borderColor: colors.errorTint,
    backgroundColor: colors.errorTint,
  },
  live: { marginTop: 0, marginBottom: spacing.sm },
  cancelling: { opacity: DISABLED_OPACITY },
  liveText: { maxHeight: LIVE_TEXT_MAX_HEIGHT, justifyContent: 'flex-end', overflow: 'hidden' },
  unshrinkable: { flexShrink: 0 },
  errorMessage: { marginTop: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
