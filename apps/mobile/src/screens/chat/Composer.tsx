import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { API_LIMITS } from '@/api/generated/constants.gen';
import { AppTextInput } from '@/components/AppTextInput';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { IconButton } from '@/components/IconButton';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useChatDraft } from '@/state/useChatDraft';
import type { ChatThread } from '@/state/useChatThread';
import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { RecordingDecision } from '@/workflows/chat/voiceQuestion';
import { LiveTranscriptBubble } from './Bubbles';
import { ComposerNotice } from './ComposerNotice';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingBar } from './RecordingBar';
import type { VoiceInput } from './useVoiceInput';

const MAX_INPUT_HEIGHT = 128;
const INPUT_PADDING = 15;

type ComposerProps = { captureId: string; thread: ChatThread; voiceInput: VoiceInput };

export function Composer({ captureId, thread, voiceInput }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleSaveError = useSaveErrorHandler();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useChatDraft(captureId);
  const [holdDecision, setHoldDecision] = useState<RecordingDecision | null>(null);
  const { isDenied, isRecording, liveText } = voiceInput;
  const hasDraft = draft.trim() !== '';
  const canSendDraft = hasDraft && thread.canSend && !isRecording;

  function sendDraft(): void {
    if (!canSendDraft) return;
    clearDraft();
    thread.sendQuestion({ text: draft.trim(), isSpoken: false }).catch((error) => {
      setDraft(draft);
      handleSaveError(error);
    });
  }

  function clearDraft(): void {
    setDraft('');
    voiceInput.clearProblem();
  }

  function focusInput(): void {
    voiceInput.clearProblem();
    inputRef.current?.focus();
  }

  return (
    <>
      <ComposerNotice voiceInput={voiceInput} onTypeInstead={focusInput} onClear={clearDraft} />
      {liveText !== '' && (
        <LiveTranscriptBubble text={liveText} isCancelling={holdDecision === 'cancel'} />
      )}
      <View style={styles.row}>
        <View style={styles.inputContainer}>
          <AppTextInput
            ref={inputRef}
            label={t('chat.question')}
            placeholder={t(isDenied ? 'chat.typingOnlyPlaceholder' : 'chat.placeholder')}
            variant="body"
            value={draft}
            onChangeText={setDraft}
            onFocus={voiceInput.clearProblem}
            onSubmitEditing={sendDraft}
            maxLength={API_LIMITS.maxQuestionLength}
            multiline
            submitBehavior="submit"
            enterKeyHint="send"
            style={styles.input}
          />
          {isRecording && <RecordingBar voiceInput={voiceInput} holdDecision={holdDecision} />}
        </View>
        {!isRecording && (hasDraft || isDenied) ? (
          <IconButton
            icon="arrowUp"
            label={t('chat.send')}
            variant="accent"
            size={sizes.row}
            disabled={!canSendDraft}
            onPress={sendDraft}
          />
        ) : (
          <DoubleTapGuard>
            <MicrophoneButton
              voiceInput={voiceInput}
              disabled={!thread.canSend && !isRecording}
              onHoldChange={setHoldDecision}
            />
          </DoubleTapGuard>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.itemGap },
  inputContainer: { flex: 1 },
  input: {
    minHeight: sizes.row,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.gutter,
    paddingVertical: INPUT_PADDING,
    borderRadius: sizes.row / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
