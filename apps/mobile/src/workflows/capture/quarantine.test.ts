import { PHOTOS } from '@dev/fakes/photos';
import { startRuntime } from '@dev/testing/runtime';
import { allowUpload, refuseUpload } from './userDecisions';

jest.useFakeTimers();

async function startWithUndecidedPhoto(photo = PHOTOS.membershipCard) {
  const context = await startRuntime();
  const capture = await context.processPhoto(photo);
  return { ...context, capture, id: capture.id };
}

describe('an undecided photo', () => {
  test('is outside backed-up storage', async () => {
    const { services, id } = await startWithUndecidedPhoto();

    expect(await services.fileStore.listFiles()).toEqual([`blocked/${id}.jpg`]);
  });

  test('has none of its text in the database', async () => {
    const { capture } = await startWithUndecidedPhoto();

    expect(JSON.stringify(capture)).not.toMatch(/lindqvist/i);
  });

  test.each([
    ['2027-01-10T11:59:00', 1],
    ['2027-01-10T12:00:00', 0],
  ])('taken at noon the day before %s has %d images', async (fixedTime, expectedFileCount) => {
    const { services, device } = await startWithUndecidedPhoto();

    device.setState({ fixedTime });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await services.fileStore.listFiles()).toHaveLength(expectedFileCount);
  });

  test('is blocked when the user cancels', async () => {
    const { runtime, readCapture, id } = await startWithUndecidedPhoto();

    await refuseUpload(runtime, id);

    expect((await readCapture(id)).state).toMatchObject({
      status: 'blockedSensitive',
      wasUploaded: false,
    });
  });
});

describe('after consent', () => {
  test('the photo is in backed-up storage and does not expire', async () => {
    const { runtime, services, device, id } = await startWithUndecidedPhoto();

    await allowUpload(runtime, id);
    device.setState({ fixedTime: '2027-01-12T12:00:00' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await services.fileStore.listFiles()).toEqual([`captures/${id}.jpg`]);
  });

  test("the upload carries the phone's lines", async () => {
    const { runtime, readCapture, apiStub, id } = await startWithUndecidedPhoto();

    await allowUpload(runtime, id);
    await readCapture(id);

    expect(JSON.parse(apiStub.requests[0].body.textLines)[0].text).toBe('Library card');
  });

  test('a Wi-Fi code beside the card is read without an upload', async () => {
    const { runtime, readCapture, apiStub, id } = await startWithUndecidedPhoto({
      ...PHOTOS.wifiCode,
      ...PHOTOS.membershipCard,
    });

    await allowUpload(runtime, id);

    expect((await readCapture(id)).fields.ssid).toBe('Lumina Guest');
    expect(apiStub.requests).toEqual([]);
  });
});
