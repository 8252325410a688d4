export type ChatMessage = {
  id: string;
  captureId: string;
  createdAt: Date;
  role: 'user' | 'assistant';
  /** Whether `text` is the transcript of a spoken question. */
  isSpoken: boolean;
  text: string;
};

export type Question = Pick<ChatMessage, 'text' | 'isSpoken'>;

/** Returns the last message if it is a question, whose request is then running or has failed. */
export function findUnansweredQuestion(messages: ChatMessage[]): ChatMessage | null {
  const lastMessage = messages.at(-1);
  return lastMessage?.role === 'user' ? lastMessage : null;
}
