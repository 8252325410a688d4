import { startCard } from '@dev/testing/card';

function listSentBlocks(apiStub) {
  return apiStub.requests
    .filter(({ path }) => path === '/translate')
    .map(({ body }) => body.blocks);
}

const SIGN_TEXT = 'Prohibido aparcar\nSalida de vehículos';
const WARNING = 'Darf nicht gekaut werden.';
const LEAFLET = { title: 'Hinweis', body: WARNING };

async function startLeafletCard() {
  const card = await startCard('document', LEAFLET);
  card.apiStub.setState({ declinedTexts: [WARNING] });
  const listTargets = async () =>
    (await card.readCard()).translation.blocks.map(({ target }) => target);
  return { ...card, listTargets };
}

test("a sign's lines are translated and stored as one block", async () => {
  const { pressAction, readCard } = await startCard('sign');

  await pressAction('translate');

  expect((await readCard()).translation).toEqual({
    blocks: [{ source: SIGN_TEXT, target: `[en] ${SIGN_TEXT}`, isDeclined: false }],
    targetLang: 'en',
    isApproximate: false,
  });
});

test('a declined block is counted in the result', async () => {
  const { pressAction } = await startLeafletCard();

  expect(await pressAction('translate')).toMatchObject({
    message: 'Translated to English, except 1 part.',
    effect: 'partlyTranslated',
  });
});

describe("the phone's translator", () => {
  test('gets only the declined blocks', async () => {
    const { device, listTargets, pressAction } = await startLeafletCard();
    device.setState({ hasSystemTranslator: true });

    await pressAction('translate');

    expect(await listTargets()).toEqual(['[en] Hinweis', `[phone, en] ${WARNING}`]);
  });

  test.each([
    { cause: 'is unreachable', stubState: { mode: 'offline' } },
    {
      cause: 'lacks the language',
      stubState: { error: { status: 422, code: 'unsupported_language' } },
    },
  ])('gets every block if the server $cause', async ({ stubState }) => {
    const { apiStub, device, listTargets, pressAction } = await startLeafletCard();
    device.setState({ hasSystemTranslator: true });
    apiStub.setState(stubState);

    await pressAction('translate');

    expect(await listTargets()).toEqual(['[phone, en] Hinweis', `[phone, en] ${WARNING}`]);
  });
});

test('a failed request keeps the earlier translation', async () => {
  const { apiStub, listTargets, pressAction } = await startLeafletCard();
  await pressAction('translate');
  apiStub.setState({ mode: 'serverError' });

  await expect(pressAction('translate')).rejects.toMatchObject({ kind: 'rejected' });

  expect(await listTargets()).toEqual(['[en] Hinweis', WARNING]);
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

  expect((await readCard()).translation.blocks[0].target).toBe(`[de] ${SIGN_TEXT}`);
});

test('more than 200 lines are sent in several requests', async () => {
  const body = Array.from({ length: 250 }, (_, index) => `Línea ${index}.`).join('\n');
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
    blocks: [{ source: SIGN_TEXT, target: SIGN_TEXT }],
    declinedIndexes: [],
    sourceLang: null,
    isApproximate: true,
  });

  expect(await pressAction('translate')).toEqual({
    status: 'failed',
    message: 'Found nothing here to translate to English.',
    revokesCompletion: true,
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
