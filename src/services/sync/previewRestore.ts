import type { SyncEnvelope } from '../../types/envelope';
import { COLLECTION_NAMES, getRecordKeys, type CollectionName } from './collections';
import { haveEqualValues } from './inheritCustomSettings';
import { mergeEnvelopes } from './mergeEnvelopes';

interface RestorePreview {
  /** Holds only the collections that gain or lose records. */
  changes: { name: CollectionName; addedCount: number; removedCount: number }[];
  replacesSettings: boolean;
}

function countMissingKeys(keys: string[], otherKeys: string[]): number {
  const otherKeySet = new Set(otherKeys);
  return keys.filter((key) => !otherKeySet.has(key)).length;
}

/** Describes what merging `backup` into `local` would change. */
export function previewRestore(local: SyncEnvelope, backup: SyncEnvelope): RestorePreview {
  const merged = mergeEnvelopes(local, backup, Date.now());
  const changes = COLLECTION_NAMES.map((name) => {
    const localKeys = getRecordKeys(local, name);
    const mergedKeys = getRecordKeys(merged, name);
    return {
      name,
      addedCount: countMissingKeys(mergedKeys, localKeys),
      removedCount: countMissingKeys(localKeys, mergedKeys),
    };
  });
  return {
    changes: changes.filter(({ addedCount, removedCount }) => addedCount + removedCount > 0),
    replacesSettings: !haveEqualValues(merged.settings, local.settings),
  };
}
