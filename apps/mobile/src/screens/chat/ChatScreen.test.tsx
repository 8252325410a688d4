import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { INITIAL_DEVICE_STATE } from '@dev/fakes/device';
import { advanceTime, renderApp, settleApp } from '@dev/testing/renderApp';

const SPOKEN_QUESTION = 'Which dishes are vegetarian?';
const SPOKEN_ANSWER = 'Stub answer to: Which dishes are vegetarian?';

async function openChat(microphone = 'granted') {
  const permissions = { ...INITIAL_DEVICE_STATE.permissions, microphone };
  const app = await renderApp({ device: { permissions } });
  await app.captureCard('receipt');
  await app.pressButton('Ask');
  return {
    ...app,
    speakText: jest.spyOn(app.services.speech, 'speakText'),
    listChatPaths: () => app.apiStub.requests.slice(1).map(({ path }) => path),
    async reopenChat() {
      await app.pressButton('Back');
      await app.pressButton('Ask');
    },
  };
}

/** Returns a function that releases the button `slideDistance` points further left. */
async function holdMicrophone() {
  const button = screen.getByRole('button', { name: 'Hold to talk' });
  fireEvent(button, 'responderGrant', { nativeEvent: { pageX: 340 } });
  await settleApp();
  return async function releaseMicrophone(slideDistance = 0) {
    fireEvent(button, 'responderRelease', { nativeEvent: { pageX: 340 - slideDistance } });
    await settleApp();
  };
}

async function speakQuestion() {
  const releaseMicrophone = await holdMicrophone();
  await releaseMicrophone();
}

describe('typing', () => {
  test('a typed question is answered without speech', async () => {
    const { pressButton, speakText, typeText } = await openChat();
    await typeText('Question', 'Tax?');

    await pressButton('Send');

    expect(screen.getByText('Stub answer to: Tax?')).toBeOnTheScreen();
    expect(speakText).not.toHaveBeenCalled();
  });

  test('a screen reader is told the answer and nothing else', async () => {
    const { pressButton } = await openChat();
    const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressButton('What did I buy?');

    expect(announceText.mock.calls).toEqual([['Stub answer to: What did I buy?']]);
  });

  test('a question times out after 20 seconds', async () => {
    const { apiStub, pressButton } = await openChat();
    apiStub.setState({ mode: 'noReply' });
    await pressButton('What did I buy?');

    await advanceTime(20_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/That took too long/);
  });

  test('a failed question can be retried after leaving the screen', async () => {
    const { apiStub, pressButton, reopenChat } = await openChat();
    apiStub.setState({ mode: 'serverError' });
    await pressButton('What did I buy?');
    await reopenChat();
    apiStub.setState({ mode: 'normal' });

    await pressButton('Retry');

    expect(screen.getByText('Stub answer to: What did I buy?')).toBeOnTheScreen();
  });

  test('a failed question keeps its Retry after a later question', async () => {
    const { apiStub, pressButton, typeText } = await openChat();
    apiStub.setState({ mode: 'serverError' });
    await pressButton('What did I buy?');
    apiStub.setState({ mode: 'normal' });
    await typeText('Question', 'Tax?');
    await pressButton('Send');

    await pressButton('Retry');

    expect(screen.getByText('Stub answer to: What did I buy?')).toBeOnTheScreen();
  });

  test('a double tap sends one question', async () => {
    await openChat();
    const suggestion = screen.getByRole('button', { name: 'What did I buy?' });

    fireEvent.press(suggestion);
    fireEvent.press(suggestion);
    await settleApp();

    expect(screen.getAllByText('What did I buy?')).toHaveLength(1);
  });

  test('a question that is still being answered does not look failed on return', async () => {
    const { apiStub, pressButton, reopenChat } = await openChat();
    apiStub.setState({ mode: 'noReply' });
    await pressButton('What did I buy?');

    await reopenChat();

    expect(screen.getByText('Looking at your capture')).toBeOnTheScreen();
  });

  test('a draft typed offline is kept until it can be sent', async () => {
    const { pressButton, reopenChat, setDeviceState, typeText } = await openChat();
    await setDeviceState({ isOnline: false });
    await typeText('Question', 'Tax?');
    await pressButton('Send');
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    await reopenChat();
    await setDeviceState({ isOnline: true });

    await pressButton('Send');

    expect(screen.getByText('Stub answer to: Tax?')).toBeOnTheScreen();
  });
});

