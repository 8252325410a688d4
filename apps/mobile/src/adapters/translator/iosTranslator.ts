import { Mutex } from 'async-mutex';
import { requireNativeModule } from 'expo';
import type { TranslationTaskRequest } from 'expo-translate-text';
import { Platform, Share } from 'react-native';

import type { Translator } from '@/services/translator';
import { catchErrorCode } from '../nativeErrors';

const MIN_IOS_VERSION = 18;
/** The code of every failure of Apple's framework, an unsupported language included. */
const FRAMEWORK_ERROR_CODE = 'ERR_UNEXPECTED';

type TranslateTextModule = {
  translateTask: (request: TranslationTaskRequest) => Promise<{ translatedTexts: string[] }>;
};

/** The module rejects a call while another one runs. */
const mutex = new Mutex();

export const iosTranslator: Translator = {
  async translateTexts(texts, { sourceLang, targetLang }) {
    if (parseInt(String(Platform.Version), 10) < MIN_IOS_VERSION) return null;
    // The package is linked on iOS only, and importing it would throw on Android.
    const nativeModule = requireNativeModule<TranslateTextModule>('ExpoTranslateText');
    const task = mutex.runExclusive(() =>
      nativeModule.translateTask({
        input: texts,
        sourceLangCode: sourceLang ?? undefined,
        targetLangCode: targetLang,
      }),
    );
    return (await catchErrorCode(task, FRAMEWORK_ERROR_CODE))?.translatedTexts ?? null;
  },

  // Translator apps register with the share sheet.
  async openTranslatorApp(text) {
    await Share.share({ message: text });
    return true;
  },
};
