import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { DISABLED_OPACITY, iconSizes, motion, radii, sizes } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { RecordingDecision } from '@/workflows/chat/voiceQuestion';
import type { VoiceInput } from './useVoiceInput';

const CANCEL_DISTANCE = 90;
const RECORDING_SCALE = 1.18;

type MicrophoneButtonProps = {
  voiceInput: VoiceInput;
  disabled: boolean;
  /** Receives what a release would do, or null for a recording that no finger holds. */
  onHoldChange: (decision: RecordingDecision | null) => void;
};

export function MicrophoneButton({
  voiceInput: { isRecording, startRecording, endRecording },
  disabled,
  onHoldChange,
}: MicrophoneButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const startXRef = useRef(0);
  const scaleStyle = useAnimatedStyle(() => {
    const scale = withTiming(isRecording ? RECORDING_SCALE : 1, { duration: motion.pressOutMs });
    return { transform: [{ scale }] };
  });

  function getDecision({ nativeEvent }: GestureResponderEvent): RecordingDecision {
    return startXRef.current - nativeEvent.pageX >= CANCEL_DISTANCE ? 'cancel' : 'send';
  }

  function startHold({ nativeEvent }: GestureResponderEvent): void {
    startXRef.current = nativeEvent.pageX;
    onHoldChange('send');
    startRecording();
  }

  /** With a screen reader, one activation starts the recording and the next one sends it. */
  function toggleRecording(): void {
    onHoldChange(null);
    if (isRecording) endRecording('send');
    else if (!disabled) startRecording();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t(isRecording ? 'chat.recording.send' : 'chat.recording.start')}
      aria-disabled={disabled}
      accessibilityHint={isRecording ? undefined : t('chat.recording.startHint')}
      // TalkBack sends the `activate` action, and VoiceOver the tap.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleRecording}
      onAccessibilityTap={toggleRecording}
      onStartShouldSetResponder={() => !disabled}
      onResponderGrant={startHold}
      onResponderMove={(event) => onHoldChange(getDecision(event))}
      onResponderRelease={(event) => endRecording(getDecision(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => endRecording('cancel')}
    >
      <Animated.View style={[styles.circle, disabled && styles.disabled, scaleStyle]}>
        <Icon name="microphone" size={iconSizes.large} color="onAccent" strokeWidth={2} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
