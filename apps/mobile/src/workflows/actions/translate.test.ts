import { startCard } from '@dev/testing/card';

function listSentBlocks(apiStub) {
  return apiStub.requests
    .filter(({ path }) => path === '/translate')
    .map(({ body }) => body.blocks);
}

test('the translated pairs are stored on the capture', async () => {
  const { pressAction, readCard } = await startCard('sign');

  await pressAction('translate');

  expect((await readCard()).translation).toEqual({
    blocks: [
      { source: 'Prohibido aparcar', target: '[en] Prohibido aparcar' },
      { source: 'Salida de vehículos', target: '[en] Salida de vehículos' },
    ],
    targetLang: 'en',
    isApproximate: false,
  });
});

test("a menu's dishes are translated as the user edited them", async () => {
  const { apiStub, editText, pressAction } = await startCard('menu');
  await editText('dishes', 'Risotto al limone', { entryKey: '1', column: 'name' });

  await pressAction('translate');

  expect(listSentBlocks(apiStub)).toEqual([
    ['Vitello tonnato', 'capperi e limone', 'Risotto al limone'],
  ]);
});

test('a new target language replaces the stored translation', async () => {
  const { pressAction, readCard, runtime } = await startCard('sign');
  await pressAction('translate');
  await runtime.settings.saveState({ targetLang: 'de' });

  await pressAction('translate');

  expect((await readCard()).translation.blocks[0].target).toBe('[de] Prohibido aparcar');
});

test('more than 200 lines are sent in several requests', async () => {
  const body = Array.from({ length: 250 }, (_, index) => `Línea ${index}`).join('\n');
  const { apiStub, pressAction } = await startCard('sign', { title: null, body });

  await pressAction('translate');

  expect(listSentBlocks(apiStub).map((blocks) => blocks.length)).toEqual([200, 50]);
});

test('a paragraph above 500 characters is split between words', async () => {
  const body = 'salida '.repeat(100);
  const { apiStub, pressAction } = await startCard('sign', { title: null, body });

  await pressAction('translate');

  expect(listSentBlocks(apiStub)).toEqual([
    ['salida '.repeat(71).trim(), 'salida '.repeat(29).trim()],
  ]);
});

test('a reply that changes no block fails the action', async () => {
  const { pressAction, runtime } = await startCard('sign');
  jest.spyOn(runtime.api, 'translateBlocks').mockResolvedValue({
    blocks: [{ source: 'Prohibido aparcar', target: 'Prohibido aparcar' }],
    sourceLang: null,
    isApproximate: true,
  });

  expect(await pressAction('translate')).toEqual({
    status: 'failed',
    message: 'Found nothing here to translate to English.',
  });
});

test('an unsupported language leaves the action not done', async () => {
  const { apiStub, pressAction, readCard } = await startCard('sign');
  apiStub.setState({ error: { status: 422, code: 'unsupported_language' } });

  await expect(pressAction('translate')).rejects.toMatchObject({ code: 'unsupported_language' });

  expect((await readCard()).completedActions).toEqual({});
});

test('nothing is sent while the phone is offline', async () => {
  const { apiStub, device, pressAction } = await startCard('sign');
  device.setState({ isOnline: false });

  await expect(pressAction('translate')).rejects.toMatchObject({ kind: 'network' });

  expect(listSentBlocks(apiStub)).toEqual([]);
});

test("a Wi-Fi capture's text is never sent", async () => {
  const { apiStub, pressAction } = await startCard('wifi');

  await pressAction('translate');

  expect(listSentBlocks(apiStub)).toEqual([]);
});
