import { createFakeImaging } from '@dev/fakes/imaging';
import { PHOTOS } from '@dev/fakes/photos';
import { inspectPhoto } from './inspectPhoto';

function prepareInspection(description = PHOTOS.receipt) {
  const imaging = createFakeImaging();
  const services = { ...imaging.services, crashReporter: { reportError: jest.fn() } };
  const image = { uri: imaging.createPhoto(description), width: 1200, height: 1600 };
  return {
    imaging,
    services,
    runInspection: () => inspectPhoto(services, { image, tileSourceUri: null }),
  };
}

function createLines(...texts: string[]) {
  return texts.map((text) => ({ text, boundingBox: { x: 0, y: 0, width: 1, height: 0.05 } }));
}

test('an ordinary photo is clear, with its lines and barcodes', async () => {
  const { runInspection } = prepareInspection(PHOTOS.wifiCode);

  expect(await runInspection()).toMatchObject({
    sensitivity: 'clear',
    textLines: [{ text: 'Free Wi-Fi for our guests' }],
    barcodes: ['WIFI:T:WPA;S:Lumina Guest;P:espresso-2740;;'],
  });
});

test('a sideways card beside an upright receipt is certain', async () => {
  const { runInspection } = prepareInspection({
    ...PHOTOS.receipt,
    sidewaysTexts: PHOTOS.paymentCard.texts,
  });

  expect(await runInspection()).toMatchObject({ sensitivity: 'certain' });
});

test('a clear rotation does not override an unsure one', async () => {
  const { runInspection } = prepareInspection({ sidewaysTexts: PHOTOS.membershipCard.texts });

  expect(await runInspection()).toMatchObject({ sensitivity: 'unsure' });
});

test("an ID that only another script's model reads is certain", async () => {
  const { services, runInspection } = prepareInspection();
  jest
    .spyOn(services.textRecognizer, 'recognizeAllScripts')
    .mockResolvedValue([
      createLines('2 15', '123456789000'),
      createLines('氏名 見本 花子', '平成2年2月15日生', '運転免許証', '第123456789000号'),
    ]);

  expect(await runInspection()).toMatchObject({ sensitivity: 'certain' });
});

test('no rotated copy remains', async () => {
  const { imaging, runInspection } = prepareInspection();

  await runInspection();

  expect(imaging.listTemporaryFiles()).toEqual(['file:///temporary/1']);
});

describe.each([
  ['barcodeReader', 'readBarcodes'],
  ['textRecognizer', 'recognizeAllScripts'],
  ['imageEditor', 'renderJpeg'],
])('a failure of %s', (serviceName, methodName) => {
  const error = new Error('unavailable');

  test('makes the result unsure', async () => {
    const { services, runInspection } = prepareInspection();
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(error);

    expect(await runInspection()).toMatchObject({ sensitivity: 'unsure' });
  });

  test('is reported', async () => {
    const { services, runInspection } = prepareInspection();
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(error);

    await runInspection();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  test('does not hide a card that a later step reads', async () => {
    const { services, runInspection } = prepareInspection({
      ...PHOTOS.paymentCard,
      readableAtDegrees: 180,
    });
    jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(error);

    expect(await runInspection()).toMatchObject({ sensitivity: 'certain' });
  });
});
