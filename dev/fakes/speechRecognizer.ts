import type { SpeechRecognizer } from '@/services/audio';

import type { FakeDevice } from './device';

const WORD_INTERVAL_MS = 350;

/** Reports the device's `spokenText` word by word, and returns all of it once it is stopped. */
export function createFakeSpeechRecognizer(device: FakeDevice): SpeechRecognizer {
  return {
    async recognizeSpeech({ stopSignal, onText, onLevel }) {
      const { hasSpeechRecognizer, spokenText } = device.getState();
      if (!hasSpeechRecognizer) return null;

      const words = spokenText.split(' ');
      let wordCount = 0;
      const timer = setInterval(() => {
        wordCount += 1;
        onText(words.slice(0, wordCount).join(' '));
        onLevel(Math.random());
      }, WORD_INTERVAL_MS);
      await stopSignal;
      clearInterval(timer);
      return { text: spokenText, isUncertain: false, isTruncated: false };
    },
  };
}
