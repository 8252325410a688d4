import { ApiError } from '@/api/apiError';
import type { TranscribeReply } from '@/api/generated';
import { API_LIMITS } from '@/api/generated/constants.gen';
import type { AppServices } from '@/services/appServices';
import type { Recorder } from '@/services/audio';
import type { FileReference } from '@/services/persistence';
import type { WorkflowContext } from '../workflowContext';

const MAX_RECORDING_DURATION_MS = API_LIMITS.maxAudioDurationSeconds * 1000;

export type RecordingDecision = 'send' | 'cancel';

export type RecordingSession = {
  /** May be called before the recorder has started. Only the first call counts. */
  endRecording: (decision: RecordingDecision) => void;
  /** Rejects if the recorder fails. */
  outcome: Promise<FileReference | 'tooShort' | 'cancelled'>;
};

/** The recording is sent at the duration limit, and cancelled if the app leaves the foreground. */
export function startRecordingSession(
  { appLifecycle, fileStore, speech }: AppServices,
  recorder: Recorder,
): RecordingSession {
  let endRecording!: RecordingSession['endRecording'];
  const decisionPromise = new Promise<RecordingDecision>((resolve) => {
    endRecording = resolve;
  });

  async function recordUntilDecision(): RecordingSession['outcome'] {
    // The microphone would record an answer that is still being read aloud.
    await speech.stopSpeaking();
    await recorder.startRecording();
    const decision = await decisionPromise;
    const recording = await recorder.stopRecording();
    if (decision === 'send') return recording ?? 'tooShort';
    if (recording) await fileStore.deleteTemporaryFile(recording.uri);
    return 'cancelled';
  }

  const limitTimer = setTimeout(() => endRecording('send'), MAX_RECORDING_DURATION_MS);
  const unsubscribe = appLifecycle.subscribe(() => {
    if (!appLifecycle.isForeground()) endRecording('cancel');
  });
  const outcome = recordUntilDecision().finally(() => {
    clearTimeout(limitTimer);
    unsubscribe();
  });
  return { endRecording, outcome };
}

/** Deletes `recording` whether or not the request succeeds. */
export async function transcribeRecording(
  { api, services }: WorkflowContext,
  recording: FileReference,
): Promise<TranscribeReply> {
  try {
    const audio = await services.fileStore.createUploadPart(recording);
    const reply = await api.transcribeAudio({ audio, locale: services.locale.languageTag });
    const text = reply.text.trim();
    if (text === '') throw new ApiError('rejected', { code: 'no_speech_found' });
    return { ...reply, text };
  } finally {
    await services.fileStore.deleteTemporaryFile(recording.uri);
  }
}
