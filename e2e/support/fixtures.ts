import { expect, test as baseTest } from '@playwright/test';

import { PreviewApp } from './previewApp';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1'];

/** Provides `app`, and fails a test that logs an error or a warning to the console. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  async app({ page }, runTest) {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });
    await page.route(
      (url) => url.protocol.startsWith('http') && !LOCAL_HOSTNAMES.includes(url.hostname),
      (route) => route.abort(),
    );
    // Keeps Metro from reloading the page when a file changes during the test.
    await page.routeWebSocket(/./, () => undefined);

    await runTest(new PreviewApp(page));

    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
