import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Capture } from '@/domain/capture';
import type { Exchange } from '@/domain/chatMessage';
import type { ChatThread } from '@/state/useChatThread';
import { spacing } from '@/theme/metrics';
import { AnswerBubble, ErrorBubble, PendingBubble, QuestionBubble } from './Bubbles';

type MessageListProps = { capture: Capture; thread: ChatThread };

export function MessageList({ capture, thread }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { exchanges = [], status, getRequestState, requestAnswer } = thread;
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByQuestionIdRef = useRef(new Map<string, number>());
  const currentQuestionId = thread.lastRequestedId ?? exchanges.at(-1)?.question.id ?? '';

  /** Ends at the bottom of the thread, unless that would hide the start of the current answer. */
  function scrollToCurrentQuestion(): void {
    const y = offsetsByQuestionIdRef.current.get(currentQuestionId);
    if (status === 'transcribing' || y === undefined) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ y });
  }

  function handleExchangeLayout(questionId: string, { nativeEvent }: LayoutChangeEvent): void {
    offsetsByQuestionIdRef.current.set(questionId, nativeEvent.layout.y);
    scrollToCurrentQuestion();
  }

  function renderReply({ question, answer }: Exchange): ReactNode {
    if (answer) return <AnswerBubble capture={capture} message={answer} />;
    const { isPending, error } = getRequestState(question.id);
    if (isPending) return <PendingBubble step="answering" />;
    return <ErrorBubble error={error} onRetry={() => requestAnswer(question.id)} />;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToCurrentQuestion}
      onContentSizeChange={scrollToCurrentQuestion}
      contentContainerStyle={styles.content}
    >
      <AppText variant="caption" color="textTertiary" align="center">
        {t('chat.freeQuestions')}
      </AppText>
      {exchanges.map((exchange) => (
        <View
          key={exchange.question.id}
          onLayout={(event) => handleExchangeLayout(exchange.question.id, event)}
          style={styles.exchange}
        >
          <QuestionBubble {...exchange.question} />
          {renderReply(exchange)}
        </View>
      ))}
      {status === 'transcribing' && <PendingBubble step="transcribing" />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.sm },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
