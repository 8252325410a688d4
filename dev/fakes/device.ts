/** The state of a simulated phone. Tests and the preview's panel read it and change it. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CalendarEvent, Reminder } from '@/domain/calendarEvent';
import type { ContactDetails } from '@/domain/contact';
import type { WifiNetwork } from '@/domain/wifi';
import type { WifiJoinResult } from '@/services/nativeApps';
import type { PermissionName, PermissionStatus } from '@/services/system';

type BillingOutcome = 'succeed' | 'cancel' | 'fail' | 'expire' | 'unavailable';

type SharedItem = { name: string; content: string };

export type FakeDeviceState = {
  /** A local date and time at which the clock stands still, or null for the real time. */
  fixedTime: string | null;
  isOnline: boolean;
  isForeground: boolean;
  /** True on iOS 18 and later. */
  hasSystemTranslator: boolean;
  /** Whether speech is recognized on the phone, always as `spokenText`. */
  hasSpeechRecognizer: boolean;
  spokenText: string;
  /** Incrementing it presses Android's back button. */
  backPressCount: number;
  /** A request grants an `undetermined` permission. */
  permissions: Record<PermissionName, PermissionStatus>;
  billingOutcome: BillingOutcome;
  subscription: { productId: string; expiresAt: string } | null;
  wifiJoinResult: WifiJoinResult;
  /** Saving an event with one of these titles fails. */
  rejectedEventTitles: string[];

  contacts: Record<string, ContactDetails>;
  events: Record<string, CalendarEvent>;
  reminders: Record<string, Reminder>;
  createdEntryCount: number;
  joinedNetwork: WifiNetwork | null;
  clipboardText: string;
  sharedItems: SharedItem[];
  /** The entry's id, the settings page's name or the link that the app last opened. */
  openedTarget: { id: string } | null;
};

export type FakeDevice = StoreApi<FakeDeviceState>;

export const INITIAL_DEVICE_STATE: FakeDeviceState = {
  fixedTime: null,
  isOnline: true,
  isForeground: true,
  hasSystemTranslator: false,
  hasSpeechRecognizer: false,
  spokenText: 'Which dishes are vegetarian?',
  backPressCount: 0,
  permissions: {
    camera: 'granted',
    microphone: 'granted',
    contacts: 'undetermined',
    calendar: 'undetermined',
    reminders: 'undetermined',
  },
  billingOutcome: 'succeed',
  subscription: null,
  wifiJoinResult: 'joined',
  rejectedEventTitles: [],
  contacts: {},
  events: {},
  reminders: {},
  createdEntryCount: 0,
  joinedNetwork: null,
  clipboardText: '',
  sharedItems: [],
  openedTarget: null,
};

export function createFakeDevice(overrides: Partial<FakeDeviceState> = {}): FakeDevice {
  return createStore(() => ({ ...INITIAL_DEVICE_STATE, ...overrides }));
}

export function getDeviceTime(device: FakeDevice): Date {
  return new Date(device.getState().fixedTime ?? Date.now());
}

export function setPermission(
  device: FakeDevice,
  name: PermissionName,
  status: PermissionStatus,
): void {
  device.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}

export function addSharedItem(device: FakeDevice, item: SharedItem): void {
  device.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, item] }));
}
