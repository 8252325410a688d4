import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, setIsAudioActiveAsync, useAudioRecorder } from 'expo-audio';

import { useRecorder } from './recorder';

// expo-audio throws on import without its native classes.
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', numberOfChannels: 2, bitRate: 128_000 } },
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
  useAudioRecorder: jest.fn(),
}));

const AUDIO_FILE = { uri: 'file:///Audio/a.m4a', name: 'question.m4a', type: 'audio/mp4' };
const IDLE_STATUS = { canRecord: false, durationMillis: 0 };

function renderRecorder({ durationMillis = 2000, metering } = {}) {
  let status = IDLE_STATUS;
  const audioRecorder = {
    uri: AUDIO_FILE.uri,
    getStatus: () => status,
    prepareToRecordAsync: jest.fn(async () => (status = { canRecord: true, durationMillis: 0 })),
    record: jest.fn(() => (status = { canRecord: true, durationMillis, metering })),
    stop: jest.fn(async () => (status = IDLE_STATUS)),
  };
  useAudioRecorder.mockReturnValue(audioRecorder);
  const hook = renderHook(useRecorder);
  return { recorder: hook.result.current, audioRecorder, hook };
}

test('the recorder keeps its identity across renders', () => {
  const { recorder, hook } = renderRecorder();

  hook.rerender();

  expect(hook.result.current).toBe(recorder);
});

test('starting enables the microphone and prepares a mono file', async () => {
  const { recorder, audioRecorder } = renderRecorder();

  await recorder.startRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  expect(audioRecorder.prepareToRecordAsync).toHaveBeenCalledWith({
    extension: '.m4a',
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  });
});

test('stopping waits for a pending start and returns the file', async () => {
  const { recorder, audioRecorder } = renderRecorder();

  recorder.startRecording();

  expect(await recorder.stopRecording()).toEqual(AUDIO_FILE);
  expect(audioRecorder.stop).toHaveBeenCalledTimes(1);
});

test('stopping returns the audio session to playback', async () => {
  const { recorder } = renderRecorder();
  await recorder.startRecording();

  await recorder.stopRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test("stopping lets another app's audio resume", async () => {
  const { recorder } = renderRecorder();
  await recorder.startRecording();
  setIsAudioActiveAsync.mockClear();

  await recorder.stopRecording();

  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
});

test('a recording is returned although the audio session is busy', async () => {
  const { recorder } = renderRecorder();
  await recorder.startRecording();
  setIsAudioActiveAsync.mockRejectedValueOnce(new Error('session is busy'));

  expect(await recorder.stopRecording()).toEqual(AUDIO_FILE);
});

test('a short tap returns no file', async () => {
  const { recorder } = renderRecorder({ durationMillis: 120 });
  await recorder.startRecording();

  expect(await recorder.stopRecording()).toBeNull();
});

test('stopping an idle recorder does not return an earlier file', async () => {
  const { recorder, audioRecorder } = renderRecorder();

  expect(await recorder.stopRecording()).toBeNull();
  expect(audioRecorder.stop).not.toHaveBeenCalled();
});

test('a start after a failed start does not prepare the recorder twice', async () => {
  const { recorder, audioRecorder } = renderRecorder();
  audioRecorder.record.mockImplementationOnce(() => {
    throw new Error('microphone in use');
  });
  await expect(recorder.startRecording()).rejects.toThrow('microphone in use');

  await recorder.startRecording();

  expect(audioRecorder.prepareToRecordAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [undefined, 0],
  [-160, 0],
  [-30, 0.5],
  [2, 1],
])('%s dBFS is level %s', async (metering, expectedLevel) => {
  const { recorder } = renderRecorder({ metering });
  await recorder.startRecording();

  expect(recorder.getLevel()).toBe(expectedLevel);
});
