import type { Translator } from '@/services/translator';

import type { FakeDevice } from './device';

export function createFakeTranslator(device: FakeDevice): Translator {
  return {
    translateTexts: async (texts, { targetLang }) =>
      device.getState().hasSystemTranslator
        ? texts.map((text) => `[phone, ${targetLang}] ${text}`)
        : null,

    async openTranslatorApp(content) {
      device.setState(({ sharedItems }) => ({
        sharedItems: [...sharedItems, { name: 'Translator app', content }],
      }));
      return true;
    },
  };
}
