import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  getCalendarPermissionsAsync,
  getRemindersPermissionsAsync,
  requestCalendarPermissionsAsync,
  requestRemindersPermissionsAsync,
} from 'expo-calendar/legacy';
import { Camera } from 'expo-camera';
import {
  getPermissionsAsync as getContactsPermissionsAsync,
  requestPermissionsAsync as requestContactsPermissionsAsync,
} from 'expo-contacts';
import { Linking } from 'react-native';

import type { PermissionName, Permissions } from '@/services/system';

type NativePermission = Record<'get' | 'request', () => Promise<PermissionResponse>>;

const NATIVE_PERMISSIONS: Record<PermissionName, NativePermission> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  contacts: { get: getContactsPermissionsAsync, request: requestContactsPermissionsAsync },
  calendar: { get: getCalendarPermissionsAsync, request: requestCalendarPermissionsAsync },
  reminders: { get: getRemindersPermissionsAsync, request: requestRemindersPermissionsAsync },
};

export const permissions: Permissions = {
  getStatus: async (name) => (await NATIVE_PERMISSIONS[name].get()).status,
  requestPermission: async (name) => (await NATIVE_PERMISSIONS[name].request()).status,
  openSettings: () => Linking.openSettings(),
};
