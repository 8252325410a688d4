import { eq } from 'drizzle-orm';

import { answerDetailsSchema, type ChatMessage } from '@/domain/chatMessage';
import { type Database, ROW_ID } from './database';
import { captures, chatMessages } from './schema';

export type NewChatMessage = typeof chatMessages.$inferInsert;

/** Returns the thread in insertion order, which a change of the phone's clock cannot affect. */
export async function listChatMessages(
  database: Database,
  captureId: string,
): Promise<ChatMessage[]> {
  const rows = await database.runQuery((builder) =>
    builder
      .select()
      .from(chatMessages)
      .where(eq(chatMessages.captureId, captureId))
      .orderBy(ROW_ID),
  );
  return rows.map((row) => ({
    ...row,
    details: answerDetailsSchema.safeParse(row.details).data ?? answerDetailsSchema.parse({}),
  }));
}

/** Does nothing if the message's capture has been deleted. */
export function insertChatMessage(database: Database, message: NewChatMessage): Promise<void> {
  return database.runTransaction('chatMessages', async (builder) => {
    const [capture] = await builder
      .select({ id: captures.id })
      .from(captures)
      .where(eq(captures.id, message.captureId));
    if (capture) await builder.insert(chatMessages).values(message);
  });
}

export function updateMessageEntryId(
  database: Database,
  messageId: string,
  entryId: string | null,
): Promise<void> {
  return database.runTransaction('chatMessages', async (builder) => {
    await builder.update(chatMessages).set({ entryId }).where(eq(chatMessages.id, messageId));
  });
}
