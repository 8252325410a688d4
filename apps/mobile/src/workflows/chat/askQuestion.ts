/** A question is stored before it is sent, so a failed request can be retried at any later time. */
import { omitCardValues } from '@/domain/chatAction';
import { listExchanges, type Question } from '@/domain/chatMessage';
import { buildChatRequest } from '@/domain/chatRequest';
import { toLocalDateTime } from '@/domain/localTime';
import { getAnswerWarning } from '@/i18n/chatText';
import { findCapture } from '@/storage/captures';
import { insertChatMessage, listChatMessages, type NewChatMessage } from '@/storage/chatMessages';
import { assertOnline } from '../assertOnline';
import type { WorkflowContext } from '../workflowContext';

/** `answer` is followed by a warning if it uses a value that the card flags. */
export type AnsweredQuestion = { question: Question; answer: string };

async function saveMessage(
  { database, services }: WorkflowContext,
  content: Omit<NewChatMessage, 'id' | 'createdAt'>,
): Promise<string> {
  const id = services.createUuid();
  await insertChatMessage(database, { ...content, id, createdAt: services.clock.getNow() });
  return id;
}

/** Returns the question's id. */
export function saveQuestion(
  context: WorkflowContext,
  captureId: string,
  question: Question,
): Promise<string> {
  return saveMessage(context, { ...question, captureId, role: 'user' });
}

/** Requests and stores the answer. Returns null if the question has one or has been deleted. */
export async function answerQuestion(
  context: WorkflowContext,
  captureId: string,
  questionId: string,
): Promise<AnsweredQuestion | null> {
  const { api, database, services } = context;
  const capture = await findCapture(database, captureId);
  const exchanges = listExchanges(await listChatMessages(database, captureId));
  const exchange = exchanges.find(({ question }) => question.id === questionId);
  if (!capture || !exchange || exchange.answer) return null;
  assertOnline(services);

  const earlierExchanges = exchanges.slice(0, exchanges.indexOf(exchange));
  const { answer, action, ...sources } = await api.askQuestion({
    ...buildChatRequest(capture, exchange.question.text, earlierExchanges),
    locale: services.locale.languageTag,
    localTime: toLocalDateTime(services.clock.getNow()).slice(0, 'YYYY-MM-DDTHH:mm'.length),
  });
  await saveMessage(context, {
    captureId,
    questionId,
    role: 'assistant',
    isSpoken: false,
    text: answer,
    details: { ...sources, action: action && omitCardValues(capture, action) },
  });
  const warning = getAnswerWarning(capture, sources.sourceFields ?? []);
  return { question: exchange.question, answer: warning ? `${answer}\n\n${warning}` : answer };
}
