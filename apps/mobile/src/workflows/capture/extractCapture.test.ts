import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { deleteCapture } from './deleteCapture';
import { cancelExtraction, resumeCapture } from './userDecisions';

jest.useFakeTimers();

test('a photo becomes a ready capture with the extracted fields', async () => {
  const { processPhoto } = await startRuntime();

  expect(await processPhoto()).toMatchObject({
    state: { status: 'ready' },
    kind: 'receipt',
    fields: { total: '23.40' },
  });
});

test('the request carries the capture time, the locale and the home currency', async () => {
  const { processPhoto, apiStub } = await startRuntime();

  await processPhoto();

  expect(apiStub.requests[0].body).toMatchObject({
    capturedAt: '2027-01-09T12:00:00',
    locale: 'en-IE',
    homeCurrency: 'EUR',
  });
});

test('the request carries the lines of an accurate recognizer', async () => {
  const { processPhoto, apiStub } = await startRuntime();

  await processPhoto();

  expect(JSON.parse(apiStub.requests[0].body.textLines)[0].text).toBe('Caffè Lumina');
});

test('the lines of an inaccurate recognizer are not sent', async () => {
  const { processPhoto, apiStub, services } = await startRuntime();
  services.textRecognizer.isAccurate = false;

  await processPhoto();

  expect(apiStub.requests[0].body).not.toHaveProperty('textLines');
});

describe('without a connection', () => {
  test('a capture waits and nothing is sent', async () => {
    const { processPhoto, apiStub } = await startRuntime({ isOnline: false });

    expect(await processPhoto()).toMatchObject({
      state: { status: 'pending', pendingReason: 'connection' },
    });
    expect(apiStub.requests).toEqual([]);
  });

  test('captures are extracted oldest first, with their own capture times, on reconnect', async () => {
    const { processPhoto, readCapture, device, apiStub } = await startRuntime({ isOnline: false });
    await processPhoto();
    device.setState({ fixedTime: '2027-01-10T08:00:00' });
    const { id } = await processPhoto();

    device.setState({ isOnline: true, fixedTime: '2027-01-12T08:00:00' });

    expect(await readCapture(id)).toMatchObject({ state: { status: 'ready' } });
    expect(apiStub.requests.map(({ body }) => body.capturedAt)).toEqual([
      '2027-01-09T12:00:00',
      '2027-01-10T08:00:00',
    ]);
  });

  test('an unreachable server is retried for as long as it takes', async () => {
    const { processPhoto, readCapture, apiStub } = await startRuntime();
    apiStub.setState({ mode: 'offline' });
    const { id } = await processPhoto();
    await jest.advanceTimersByTimeAsync(10 * 60_000);
    expect(await readCapture(id)).toMatchObject({ state: { pendingReason: 'unreachable' } });

    apiStub.setState({ mode: 'normal' });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await readCapture(id)).toMatchObject({ state: { status: 'ready' } });
  });

  test("a reverse proxy's 502 waits for the server", async () => {
    const { processPhoto, apiStub } = await startRuntime();
    apiStub.setState({ mode: 'badGateway' });

    expect(await processPhoto()).toMatchObject({
      state: { status: 'pending', pendingReason: 'unreachable' },
    });
  });

  test('an upload that stalls for 30 s waits for the server', async () => {
    const { processPhoto, readCapture, apiStub } = await startRuntime();
    apiStub.setState({ mode: 'stalledUpload' });
    const { id } = await processPhoto();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await readCapture(id)).toMatchObject({
      state: { status: 'pending', pendingReason: 'unreachable' },
    });
  });
});

describe('a newer server', () => {
  async function processPhotoWithReply(overrides) {
    const { processPhoto, apiStub } = await startRuntime();
    apiStub.setState({ overrides });
    return processPhoto();
  }

  test('an unknown action is ignored', async () => {
    const knownAction = { type: 'logExpense', confidence: 0.5 };

    const capture = await processPhotoWithReply({
      suggestedActions: [{ type: 'orderAgain', confidence: 0.9 }, knownAction],
    });

    expect(capture).toMatchObject({ state: { status: 'ready' }, suggestedActions: [knownAction] });
  });

  test('an unknown kind becomes a document', async () => {
    const capture = await processPhotoWithReply({ kind: 'sheetMusic', recognizedText: 'Adagio' });

    expect(capture).toMatchObject({
      state: { status: 'ready' },
      kind: 'document',
      fields: { body: 'Adagio' },
    });
  });
});

