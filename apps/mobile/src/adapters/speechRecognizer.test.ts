import { setIsAudioActiveAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule as nativeRecognizer } from 'expo-speech-recognition';

import { describePlatform, mockPlatformVersion } from '@dev/testing/nativeModules';
import { speechRecognizer } from './speechRecognizer';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener: jest.fn(),
    getSupportedLocales: async () => ({
      locales: ['en-GB', 'en-IE', 'en-US'],
      installedLocales: ['en-GB', 'en-US'],
    }),
  },
}));

const listeners = new Map();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockPlatformVersion(33);
  listeners.clear();
  nativeRecognizer.addListener.mockImplementation((name, listener) => {
    listeners.set(name, listener);
    return { remove: () => listeners.delete(name) };
  });
});

afterEach(() => jest.clearAllTimers());

function emitEvent(name, event) {
  listeners.get(name)(event);
  return jest.advanceTimersByTimeAsync(0);
}

function emitResult(transcript, { isFinal = true, confidence = 0.9 } = {}) {
  return emitEvent('result', { isFinal, results: [{ transcript, confidence }] });
}

async function requestRecognition(languageTags = ['en-GB']) {
  let signalStop;
  const callbacks = { onText: jest.fn(), onLevel: jest.fn() };
  const result = speechRecognizer.recognizeSpeech({
    ...callbacks,
    languageTags,
    expectedPhrases: ['Risotto'],
    stopSignal: new Promise((resolve) => (signalStop = resolve)),
  });
  await jest.advanceTimersByTimeAsync(0);

  async function requestStop() {
    signalStop();
    await jest.advanceTimersByTimeAsync(0);
  }

  async function finishRecognition() {
    await requestStop();
    await emitEvent('end');
    return result;
  }
  return { ...callbacks, result, requestStop, finishRecognition };
}

async function startRecognition() {
  const recognition = await requestRecognition();
  await emitEvent('start');
  return recognition;
}

test('recognition is required to run on the device, in the first installed locale', async () => {
  await requestRecognition(['en-IE', 'en-US']);

  expect(nativeRecognizer.start.mock.calls).toMatchObject([
    [{ lang: 'en-US', requiresOnDeviceRecognition: true, contextualStrings: ['Risotto'] }],
  ]);
});

test('a locale that is supported but not installed is declined', async () => {
  const { result } = await requestRecognition(['en-IE']);

  expect(await result).toBeNull();
  expect(nativeRecognizer.start).not.toHaveBeenCalled();
});

test('a session that fails before its first word is declined', async () => {
  const { result } = await requestRecognition();

  await emitEvent('end');

  expect(await result).toBeNull();
});

test('a session that does not start within 3 seconds is aborted and declined', async () => {
  const { result } = await requestRecognition();

  await jest.advanceTimersByTimeAsync(3000);

  expect(await result).toBeNull();
  expect(nativeRecognizer.abort).toHaveBeenCalledTimes(1);
});

test('the text is reported as it grows, across a pause', async () => {
  const { onText } = await startRecognition();

  await emitResult('Spit', { isFinal: false });
  await emitResult('Split it');
  await emitResult(' by three', { isFinal: false });

  expect(onText.mock.calls).toEqual([['Spit'], ['Split it'], ['Split it by three']]);
});

test.each([
  { isFinal: true, confidence: 0.9, isUncertain: false },
  { isFinal: true, confidence: 0, isUncertain: false },
  { isFinal: true, confidence: 0.3, isUncertain: true },
  { isFinal: false, confidence: 0.9, isUncertain: true },
])('the last result decides the certainty: %o', async ({ isUncertain, ...options }) => {
  const { finishRecognition } = await startRecognition();

  await emitResult('Any fish?', options);

  expect(await finishRecognition()).toEqual({ text: 'Any fish?', isUncertain, isTruncated: false });
});

test('an interruption gives a truncated transcript', async () => {
  const { result } = await startRecognition();
  await emitResult('Split it');

  await emitEvent('end');

  expect(await result).toEqual({ text: 'Split it', isUncertain: true, isTruncated: true });
});

test('a stop waits for the session to start', async () => {
  const { requestStop } = await requestRecognition();
  await requestStop();
  expect(nativeRecognizer.stop).not.toHaveBeenCalled();

  await emitEvent('start');

  expect(nativeRecognizer.stop).toHaveBeenCalledTimes(1);
});

test('a session that does not end within 3 seconds is aborted and keeps its text', async () => {
  const { requestStop, result } = await startRecognition();
  await emitResult('Any fish?');
  await requestStop();

  await jest.advanceTimersByTimeAsync(3000);

  expect(await result).toMatchObject({ text: 'Any fish?' });
  expect(nativeRecognizer.abort).toHaveBeenCalledTimes(1);
});

test('the volume is reported from 0 to 1', async () => {
  const { onLevel } = await startRecognition();

  await emitEvent('volumechange', { value: -2 });
  await emitEvent('volumechange', { value: 5 });

  expect(onLevel.mock.calls).toEqual([[0], [0.5]]);
});

test('a finished session leaves no listener', async () => {
  const { finishRecognition } = await startRecognition();

  await finishRecognition();

  expect(listeners.size).toBe(0);
});

describePlatform('ios', () => {
  test("a finished session lets another app's audio resume", async () => {
    const { finishRecognition } = await startRecognition();

    await finishRecognition();

    expect(setIsAudioActiveAsync.mock.calls).toEqual([[false]]);
  });
});

describePlatform('android', () => {
  test('Android 12 is declined', async () => {
    mockPlatformVersion(32);

    const { result } = await requestRecognition();

    expect(await result).toBeNull();
    expect(nativeRecognizer.start).not.toHaveBeenCalled();
  });
});
