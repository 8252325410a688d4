/** One capture's failures do not delay the others. */
import { ApiError } from '@/api/apiError';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { startRuntime } from '@dev/testing/runtime';
import { resumeCapture } from './userDecisions';

jest.useFakeTimers();

/** Takes a photo whose every request rejects with `error`. Other photos are extracted. */
async function startWithFailingPhoto(error: Error) {
  const context = await startRuntime();
  const { extractFields } = context.runtime.api;
  jest
    .spyOn(context.runtime.api, 'extractFields')
    .mockImplementation((request, options) =>
      request.capturedAt === '2027-01-09T12:00:00'
        ? Promise.reject(error)
        : extractFields(request, options),
    );
  const errorReports = spyOnErrorReports(context.services);
  const { id: failingId } = await context.processPhoto();
  context.device.setState({ fixedTime: '2027-01-09T12:01:00' });
  return { ...context, failingId, errorReports };
}

test.each([
  ['loses its connection', new ApiError('network')],
  ['throws', new TypeError('unreadable file')],
])('a photo whose upload always %s does not delay the next', async (_description, error) => {
  const { processPhoto } = await startWithFailingPhoto(error);

  expect((await processPhoto()).state.status).toBe('ready');
});

test('a photo whose upload always throws is reported, and fails after five attempts', async () => {
  const { readCapture, failingId, errorReports } = await startWithFailingPhoto(new TypeError());

  await jest.advanceTimersByTimeAsync(120_000);

  expect((await readCapture(failingId)).state.status).toBe('failed');
  expect(errorReports).toHaveBeenCalledTimes(5);
});

test('a new photo does not wait for the retry of an upload that stalls', async () => {
  const { processPhoto, apiStub } = await startRuntime();
  apiStub.setState({ mode: 'stalledUpload' });
  await processPhoto();
  await jest.advanceTimersByTimeAsync(33_000);

  expect((await processPhoto()).state.status).toBe('extracting');
});

describe('after a Retry-After of one hour', () => {
  const startWithLongRetryAfter = () =>
    startWithFailingPhoto(new ApiError('busy', { retryAfterMs: 3_600_000 }));

  test('a later photo says that the server is busy', async () => {
    const { processPhoto } = await startWithLongRetryAfter();

    expect((await processPhoto()).state.pendingReason).toBe('busy');
  });

  test('a later photo is extracted within 30 s, while the refused one waits', async () => {
    const { processPhoto, readCapture, failingId } = await startWithLongRetryAfter();
    const { id } = await processPhoto();

    await jest.advanceTimersByTimeAsync(30_000);

    expect((await readCapture(id)).state.status).toBe('ready');
    expect((await readCapture(failingId)).state).toMatchObject({
      pendingReason: 'busy',
      attemptCount: 1,
    });
  });

  test('Retry uploads at once', async () => {
    const { runtime, processPhoto, readCapture } = await startWithLongRetryAfter();
    const { id } = await processPhoto();

    await resumeCapture(runtime, id);

    expect((await readCapture(id)).state.status).toBe('ready');
  });
});
