import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';
import { useRuntime } from './RuntimeContext';

export function useSettings(): Settings {
  return useStore(useRuntime().settings);
}
