import { fireEvent, screen } from '@testing-library/react-native';

import { INITIAL_DEVICE_STATE } from '@dev/fakes/device';
import {
  holdMicrophone,
  openChat,
  speakQuestion,
  SPOKEN_ANSWER,
  SPOKEN_QUESTION,
} from '@dev/testing/chat';
import { advanceTime, settleApp } from '@dev/testing/renderApp';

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
