import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/persistence';

export type PersistedStore<State> = Omit<StoreApi<State>, 'setState'> & {
  /** Applies `changes` in memory at once, and resolves when they are stored. */
  saveState: (changes: Partial<State>) => Promise<void>;
};

function parseStoredObject(json: string | null): Record<string, unknown> {
  try {
    return { ...JSON.parse(json ?? '{}') };
  } catch {
    return {};
  }
}

/** A stored property that is missing or invalid takes its default; the others are kept. */
export async function openPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  { key, schema, defaults }: { key: string; schema: z.ZodType<State>; defaults: State },
): Promise<PersistedStore<State>> {
  const storedJson = await keyValueStore.getItem(key);
  let initialState = defaults;
  for (const [name, value] of Object.entries(parseStoredObject(storedJson))) {
    initialState = schema.safeParse({ ...initialState, [name]: value }).data ?? initialState;
  }
  const { setState, ...store } = createStore(() => initialState);

  async function saveState(changes: Partial<State>): Promise<void> {
    setState(changes);
    await keyValueStore.setItem(key, JSON.stringify(store.getState()));
  }

  // A generated default, such as the install id, must be the same at the next launch.
  if (JSON.stringify(initialState) !== storedJson) await saveState({});
  return { ...store, saveState };
}
