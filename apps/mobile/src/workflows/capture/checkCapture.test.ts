import { PHOTOS } from '@dev/fakes/photos';
import { startRuntime } from '@dev/testing/runtime';
import { uploadCapture } from './uploadCapture';
import { allowUpload } from './userDecisions';

jest.useFakeTimers();

test('a large photo is stored with a long edge of 1600 px', async () => {
  const { processPhoto } = await startRuntime();

  const capture = await processPhoto({ ...PHOTOS.receipt, width: 4000, height: 3000 });

  expect(capture).toMatchObject({ imageWidth: 1600, imageHeight: 1200 });
});

test('each line of a 1080×12000 screenshot is read once', async () => {
  const { processPhoto } = await startRuntime({ isOnline: false });
  const texts = Array.from({ length: 200 }, (_, index) => `Message ${index}`);

  const capture = await processPhoto({ width: 1080, height: 12_000, texts });

  expect(capture.textLines.map(({ text }) => text)).toEqual(texts);
});

test('the full-size copy of a very tall image is kept for the expense report', async () => {
  const { processPhoto, services } = await startRuntime();

  const capture = await processPhoto({ width: 1080, height: 12_000, texts: ['Message'] });

  expect(await services.fileStore.listFiles()).toEqual([capture.imagePath, capture.tileSourcePath]);
});

describe('a payment card', () => {
  test.each([0, 90, 180, 270])(
    'that is readable at %d degrees is blocked',
    async (readableAtDegrees) => {
      const { processPhoto, apiStub } = await startRuntime();

      const capture = await processPhoto({ ...PHOTOS.paymentCard, readableAtDegrees });

      expect(capture.state.status).toBe('blockedSensitive');
      expect(apiStub.requests).toEqual([]);
    },
  );

  test('with little text is blocked although another rotation could not be read', async () => {
    const { processPhoto, services } = await startRuntime();
    const { recognizeLines } = services.textRecognizer;
    jest
      .spyOn(services.textRecognizer, 'recognizeLines')
      .mockImplementationOnce(recognizeLines)
      .mockRejectedValue(new Error('out of memory'));

    const capture = await processPhoto({ texts: ['4242 4242 4242 4242'] });

    expect(capture.state.status).toBe('blockedSensitive');
  });

  test('beside a Wi-Fi code is blocked', async () => {
    const { processPhoto } = await startRuntime();

    const capture = await processPhoto({ ...PHOTOS.wifiCode, ...PHOTOS.paymentCard });

    expect(capture).toMatchObject({ state: { status: 'blockedSensitive' }, fields: null });
  });

  test('leaves none of its text in the database', async () => {
    const { processPhoto } = await startRuntime();

    expect(JSON.stringify(await processPhoto(PHOTOS.paymentCard))).not.toMatch(
      /4242 4242|harborlark/i,
    );
  });

  test('has its image moved out of backed-up storage', async () => {
    const { processPhoto, services } = await startRuntime();

    const { id } = await processPhoto(PHOTOS.paymentCard);

    expect(await services.fileStore.listFiles()).toEqual([`blocked/${id}.jpg`]);
  });

  test.each([
    ['2027-01-10T11:59:00', 1],
    ['2027-01-10T12:00:00', 0],
  ])('taken at noon the day before %s has %d images', async (fixedTime, expectedFileCount) => {
    const { processPhoto, services, device } = await startRuntime();
    await processPhoto(PHOTOS.paymentCard);

    device.setState({ fixedTime });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await services.fileStore.listFiles()).toHaveLength(expectedFileCount);
  });

  test('is refused by the upload function even after consent', async () => {
    const { runtime, processPhoto, apiStub } = await startRuntime();
    const { id } = await processPhoto(PHOTOS.paymentCard);
    await allowUpload(runtime, id);

    expect(await uploadCapture(runtime, id)).toBe('blocked');
    expect(apiStub.requests).toEqual([]);
  });
});

describe('an unsure result', () => {
  test('follows from a recognizer that throws', async () => {
    const { takePhoto, services } = await startRuntime();
    jest.spyOn(services.textRecognizer, 'recognizeLines').mockRejectedValue(new Error('no model'));
    jest.spyOn(services.crashReporter, 'reportError').mockReturnValue();

    expect(await takePhoto()).toMatchObject({ status: 'needsConsent' });
  });

  test('is not uploaded after a restart', async () => {
    const { processPhoto, restartRuntime, apiStub } = await startRuntime();
    const { id } = await processPhoto(PHOTOS.membershipCard);

    const { readCapture } = await restartRuntime();

    expect(await readCapture(id)).toMatchObject({ state: { status: 'undecided' } });
    expect(apiStub.requests).toEqual([]);
  });

  test('does not hold up later captures', async () => {
    const { processPhoto } = await startRuntime();
    await processPhoto(PHOTOS.membershipCard);

    expect(await processPhoto()).toMatchObject({ state: { status: 'ready' } });
  });
});

describe('a Wi-Fi code', () => {
  test('becomes ready offline, without being counted', async () => {
    const { processPhoto } = await startRuntime({ isOnline: false });

    expect(await processPhoto(PHOTOS.wifiCode)).toMatchObject({
      state: { status: 'ready' },
      kind: 'wifi',
      fields: { ssid: 'Lumina Guest', password: 'espresso-2740' },
      countedMonthKey: null,
    });
  });

  test('beside a possible ID needs consent', async () => {
    const { takePhoto } = await startRuntime();

    const outcome = await takePhoto({ ...PHOTOS.wifiCode, ...PHOTOS.membershipCard });

    expect(outcome.status).toBe('needsConsent');
  });
});

test('a cutout that never finishes does not delay the card', async () => {
  const { processPhoto, services } = await startRuntime();
  jest.spyOn(services.subjectCutout, 'cutOutSubject').mockReturnValue(new Promise(() => undefined));

  expect(await processPhoto()).toMatchObject({ state: { status: 'ready' }, cutoutPath: null });
});
