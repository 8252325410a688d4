/** Runs the app's workflows without React, on the fakes. */
import { findCapture } from '@/storage/captures';
import { createCapture } from '@/workflows/capture/createCapture';
import { openRuntime, startBackgroundWork } from '@/workflows/runtime';

import { createFakeServices, type Fakes } from '../fakes/createFakeServices';
import type { FakeDeviceState } from '../fakes/device';
import type { PhotoDescription } from '../fakes/imaging';
import { PHOTOS } from '../fakes/photos';
import { createKillableServices } from './killableServices';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stopRuntime) => stopRuntime()));

export async function launchRuntime(fakes: Fakes) {
  const appProcess = createKillableServices(fakes.services);
  const runtime = await openRuntime(appProcess.services);
  const stopBackgroundWork = startBackgroundWork(runtime);

  function stopRuntime() {
    stopBackgroundWork();
    appProcess.killProcess();
  }
  stopFunctions.push(stopRuntime);
  await flushPromises();

  /** Returns once the capture is checked and queued. */
  function takePhoto(photo: PhotoDescription = PHOTOS.receipt) {
    return createCapture(runtime, { uri: fakes.imaging.createPhoto(photo) });
  }

  async function readCapture(captureId: string) {
    await flushPromises();
    return findCapture(runtime.database, captureId);
  }

  return {
    ...fakes,
    runtime,
    takePhoto,
    /** Returns the stored capture after all work that needs no timer has finished. */
    readCapture,
    /** Takes a photo and returns the capture as the pipeline leaves it. */
    processPhoto: async (photo?: PhotoDescription) =>
      readCapture((await takePhoto(photo)).captureId),
    killAtStep: appProcess.killAtStep,
    isKilled: appProcess.isKilled,
    /** Kills the app wherever it is, and launches it again on the same storage. */
    async restartRuntime() {
      stopRuntime();
      await appProcess.rollBackOpenTransaction();
      return launchRuntime(fakes);
    },
  };
}

export async function startRuntime(deviceState?: Partial<FakeDeviceState>) {
  return launchRuntime(await createFakeServices(deviceState));
}

/** The fakes do no I/O, so their work is done by the next turn of the event loop. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}
