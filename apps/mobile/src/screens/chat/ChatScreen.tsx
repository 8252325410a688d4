import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { Screen } from '@/components/Screen';
import { useBottomInset } from '@/components/useBottomInset';
import type { StackScreenProps } from '@/navigation/routes';
import { useCapture } from '@/state/useCapture';
import { useChatThread } from '@/state/useChatThread';
import { spacing } from '@/theme/metrics';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { Suggestions } from './Suggestions';
import { useAnswerSpeech } from './useAnswerSpeech';

export function ChatScreen({ route }: StackScreenProps<'Chat'>): ReactNode {
  const { captureId } = route.params;
  const capture = useCapture(captureId, (storedCapture) => storedCapture);
  const thread = useChatThread(captureId, useAnswerSpeech());
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // The keyboard covers the home bar, so the screen's bottom inset may slide under it.
  const keyboardOffset = spacing.sm - useBottomInset();
  if (!capture || !thread.messages) return <MissingEntryScreen isDeleted={capture === null} />;

  const suggestions = <Suggestions kind={capture.kind} thread={thread} />;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.container}
    >
      <Screen
        header={<ChatHeader capture={capture} />}
        footer={<Composer capture={capture} thread={thread} />}
      >
        {thread.messages.length === 0 && thread.status === 'idle' ? (
          <EmptyThread capture={capture} suggestions={suggestions} />
        ) : (
          <>
            <MessageList thread={thread} />
            {!isKeyboardVisible && (
              <ScrollView
                horizontal
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
                style={styles.suggestionRow}
                contentContainerStyle={styles.suggestionRowContent}
              >
                {suggestions}
              </ScrollView>
            )}
          </>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  suggestionRow: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding holds the pills' hit slop, which cannot extend beyond their parent.
  suggestionRowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: 5 },
});
