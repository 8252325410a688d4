import { updateNote } from '@/storage/notes';
import { startCard } from '@dev/testing/card';
import { deleteExpense, deleteNote } from './deleteEntry';

test('deleting an expense resets only the action that logged it', async () => {
  const { runtime, pressAction, readCard } = await startCard('receipt');
  const { targetId } = await pressAction('logExpense');
  await pressAction('saveNote');

  await deleteExpense(runtime, targetId);

  expect(Object.keys((await readCard()).completedActions)).toEqual(['saveNote']);
});

test('deleting a note resets the action that saved it', async () => {
  const { runtime, pressAction, readCard } = await startCard('whiteboard');
  const { targetId } = await pressAction('saveNote');

  await deleteNote(runtime, targetId);

  expect((await readCard()).completedActions).toEqual({});
});

test("deleting a capture's older note keeps the action of its newer one", async () => {
  const { runtime, pressAction, editText, readCard } = await startCard('whiteboard');
  const { targetId: olderNoteId } = await pressAction('saveNote');
  await updateNote(runtime.database, olderNoteId, {
    title: 'Mine',
    body: '',
    updatedAt: new Date(),
  });
  await editText('title', 'Summer launch plan');
  const { targetId: newerNoteId } = await pressAction('saveNote');

  await deleteNote(runtime, olderNoteId);

  expect((await readCard()).completedActions.saveNote.targetId).toBe(newerNoteId);
});
