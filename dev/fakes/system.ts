import type { AppServices } from '@/services/appServices';

import { type FakeDevice, getDeviceTime, setPermission } from './device';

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
>;

export function createFakeSystem(device: FakeDevice): SystemServices {
  async function shareItem(item: { name: string; content: string }): Promise<void> {
    device.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, item] }));
  }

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
    links: {
      openUrl: async (url) => device.setState({ openedTarget: { id: url } }),
      openDirections: async (address) =>
        device.setState({ openedTarget: { id: `map: ${address}` } }),
    },
    sharing: {
      shareText: ({ title, text }) => shareItem({ name: title, content: text }),
      shareFile: ({ name, content }) => shareItem({ name, content }),
      sharePhoto: (uri) => shareItem({ name: 'Photo', content: uri }),
    },
  };
}
