import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { type ChatMessage, findUnansweredQuestion, type Question } from '@/domain/chatMessage';
import { listChatMessages } from '@/storage/chatMessages';
import {
  type AnsweredQuestion,
  answerLastQuestion,
  saveQuestion,
} from '@/workflows/chat/askQuestion';
import { transcribeRecording, type Utterance } from '@/workflows/chat/voiceQuestion';
import { invalidateDatabaseQueries, useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';
import { appendToChatDraft } from './useChatDraft';
import { useIsOnline } from './useIsOnline';

type ChatStatus = 'idle' | 'transcribing' | 'answering' | 'failed';
type RecordingOutcome = 'sent' | 'uncertain' | 'truncated';

export type ChatThread = {
  /** Undefined while loading. */
  messages: ChatMessage[] | undefined;
  status: ChatStatus;
  /** False while the phone is offline or a request is running. */
  canSend: boolean;
  /** The cause of a `failed` status. Null if it is no longer known, as after a restart. */
  answerError: Error | null;
  /** Resolves once the question is stored. Its answer follows through `status`. */
  sendQuestion: (question: Question) => Promise<void>;
  /** Resolves once the transcript is stored as a question or, if it is uncertain, as the draft. */
  sendUtterance: (utterance: Utterance) => Promise<RecordingOutcome>;
  requestAnswer: () => void;
};

/**
 * A request outlives the screen that started it, so `status` comes from the mutation cache.
 * `onAnswered` is called only while that screen is mounted.
 */
export function useChatThread(
  captureId: string,
  onAnswered: (answeredQuestion: AnsweredQuestion) => void,
): ChatThread {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const answerKey = ['chat', captureId, 'answer'];
  const transcriptionKey = ['chat', captureId, 'transcription'];

  const { data: messages } = useQuery({
    ...useDatabaseQueryOptions('chatMessages', captureId),
    queryFn: () => listChatMessages(runtime.database, captureId),
    // A cached thread can lack an answer that arrived later, and would show its question as failed.
    gcTime: 0,
  });
  const answerMutation = useMutation({
    mutationKey: answerKey,
    // Requests of one scope run in series, so a double tap on Retry stores one answer.
    scope: { id: captureId },
    mutationFn: () => answerLastQuestion(runtime, captureId),
    // Keeps the mutation pending until `messages` has the answer.
    onSuccess: () => invalidateDatabaseQueries(queryClient, 'chatMessages'),
  });

  function requestAnswer(): void {
    answerMutation.mutate(undefined, { onSuccess: (result) => result && onAnswered(result) });
  }

  async function sendQuestion(question: Question): Promise<void> {
    await saveQuestion(runtime, captureId, question);
    requestAnswer();
  }

  async function sendUtterance(utterance: Utterance): Promise<RecordingOutcome> {
    const { text, isUncertain, isTruncated } =
      'uri' in utterance ? await transcribeRecording(runtime, utterance) : utterance;
    if (isUncertain) {
      appendToChatDraft(captureId, text);
      return isTruncated ? 'truncated' : 'uncertain';
    }
    await sendQuestion({ text, isSpoken: true });
    return 'sent';
  }

  const transcriptionMutation = useMutation({
    mutationKey: transcriptionKey,
    mutationFn: sendUtterance,
  });
  const lastAnswer = useMutationState({ filters: { mutationKey: answerKey } }).at(-1);
  const lastTranscription = useMutationState({ filters: { mutationKey: transcriptionKey } }).at(-1);

  function getStatus(): ChatStatus {
    if (lastAnswer?.status === 'pending') return 'answering';
    if (lastTranscription?.status === 'pending') return 'transcribing';
    return messages && findUnansweredQuestion(messages) ? 'failed' : 'idle';
  }

  const status = getStatus();
  return {
    messages,
    status,
    canSend: isOnline && (status === 'idle' || status === 'failed'),
    answerError: lastAnswer?.error ?? null,
    sendQuestion,
    sendUtterance: transcriptionMutation.mutateAsync,
    requestAnswer,
  };
}
