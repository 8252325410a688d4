import { startRuntime } from '@dev/testing/runtime';
import { startRecordingSession, transcribeRecording } from './voiceQuestion';

const OPTIONS = { expectedPhrases: [], onText: () => undefined };

beforeEach(() => jest.useFakeTimers());

async function startSession(recorderOverrides = {}) {
  const context = await startRuntime();
  const { useRecorder: getRecorder } = context.services;
  const recorder = { ...getRecorder(), ...recorderOverrides };
  jest.spyOn(recorder, 'stopRecording');
  return { ...context, ...startRecordingSession(context.services, recorder, OPTIONS), recorder };
}

async function recordQuestion() {
  const session = await startSession();
  session.endRecording('send');
  return { ...session, recording: await session.outcome };
}

test('a recording is sent after 30 seconds', async () => {
  const { outcome, recorder } = await startSession();
  await jest.advanceTimersByTimeAsync(29_999);
  expect(recorder.stopRecording).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toMatchObject({ name: 'question.m4a' });
});

test('a release before the recorder has started stops it once it has', async () => {
  const { endRecording, outcome, recorder } = await startSession({
    startRecording: () => new Promise((resolve) => setTimeout(resolve, 500)),
    stopRecording: async () => null,
  });
  endRecording('send');
  await jest.advanceTimersByTimeAsync(499);
  expect(recorder.stopRecording).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toBe('tooShort');
});

test('a cancelled recording is deleted', async () => {
  const { endRecording, imaging, outcome } = await startSession();

  endRecording('cancel');

  expect(await outcome).toBe('cancelled');
  expect(imaging.listTemporaryFiles()).toEqual([]);
});

test('leaving the app cancels the recording', async () => {
  const { device, outcome } = await startSession();

  device.setState({ isForeground: false });

  expect(await outcome).toBe('cancelled');
});

test('a transcribed recording is deleted', async () => {
  const { imaging, recording, runtime } = await recordQuestion();

  expect(await transcribeRecording(runtime, recording)).toEqual({
    text: 'Which dishes are vegetarian?',
    isUncertain: false,
    isTruncated: false,
  });

  expect(imaging.listTemporaryFiles()).toEqual([]);
});

test('a transcription times out after 15 seconds and still deletes the recording', async () => {
  const { apiStub, imaging, recording, runtime } = await recordQuestion();
  apiStub.setState({ mode: 'noReply' });

  const failure = transcribeRecording(runtime, recording).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject({ kind: 'timeout' });
  expect(imaging.listTemporaryFiles()).toEqual([]);
});

describe('a phone that recognizes speech', () => {
  async function startOnDeviceSession({ spokenText = 'Any fish?', ...serviceOverrides } = {}) {
    const { device, imaging, services } = await startRuntime();
    device.setState({ hasSpeechRecognizer: true, spokenText });
    const { useRecorder: getRecorder } = services;
    const allServices = { ...services, ...serviceOverrides };
    return { device, imaging, ...startRecordingSession(allServices, getRecorder(), OPTIONS) };
  }

  test('returns the transcript without recording a file', async () => {
    const { endRecording, imaging, outcome } = await startOnDeviceSession();

    endRecording('send');

    expect(await outcome).toMatchObject({ text: 'Any fish?' });
    expect(imaging.listTemporaryFiles()).toEqual([]);
  });

  test('discards a cancelled transcript', async () => {
    const { endRecording, outcome } = await startOnDeviceSession();

    endRecording('cancel');

    expect(await outcome).toBe('cancelled');
  });

  test.each([
    ['2027-01-09T12:00:00.200', 'tooShort'],
    ['2027-01-09T12:00:03', 'silence'],
  ])('reports a wordless press from noon until %s as %s', async (fixedTime, expected) => {
    const { device, endRecording, outcome } = await startOnDeviceSession({ spokenText: '' });
    device.setState({ fixedTime });

    endRecording('send');

    expect(await outcome).toBe(expected);
  });

  test('records if its recognizer throws', async () => {
    const { endRecording, outcome } = await startOnDeviceSession({
      speechRecognizer: { recognizeSpeech: jest.fn().mockRejectedValue(new Error('unbound')) },
      crashReporter: { reportError: jest.fn() },
    });

    endRecording('send');

    expect(await outcome).toMatchObject({ name: 'question.m4a' });
  });

  test.each([
    { languageTag: 'en-DE', languageCode: 'en', expected: ['en-DE', 'en-US'] },
    { languageTag: 'de-DE', languageCode: 'de', expected: [] },
  ])('set to $languageTag accepts the locales $expected', async ({ expected, ...locale }) => {
    const recognizeSpeech = jest.fn().mockResolvedValue(null);
    const session = await startOnDeviceSession({ locale, speechRecognizer: { recognizeSpeech } });

    session.endRecording('send');
    await session.outcome;

    expect(recognizeSpeech.mock.calls[0][0].languageTags).toEqual(expected);
  });
});
