import { zChatRequest } from '@/api/generated/zod.gen';
import { listExchanges } from '@/domain/chatMessage';
import { getUsedCaptureCount } from '@/domain/quota';
import { listChatMessages } from '@/storage/chatMessages';
import { startCard } from '@dev/testing/card';
import { flushPromises } from '@dev/testing/runtime';
import { changeKind } from '../capture/changeKind';
import { deleteCapture } from '../capture/deleteCapture';
import { answerQuestion, saveQuestion } from './askQuestion';

async function startChat(kind, fields) {
  const card = await startCard(kind, fields);
  const { apiStub, captureId, runtime } = card;
  return {
    ...card,
    async askQuestion(text) {
      const questionId = await saveQuestion(runtime, captureId, { text, isSpoken: false });
      return answerQuestion(runtime, captureId, questionId);
    },
    async retryFirstQuestion() {
      const [question] = await listChatMessages(runtime.database, captureId);
      return answerQuestion(runtime, captureId, question.id);
    },
    listTexts: async (database = runtime.database) =>
      listExchanges(await listChatMessages(database, captureId)).flatMap(({ question, answer }) => [
        question.text,
        answer?.text,
      ]),
    getLastRequest: () => apiStub.requests.at(-1).body,
  };
}

describe('the thread', () => {
  test('a question and its answer survive a restart', async () => {
    const { askQuestion, listTexts, restartRuntime } = await startChat('menu');
    await askQuestion('Any fish?');

    const { runtime } = await restartRuntime();

    expect(await listTexts(runtime.database)).toEqual(['Any fish?', 'Stub answer to: Any fish?']);
  });

  test('retrying a failed question does not store it twice', async () => {
    const { apiStub, askQuestion, listTexts, retryFirstQuestion } = await startChat('menu');
    apiStub.setState({ mode: 'serverError' });
    await expect(askQuestion('Any fish?')).rejects.toMatchObject({ kind: 'rejected' });
    apiStub.setState({ mode: 'normal' });

    await retryFirstQuestion();

    expect(await listTexts()).toEqual(['Any fish?', 'Stub answer to: Any fish?']);
  });

  test('an answered question is not sent again', async () => {
    const { askQuestion, retryFirstQuestion } = await startChat('menu');
    await askQuestion('Any fish?');

    expect(await retryFirstQuestion()).toBeNull();
  });

  test('an answer for a capture that was deleted meanwhile is dropped', async () => {
    const { apiStub, askQuestion, captureId, listTexts, runtime } = await startChat('menu');
    apiStub.setState({ mode: 'noReply' });
    const pendingAnswer = askQuestion('Any fish?');
    await flushPromises();

    await deleteCapture(runtime, captureId);
    apiStub.setState({ mode: 'normal' });
    await pendingAnswer;

    expect(await listTexts()).toEqual([]);
  });

  test('an answer that is retried after a later question follows its own question', async () => {
    const { askQuestion, captureId, listTexts, retryFirstQuestion, runtime } =
      await startChat('menu');
    await saveQuestion(runtime, captureId, { text: 'Any fish?', isSpoken: false });
    await askQuestion('Any meat?');

    await retryFirstQuestion();

    expect(await listTexts()).toEqual([
      'Any fish?',
      'Stub answer to: Any fish?',
      'Any meat?',
      'Stub answer to: Any meat?',
    ]);
  });

  test('a question does not count against the quota', async () => {
    const { askQuestion, runtime } = await startChat('menu');

    await askQuestion('Any fish?');

    const now = runtime.services.clock.getNow();
    expect(getUsedCaptureCount(runtime.quota.getState(), now)).toBe(1);
  });
});

describe('the request', () => {
  test('has the edited fields', async () => {
    const { askQuestion, editText, getLastRequest } = await startChat('receipt');
    await editText('total', '30,50');

    await askQuestion('Split it between 3');

    expect(getLastRequest()).toMatchObject({ locale: 'en-IE', fields: { total: '30.50' } });
  });

  test("has the phone's date and time", async () => {
    const { askQuestion, getLastRequest } = await startChat('sign');

    await askQuestion('Can I park now?');

    expect(getLastRequest().localTime).toBe('2027-01-09T12:00');
  });

  test('of a retry leaves later questions out of the history', async () => {
    const { askQuestion, captureId, getLastRequest, retryFirstQuestion, runtime } =
      await startChat('menu');
    await saveQuestion(runtime, captureId, { text: 'Any fish?', isSpoken: false });
    await askQuestion('Any meat?');

    await retryFirstQuestion();

    expect(getLastRequest()).toMatchObject({ question: 'Any fish?', history: [] });
  });

  test('has the six most recent questions with their answers', async () => {
    const { askQuestion, getLastRequest } = await startChat('menu');

    for (let number = 1; number <= 8; number += 1) await askQuestion(`Question ${number}`);

    const { history } = getLastRequest();
    expect(history).toHaveLength(12);
    expect(history[0]).toEqual({ role: 'user', text: 'Question 2' });
    expect(history[11]).toEqual({ role: 'assistant', text: 'Stub answer to: Question 7' });
  });

  test('leaves an unanswered question out of the history', async () => {
    const { askQuestion, captureId, getLastRequest, runtime } = await startChat('menu');
    await saveQuestion(runtime, captureId, { text: 'Any fish?', isSpoken: false });

    await askQuestion('Any meat?');

    expect(getLastRequest().history).toEqual([]);
  });

  test("stays within the API's limits for very long texts", async () => {
    const { askQuestion, getLastRequest } = await startChat('document', {
      body: 'word '.repeat(21_000),
    });
    await askQuestion('why '.repeat(6000));

    await askQuestion('how '.repeat(300));

    expect(zChatRequest.safeParse(getLastRequest()).error).toBeUndefined();
  });
});

describe('a Wi-Fi password', () => {
  test('is left out of the fields, together with the recognized text', async () => {
    const { askQuestion, getLastRequest } = await startChat('wifi');

    await askQuestion("What's the network name?");

    const { fields, recognizedText } = getLastRequest();
    expect(fields).toEqual({
      ssid: 'CasaLimone_5G',
      security: 'WPA',
      isHidden: false,
      isWpa3: false,
      isEnterprise: false,
    });
    expect(recognizedText).toBe('');
  });

  test('is removed from the question and the history, extracted or edited', async () => {
    const { askQuestion, editText, getLastRequest } = await startChat('wifi');
    await askQuestion('Is it monte-luna-77?');
    await editText('password', 'monte-luna-77');

    await askQuestion('Or is it lago-sole-48?');

    expect(getLastRequest()).toMatchObject({
      question: 'Or is it [hidden]?',
      history: [{ text: 'Is it [hidden]?' }, { text: 'Stub answer to: Is it [hidden]?' }],
    });
  });

  test('is removed from the text after the capture has changed its kind', async () => {
    const { apiStub, askQuestion, captureId, getLastRequest, runtime } = await startChat('wifi');
    const body = 'Key lago-sole-48';
    apiStub.setState({ overrides: { fields: { body }, recognizedText: `Router\n${body}` } });
    await changeKind(runtime, captureId, 'document');

    await askQuestion('What does it say?');

    expect(getLastRequest()).toMatchObject({
      fields: { body: 'Key [hidden]' },
      recognizedText: 'Router\nKey [hidden]',
    });
  });
});