describe('an answer', () => {
  test('names the fields that it came from', async () => {
    const { apiStub, pressButton } = await openChat();
    apiStub.setState({ chatReply: { sourceFields: ['total'] } });

    await pressButton('What did I buy?');

    expect(screen.getByText('From your card: Total')).toBeOnTheScreen();
  });

  test('shows its action as done, also after leaving the screen', async () => {
    const { apiStub, pressButton, reopenChat } = await openChat();
    const action = { type: 'createEvent', title: 'Tasting', start: '2027-03-06T18:00' };
    apiStub.setState({ chatReply: { action: { ...action, recipient: null } } });
    await pressButton('What did I buy?');

    await pressButton('Add to calendar');
    await reopenChat();

    expect(screen.getByRole('button', { name: 'See event' })).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('the transcript appears before the answer', async () => {
    const { apiStub, services } = await openChat();
    services.httpClient.interceptors.request.use((config) => {
      if (config.url === '/chat') apiStub.setState({ mode: 'noReply' });
      return config;
    });

    await speakQuestion();

    expect(screen.getByText(SPOKEN_QUESTION)).toBeOnTheScreen();
    expect(screen.getByText('Looking at your capture')).toBeOnTheScreen();
  });

  test('the first recording of a thread shows that it is being transcribed', async () => {
    const { apiStub } = await openChat();
    apiStub.setState({ mode: 'noReply' });

    await speakQuestion();

    expect(screen.getByText('Transcribing')).toBeOnTheScreen();
  });

  test('an uncertain transcript goes into the text box instead of being sent', async () => {
    const { apiStub, listChatPaths } = await openChat();
    apiStub.setState({ transcriptFlags: { isUncertain: true } });

    await speakQuestion();

    expect(screen.getByLabelText('Question')).toHaveDisplayValue(SPOKEN_QUESTION);
    expect(screen.getByText('Is this what you said?')).toBeOnTheScreen();
    expect(listChatPaths()).toEqual(['/transcribe']);
  });

  test('a truncated transcript is announced as incomplete', async () => {
    const { apiStub } = await openChat();
    apiStub.setState({ transcriptFlags: { isUncertain: true, isTruncated: true } });

    await speakQuestion();

    expect(screen.getByText('We only got the start')).toBeOnTheScreen();
  });

  test('clearing an uncertain transcript brings the microphone back', async () => {
    const { apiStub, pressButton } = await openChat();
    apiStub.setState({ transcriptFlags: { isUncertain: true } });
    await speakQuestion();

    await pressButton('Clear');

    expect(screen.getByRole('button', { name: 'Hold to talk' })).toBeEnabled();
  });

  test('sliding left before the release sends nothing', async () => {
    const { listChatPaths } = await openChat();
    const releaseMicrophone = await holdMicrophone();

    await releaseMicrophone(120);

    expect(screen.queryByText('Slide to cancel')).toBeNull();
    expect(listChatPaths()).toEqual([]);
  });

  test('going back during a recording cancels it', async () => {
    const { listChatPaths, pressButton } = await openChat();
    await holdMicrophone();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Hold to talk' })).toBeOnTheScreen();
    expect(listChatPaths()).toEqual([]);
  });

  test('a press that is too short is explained', async () => {
    const { useRecorder: getRecorder } = (await openChat()).services;
    jest.spyOn(getRecorder(), 'stopRecording').mockResolvedValue(null);

    await speakQuestion();

    expect(screen.getByText('Hold the microphone while you speak.')).toBeOnTheScreen();
  });

  test('a screen reader starts a recording with one activation and sends it with another', async () => {
    await openChat();

    fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'accessibilityTap');
    await settleApp();
    fireEvent(screen.getByRole('button', { name: 'Send recording' }), 'accessibilityTap');
    await settleApp();

    expect(screen.getByText(SPOKEN_ANSWER)).toBeOnTheScreen();
  });

  test.each([
    { status: 422, code: 'no_speech_found', expected: 'No speech heard' },
    { status: 500, code: 'internal_error', expected: "Couldn't transcribe" },
  ])('a transcription that fails with $code offers typing', async ({ expected, ...error }) => {
    const { apiStub } = await openChat();
    apiStub.setState({ error });

    await speakQuestion();

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type instead' })).toBeOnTheScreen();
  });

  test('the press that asks for the permission records nothing', async () => {
    const { listChatPaths } = await openChat('undetermined');

    await speakQuestion();

    expect(screen.getByText('Microphone is ready')).toBeOnTheScreen();
    expect(listChatPaths()).toEqual([]);
  });

  test('the microphone returns once it is allowed in the system settings', async () => {
    const { setDeviceState } = await openChat('denied');
    expect(screen.queryByRole('button', { name: 'Hold to talk' })).toBeNull();

    await setDeviceState({ permissions: INITIAL_DEVICE_STATE.permissions });

    expect(screen.getByRole('button', { name: 'Hold to talk' })).toBeEnabled();
  });
});

describe('recognition on the phone', () => {
  test('the words appear while they are spoken', async () => {
    const { setDeviceState } = await openChat();
    await setDeviceState({ hasSpeechRecognizer: true });
    await holdMicrophone();

    await advanceTime(700);

    expect(screen.getByText(/^Which dishes/)).toBeOnTheScreen();
  });

  test('the question is answered without uploading audio', async () => {
    const { listChatPaths, setDeviceState } = await openChat();
    await setDeviceState({ hasSpeechRecognizer: true });

    await speakQuestion();

    expect(screen.getByText(SPOKEN_ANSWER)).toBeOnTheScreen();
    expect(listChatPaths()).toEqual(['/chat']);
  });
});

describe('speech', () => {
  test('the answer to a spoken question is read aloud', async () => {
    const { speakText } = await openChat();

    await speakQuestion();

    expect(speakText.mock.calls).toEqual([[SPOKEN_ANSWER, 'en']]);
  });

  test('the toggle keeps answers silent, also after a restart', async () => {
    const { captureCard, pressButton, pressElement, restartApp, speakText } = await openChat();
    await pressElement('switch', 'Read answers aloud');
    await restartApp();
    await captureCard('receipt');
    await pressButton('Ask');

    await speakQuestion();

    expect(screen.getByText(SPOKEN_ANSWER)).toBeOnTheScreen();
    expect(speakText).not.toHaveBeenCalled();
  });

  test('leaving the screen stops the speech', async () => {
    const { pressButton, services } = await openChat();
    await speakQuestion();
    const stopSpeaking = jest.spyOn(services.speech, 'stopSpeaking');

    await pressButton('Back');

    expect(stopSpeaking).toHaveBeenCalledTimes(1);
  });

  test('an answer that arrives after leaving the screen is stored but not read aloud', async () => {
    const { apiStub, pressButton, speakText } = await openChat();
    apiStub.setState({ mode: 'noReply' });
    await speakQuestion();
    await pressButton('Back');

    apiStub.setState({ mode: 'normal' });
    await settleApp();
    await pressButton('Ask');

    expect(screen.getByText(SPOKEN_ANSWER)).toBeOnTheScreen();
    expect(speakText).not.toHaveBeenCalled();
  });
});
