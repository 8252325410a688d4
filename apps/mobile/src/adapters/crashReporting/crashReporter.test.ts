/** Runs the real Sentry client, and inspects the requests that its transport sends. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('@sentry/react-native', () => {
  // The package starts an interval when it is imported.
  jest.useFakeTimers();
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'http://publickey@127.0.0.1/1';
const INSTALL_ID = '0b0f6d1c-6a51-4c0e-9d0a-3f1e5b7c2a90';

// Outside Hermes, Sentry replaces the global Promise in order to track rejections.
global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: () => undefined };

let reporters = [];

beforeEach(async () => {
  global.fetch = jest.fn().mockResolvedValue({ status: 200, headers: new Map() });
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

afterEach(async () => {
  await Promise.all(reporters.map((reporter) => reporter.stopReporting()));
  reporters = [];
});

async function startReporter(dsn = DSN) {
  const reporter = createCrashReporter(dsn);
  reporters.push(reporter);
  await reporter.startReporting(INSTALL_ID);
  return reporter;
}

async function getRequestBodies() {
  await jest.advanceTimersByTimeAsync(10);
  return fetch.mock.calls.map(([, { body }]) => body);
}

/** An envelope is three lines of JSON, of which the last is the event. */
async function getSentEvents() {
  return (await getRequestBodies()).map((body) => JSON.parse(body.split('\n')[2]));
}

async function getSentErrorTypes() {
  return (await getSentEvents()).map(({ exception }) => exception.values[0].type);
}

test.each([
  new Error('invalid email maya.lind@example.com'),
  new Error('Failed query: update captures\nparams: maya.lind@example.com/card.js:1:2'),
  new Error('query failed', { cause: new Error('maya.lind@example.com') }),
  { email: 'maya.lind@example.com' },
  'maya.lind@example.com',
])('a crash with %p is reported without the field value', async (error) => {
  const reporter = await startReporter();

  reporter.reportError(error);

  const bodies = await getRequestBodies();
  expect(bodies).toHaveLength(1);
  expect(bodies[0]).not.toMatch(/maya|example\.com/);
});

test("a report names its bundle's source map by the debug id", async () => {
  const debugId = '7d1c2f0e-3b4a-4c5d-8e6f-9a0b1c2d3e4f';
  // Metro puts this assignment at the start of a release bundle.
  global._sentryDebugIds = { 'Error\n    at global (address at main.jsbundle:1:20)': debugId };
  const reporter = await startReporter();
  const stack = 'Error\n    at saveNote (address at main.jsbundle:1:4711)';

  reporter.reportError(Object.assign(new Error(), { stack }));

  const [{ debug_meta, exception }] = await getSentEvents();
  const [{ filename }] = exception.values[0].stacktrace.frames;
  expect(debug_meta.images).toEqual([
    { type: 'sourcemap', code_file: filename, debug_id: debugId },
  ]);
});

test('a report holds the stack trace, the app version, the OS version and the install id', async () => {
  const reporter = await startReporter();

  reporter.reportError(new TypeError('message'));

  expect(await getSentEvents()).toEqual([
    {
      exception: { values: [{ type: 'TypeError', stacktrace: { frames: expect.any(Array) } }] },
      release: '1.0.0',
      contexts: { os: { name: expect.any(String), version: expect.any(String) } },
      user: { id: INSTALL_ID },
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      level: 'error',
      platform: 'javascript',
      sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    },
  ]);
});

test('nothing is sent after reporting is stopped', async () => {
  const reporter = await startReporter();
  await reporter.stopReporting();

  reporter.reportError(new Error('message'));

  expect(await getRequestBodies()).toEqual([]);
});

test('nothing is sent without a DSN', async () => {
  const reporter = await startReporter('');

  reporter.reportError(new Error('message'));

  expect(await getRequestBodies()).toEqual([]);
});

describe('a report that could not be delivered', () => {
  async function reportOffline() {
    AppState.currentState = 'background';
    fetch.mockRejectedValueOnce(new Error('offline'));
    const reporter = await startReporter();
    reporter.reportError(new RangeError('message'));
    await getRequestBodies();
    fetch.mockClear();
    return reporter;
  }

  test('is sent at the next launch', async () => {
    await reportOffline();

    await startReporter();

    expect(await getSentErrorTypes()).toEqual(['RangeError']);
  });

  test('is deleted when reporting is stopped', async () => {
    await (await reportOffline()).stopReporting();

    await startReporter();

    expect(await getRequestBodies()).toEqual([]);
  });
});

test('a run that ended in the foreground is reported as a native crash', async () => {
  await startReporter();

  await startReporter();

  expect(await getSentErrorTypes()).toEqual(['NativeCrash']);
});

test('a thread that is blocked for 5 s is reported as a freeze', async () => {
  await startReporter();

  jest.spyOn(performance, 'now').mockReturnValueOnce(performance.now() + 5000);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await getSentErrorTypes()).toEqual(['JavaScriptFreeze']);
});
