import { listCardActions } from '@/domain/cardActions';
import { startCard } from '@dev/testing/card';
import { runAction } from './runAction';

const type = 'createTodoReminders';
const LIST = { title: 'Weekend', body: '- [ ] Buy stamps\n- [x] Call Ana\n- [ ] Water the ferns' };

function listReminderTitles({ device }) {
  return Object.values(device.getState().reminders).map(({ title }) => title);
}

test('each open item becomes a reminder', async () => {
  const card = await startCard('whiteboard', LIST);

  await card.pressAction(type);

  expect(listReminderTitles(card)).toEqual(['Buy stamps', 'Water the ferns']);
});

test('a second photo of the list adds only its new item', async () => {
  const card = await startCard('whiteboard', LIST);
  await card.pressAction(type);
  card.apiStub.setState({
    overrides: { fields: { ...LIST, body: `${LIST.body}\n- Fix the gate` } },
  });
  const { id: captureId } = await card.processPhoto();

  const outcome = await runAction(card.runtime, { captureId, type });

  expect(outcome.message).toBe(
    'Added 1 reminder. 2 reminders were already there. No time is set, so nothing will ring.',
  );
});

test('a time that is picked later updates the reminders', async () => {
  const card = await startCard('whiteboard', LIST);
  await card.pressAction(type);
  await card.editText('dueAt', '2027-01-10T09:00:00');

  const outcome = await card.pressAction(type);

  expect(outcome.message).toBe('Updated 2 reminders. Rings tomorrow at 09:00.');
});

test.each([
  [LIST, type],
  [{ title: 'To do', body: '- Buy stamps' }, type],
  [{ title: 'House rules', body: '- No shoes' }, 'saveNote'],
])('the main action of %j is %s', async (fields, expectedAction) => {
  const { readCard } = await startCard('document', fields);

  expect(listCardActions(await readCard(), 'en')[0]).toBe(expectedAction);
});
