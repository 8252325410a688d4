/** A complete AppServices that runs in Node, for tests and benchmarks. */
import { randomUUID } from 'node:crypto';

import { create as createAxios } from 'axios';
import { createElement, type ReactNode, useEffect, useImperativeHandle } from 'react';
import type { AppServices } from '@/services/appServices';
import type { CameraViewProps } from '@/services/imaging';
import type { DatePickerProps } from '@/services/system';

import { type ApiStub, createApiStub } from '../api-stub/apiStub';
import { createFakeBilling } from './billing';
import { consoleCrashReporter } from './crashReporter';
import { createFakeDevice, type FakeDevice, type FakeDeviceState } from './device';
import { createFakeImaging, type FakeImaging, type PhotoDescription } from './imaging';
import { createFakeIncomingShares } from './incomingShares';
import { createFakeNativeApps } from './nativeApps';
import { createFakePdfPrinter } from './pdfPrinter';
import { PHOTOS } from './photos';
import { createFakeSpeechRecognizer } from './speechRecognizer';
import { createInMemoryKeyValueStore, createInMemorySqlConnection } from './storage';
import { createFakeSystem } from './system';
import { createFakeTranslator } from './translator';

export type Fakes = {
  services: AppServices;
  device: FakeDevice;
  apiStub: ApiStub;
  imaging: FakeImaging;
  /** The content of the key-value store. */
  storedItems: Map<string, string>;
  /** What the camera points at, and what the image picker returns. */
  photoSources: { camera: PhotoDescription; library: PhotoDescription[] };
  /** Shares from another app. A null stands for an item that is no image. */
  shareItems: (photos: (PhotoDescription | null)[]) => void;
};

/** A text input that takes a local date and time, for `fireEvent.changeText`. */
function FakeDatePicker({ label, value, onChange }: DatePickerProps): ReactNode {
  return createElement('TextInput', { 'aria-label': label, value, onChangeText: onChange });
}

export async function createFakeServices(
  deviceState: Partial<FakeDeviceState> = {},
): Promise<Fakes> {
  const device = createFakeDevice({ fixedTime: '2027-01-09T12:00:00', ...deviceState });
  const apiStub = createApiStub();
  const imaging = createFakeImaging();
  const incomingShares = createFakeIncomingShares(randomUUID, imaging.hasUri);
  const storedItems = new Map<string, string>();
  const sqlConnection = await createInMemorySqlConnection();
  const photoSources: Fakes['photoSources'] = { camera: PHOTOS.receipt, library: [] };

  function FakeCameraView({ ref, onReady }: CameraViewProps): ReactNode {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => ({ uri: imaging.createPhoto(photoSources.camera) }),
    }));
    useEffect(onReady, [onReady]);
    return null;
  }

  const recorder = {
    startRecording: async () => undefined,
    stopRecording: async () => ({
      uri: imaging.createPhoto({}),
      name: 'question.m4a',
      type: 'audio/mp4',
    }),
    getLevel: () => 0.5,
  } satisfies ReturnType<AppServices['useRecorder']>;

  const services: AppServices = {
    ...createFakeSystem(device),
    ...createFakeNativeApps(device),
    ...imaging.services,
    appVersion: '1.0.0',
    locale: {
      languageTag: 'en-IE',
      languageCode: 'en',
      regionCode: 'IE',
      currencyCode: 'EUR',
      decimalSeparator: '.',
    },
    createUuid: randomUUID,
    httpClient: createAxios({ adapter: apiStub.handleRequest }),
    openSqlConnection: async () => sqlConnection,
    keyValueStore: createInMemoryKeyValueStore(storedItems),
    CameraView: FakeCameraView,
    imagePicker: {
      pickPhotos: async () =>
        photoSources.library.map((photo) => ({ uri: imaging.createPhoto(photo) })),
      async pickPhoto() {
        const [photo] = photoSources.library;
        return photo ? { uri: imaging.createPhoto(photo) } : null;
      },
      takePhoto: async () => ({ uri: imaging.createPhoto(photoSources.camera) }),
      getPendingPhoto: async () => null,
    },
    subjectCutout: { cutOutSubject: async () => null },
    useRecorder: () => recorder,
    speechRecognizer: createFakeSpeechRecognizer(device),
    speech: { speakText: async () => undefined, stopSpeaking: async () => undefined },
    translator: createFakeTranslator(device),
    incomingShares,
    pdfPrinter: createFakePdfPrinter(device, imaging),
    DatePicker: FakeDatePicker,
    billing: createFakeBilling(device),
    crashReporter: { ...consoleCrashReporter },
  };
  const shareItems: Fakes['shareItems'] = (photos) =>
    incomingShares.shareItems(photos.map((photo) => photo && imaging.createSharedPhoto(photo)));
  return { services, device, apiStub, imaging, storedItems, photoSources, shareItems };
}
