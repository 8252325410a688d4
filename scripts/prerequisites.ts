/** Checks that end the process with one line naming what is missing and how to get it. */
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import which from 'which';

/** The arguments with which Poetry runs a command in the server's environment. */
export const POETRY_RUN = ['-C', 'apps/api', 'run'];

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireServerPackages(): void {
  if (!which.sync('poetry', { nothrow: true })) {
    exitWithMessage(
      'Poetry is not on PATH. Install Poetry 2, for example with `pipx install poetry`.',
    );
  }
  const { status, stderr } = spawnSync('poetry', [
    ...POETRY_RUN,
    'python',
    '-c',
    'import cv2, inkhop_api',
  ]);
  if (status === 0) return;
  exitWithMessage(
    stderr.includes('cannot open shared object file')
      ? 'OpenCV cannot load its system libraries. Run `apt-get install libgl1 libglib2.0-0`.'
      : "The server's packages are not installed. Run `poetry -C apps/api install`.",
  );
}

export function requireChromium(): string {
  const commands = [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'];
  return (
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
    exitWithMessage('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  );
}

export function requireFreePort(port: number): Promise<void> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () =>
        exitWithMessage(`Port ${port} is in use. Stop the process that uses it.`),
      )
      .listen(port, () => server.close(() => resolve()));
  });
}
