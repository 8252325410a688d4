import { startRuntime } from '@dev/testing/runtime';
import { startRecordingSession, transcribeRecording } from './voiceQuestion';

beforeEach(() => jest.useFakeTimers());

async function startSession(recorderOverrides = {}) {
  const context = await startRuntime();
  const { useRecorder: getRecorder } = context.services;
  const recorder = { ...getRecorder(), ...recorderOverrides };
  jest.spyOn(recorder, 'stopRecording');
  return { ...context, ...startRecordingSession(context.services, recorder), recorder };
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
