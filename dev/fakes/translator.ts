import type { Translator } from '@/services/translator';

import { addSharedItem, type FakeDevice } from './device';

export function createFakeTranslator(device: FakeDevice): Translator {
  return {
    translateTexts: async (texts, { targetLang }) =>
      device.getState().hasSystemTranslator
        ? texts.map((text) => `[phone, ${targetLang}] ${text}`)
        : null,

    async openTranslatorApp(content) {
      addSharedItem(device, { name: 'Translator app', content });
      return true;
    },
  };
}
