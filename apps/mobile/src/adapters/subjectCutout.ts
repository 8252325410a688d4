import { removeBackground } from '@six33/react-native-bg-removal';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

import type { SubjectCutout } from '@/services/imaging';
import type { KeyValueStore } from '@/services/persistence';

const MIN_IOS_VERSION = 17;
/** ML Kit's segmenter is reported to crash the process on Android 16 (API level 36). */
const MAX_ANDROID_API_LEVEL = 35;
/** One unfinished attempt may be the user closing the app. Two in a row are taken as crashes. */
const MAX_UNFINISHED_ATTEMPT_COUNT = 2;
/** The library's errors for a photo without a subject, on iOS and on Android. */
const NO_SUBJECT_MESSAGES = ['Failed to create mask', 'No foreground detected'];
/** Part of ML Kit's error until Google Play services has downloaded the model. */
const MODEL_PENDING_MESSAGE = 'optional module to be downloaded';

function isCutoutSupported(): boolean {
  const majorVersion = parseInt(String(Platform.Version), 10);
  return Platform.OS === 'ios'
    ? majorVersion >= MIN_IOS_VERSION
    : majorVersion <= MAX_ANDROID_API_LEVEL;
}

function isExpectedError({ message }: Error): boolean {
  return NO_SUBJECT_MESSAGES.includes(message) || message.includes(MODEL_PENDING_MESSAGE);
}

async function runSegmenter(uri: string): Promise<string | null> {
  try {
    const cutoutUri = await removeBackground(uri, { trim: true });
    // The iOS simulator returns the input, which the caller would then move.
    return cutoutUri === uri ? null : cutoutUri;
  } catch (error) {
    if (error instanceof Error && isExpectedError(error)) return null;
    throw error;
  }
}

/** JavaScript cannot catch a native crash, so each attempt is recorded before it starts. */
async function runSegmenterWithCrashGuard(
  uri: string,
  keyValueStore: KeyValueStore,
): Promise<string | null> {
  // The version in the key enables the cutout again after a system update.
  const storageKey = `cutoutUnfinishedAttemptCount:${Platform.Version}`;
  const unfinishedAttemptCount = Number(await keyValueStore.getItem(storageKey));
  if (unfinishedAttemptCount >= MAX_UNFINISHED_ATTEMPT_COUNT) return null;

  await keyValueStore.setItem(storageKey, String(unfinishedAttemptCount + 1));
  return runSegmenter(uri).finally(() => keyValueStore.removeItem(storageKey));
}

export function createSubjectCutout(keyValueStore: KeyValueStore): SubjectCutout {
  // The Android module rejects a call while another one runs.
  const mutex = new Mutex();
  return {
    async cutOutSubject(uri) {
      if (!isCutoutSupported()) return null;
      return mutex.runExclusive(() => runSegmenterWithCrashGuard(uri, keyValueStore));
    },
  };
}
