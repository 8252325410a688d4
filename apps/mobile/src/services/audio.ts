import type { FileReference } from './persistence';

export type Recorder = {
  startRecording: () => Promise<void>;
  /** Waits for a pending start. Returns a temporary file, or null if nothing was recorded. */
  stopRecording: () => Promise<FileReference | null>;
  /** Returns the input level, from 0 (silence) to 1. */
  getLevel: () => number;
};

/** A hook, because a native recorder is released with the component that owns it. */
export type UseRecorder = () => Recorder;

export type Transcript = { text: string; isUncertain: boolean; isTruncated: boolean };

export type RecognitionRequest = {
  /** The acceptable BCP 47 tags, the preferred one first. */
  languageTags: string[];
  /** Uncommon words that the user is likely to say. */
  expectedPhrases: string[];
  /** Recognition stops when this resolves. */
  stopSignal: Promise<unknown>;
  /** Receives all the text that has been recognized so far. */
  onText: (text: string) => void;
  /** Receives the input level, from 0 (silence) to 1. */
  onLevel: (level: number) => void;
};

/** Recognizes speech on the phone. The audio is neither stored nor sent anywhere. */
export type SpeechRecognizer = {
  /** Resolves to null if the phone cannot guarantee that, or fails before the first word. */
  recognizeSpeech: (request: RecognitionRequest) => Promise<Transcript | null>;
};

export type Speech = {
  /** Interrupts any earlier text. `language` is an ISO 639-1 code. */
  speakText: (text: string, language: string) => Promise<void>;
  stopSpeaking: () => Promise<void>;
};
