import TextRecognition from '@react-native-ml-kit/text-recognition';

import { describePlatform } from '@dev/testing/nativeModules';
import { createMlKitRecognizer } from './mlKitRecognizer';
import { createVisionRecognizer } from './visionRecognizer';

const IMAGE = { uri: 'file:///captures/a.jpg', width: 800, height: 1600 };

describePlatform('ios', () => {
  const recognizeLines = jest.fn();
  globalThis.expo.modules.ExpoTextExtractor = { recognizeLines };

  test('a box measured from the bottom is returned from the top', async () => {
    recognizeLines.mockResolvedValue([
      { text: 'TOTAL', confidence: 0.5, x: 0.25, y: 0.125, width: 0.5, height: 0.125 },
    ]);

    expect(await createVisionRecognizer().recognizeLines(IMAGE)).toEqual([
      {
        text: 'TOTAL',
        confidence: 0.5,
        boundingBox: { x: 0.25, y: 0.75, width: 0.5, height: 0.125 },
      },
    ]);
    expect(recognizeLines).toHaveBeenLastCalledWith('file:///captures/a.jpg');
  });

  test('a box that crosses the edges of the image is clipped', async () => {
    recognizeLines.mockResolvedValue([{ text: 'A', x: -0.25, y: 0.75, width: 0.5, height: 0.5 }]);

    const [line] = await createVisionRecognizer().recognizeLines(IMAGE);

    expect(line.boundingBox).toEqual({ x: 0, y: 0, width: 0.25, height: 0.25 });
  });

  test('a photo is read once for all scripts', async () => {
    recognizeLines.mockResolvedValue([{ text: '出口', x: 0, y: 0, width: 1, height: 1 }]);

    const readings = await createVisionRecognizer().recognizeAllScripts(IMAGE);

    expect(readings).toMatchObject([[{ text: '出口' }]]);
  });

  test('a native failure rejects', async () => {
    recognizeLines.mockRejectedValue(new Error('request failed'));

    await expect(createVisionRecognizer().recognizeLines(IMAGE)).rejects.toThrow('request failed');
  });
});

describePlatform('android', () => {
  const recognize = jest.spyOn(TextRecognition, 'recognize');

  function recognizeBlocks(...blockLines) {
    recognize.mockResolvedValue({ blocks: blockLines.map((lines) => ({ lines })) });
    return createMlKitRecognizer('en').recognizeLines(IMAGE);
  }

  test('a frame in pixels is returned in fractions', async () => {
    const frame = { left: 200, top: 1200, width: 400, height: 200 };

    expect(await recognizeBlocks([{ text: 'TOTAL', confidence: 0.9, frame }])).toEqual([
      {
        text: 'TOTAL',
        confidence: 0.9,
        boundingBox: { x: 0.25, y: 0.75, width: 0.5, height: 0.125 },
      },
    ]);
  });

  test('a frame that crosses the edges of the image is clipped', async () => {
    const frame = { left: -200, top: 1200, width: 400, height: 800 };

    const [line] = await recognizeBlocks([{ text: 'A', frame }]);

    expect(line.boundingBox).toEqual({ x: 0, y: 0.75, width: 0.25, height: 0.25 });
  });

  test('the lines of all blocks are returned, even without frames', async () => {
    const lines = await recognizeBlocks([{ text: 'A' }, { text: 'B' }], [{ text: 'C' }]);

    expect(lines.map(({ text }) => text)).toEqual(['A', 'B', 'C']);
  });

  test.each([
    ['ja', 'en', 'Japanese'],
    ['fr', 'ja', 'Latin'],
    [undefined, 'zh', 'Chinese'],
    [undefined, 'de', 'Latin'],
  ])(
    'language %s on a phone in %s selects the %s model',
    async (language, defaultLanguage, expectedScript) => {
      recognize.mockResolvedValue({ blocks: [] });

      await createMlKitRecognizer(defaultLanguage).recognizeLines(IMAGE, language);

      expect(recognize).toHaveBeenLastCalledWith('file:///captures/a.jpg', expectedScript);
    },
  );

  test.each([
    ['en', ['Latin', 'Japanese', 'Chinese', 'Korean']],
    ['hi', ['Devanagari', 'Japanese', 'Chinese', 'Korean']],
    ['ko', ['Korean', 'Japanese', 'Chinese']],
  ])(
    'a photo on a phone in %s is read by the models %j',
    async (defaultLanguage, expectedScripts) => {
      recognize.mockImplementation(async (_, script) => ({
        blocks: [{ lines: [{ text: script }] }],
      }));

      const readings = await createMlKitRecognizer(defaultLanguage).recognizeAllScripts(IMAGE);

      expect(readings.map(([line]) => line.text)).toEqual(expectedScripts);
    },
  );

  test('a native failure rejects', async () => {
    recognize.mockRejectedValue(new Error('model failed'));

    await expect(createMlKitRecognizer('en').recognizeLines(IMAGE)).rejects.toThrow('model failed');
  });
});
