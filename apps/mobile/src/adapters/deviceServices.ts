import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AppServices } from '@/services/appServices';
import type { Billing } from '@/services/billing';
import { appLifecycle } from './appLifecycle';
import { backButton } from './backButton';
import { barcodeReader } from './barcodeReader';
import { androidReminders } from './calendar/androidReminders';
import { calendar } from './calendar/calendar';
import { iosReminders } from './calendar/iosReminders';
import { CameraView } from './CameraView';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { contacts } from './contacts';
import { createCrashReporter } from './crashReporting/crashReporter';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { getDeviceLocale } from './deviceLocale';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { createHttpClient } from './httpClient';
import { imageEditor } from './imageEditor';
import { imagePicker } from './imagePicker';
import { incomingShares } from './incomingShares';
import { keepScreenAwake } from './keepScreenAwake';
import { links } from './links';
import { pdfPrinter } from './pdfPrinter';
import { permissions } from './permissions';
import { useRecorder } from './recorder';
import { sharing } from './sharing';
import { speech } from './speech';
import { speechRecognizer } from './speechRecognizer';
import { openSqlConnection } from './sqlConnection';
import { createSubjectCutout } from './subjectCutout';
import { createMlKitRecognizer } from './textRecognition/mlKitRecognizer';
import { createVisionRecognizer } from './textRecognition/visionRecognizer';
import { androidTranslator } from './translator/androidTranslator';
import { iosTranslator } from './translator/iosTranslator';
import { androidWifi } from './wifi/androidWifi';
import { iosWifi } from './wifi/iosWifi';

type DeviceServicesOptions = { apiUrl: string; billing: Billing };

export function createDeviceServices({ apiUrl, billing }: DeviceServicesOptions): AppServices {
  const isIos = Platform.OS === 'ios';
  const locale = getDeviceLocale();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    locale,
    clock: { getNow: () => new Date() },
    createUuid: randomUUID,
    httpClient: createHttpClient(apiUrl),
    connectivity: createConnectivity(),
    appLifecycle,
    backButton,
    permissions,

    openSqlConnection,
    keyValueStore: AsyncStorage,
    fileStore,

    CameraView,
    imagePicker,
    imageEditor,
    textRecognizer: isIos
      ? createVisionRecognizer()
      : createMlKitRecognizer(locale.languageCode ?? 'en'),
    barcodeReader,
    subjectCutout: createSubjectCutout(AsyncStorage),

    contacts,
    calendar,
    reminders: isIos ? iosReminders : androidReminders,
    wifi: isIos ? iosWifi : androidWifi,

    useRecorder,
    speechRecognizer,
    speech,
    translator: isIos ? iosTranslator : androidTranslator,
    sharing,
    incomingShares,
    pdfPrinter,
    clipboard,
    links,
    haptics,
    keepScreenAwake,
    DatePicker: isIos ? IosDatePicker : AndroidDatePicker,

    billing,
    crashReporter: createCrashReporter(),
  };
}
