import { startRuntime } from '@dev/testing/runtime';
import { clearAllData } from './clearAllData';
import { deleteExpense, deleteNote } from './deleteEntry';
import { listFormDrafts, saveFormDraft } from './formDrafts';

const NOTE_DRAFT = { form: 'note', entryId: 'note-1', changes: { body: 'Call the printer' } };
const EXPENSE_DRAFT = { form: 'expense', entryId: 'expense-1', changes: { amount: '12,' } };

test.each([
  ['deleting a note', (runtime) => deleteNote(runtime, 'note-1'), [EXPENSE_DRAFT]],
  ['deleting an expense', (runtime) => deleteExpense(runtime, 'expense-1'), [NOTE_DRAFT]],
  [
    'reverting every change',
    (runtime) => saveFormDraft(runtime, { ...NOTE_DRAFT, changes: {} }),
    [EXPENSE_DRAFT],
  ],
  ['clearing all data', clearAllData, []],
])('%s deletes the affected drafts', async (_, runWorkflow, expectedDrafts) => {
  const { runtime, restartRuntime } = await startRuntime();
  await saveFormDraft(runtime, NOTE_DRAFT);
  await saveFormDraft(runtime, EXPENSE_DRAFT);

  await runWorkflow(runtime);

  expect(listFormDrafts((await restartRuntime()).runtime)).toEqual(expectedDrafts);
});
