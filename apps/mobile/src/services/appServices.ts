import type { AxiosInstance } from 'axios';

import type { DeviceLocale } from '@/domain/settings';
import type { Speech, SpeechRecognizer, UseRecorder } from './audio';
import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type {
  BarcodeReader,
  CameraView,
  ImageEditor,
  ImagePicker,
  SubjectCutout,
  TextRecognizer,
} from './imaging';
import type { IncomingShares } from './incomingShares';
import type { Calendar, Contacts, Reminders, Wifi } from './nativeApps';
import type { PdfPrinter } from './pdfPrinter';
import type { FileStore, KeyValueStore, SqlConnection } from './persistence';
import type {
  AppLifecycle,
  BackButton,
  Clipboard,
  Clock,
  Connectivity,
  DatePicker,
  Haptics,
  KeepScreenAwake,
  Links,
  Permissions,
  Sharing,
} from './system';
import type { Translator } from './translator';

/** Everything that touches the phone or the network. Each entry point builds one of these. */
export type AppServices = {
  appVersion: string;
  locale: DeviceLocale;
  clock: Clock;
  createUuid: () => string;
  /** Has the API's address as its `baseURL`. */
  httpClient: AxiosInstance;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  permissions: Permissions;

  openSqlConnection: () => Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;

  CameraView: CameraView;
  imagePicker: ImagePicker;
  imageEditor: ImageEditor;
  textRecognizer: TextRecognizer;
  barcodeReader: BarcodeReader;
  subjectCutout: SubjectCutout;

  contacts: Contacts;
  calendar: Calendar;
  reminders: Reminders;
  wifi: Wifi;

  useRecorder: UseRecorder;
  speechRecognizer: SpeechRecognizer;
  speech: Speech;
  translator: Translator;
  sharing: Sharing;
  incomingShares: IncomingShares;
  pdfPrinter: PdfPrinter;
  clipboard: Clipboard;
  links: Links;
  haptics: Haptics;
  keepScreenAwake: KeepScreenAwake;
  DatePicker: DatePicker;

  billing: Billing;
  crashReporter: CrashReporter;
};
