import { resolveChatAction } from '@/domain/chatAction';
import { listChatMessages } from '@/storage/chatMessages';
import { setPermission } from '@dev/fakes/device';
import { startCard } from '@dev/testing/card';
import { answerQuestion, saveQuestion } from './askQuestion';
import { runChatAction } from './runChatAction';

const EMPTY_ACTION = { title: null, start: null, allDay: false, recipient: null };
const EVENT = {
  type: 'createEvent',
  title: 'Garden reopens',
  start: '2027-03-06T00:00',
  allDay: true,
};
const REMINDER = { type: 'createReminder', start: '2027-01-10T00:00', allDay: true };

async function startChat(kind, action) {
  const card = await startCard(kind);
  const { apiStub, captureId, device, runtime } = card;
  apiStub.setState({ chatReply: { action: { ...EMPTY_ACTION, ...action } } });

  async function askQuestion() {
    const questionId = await saveQuestion(runtime, captureId, { text: 'Add it', isSpoken: false });
    await answerQuestion(runtime, captureId, questionId);
  }

  async function readRequest() {
    const capture = await card.readCard();
    const message = (await listChatMessages(runtime.database, captureId)).at(-1);
    return { capture, message, command: resolveChatAction(capture, message.details.action, 'en') };
  }

  await askQuestion();
  return {
    ...card,
    askQuestion,
    readRequest,
    pressAnswerButton: async () => runChatAction(runtime, await readRequest()),
    listEvents: () => Object.values(device.getState().events),
    listReminders: () => Object.values(device.getState().reminders),
  };
}

describe('an event that is not on the card', () => {
  test("has the answer's title and date", async () => {
    const { listEvents, pressAnswerButton } = await startChat('document', EVENT);

    await pressAnswerButton();

    expect(listEvents()).toMatchObject([
      { title: 'Garden reopens', start: '2027-03-06T00:00:00', allDay: true },
    ]);
  });

  test('is written once by a double tap', async () => {
    const { listEvents, readRequest, runtime } = await startChat('document', EVENT);
    const request = await readRequest();

    await Promise.all([runChatAction(runtime, request), runChatAction(runtime, request)]);

    expect(listEvents()).toHaveLength(1);
  });

  test('is opened by a second press', async () => {
    const { pressAnswerButton } = await startChat('document', EVENT);
    const { targetId } = await pressAnswerButton();

    expect(await pressAnswerButton()).toEqual({ status: 'alreadyDone', targetId });
  });

  test('is a duplicate under a second answer', async () => {
    const { askQuestion, pressAnswerButton } = await startChat('document', EVENT);
    await pressAnswerButton();
    await askQuestion();

    expect(await pressAnswerButton()).toMatchObject({ status: 'duplicate' });
  });

  test('can be added again after it was deleted in the calendar', async () => {
    const { device, pressAnswerButton } = await startChat('document', EVENT);
    await pressAnswerButton();
    device.setState({ events: {} });

    expect(await pressAnswerButton()).toEqual({ status: 'entryDeleted' });
    expect(await pressAnswerButton()).toMatchObject({ status: 'written' });
  });

  test('is not written without the permission', async () => {
    const { device, listEvents, pressAnswerButton } = await startChat('document', EVENT);
    setPermission(device, 'calendar', 'denied');

    expect(await pressAnswerButton()).toMatchObject({ status: 'permissionDenied' });
    expect(listEvents()).toEqual([]);
  });
});

describe("the card's own event", () => {
  const CARD_EVENT = { type: 'createEvent', title: 'Concert', start: '2027-01-23T19:30' };

  test('is not written again after the card wrote it', async () => {
    const { pressAction, pressAnswerButton } = await startChat('poster', CARD_EVENT);
    await pressAction('createEvent');

    expect(await pressAnswerButton()).toMatchObject({ status: 'alreadyDone' });
  });

  test('follows a correction made after the answer', async () => {
    const { editText, listEvents, pressAnswerButton } = await startChat('poster', CARD_EVENT);
    await editText('start', '2027-01-24T20:00:00');

    await pressAnswerButton();

    expect(listEvents()).toMatchObject([{ title: 'Blue Hour Jazz', start: '2027-01-24T20:00:00' }]);
  });
});

describe('a reminder', () => {
  test('for a day rings in the morning', async () => {
    const { listReminders, pressAnswerButton } = await startChat('document', REMINDER);

    await pressAnswerButton();

    expect(listReminders()).toMatchObject([{ dueAt: '2027-01-10T09:00:00' }]);
  });

  test("without a title moves the card's reminder", async () => {
    const { listReminders, pressAction, pressAnswerButton } = await startChat('poster', REMINDER);
    await pressAction('createReminder');

    await pressAnswerButton();

    expect(listReminders()).toMatchObject([{ dueAt: '2027-01-10T09:00:00' }]);
  });

  test('with a title is written once for two answers', async () => {
    const action = { ...REMINDER, title: 'Buy seeds' };
    const { askQuestion, listReminders, pressAnswerButton } = await startChat('document', action);
    await pressAnswerButton();
    await askQuestion();

    expect(await pressAnswerButton()).toMatchObject({ message: 'You already have this reminder.' });
    expect(listReminders()).toMatchObject([{ title: 'Buy seeds' }]);
  });

  test('whose time has passed is refused', async () => {
    const { device, listReminders, pressAnswerButton } = await startChat('document', REMINDER);
    device.setState({ fixedTime: '2027-01-11T12:00:00' });

    expect(await pressAnswerButton()).toMatchObject({ status: 'failed' });
    expect(listReminders()).toEqual([]);
  });
});

test.each([
  [{ type: 'call' }, 'tel:+14155550142'],
  [{ type: 'email', recipient: 'desk@example.com?cc=x' }, 'mailto:desk@example.com%3Fcc%3Dx'],
])('the action %j opens %s', async (action, url) => {
  const { readRequest } = await startChat('businessCard', action);

  expect((await readRequest()).command).toMatchObject({ url });
});

test.each(['call', 'joinWifi'])(
  'a letter without its values has no button for %s',
  async (type) => {
    const { readRequest } = await startChat('document', { type });

    expect((await readRequest()).command).toBeNull();
  },
);
