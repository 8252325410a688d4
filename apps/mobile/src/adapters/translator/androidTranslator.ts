import { Linking } from 'react-native';

import type { Translator } from '@/services/translator';

export const androidTranslator: Translator = {
  // ML Kit's translator is not linked, because it downloads its models from a third party.
  translateTexts: async () => null,

  // Rejects if no app handles the intent. plugins/withTranslatorQuery.ts makes such apps visible.
  openTranslatorApp: (text) =>
    Linking.sendIntent('android.intent.action.TRANSLATE', [
      { key: 'android.intent.extra.TEXT', value: text },
    ]).then(
      () => true,
      () => false,
    ),
};
