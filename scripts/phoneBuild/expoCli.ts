import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile');
const NODE_MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];

const BUILD_ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_SENTRY_DSN: 'https://publickey@sentry.example.com/1',
};

type ExpoModules = { modules: { packageName: string; projects: { sourceDir: string }[] }[] };
type ReactNativeModules = {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
};

/** Runs a binary from node_modules. Returns its standard output, or throws with its error output. */
function runBinary(
  name: string,
  binaryArguments: string[],
  { cwd = APP_DIRECTORY, apiUrl = '' } = {},
): string {
  return execFileSync(path.join(NODE_MODULES_DIRECTORY, '.bin', name), binaryArguments, {
    cwd,
    env: { ...BUILD_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

/**
 * Runs prebuild on a copy of the app, because it also edits package.json. Returns the directory
 * that holds ios/ and android/.
 */
export function generateNativeProjects(outputDirectory: string): string {
  const appCopyDirectory = path.join(outputDirectory, 'app');
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(appCopyDirectory, name), { recursive: true });
  }
  // Inside the copy, Expo would link every package in node_modules, the development client too.
  symlinkSync(NODE_MODULES_DIRECTORY, path.join(outputDirectory, 'node_modules'));
  runBinary('expo', ['prebuild', '--no-install'], { cwd: appCopyDirectory });
  return appCopyDirectory;
}

export function exportBundles(outputDirectory: string, apiUrl: string): void {
  runBinary('expo', ['export', '--source-maps', '--output-dir', outputDirectory], { apiUrl });
}

/** Returns the Gradle project directory of each library that the Android build links. */
export function listAndroidLibraryDirectories(): string[] {
  const runAutolinking = (command: string): string =>
    runBinary('expo-modules-autolinking', [command, '--platform', 'android', '--json']);
  const { modules }: ExpoModules = JSON.parse(runAutolinking('resolve'));
  const { dependencies }: ReactNativeModules = JSON.parse(runAutolinking('react-native-config'));
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** Returns the package name of each Expo module that the iOS build links. */
export function listIosModuleNames(): string[] {
  const output = runBinary('expo-modules-autolinking', [
    'resolve',
    '--platform',
    'apple',
    '--json',
  ]);
  const { modules }: ExpoModules = JSON.parse(output);
  return modules.map(({ packageName }) => packageName);
}
