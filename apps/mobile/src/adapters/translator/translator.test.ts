import { Linking, Share } from 'react-native';

import {
  createNativeError,
  describePlatform,
  mockPlatformVersion,
} from '@dev/testing/nativeModules';
import { androidTranslator } from './androidTranslator';
import { iosTranslator } from './iosTranslator';

const LANGUAGES = { sourceLang: 'de', targetLang: 'en' };

describePlatform('ios', () => {
  const translateTask = jest.fn();
  globalThis.expo.modules.ExpoTranslateText = { translateTask };

  beforeEach(() => {
    mockPlatformVersion('18.0');
    translateTask.mockReset().mockResolvedValue({ translatedTexts: ['Good morning'] });
  });

  test('the texts are translated in one batch', async () => {
    const targets = await iosTranslator.translateTexts(['Guten Morgen'], LANGUAGES);

    expect(targets).toEqual(['Good morning']);
    expect(translateTask.mock.calls).toEqual([
      [{ input: ['Guten Morgen'], sourceLangCode: 'de', targetLangCode: 'en' }],
    ]);
  });

  test('iOS 17 has no translator', async () => {
    mockPlatformVersion('17.7');

    expect(await iosTranslator.translateTexts(['Guten Morgen'], LANGUAGES)).toBeNull();
  });

  test('an unsupported language gives no translation', async () => {
    translateTask.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    expect(await iosTranslator.translateTexts(['Guten Morgen'], LANGUAGES)).toBeNull();
  });

  test('text is handed over through the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await iosTranslator.openTranslatorApp('Guten Morgen');

    expect(share).toHaveBeenCalledWith({ message: 'Guten Morgen' });
  });
});

describePlatform('android', () => {
  test("text is handed over through the system's intent", async () => {
    Linking.sendIntent.mockResolvedValue(undefined);

    expect(await androidTranslator.openTranslatorApp('Guten Morgen')).toBe(true);
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.intent.action.TRANSLATE', [
      { key: 'android.intent.extra.TEXT', value: 'Guten Morgen' },
    ]);
  });

  test('a phone without a translator app is reported', async () => {
    Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

    expect(await androidTranslator.openTranslatorApp('Guten Morgen')).toBe(false);
  });
});
