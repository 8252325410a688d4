/** A question is stored before it is sent, so a failed request can be retried at any later time. */
import { type ChatMessage, findUnansweredQuestion, type Question } from '@/domain/chatMessage';
import { buildChatRequest } from '@/domain/chatRequest';
import { findCapture } from '@/storage/captures';
import { insertChatMessage, listChatMessages } from '@/storage/chatMessages';
import { assertOnline } from '../assertOnline';
import type { WorkflowContext } from '../workflowContext';

export type AnsweredQuestion = { question: Question; answer: string };

function saveMessage(
  { database, services }: WorkflowContext,
  content: Omit<ChatMessage, 'id' | 'createdAt'>,
): Promise<void> {
  const message = { ...content, id: services.createUuid(), createdAt: services.clock.getNow() };
  return insertChatMessage(database, message);
}

export function saveQuestion(
  context: WorkflowContext,
  captureId: string,
  question: Question,
): Promise<void> {
  return saveMessage(context, { ...question, captureId, role: 'user' });
}

/**
 * Requests and stores the answer to the thread's last question. Returns null if that question has
 * an answer already, or is no longer the last one when the reply arrives.
 */
export async function answerLastQuestion(
  context: WorkflowContext,
  captureId: string,
): Promise<AnsweredQuestion | null> {
  const { api, database, services } = context;
  const capture = await findCapture(database, captureId);
  const messages = await listChatMessages(database, captureId);
  const question = findUnansweredQuestion(messages);
  if (!capture || !question) return null;
  assertOnline(services);

  const { answer } = await api.askQuestion({
    ...buildChatRequest(capture, question.text, messages),
    locale: services.locale.languageTag,
  });
  const currentQuestion = findUnansweredQuestion(await listChatMessages(database, captureId));
  if (currentQuestion?.id !== question.id) return null;
  await saveMessage(context, { captureId, role: 'assistant', isSpoken: false, text: answer });
  return { question, answer };
}
