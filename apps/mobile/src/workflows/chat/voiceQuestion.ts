import { ApiError } from '@/api/apiError';
import type { TranscribeReply } from '@/api/generated';
import { API_LIMITS } from '@/api/generated/constants.gen';
import type { DeviceLocale } from '@/domain/settings';
import { i18n } from '@/i18n/i18n';
import type { AppServices } from '@/services/appServices';
import type { RecognitionRequest, Recorder, Transcript } from '@/services/audio';
import { reportUnexpectedError } from '@/services/errorPolicy';
import type { FileReference } from '@/services/persistence';
import type { WorkflowContext } from '../workflowContext';

const MAX_RECORDING_DURATION_MS = API_LIMITS.maxAudioDurationSeconds * 1000;
/** A shorter press without words is a tap. */
const MIN_SILENCE_DURATION_MS = 1000;

export type RecordingDecision = 'send' | 'cancel';

/** The phone's own transcript, or a recording that the server has yet to transcribe. */
export type Utterance = Transcript | FileReference;

export type RecordingSession = {
  /** May be called before the microphone has started. Only the first call counts. */
  endRecording: (decision: RecordingDecision) => void;
  getLevel: Recorder['getLevel'];
  /** Rejects if the recorder fails. */
  outcome: Promise<Utterance | 'tooShort' | 'silence' | 'cancelled'>;
};

/**
 * The phone's recognizer needs to be told the language. A user whose phone has another language
 * than the app may speak either, so that is left to the server.
 */
function listRecognitionLocales({ languageCode, languageTag }: DeviceLocale): string[] {
  return languageCode === i18n.language ? [languageTag, i18n.t('chat.defaultSpeechLocale')] : [];
}

/**
 * Recognizes the speech on the phone if it can, and otherwise records it. The question is sent at
 * the duration limit, and cancelled if the app leaves the foreground.
 */
export function startRecordingSession(
  services: AppServices,
  recorder: Recorder,
  options: Pick<RecognitionRequest, 'expectedPhrases' | 'onText'>,
): RecordingSession {
  const { appLifecycle, clock, fileStore, locale, speech, speechRecognizer } = services;
  const startTime = clock.getNow();
  let getLevel: Recorder['getLevel'] = () => 0;
  let endRecording!: RecordingSession['endRecording'];
  const decisionPromise = new Promise<RecordingDecision>((resolve) => {
    endRecording = resolve;
  });

  async function recognizeOnDevice(): Promise<Transcript | null> {
    try {
      return await speechRecognizer.recognizeSpeech({
        ...options,
        languageTags: listRecognitionLocales(locale),
        stopSignal: decisionPromise,
        onLevel(level) {
          getLevel = () => level;
        },
      });
    } catch (error) {
      reportUnexpectedError(services, error);
      return null;
    }
  }

  async function recordUntilDecision(): RecordingSession['outcome'] {
    getLevel = recorder.getLevel;
    await recorder.startRecording();
    const decision = await decisionPromise;
    const recording = await recorder.stopRecording();
    if (decision === 'send') return recording ?? 'tooShort';
    if (recording) await fileStore.deleteTemporaryFile(recording.uri);
    return 'cancelled';
  }

  async function captureUtterance(): RecordingSession['outcome'] {
    // The microphone would pick up an answer that is still being read aloud.
    await speech.stopSpeaking();
    const transcript = await recognizeOnDevice();
    if (!transcript) return recordUntilDecision();

    // An interrupted recognizer returns while the button is still held.
    endRecording('send');
    if ((await decisionPromise) === 'cancel') return 'cancelled';
    if (transcript.text !== '') return transcript;
    const durationMs = clock.getNow().getTime() - startTime.getTime();
    return durationMs < MIN_SILENCE_DURATION_MS ? 'tooShort' : 'silence';
  }

  const limitTimer = setTimeout(() => endRecording('send'), MAX_RECORDING_DURATION_MS);
  const unsubscribe = appLifecycle.subscribe(() => {
    if (!appLifecycle.isForeground()) endRecording('cancel');
  });
  const outcome = captureUtterance().finally(() => {
    clearTimeout(limitTimer);
    unsubscribe();
  });
  return { endRecording, getLevel: () => getLevel(), outcome };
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
