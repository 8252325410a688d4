export type ChatMessage = {
  id: string;
  captureId: string;
  createdAt: Date;
  role: 'user' | 'assistant';
  /** Whether `text` is the transcript of a spoken question. */
  isSpoken: boolean;
  text: string;
};
