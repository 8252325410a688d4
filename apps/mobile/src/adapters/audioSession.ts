import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

export function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    // iOS rejects `allowsRecording` without `playsInSilentMode`.
    playsInSilentMode: true,
    // Another app's audio would otherwise play into the microphone.
    interruptionMode: allowsRecording ? 'doNotMix' : 'mixWithOthers',
  });
}

/** Lets the interrupted app resume, and returns the audio session to playback. */
export async function releaseMicrophone(): Promise<void> {
  // iOS rejects this while speech plays; the recording is intact.
  // eslint-disable-next-line no-restricted-syntax
  await setIsAudioActiveAsync(false).catch(() => undefined);
  await setRecordingAllowed(false);
}
