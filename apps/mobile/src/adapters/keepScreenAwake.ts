import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepScreenAwake } from '@/services/system';

export const keepScreenAwake: KeepScreenAwake = () => {
  void activateKeepAwakeAsync();
  return () => void deactivateKeepAwake();
};
