import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { API_LIMITS } from '@/api/generated/constants.gen';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { RecordingDecision } from '@/workflows/chat/voiceQuestion';
import type { VoiceInput } from './useVoiceInput';

const SAMPLE_INTERVAL_MS = 100;
const LEVEL_COUNT = 32;
const LEVEL_BAR_HEIGHT = { min: 3, max: 26 };
const COUNTDOWN_SECONDS = 5;
const LEVEL_BAR_WIDTH = 3;

/** The elapsed time, and the recent input levels as bars. */
function RecordingMeter({ getLevel }: Pick<VoiceInput, 'getLevel'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [levels, setLevels] = useState(() => Array<number>(LEVEL_COUNT).fill(0));
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const startTimeMs = Date.now();
    const timer = setInterval(() => {
      const level = getLevel();
      setLevels((previousLevels) => [...previousLevels.slice(1), level]);
      setElapsedSeconds(Math.floor((Date.now() - startTimeMs) / 1000));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getLevel]);

  const remainingSeconds = Math.max(0, API_LIMITS.maxAudioDurationSeconds - elapsedSeconds);
  const isEndingSoon = remainingSeconds <= COUNTDOWN_SECONDS;
  return (
    <>
      <AppText
        role="timer"
        variant="chip"
        color={isEndingSoon ? 'errorText' : 'textPrimary'}
        isTabular
        style={styles.timer}
      >
        {isEndingSoon
          ? t('chat.recording.remainingTime', { secondCount: remainingSeconds })
          : `0:${String(elapsedSeconds).padStart(2, '0')}`}
      </AppText>
      <View aria-hidden style={styles.levels}>
        {levels.map((level, index) => {
          const height = Math.max(LEVEL_BAR_HEIGHT.min, level * LEVEL_BAR_HEIGHT.max);
          return <View key={index} style={[styles.levelBar, { height }]} />;
        })}
      </View>
    </>
  );
}

type RecordingBarProps = {
  voiceInput: VoiceInput;
  /** What releasing the microphone would do, or null if no finger holds it. */
  holdDecision: RecordingDecision | null;
};

/** Covers the text input, which stays mounted so that the keyboard does not move the microphone. */
export function RecordingBar({ voiceInput, holdDecision }: RecordingBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCancelling = holdDecision === 'cancel';
  const hintColor = isCancelling ? 'errorText' : 'textSecondary';
  return (
    <View style={[styles.bar, isCancelling && styles.cancellingBar]}>
      <RecordingMeter getLevel={voiceInput.getLevel} />
      {holdDecision ? (
        <View style={styles.hint}>
          <Icon
            name={isCancelling ? 'trash' : 'navArrowLeft'}
            size={iconSizes.small}
            color={hintColor}
          />
          <AppText variant="metaStrong" color={hintColor}>
            {t(isCancelling ? 'chat.recording.releaseToCancel' : 'chat.recording.slideToCancel')}
          </AppText>
        </View>
      ) : (
        <IconButton
          icon="trash"
          label={t('chat.recording.cancel')}
          variant="plain"
          onPress={() => voiceInput.endRecording('cancel')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.row / 2,
    borderWidth: 1.5,
    borderColor: colors.accentFill,
    backgroundColor: colors.surface,
  },
  cancellingBar: { borderColor: colors.errorText, backgroundColor: colors.errorTint },
  timer: { flexShrink: 0 },
  levels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    overflow: 'hidden',
  },
  levelBar: {
    width: LEVEL_BAR_WIDTH,
    borderRadius: radii.full,
    backgroundColor: colors.accentText,
  },
  hint: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
