import type { KeyValueStorage } from '../../src/types/services';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
  };
}