describe('a busy server', () => {
  test.each([429, 503])('is retried after the Retry-After of a %d', async (status) => {
    const { processPhoto, readCapture, apiStub } = await startRuntime();
    apiStub.setState({ error: { status, code: 'busy' } });
    const { id } = await processPhoto();
    apiStub.setState({ error: null });

    await jest.advanceTimersByTimeAsync(4_999);
    expect(await readCapture(id)).toMatchObject({ state: { status: 'pending' } });
    await jest.advanceTimersByTimeAsync(1);

    expect(await readCapture(id)).toMatchObject({ state: { status: 'ready' } });
  });

  test('gets no request for a new capture before its Retry-After has passed', async () => {
    const { processPhoto, apiStub } = await startRuntime();
    apiStub.setState({ mode: 'busy' });
    await processPhoto();

    await processPhoto();

    expect(apiStub.requests).toHaveLength(1);
  });

  test('fails the capture after five attempts', async () => {
    const { processPhoto, readCapture, apiStub } = await startRuntime();
    apiStub.setState({ mode: 'busy' });
    const { id } = await processPhoto();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await readCapture(id)).toMatchObject({
      state: { status: 'failed', failureReason: 'serverBusy' },
    });
    expect(apiStub.requests).toHaveLength(5);
  });
});

describe('a failed request', () => {
  test.each([
    ['malformed JSON', { mode: 'malformedJson' }],
    ['a reply that breaks the schema', { overrides: { fields: { total: '23,4 euros' } } }],
    ['invalid_model_reply', { error: { status: 502, code: 'invalid_model_reply' } }],
  ])('with %s is retried once', async (_description, stubState) => {
    const { processPhoto, apiStub } = await startRuntime();
    apiStub.setState(stubState);

    expect(await processPhoto()).toMatchObject({
      state: { status: 'failed', failureReason: 'unreadable' },
    });
    expect(apiStub.requests).toHaveLength(2);
  });

  test.each([
    [500, 'internal_error', 'unreadable'],
    [422, 'no_text_found', 'noText'],
  ])('with status %d is neither retried nor counted', async (status, code, failureReason) => {
    const { processPhoto, apiStub } = await startRuntime();
    apiStub.setState({ error: { status, code } });

    expect(await processPhoto()).toMatchObject({
      state: { status: 'failed', failureReason },
      countedMonthKey: null,
    });
    expect(apiStub.requests).toHaveLength(1);
  });

  test('times out 30 s after it was sent', async () => {
    const { processPhoto, readCapture, apiStub } = await startRuntime();
    apiStub.setState({ mode: 'noReply' });
    const { id } = await processPhoto();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await readCapture(id)).toMatchObject({
      state: { status: 'failed', failureReason: 'timeout' },
    });
  });

  test('that timed out while the app was in the background is queued again', async () => {
    const { processPhoto, readCapture, apiStub, device } = await startRuntime();
    apiStub.setState({ mode: 'noReply' });
    const { id } = await processPhoto();

    device.setState({ isForeground: false });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await readCapture(id)).toMatchObject({
      state: { status: 'pending', pendingReason: 'queued' },
    });
  });

  test('succeeds on Retry', async () => {
    const { runtime, processPhoto, readCapture, apiStub } = await startRuntime();
    apiStub.setState({ mode: 'serverError' });
    const { id } = await processPhoto();
    apiStub.setState({ mode: 'normal' });

    await resumeCapture(runtime, id);

    expect(await readCapture(id)).toMatchObject({ state: { status: 'ready' } });
  });
});

async function interruptExtraction(interrupt) {
  const context = await startRuntime();
  context.apiStub.setState({ mode: 'noReply' });
  const { id } = await context.processPhoto();
  await interrupt(context.runtime, id);
  await flushPromises();
  return { ...context, id };
}

describe.each([
  ['Cancel', cancelExtraction],
  ['Delete', deleteCapture],
])('%s during an extraction', (_name, interrupt) => {
  test('aborts the request', async () => {
    const { runtime } = await interruptExtraction(interrupt);

    expect(runtime.activeUpload.getState()).toBeNull();
  });

  test('counts nothing when the reply would have arrived', async () => {
    const { runtime, apiStub } = await interruptExtraction(interrupt);

    apiStub.setState({ mode: 'normal' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(runtime.quota.getState().countedCaptureIds).toEqual([]);
  });
});

describe('a cancelled capture', () => {
  test('keeps its photo and stays cancelled after a restart', async () => {
    const { restartRuntime, services, id } = await interruptExtraction(cancelExtraction);

    const { readCapture } = await restartRuntime();

    expect((await readCapture(id)).state.pendingReason).toBe('cancelled');
    expect(await services.fileStore.listFiles()).toEqual([`captures/${id}.jpg`]);
  });

  test('is extracted when the user resumes it', async () => {
    const { runtime, readCapture, apiStub, id } = await interruptExtraction(cancelExtraction);
    apiStub.setState({ mode: 'normal' });

    await resumeCapture(runtime, id);

    expect((await readCapture(id)).state.status).toBe('ready');
  });
});
