import { z } from 'zod';

import { zChatAction } from '@/api/generated/zod.gen';

/** What a reply holds besides its text. An absent or unreadable part gets its default. */
export const answerDetailsSchema = z.object({
  isAnswered: z.boolean().catch(true),
  quotes: z.array(z.string()).catch([]),
  sourceFields: z.array(z.string()).catch([]),
  action: zChatAction.nullable().catch(null),
});

export type ChatMessage = {
  id: string;
  captureId: string;
  createdAt: Date;
  role: 'user' | 'assistant';
  /** Whether `text` is the transcript of a spoken question. */
  isSpoken: boolean;
  text: string;
  /** The question that this message answers. */
  questionId: string | null;
  details: z.infer<typeof answerDetailsSchema>;
  /** The event or reminder that `details.action` wrote, unless that entry is the card's own. */
  entryId: string | null;
};

export type Question = Pick<ChatMessage, 'text' | 'isSpoken'>;

/** Without an answer, the question's request is running or has failed. */
export type Exchange = { question: ChatMessage; answer: ChatMessage | null };

/** An answer that came from a later retry is listed with its question. */
export function listExchanges(messages: ChatMessage[]): Exchange[] {
  const answersByQuestionId = new Map(messages.map((message) => [message.questionId, message]));
  return messages
    .filter(({ role }) => role === 'user')
    .map((question) => ({ question, answer: answersByQuestionId.get(question.id) ?? null }));
}
