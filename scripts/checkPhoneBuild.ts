/** Checks what a release build would contain, without Xcode or the Android SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './phoneBuild/androidProject';
import { checkBundles } from './phoneBuild/bundles';
import { generateNativeProjects } from './phoneBuild/expoCli';
import { checkIosProject } from './phoneBuild/iosProject';
import { checkOnDeviceSpeechRecognition } from './phoneBuild/speechRecognition';

async function checkPhoneBuild(): Promise<void> {
  checkOnDeviceSpeechRecognition();
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'inkhop-phone-build-'));
  try {
    const appDirectory = generateNativeProjects(temporaryDirectory);
    checkIosProject(path.join(appDirectory, 'ios'));
    await checkAndroidProject(path.join(appDirectory, 'android'));
    console.log('The iOS and Android projects have the expected permissions and settings.');
    checkBundles(path.join(temporaryDirectory, 'bundles'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkPhoneBuild();
