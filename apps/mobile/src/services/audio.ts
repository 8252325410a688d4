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

export type Speech = {
  /** Interrupts any earlier text. `language` is an ISO 639-1 code. */
  speakText: (text: string, language: string) => Promise<void>;
  stopSpeaking: () => Promise<void>;
};
