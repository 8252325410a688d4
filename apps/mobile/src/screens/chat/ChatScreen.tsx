import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { Screen } from '@/components/Screen';
import { useBottomInset } from '@/components/useBottomInset';
import type { Capture } from '@/domain/capture';
import type { StackScreenProps } from '@/navigation/routes';
import { useCapture } from '@/state/useCapture';
import { useChatThread } from '@/state/useChatThread';
import { getHitSlop, sizes, spacing } from '@/theme/metrics';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { Suggestions } from './Suggestions';
import { useAnswerSpeech } from './useAnswerSpeech';
import { useVoiceInput } from './useVoiceInput';

function CaptureChat({ capture }: { capture: Capture }): ReactNode {
  const thread = useChatThread(capture.id, useAnswerSpeech());
  const voiceInput = useVoiceInput(capture, thread.sendUtterance);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // The keyboard covers the home bar, so the screen's bottom inset may slide under it.
  const keyboardOffset = spacing.sm - useBottomInset();
  if (!thread.exchanges) return <MissingEntryScreen isDeleted={false} />;

  const suggestions = <Suggestions kind={capture.kind} thread={thread} />;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.container}
    >
      <Screen
        header={<ChatHeader capture={capture} />}
        footer={<Composer captureId={capture.id} thread={thread} voiceInput={voiceInput} />}
      >
        {thread.exchanges.length === 0 && thread.status === 'idle' ? (
          <EmptyThread capture={capture} suggestions={suggestions} />
        ) : (
          <>
            <MessageList capture={capture} thread={thread} />
            {!isKeyboardVisible && voiceInput.liveText === '' && (
              // Sending a suggestion moves the next one under the finger.
              <DoubleTapGuard key={thread.exchanges.length}>
                <ScrollView
                  horizontal
                  keyboardShouldPersistTaps="handled"
                  showsHorizontalScrollIndicator={false}
                  style={styles.suggestionRow}
                  contentContainerStyle={styles.suggestionRowContent}
                >
                  {suggestions}
                </ScrollView>
              </DoubleTapGuard>
            )}
          </>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ChatScreen({ route }: StackScreenProps<'Chat'>): ReactNode {
  const capture = useCapture(route.params.captureId, (storedCapture) => storedCapture);
  if (!capture) return <MissingEntryScreen isDeleted={capture === null} />;
  return <CaptureChat capture={capture} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  suggestionRow: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding holds the pills' hit slop, which cannot extend beyond their parent.
  suggestionRowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: getHitSlop(sizes.chip),
  },
});
