import { eq } from 'drizzle-orm';

import type { ChatMessage } from '@/domain/chatMessage';
import { type Database, ROW_ID } from './database';
import { captures, chatMessages } from './schema';

/** Returns the thread in insertion order, which a change of the phone's clock cannot affect. */
export function listChatMessages(database: Database, captureId: string): Promise<ChatMessage[]> {
  return database.runQuery((builder) =>
    builder
      .select()
      .from(chatMessages)
      .where(eq(chatMessages.captureId, captureId))
      .orderBy(ROW_ID),
  );
}

/** Does nothing if the message's capture has been deleted. */
export function insertChatMessage(database: Database, message: ChatMessage): Promise<void> {
  return database.runTransaction('chatMessages', async (builder) => {
    const [capture] = await builder
      .select({ id: captures.id })
      .from(captures)
      .where(eq(captures.id, message.captureId));
    if (capture) await builder.insert(chatMessages).values(message);
  });
}
