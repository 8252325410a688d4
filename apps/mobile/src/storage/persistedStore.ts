import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/persistence';
import { parseJson } from './parseJson';

export type PersistedStore<State> = Omit<StoreApi<State>, 'setState'> & {
  /** Applies `changes` in memory at once, and resolves when they are stored. */
  saveState: (changes: Partial<State>) => Promise<void>;
};

/**
 * A stored property that is missing or invalid takes its default; the others are kept. One that
 * `schema` lacks stays in storage, since a newer release may have written it.
 */
export async function openPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  { key, schema, defaults }: { key: string; schema: z.ZodType<State>; defaults: State },
): Promise<PersistedStore<State>> {
  const storedJson = await keyValueStore.getItem(key);
  const storedObject = Object(parseJson(storedJson ?? '{}'));
  let initialState = defaults;
  for (const [name, value] of Object.entries(storedObject)) {
    initialState = schema.safeParse({ ...initialState, [name]: value }).data ?? initialState;
  }
  const { setState, ...store } = createStore(() => initialState);

  const serializeState = (): string => JSON.stringify({ ...storedObject, ...store.getState() });

  async function saveState(changes: Partial<State>): Promise<void> {
    setState(changes);
    await keyValueStore.setItem(key, serializeState());
  }

  // A generated default, such as the install id, must be the same at the next launch.
  if (serializeState() !== storedJson) await saveState({});
  return { ...store, saveState };
}
