import {
  ExpoSpeechRecognitionModule as nativeRecognizer,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { RecognitionRequest, SpeechRecognizer, Transcript } from '@/services/audio';
import { releaseMicrophone } from './audioSession';
import { clampFraction } from './fractions';

/** Below Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;
/** For the `start` event after `start()`, and for the `end` event after `stop()`. */
const EVENT_TIMEOUT_MS = 3000;
const MIN_CONFIDENCE = 0.5;
const MAX_VOLUME = 10;
const MAX_PHRASE_COUNT = 100;

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  // On iOS, the library's patch makes `start` fail if the locale has no on-device model.
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  addsPunctuation: true,
  maxAlternatives: 1,
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  // The library's `measurement` mode would lower the volume of the spoken answer.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
};

/** The speech between two pauses. Each result replaces the last segment until that is final. */
type Segment = { text: string; confidence: number; isFinal: boolean };

function applyResult(
  segments: Segment[],
  { results: [result], isFinal }: ExpoSpeechRecognitionResultEvent,
): Segment[] {
  const text = result?.transcript.trim();
  if (!result || !text) return segments;
  const finalSegments = segments.filter((segment) => segment.isFinal);
  return [...finalSegments, { text, confidence: result.confidence, isFinal }];
}

function joinSegments(segments: Segment[]): string {
  return segments.map(({ text }) => text).join(' ');
}

/** A confidence of 0 or less means that the recognizer gave none. */
function isUncertainSegment({ confidence, isFinal }: Segment): boolean {
  return !isFinal || (confidence > 0 && confidence < MIN_CONFIDENCE);
}

async function findInstalledLocale(languageTags: string[]): Promise<string | undefined> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return undefined;
  // Without a service package, Android lists the locales of its on-device recognizer.
  const { installedLocales } = await nativeRecognizer.getSupportedLocales({});
  return languageTags.find((tag) => installedLocales.includes(tag));
}

/** `isInterrupted`: the session ended before `stop()`. The library sends `end` after any error. */
type SessionResult = { segments: Segment[]; isInterrupted: boolean };

function runSession(
  lang: string,
  { expectedPhrases, stopSignal, onText, onLevel }: RecognitionRequest,
): Promise<SessionResult> {
  return new Promise((resolve) => {
    let segments: Segment[] = [];
    let state: 'running' | 'stopping' | 'ended' = 'running';
    let timer = setTimeout(abortSession, EVENT_TIMEOUT_MS);

    function endSession(): void {
      resolve({ segments, isInterrupted: state === 'running' });
      state = 'ended';
      clearTimeout(timer);
      for (const subscription of subscriptions) subscription.remove();
    }

    function abortSession(): void {
      endSession();
      nativeRecognizer.abort();
    }

    function stopSession(): void {
      if (state !== 'running') return;
      state = 'stopping';
      timer = setTimeout(abortSession, EVENT_TIMEOUT_MS);
      nativeRecognizer.stop();
    }

    const subscriptions = [
      nativeRecognizer.addListener('start', () => {
        if (state === 'running') clearTimeout(timer);
        // On iOS, an earlier `stop()` can overtake `start()` and leave the microphone on.
        void stopSignal.then(stopSession);
      }),
      nativeRecognizer.addListener('result', (event) => {
        segments = applyResult(segments, event);
        onText(joinSegments(segments));
      }),
      nativeRecognizer.addListener('volumechange', ({ value }) =>
        onLevel(clampFraction(value / MAX_VOLUME)),
      ),
      nativeRecognizer.addListener('end', endSession),
    ];
    const contextualStrings = expectedPhrases.slice(0, MAX_PHRASE_COUNT);
    nativeRecognizer.start({ ...RECOGNITION_OPTIONS, lang, contextualStrings });
  });
}

async function recognizeSpeech(request: RecognitionRequest): Promise<Transcript | null> {
  const locale = await findInstalledLocale(request.languageTags);
  if (!locale) return null;

  const { segments, isInterrupted } = await runSession(locale, request);
  if (isInterrupted && segments.length === 0) return null;
  if (Platform.OS === 'ios') await releaseMicrophone();
  return {
    text: joinSegments(segments),
    isUncertain: isInterrupted || segments.some(isUncertainSegment),
    isTruncated: isInterrupted,
  };
}

export const speechRecognizer: SpeechRecognizer = { recognizeSpeech };
