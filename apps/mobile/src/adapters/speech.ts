import { maxSpeechInputLength, speak, stop } from 'expo-speech';

import type { Speech } from '@/services/audio';

export const speech: Speech = {
  async speakText(text, language) {
    // Both platforms queue utterances, and Android rejects one above its length limit.
    await stop();
    speak(text.slice(0, maxSpeechInputLength), { language });
  },
  stopSpeaking: stop,
};
