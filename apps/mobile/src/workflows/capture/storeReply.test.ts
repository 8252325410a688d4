import { PHOTOS } from '@dev/fakes/photos';
import { createReplyText } from '@dev/testing/replyText';
import { startRuntime } from '@dev/testing/runtime';
import { changeKind } from './changeKind';
import { allowUpload } from './userDecisions';

jest.useFakeTimers();

/** The phone reads the photo as it is described, but the server reads the texts of `photo`. */
async function startWithServerReading(photo, deviceState?) {
  const context = await startRuntime(deviceState);
  context.apiStub.setState({ overrides: createReplyText(photo.texts) });
  return context;
}

test("the reply's lines and alternatives are stored", async () => {
  const { processPhoto, apiStub } = await startRuntime();
  const overrides = {
    ...createReplyText(['TOTALE 23,40']),
    alternatives: { total: ['28.40'] },
    alternativeKinds: ['menu'],
    readingProblem: 'incomplete',
  };
  apiStub.setState({ overrides });

  expect(await processPhoto()).toMatchObject(overrides);
});

describe('a reply that shows a payment card', () => {
  test('blocks the capture as uploaded', async () => {
    const { processPhoto } = await startWithServerReading(PHOTOS.paymentCard);

    expect((await processPhoto()).state).toMatchObject({
      status: 'blockedSensitive',
      wasUploaded: true,
    });
  });

  test("leaves neither its text nor the phone's in the database", async () => {
    const { processPhoto } = await startWithServerReading(PHOTOS.paymentCard);

    expect(JSON.stringify(await processPhoto())).not.toMatch(/4242 4242|lumina/i);
  });

  test('is blocked when a 1.0.0 server sends its text without lines', async () => {
    const { processPhoto, apiStub } = await startRuntime();
    apiStub.setState({
      overrides: { ...createReplyText(PHOTOS.paymentCard.texts), textLines: [] },
    });

    expect((await processPhoto()).state.status).toBe('blockedSensitive');
  });

  test('is not counted', async () => {
    const { runtime, processPhoto } = await startWithServerReading(PHOTOS.paymentCard);

    await processPhoto();

    expect(runtime.quota.getState().countedCaptureIds).toEqual([]);
  });

  test.each([0, 1000])('leaves no backed-up image when the cutout takes %d ms', async (delayMs) => {
    const { processPhoto, services, imaging } = await startWithServerReading(PHOTOS.paymentCard);
    jest.spyOn(services.subjectCutout, 'cutOutSubject').mockImplementation(async () => {
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      return imaging.createPhoto({});
    });

    const { id } = await processPhoto();
    await jest.advanceTimersByTimeAsync(2000);

    expect(await services.fileStore.listFiles()).toEqual([`blocked/${id}.jpg`]);
  });

  test('blocks a photo that the user chose to upload', async () => {
    const { runtime, processPhoto, readCapture } = await startWithServerReading(PHOTOS.paymentCard);
    const { id } = await processPhoto(PHOTOS.membershipCard);

    await allowUpload(runtime, id);

    expect((await readCapture(id)).state).toMatchObject({
      status: 'blockedSensitive',
      wasUploaded: true,
    });
  });

  test('stays in History for 24 hours although the photo waited for days', async () => {
    const { processPhoto, readCapture, device } = await startWithServerReading(PHOTOS.paymentCard, {
      isOnline: false,
    });
    const { id } = await processPhoto();

    device.setState({ isOnline: true, fixedTime: '2027-01-12T08:00:00' });

    expect((await readCapture(id)).state.expiresAt).toEqual(new Date('2027-01-13T08:00:00'));
  });
});

describe('a reply that may show an ID', () => {
  test('asks the user, without storing or counting anything', async () => {
    const { processPhoto } = await startWithServerReading(PHOTOS.membershipCard);

    expect(await processPhoto()).toMatchObject({
      state: { status: 'undecided', wasUploaded: true },
      recognizedText: '',
      countedMonthKey: null,
    });
  });

  test('becomes a card if the user has consented', async () => {
    const { runtime, processPhoto, readCapture } = await startWithServerReading(
      PHOTOS.membershipCard,
    );
    const { id } = await processPhoto(PHOTOS.membershipCard);

    await allowUpload(runtime, id);

    expect((await readCapture(id)).state.status).toBe('ready');
  });
});

describe('a change of kind', () => {
  async function changeWifiCardKind(serverPhoto) {
    const context = await startWithServerReading(serverPhoto);
    const { id } = await context.processPhoto(PHOTOS.wifiCode);
    return { ...context, id, refusal: await changeKind(context.runtime, id, 'sign') };
  }

  test('whose reply shows a payment card keeps the card, uncounted and without text', async () => {
    const { refusal, readCapture, id } = await changeWifiCardKind(PHOTOS.paymentCard);

    expect(refusal).toBe('sensitiveReply');
    expect(await readCapture(id)).toMatchObject({
      state: { status: 'ready' },
      fields: { ssid: 'Lumina Guest' },
      textLines: [],
      countedMonthKey: null,
    });
  });

  test('whose reply shows a payment card deletes the photo', async () => {
    const { services } = await changeWifiCardKind(PHOTOS.paymentCard);

    expect(await services.fileStore.listFiles()).toEqual([]);
  });

  test('whose reply may show an ID keeps the photo', async () => {
    const { services, id } = await changeWifiCardKind(PHOTOS.membershipCard);

    expect(await services.fileStore.listFiles()).toContain(`captures/${id}.jpg`);
  });

  test('does not upload a photo again whose reply showed a payment card', async () => {
    const { runtime, apiStub, id } = await changeWifiCardKind(PHOTOS.paymentCard);
    await allowUpload(runtime, id);

    await changeKind(runtime, id, 'menu');

    expect(apiStub.requests).toHaveLength(1);
  });

  test('is made on the phone after a reply showed a payment card', async () => {
    const { runtime, readCapture, id } = await changeWifiCardKind(PHOTOS.paymentCard);

    await changeKind(runtime, id, 'menu');

    expect((await readCapture(id)).kind).toBe('menu');
  });

  test('whose reply may show an ID succeeds after consent', async () => {
    const { runtime, refusal, readCapture, id } = await changeWifiCardKind(PHOTOS.membershipCard);
    expect(refusal).toBe('unsureReply');

    await allowUpload(runtime, id);
    await changeKind(runtime, id, 'sign');

    expect((await readCapture(id)).kind).toBe('sign');
  });

  test("sends the first reply's lines", async () => {
    const { runtime, processPhoto, apiStub, services } = await startWithServerReading({
      texts: ['Nonna Ada'],
    });
    services.textRecognizer.isAccurate = false;

    await changeKind(runtime, (await processPhoto()).id, 'menu');

    expect(JSON.parse(apiStub.requests[1].body.textLines)).toMatchObject([{ text: 'Nonna Ada' }]);
  });
});
