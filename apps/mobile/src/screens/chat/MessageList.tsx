import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ChatThread } from '@/state/useChatThread';
import { spacing } from '@/theme/metrics';
import { ErrorBubble, MessageBubble, PendingBubble } from './Bubbles';

export function MessageList({ thread }: { thread: ChatThread }): ReactNode {
  const { t } = useTranslation();
  const { messages = [], status, answerError, requestAnswer } = thread;
  const scrollViewRef = useRef<ScrollView>(null);
  const lastQuestionYRef = useRef(0);

  /** Ends at the bottom of the thread, unless that would hide the start of a long answer. */
  function scrollToLatestTurn(): void {
    if (status === 'idle') scrollViewRef.current?.scrollTo({ y: lastQuestionYRef.current });
    else scrollViewRef.current?.scrollToEnd();
  }

  function handleQuestionLayout({ nativeEvent }: LayoutChangeEvent): void {
    lastQuestionYRef.current = Math.max(lastQuestionYRef.current, nativeEvent.layout.y);
    scrollToLatestTurn();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLatestTurn}
      onContentSizeChange={scrollToLatestTurn}
      contentContainerStyle={styles.content}
    >
      <AppText variant="caption" color="textTertiary" align="center">
        {t('chat.freeQuestions')}
      </AppText>
      {messages.map(({ id, role, text, isSpoken }) => (
        <View key={id} onLayout={role === 'user' ? handleQuestionLayout : undefined}>
          <MessageBubble role={role} text={text} isSpoken={isSpoken} />
        </View>
      ))}
      {(status === 'transcribing' || status === 'answering') && (
        <PendingBubble key={status} step={status} />
      )}
      {status === 'failed' && <ErrorBubble error={answerError} onRetry={requestAnswer} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
