import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/services/system';

export function createConnectivity(): Connectivity {
  // On iOS the reachability check would poll a Google server.
  configure({ reachabilityShouldRun: () => false });

  // An unknown state counts as online, so that a request is tried.
  const isOnlineStore = createStore<boolean>(() => true);
  addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
