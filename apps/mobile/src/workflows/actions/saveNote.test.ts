import { findNote, saveNote } from '@/storage/notes';
import { startCard } from '@dev/testing/card';

test.each([
  [
    'whiteboard',
    'Spring launch plan',
    '## This week\n\n- Finish the landing page\n- Book the photo shoot',
  ],
  [
    'menu',
    'Nonna Ada',
    '- **Currency:** EUR\n\n## Dishes\n\n- Vitello tonnato · capperi e limone · 12.00\n- Risotto ai funghi · 15.00',
  ],
])('a %s becomes a structured note', async (kind, title, body) => {
  const { runtime, pressAction } = await startCard(kind);

  const { targetId } = await pressAction('saveNote');

  expect(await findNote(runtime.database, targetId)).toMatchObject({ title, body });
});

test('after an edit to the card, the action updates the same note', async () => {
  const { runtime, pressAction, editText } = await startCard('document');
  const { targetId } = await pressAction('saveNote');
  await editText('title', 'Garden');

  await pressAction('saveNote');

  expect((await findNote(runtime.database, targetId)).title).toBe('Garden');
});

test('a note that the user has edited is not overwritten', async () => {
  const {
    runtime: { database },
    pressAction,
    editText,
  } = await startCard('document');
  const { targetId } = await pressAction('saveNote');
  await saveNote(database, { ...(await findNote(database, targetId)), body: 'Pay by Friday' });
  await editText('title', 'Garden');

  await pressAction('saveNote');

  expect((await findNote(database, targetId)).body).toBe('Pay by Friday');
});

test.each([
  ['bill', '**Amount due:** 184.60'],
  ['booking', '**Check-out:** Wed 17 Feb 2027, 11:00'],
])('the note of a %s has the labels of its card', async (kind, expectedLine) => {
  const { runtime, pressAction } = await startCard(kind);

  const { targetId } = await pressAction('saveNote');

  expect((await findNote(runtime.database, targetId)).body).toContain(expectedLine);
});
