import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { type Exchange, listExchanges, type Question } from '@/domain/chatMessage';
import { listChatMessages } from '@/storage/chatMessages';
import { type AnsweredQuestion, answerQuestion, saveQuestion } from '@/workflows/chat/askQuestion';
import { transcribeRecording, type Utterance } from '@/workflows/chat/voiceQuestion';
import { invalidateDatabaseQueries, useDatabaseQueryOptions } from './databaseQueries';
import { useRuntime } from './RuntimeContext';
import { appendToChatDraft } from './useChatDraft';
import { useIsOnline } from './useIsOnline';

type ChatStatus = 'idle' | 'transcribing' | 'answering';
type RecordingOutcome = 'sent' | 'uncertain' | 'truncated';

export type ChatThread = {
  /** Undefined while loading. */
  exchanges: Exchange[] | undefined;
  status: ChatStatus;
  /** The id of the question that this screen last sent or retried. */
  lastRequestedId: string | undefined;
  /** False while the phone is offline or a request is running. */
  canSend: boolean;
  /** The state of a question without an answer. `error` is null after a restart. */
  getRequestState: (questionId: string) => { isPending: boolean; error: Error | null };
  /** Resolves once the question is stored. Does nothing while another one is being sent. */
  sendQuestion: (question: Question) => Promise<void>;
  /** Resolves once the transcript is stored as a question or, if it is uncertain, as the draft. */
  sendUtterance: (utterance: Utterance) => Promise<RecordingOutcome>;
  requestAnswer: (questionId: string) => void;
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
  const isSavingRef = useRef(false);
  const answerKey = ['chat', captureId, 'answer'];
  const transcriptionKey = ['chat', captureId, 'transcription'];

  const { data: exchanges } = useQuery({
    ...useDatabaseQueryOptions('chatMessages', captureId),
    queryFn: () => listChatMessages(runtime.database, captureId),
    select: listExchanges,
    // A cached thread can lack an answer that arrived later, and would show its question as failed.
    gcTime: 0,
  });
  const answerMutation = useMutation({
    mutationKey: answerKey,
    // Requests of one scope run in series, so a double tap on Retry stores one answer.
    scope: { id: captureId },
    mutationFn: (questionId: string) => answerQuestion(runtime, captureId, questionId),
    // Keeps the mutation pending until `exchanges` has the answer.
    onSuccess: () => invalidateDatabaseQueries(queryClient, 'chatMessages'),
  });

  function requestAnswer(questionId: string): void {
    answerMutation.mutate(questionId, { onSuccess: (result) => result && onAnswered(result) });
  }

  async function sendQuestion(question: Question): Promise<void> {
    // The second tap of a double tap can arrive before the render that clears `canSend`.
    if (isSavingRef.current || queryClient.isMutating({ mutationKey: answerKey }) > 0) return;
    isSavingRef.current = true;
    try {
      requestAnswer(await saveQuestion(runtime, captureId, question));
    } finally {
      isSavingRef.current = false;
    }
  }

  async function sendUtterance(utterance: Utterance): Promise<RecordingOutcome> {
    const { text, isUncertain, isTruncated } =
      'uri' in utterance ? await transcribeRecording(runtime, utterance) : utterance;
    if (isUncertain) {
      appendToChatDraft(captureId, text);
      return isTruncated ? 'truncated' : 'uncertain';
    }
    requestAnswer(await saveQuestion(runtime, captureId, { text, isSpoken: true }));
    return 'sent';
  }

  const transcriptionMutation = useMutation({
    mutationKey: transcriptionKey,
    mutationFn: sendUtterance,
  });
  const answerRequests = useMutationState({ filters: { mutationKey: answerKey } });
  const lastTranscription = useMutationState({ filters: { mutationKey: transcriptionKey } }).at(-1);

  function getStatus(): ChatStatus {
    if (answerRequests.some((request) => request.status === 'pending')) return 'answering';
    return lastTranscription?.status === 'pending' ? 'transcribing' : 'idle';
  }

  const status = getStatus();
  return {
    exchanges,
    status,
    lastRequestedId: answerMutation.variables,
    canSend: isOnline && status === 'idle',
    getRequestState(questionId) {
      const request = answerRequests.filter(({ variables }) => variables === questionId).at(-1);
      return { isPending: request?.status === 'pending', error: request?.error ?? null };
    },
    sendQuestion,
    sendUtterance: transcriptionMutation.mutateAsync,
    requestAnswer,
  };
}
