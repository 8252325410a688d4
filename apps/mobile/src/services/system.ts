import type { ComponentType } from 'react';

import type { LocalDateTime } from '@/api/generated';

export type Unsubscribe = () => void;

export type Clock = { getNow: () => Date };

export type Connectivity = {
  isOnline: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
};

export type AppLifecycle = {
  isForeground: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
};

/** Android's back button. While a listener is subscribed, a press does nothing else. */
export type BackButton = { subscribe: (listener: () => void) => Unsubscribe };

export type PermissionName = 'camera' | 'microphone' | 'contacts' | 'calendar' | 'reminders';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permissions = {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
};

export type Haptics = { playFeedback: (type: 'light' | 'success' | 'warning') => void };

/** Each function rejects if the phone has no app for the link. */
export type Links = {
  /** `url` has the scheme http, https, tel or mailto. */
  openUrl: (url: string) => Promise<void>;
  openDirections: (address: string) => Promise<void>;
};

export type Clipboard = { copyText: (text: string) => Promise<void> };

export type SharedFile = {
  name: string;
  type: 'text/csv' | 'text/x-vcard' | 'text/calendar';
  content: string;
};

export type Sharing = {
  shareText: (content: { title: string; text: string }) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** `uri` is that of a stored JPEG. */
  sharePhoto: (uri: string) => Promise<void>;
};

/** Keeps the screen on until the returned function is called. */
export type KeepScreenAwake = () => () => void;

export type DatePickerProps = {
  label: string;
  /** In `date` mode the picker keeps the time of day of `value`, and in `time` mode its date. */
  mode: 'date' | 'time' | 'dateTime';
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
};

/** The platform's picker, rendered inline. */
export type DatePicker = ComponentType<DatePickerProps>;
