import { Mutex } from 'async-mutex';
import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';

import type { Recorder } from '@/services/audio';
import type { FileReference } from '@/services/persistence';
import { releaseMicrophone, setRecordingAllowed } from './audioSession';
import { clampFraction } from './fractions';

/** Mono AAC. The LOW_QUALITY preset would record narrowband AMR on Android. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
/** A shorter recording is an accidental tap, and on Android an invalid file. */
const MIN_DURATION_MS = 300;
const SILENCE_DBFS = -60;

async function startRecording(audioRecorder: AudioRecorder): Promise<void> {
  await setRecordingAllowed(true);
  // Android throws if a recorder is prepared twice, and one stays prepared if `record` fails.
  if (!audioRecorder.getStatus().canRecord) {
    // Without options, iOS overwrites the previous recording's file.
    await audioRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
  }
  audioRecorder.record();
}

async function stopRecording(audioRecorder: AudioRecorder): Promise<FileReference | null> {
  // Stopping resets the duration.
  const { canRecord, durationMillis } = audioRecorder.getStatus();
  if (canRecord) await audioRecorder.stop();
  await releaseMicrophone();

  const { uri } = audioRecorder;
  if (!uri || durationMillis < MIN_DURATION_MS) return null;
  return { uri, name: 'question.m4a', type: 'audio/mp4' };
}

function createRecorder(audioRecorder: AudioRecorder): Recorder {
  const mutex = new Mutex();
  return {
    startRecording: () => mutex.runExclusive(() => startRecording(audioRecorder)),
    stopRecording: () => mutex.runExclusive(() => stopRecording(audioRecorder)),
    getLevel() {
      const { metering = SILENCE_DBFS } = audioRecorder.getStatus();
      return clampFraction(1 - metering / SILENCE_DBFS);
    },
  };
}

export function useRecorder(): Recorder {
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(() => createRecorder(audioRecorder), [audioRecorder]);
}
