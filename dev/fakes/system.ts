import type { AppServices } from '@/services/appServices';

import { addSharedItem, getDeviceTime, setPermission, type FakeDevice } from './device';

type SystemServices = Pick<
  AppServices,
  | 'clock'
  | 'connectivity'
  | 'appLifecycle'
  | 'backButton'
  | 'permissions'
  | 'clipboard'
  | 'links'
  | 'sharing'
  | 'haptics'
  | 'keepScreenAwake'
>;

export function createFakeSystem(device: FakeDevice): SystemServices {
  return {
    clock: { getNow: () => getDeviceTime(device) },
    connectivity: {
      isOnline: () => device.getState().isOnline,
      subscribe: (listener) =>
        device.subscribe((state, previous) => {
          if (state.isOnline !== previous.isOnline) listener();
        }),
    },
    appLifecycle: {
      isForeground: () => device.getState().isForeground,
      subscribe: (listener) =>
        device.subscribe((state, previous) => {
          // On a phone, changing a permission means leaving the app and returning to it.
          const hasChangedPermission = state.permissions !== previous.permissions;
          if (hasChangedPermission || state.isForeground !== previous.isForeground) listener();
        }),
    },
    backButton: {
      subscribe: (listener) =>
        device.subscribe((state, previous) => {
          if (state.backPressCount !== previous.backPressCount) listener();
        }),
    },
    permissions: {
      getStatus: async (name) => device.getState().permissions[name],
      async requestPermission(name) {
        if (device.getState().permissions[name] === 'undetermined') {
          setPermission(device, name, 'granted');
        }
        return device.getState().permissions[name];
      },
      openSettings: async () => device.setState({ openedTarget: { id: 'appSettings' } }),
    },
    clipboard: { copyText: async (clipboardText) => device.setState({ clipboardText }) },
    haptics: { playFeedback: () => undefined },
    keepScreenAwake: () => () => undefined,
    links: {
      openUrl: async (url) => device.setState({ openedTarget: { id: url } }),
      openDirections: async (address) =>
        device.setState({ openedTarget: { id: `map: ${address}` } }),
    },
    sharing: {
      shareText: async ({ title, text }) => addSharedItem(device, { name: title, content: text }),
      shareFile: async ({ name, content }) => addSharedItem(device, { name, content }),
      sharePhoto: async (uri) => addSharedItem(device, { name: 'Photo', content: uri }),
    },
  };
}
