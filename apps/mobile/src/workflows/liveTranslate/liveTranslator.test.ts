import { PHOTOS } from '@dev/fakes/photos';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { startRuntime } from '@dev/testing/runtime';
import { createLiveTranslator, startTranslationLoop } from './liveTranslator';

const MENU = { texts: ['Risotto ai funghi', '€ 15,00', 'Torta al limone'] };
const SIGN = { texts: ['Uscita di sicurezza'] };
const NOTICE = { texts: ['Bar Lumina', 'Domani apriamo più tardi'] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function advanceFrames(frameCount) {
  return jest.advanceTimersByTimeAsync(frameCount * 1000);
}

/** Returns after the loop's first frame. */
async function startLoop(photo, sourceLang = null) {
  const context = await startRuntime();
  const camera = { photo };
  const takePhoto = jest.fn(async () => ({ uri: context.imaging.createPhoto(camera.photo) }));
  const translator = createLiveTranslator(context.runtime, { sourceLang, targetLang: 'en' });
  const stopLoop = startTranslationLoop(translator, takePhoto);
  await advanceFrames(0);
  return {
    ...context,
    camera,
    takePhoto,
    stopLoop,
    resumeLoop: () => startTranslationLoop(translator, takePhoto),
    getOverlay: translator.overlay.getState,
    listTargets: () => translator.overlay.getState().blocks.map(({ target }) => target),
    listSentBlocks: () => context.apiStub.requests.map(({ body }) => body.blocks),
  };
}

describe('requests', () => {
  test('text is translated once a second frame has confirmed it', async () => {
    const { listTargets } = await startLoop(MENU);

    await advanceFrames(1);

    expect(listTargets()).toEqual(['[en] Risotto ai funghi', null, '[en] Torta al limone']);
  });

  test('nothing is sent while the text changes between frames', async () => {
    const { camera, getOverlay, listSentBlocks } = await startLoop(MENU);

    camera.photo = SIGN;
    await advanceFrames(1);

    expect(getOverlay().status).toBe('unstable');
    expect(listSentBlocks()).toEqual([]);
  });

  test('only the lines without a translation are sent', async () => {
    const { camera, listSentBlocks } = await startLoop(MENU);
    await advanceFrames(3);

    camera.photo = { texts: [...MENU.texts, 'Dolci'] };
    await advanceFrames(3);

    expect(listSentBlocks()).toEqual([['Risotto ai funghi', 'Torta al limone'], ['Dolci']]);
  });

  test('one request is in flight while a frame is taken each second', async () => {
    const { apiStub, takePhoto } = await startLoop(MENU);
    apiStub.setState({ mode: 'noReply' });

    await advanceFrames(5);

    expect(takePhoto).toHaveBeenCalledTimes(6);
    expect(apiStub.requests).toHaveLength(1);
  });

  test('a reply for text that has left the frame is not shown', async () => {
    const { apiStub, camera, listTargets } = await startLoop(MENU);
    apiStub.setState({ mode: 'noReply' });
    await advanceFrames(1);
    camera.photo = SIGN;
    await advanceFrames(1);

    apiStub.setState({ mode: 'normal' });
    await advanceFrames(0);

    expect(listTargets()).toEqual([null]);
  });

  test('a chosen source language reaches the recognizer and the server', async () => {
    const { apiStub, services } = await startLoop({ texts: ['非常口'] }, 'ja');
    const recognizeLines = jest.spyOn(services.textRecognizer, 'recognizeLines');

    await advanceFrames(1);

    expect(recognizeLines).toHaveBeenCalledWith(expect.anything(), 'ja');
    expect(apiStub.requests[0].body).toMatchObject({ sourceLang: 'ja', targetLang: 'en' });
  });
});

describe('frames', () => {
  test.each([
    { subject: 'a payment card', photo: PHOTOS.paymentCard, status: 'sensitive' },
    { subject: 'a possible ID', photo: PHOTOS.membershipCard, status: 'sensitive' },
    { subject: 'a frame without text', photo: {}, status: 'empty' },
  ])('$subject is not sent', async ({ photo, status }) => {
    const { getOverlay, listSentBlocks } = await startLoop(photo);

    await advanceFrames(3);

    expect(getOverlay().status).toBe(status);
    expect(listSentBlocks()).toEqual([]);
  });

  test('a landscape frame is translated', async () => {
    const { getOverlay } = await startLoop({ ...SIGN, width: 2400 });

    await advanceFrames(1);

    expect(getOverlay()).toMatchObject({ status: 'translated', rotationDegrees: 90 });
  });

  test('a frame whose recognition fails is not sent', async () => {
    const { getOverlay, listSentBlocks, services } = await startLoop(MENU);
    spyOnErrorReports(services);
    jest.spyOn(services.textRecognizer, 'recognizeLines').mockRejectedValue(new Error('no model'));

    await advanceFrames(3);

    expect(getOverlay().status).toBe('unreadable');
    expect(listSentBlocks()).toEqual([]);
  });

  test.each([
    ['textRecognizer', 'recognizeLines'],
    ['barcodeReader', 'readBarcodes'],
  ])('a failure of the %s is reported', async (serviceName, methodName) => {
    const { services } = await startLoop(MENU);
    const errorReports = spyOnErrorReports(services);
    const error = new Error('no model');
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(error);

    await advanceFrames(1);

    expect(errorReports).toHaveBeenCalledWith(error);
  });

  test('one frame in which a card goes undetected is not sent', async () => {
    const { camera, listSentBlocks } = await startLoop(PHOTOS.paymentCard);

    camera.photo = { texts: ['Harborlark Bank'] };
    await advanceFrames(1);

    expect(listSentBlocks()).toEqual([]);
  });

  test.each([
    { subject: 'a translated frame', photo: MENU },
    { subject: 'a sensitive frame', photo: PHOTOS.paymentCard },
    { subject: 'a corrupt frame', photo: { isCorrupt: true } },
  ])('$subject leaves no file', async ({ photo }) => {
    const { imaging, camera, services } = await startLoop({});
    spyOnErrorReports(services);

    camera.photo = photo;
    await advanceFrames(3);

    expect(imaging.listTemporaryFiles()).toEqual([]);
  });

  test.each([
    [4, 0],
    [12, 1],
  ])('%d camera failures in a row send %d reports', async (failureCount, reportCount) => {
    const { takePhoto, services } = await startLoop(SIGN);
    const errorReports = spyOnErrorReports(services);
    takePhoto.mockRejectedValue(new Error('camera is not ready'));

    await advanceFrames(failureCount);

    expect(errorReports).toHaveBeenCalledTimes(reportCount);
  });

  test('the loop continues after the camera rejects a frame', async () => {
    const { listTargets, takePhoto } = await startLoop(SIGN);
    takePhoto.mockRejectedValueOnce(new Error('camera is not ready'));

    await advanceFrames(3);

    expect(listTargets()).toEqual(['[en] Uscita di sicurezza']);
  });
});

describe('failures', () => {
  test.each([
    { declinedTexts: [NOTICE.texts[0]], status: 'translated' },
    { declinedTexts: [NOTICE.texts[1]], status: 'partlyTranslated' },
    { declinedTexts: NOTICE.texts, status: 'declined' },
  ])('declining $declinedTexts shows as $status', async ({ declinedTexts, status }) => {
    const { apiStub, getOverlay } = await startLoop(NOTICE);
    apiStub.setState({ declinedTexts });

    await advanceFrames(1);

    expect(getOverlay().status).toBe(status);
  });

  test('text in an unsupported language is reported and not sent again', async () => {
    const { apiStub, getOverlay } = await startLoop({ texts: ['Запасный выход'] });
    apiStub.setState({ error: { status: 422, code: 'unsupported_language' } });

    await advanceFrames(10);

    expect(getOverlay().status).toBe('unsupportedLanguage');
    expect(apiStub.requests).toHaveLength(1);
  });

  test.each([
    { mode: 'offline', isOnline: false, status: 'offline' },
    { mode: 'offline', isOnline: true, status: 'failed' },
    { mode: 'serverError', isOnline: true, status: 'failed' },
  ])(
    '$mode with isOnline $isOnline shows as $status until a retry succeeds',
    async ({ mode, isOnline, status }) => {
      const { apiStub, device, getOverlay } = await startLoop(SIGN);
      device.setState({ isOnline });
      apiStub.setState({ mode });
      await advanceFrames(2);
      expect(getOverlay().status).toBe(status);

      device.setState({ isOnline: true });
      apiStub.setState({ mode: 'normal' });
      await advanceFrames(3);

      expect(getOverlay().status).toBe('translated');
    },
  );

  test('a busy server is not asked again before its Retry-After', async () => {
    const { apiStub } = await startLoop(SIGN);
    apiStub.setState({ mode: 'busy' });

    await advanceFrames(5);

    expect(apiStub.requests).toHaveLength(1);
  });
});

describe('stopping', () => {
  test('a stopped loop takes no further frames', async () => {
    const { stopLoop, takePhoto } = await startLoop(MENU);

    stopLoop();
    await advanceFrames(3);

    expect(takePhoto).toHaveBeenCalledTimes(1);
  });

  test('a reply that arrives after the loop has stopped is dropped', async () => {
    const { apiStub, listTargets, stopLoop } = await startLoop(MENU);
    apiStub.setState({ mode: 'slow' });
    await advanceFrames(1);

    stopLoop();
    await advanceFrames(10);

    expect(listTargets()).toEqual([]);
  });

  test('a resumed loop shows its earlier translations from the first frame', async () => {
    const { listTargets, resumeLoop, stopLoop } = await startLoop(SIGN);
    await advanceFrames(1);
    stopLoop();

    resumeLoop();
    await advanceFrames(0);

    expect(listTargets()).toEqual(['[en] Uscita di sicurezza']);
  });
});
