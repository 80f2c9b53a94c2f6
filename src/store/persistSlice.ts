import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState, type PersistState } from 'redux-persist';
import * as z from 'zod/mini';
import type { KeyValueStorage } from '../types/services';
import { parseJson } from '../utils/parseJson';
import type { StorageProblem } from './sessionSlice';

interface PersistOptions<State> {
  schema: z.ZodMiniType<State>;
  storage: KeyValueStorage;
  onProblem: (problem: StorageProblem) => void;
  /** An unreadable cache is replaced without a copy, because its content must expire. */
  isCache?: boolean;
}

const STORAGE_FORMAT_VERSION = 1;
const KEY_PREFIX = 'wallflower:';

const versionSchema = z.object({
  _persist: z.object({ version: z.literal(STORAGE_FORMAT_VERSION), rehydrated: z.boolean() }),
});

/**
 * Stores the state of `slice` as one JSON value. A stored value is replaced only after it was
 * either loaded or copied to `<key>:unreadable:<time>`.
 */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  { schema, storage, onProblem, isCache = false }: PersistOptions<State>,
): Reducer<State & { _persist: PersistState }> {
  const key = KEY_PREFIX + slice.name;
  const storedStateSchema = z.intersection(versionSchema, schema);
  let canOverwrite = isCache;

  async function readState(): Promise<PersistedState> {
    try {
      const text = await storage.getItem(key);
      const state = text === null ? undefined : storedStateSchema.safeParse(parseJson(text)).data;
      if (text !== null && !state && !isCache) {
        await storage.setItem(`${key}:unreadable:${Date.now()}`, text);
        onProblem('unreadable');
      }
      canOverwrite = true;
      return state;
    } catch {
      if (!isCache) onProblem('writeFailed');
      return undefined;
    }
  }

  async function writeState(_key: string, state: unknown): Promise<void> {
    if (!canOverwrite) return;
    await storage.setItem(key, JSON.stringify(state)).catch(() => onProblem('writeFailed'));
  }

  return persistReducer<State>(
    {
      key: slice.name,
      keyPrefix: KEY_PREFIX,
      version: STORAGE_FORMAT_VERSION,
      storage: { ...storage, setItem: writeState },
      getStoredState: readState,
      serialize: false,
      // After its default timeout, redux-persist would overwrite the data with the initial state.
      timeout: 0,
    },
    slice.reducer,
  );
}
