import mobilePackage from '@inkhop/mobile/package.json';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError, type AxiosInstance } from 'axios';
import { getDeviceLocale } from '@/adapters/deviceLocale';
import { createHttpClient } from '@/adapters/httpClient';
import { imageEditor } from '@/adapters/imageEditor';
import { imagePicker } from '@/adapters/imagePicker';
import { useRecorder } from '@/adapters/recorder';
import { speech } from '@/adapters/speech';
import { openSqlConnection } from '@/adapters/sqlConnection';
import type { AppServices } from '@/services/appServices';

import { createFakeBilling } from '../fakes/billing';
import { consoleCrashReporter } from '../fakes/crashReporter';
import { createFakeNativeApps } from '../fakes/nativeApps';
import { createFakeSpeechRecognizer } from '../fakes/speechRecognizer';
import { createFakeSystem } from '../fakes/system';
import { createFakeTranslator } from '../fakes/translator';
import { apiStub, controls, device } from './previewState';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { openBrowserFileStore } from './standIns/fileStore';
import { incomingShares } from './standIns/incomingShares';
import { createBrowserPdfPrinter } from './standIns/pdfPrinter';
import { createBarcodeReader, createTextRecognizer } from './standIns/recognizers';
import { SampleCameraView, sampleCutout, takeSamplePhoto } from './standIns/SampleCameraView';

function createPreviewHttpClient(): AxiosInstance {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with `npm run dev`');
  }
  const httpClient = createHttpClient(apiUrl);
  httpClient.interceptors.request.use((config) => {
    if (!device.getState().isOnline) throw new AxiosError('offline', AxiosError.ERR_NETWORK);
    return controls.getState().usesApiStub ? { ...config, adapter: apiStub.handleRequest } : config;
  });
  return httpClient;
}

export async function createPreviewServices(): Promise<AppServices> {
  const nativeApps = createFakeNativeApps(device);
  return {
    ...createFakeSystem(device),
    ...nativeApps,
    wifi: {
      ...nativeApps.wifi,
      // The browser's dialog stands in for the system's confirmation.
      joinNetwork: async (network) =>
        confirm(`Join the Wi-Fi network "${network.ssid}"?`)
          ? nativeApps.wifi.joinNetwork(network)
          : 'declined',
    },
    appVersion: mobilePackage.version,
    locale: getDeviceLocale(),
    createUuid: () => crypto.randomUUID(),
    httpClient: createPreviewHttpClient(),
    openSqlConnection,
    keyValueStore: AsyncStorage,
    fileStore: await openBrowserFileStore(),
    CameraView: SampleCameraView,
    imagePicker: { ...imagePicker, takePhoto: takeSamplePhoto },
    imageEditor,
    textRecognizer: createTextRecognizer(),
    barcodeReader: createBarcodeReader(),
    subjectCutout: sampleCutout,
    useRecorder,
    speechRecognizer: createFakeSpeechRecognizer(device),
    speech,
    translator: createFakeTranslator(device),
    incomingShares,
    pdfPrinter: createBrowserPdfPrinter(),
    DatePicker: BrowserDatePicker,
    billing: createFakeBilling(device),
    crashReporter: consoleCrashReporter,
  };
}
