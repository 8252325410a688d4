/** Starts the API, and Metro for the workspace in dev/ that the argument names: preview or phone. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { copyPreviewFiles } from './copyPreviewFiles';
import { POETRY_RUN, requireFreePort, requireServerPackages } from './prerequisites';

const API_PORT = Number(process.env.API_PORT ?? 8000);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);

function prepareDatabase(): void {
  const command = [...POETRY_RUN, 'python', '-m', 'scripts.prepare_database'];
  if (spawnSync('poetry', command, { stdio: 'inherit' }).status !== 0) process.exit(1);
}

function startApi(host: string): ChildProcess {
  const uvicorn = ['uvicorn', '--factory', 'inkhop_api.main:create_app'];
  return spawn('poetry', [...POETRY_RUN, ...uvicorn, `--host=${host}`, `--port=${API_PORT}`], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      RATE_LIMIT_SECRET: randomBytes(32).toString('hex'),
      MALLOC_ARENA_MAX: '2',
      CORS_ORIGINS: `http://localhost:${METRO_PORT},http://127.0.0.1:${METRO_PORT}`,
      ...process.env,
    },
  });
}

function startMetro(workspace: string): ChildProcess {
  const buildOptions = process.env.PREVIEW_BUILD === 'production' ? ['--no-dev', '--minify'] : [];
  return spawn('expo', ['start', `--port=${METRO_PORT}`, ...buildOptions], {
    cwd: `dev/${workspace}`,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The root tsconfig.json covers every workspace.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`,
    },
  });
}

/** When one process exits, or this one is signalled, the others stop too. */
function linkProcesses(children: ChildProcess[]): void {
  const stopChildren = (): void => children.forEach((child) => child.kill());
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  for (const child of children) {
    child.on('exit', (exitCode) => {
      process.exitCode ??= exitCode ?? 0;
      stopChildren();
    });
  }
}

async function main(workspace: string | undefined): Promise<void> {
  requireServerPackages();
  await requireFreePort(API_PORT);
  if (workspace) await requireFreePort(METRO_PORT);
  prepareDatabase();
  if (workspace === 'preview') copyPreviewFiles();

  // A phone reaches the API over the local network.
  const api = startApi(workspace === 'phone' ? '0.0.0.0' : '127.0.0.1');
  linkProcesses(workspace ? [api, startMetro(workspace)] : [api]);
}

void main(process.argv[2]);
