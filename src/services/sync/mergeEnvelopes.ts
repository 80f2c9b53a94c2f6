import stringifyCanonically from 'fast-json-stable-stringify';
import { TOMBSTONE_LIFETIME_MS } from '../../constants/limits';
import { ENVELOPE_VERSION, type SyncEnvelope, type Tombstone } from '../../types/envelope';
import type { Settings } from '../../types/settings';
import { compareCodeUnits } from '../../utils/text';
import { combineCollections, type RecordAccessor } from './collections';
import { inheritCustomSettings } from './inheritCustomSettings';

const TOMBSTONE_ACCESSOR: RecordAccessor<Tombstone> = {
  getKey: ({ key }) => key,
  getTimestamp: ({ deletedAt }) => deletedAt,
};

/** Resolves a tie by content, so that the result does not depend on the argument order. */
function selectNewer<Value>(
  first: Value,
  second: Value,
  getTimestamp: (value: Value) => number,
): Value {
  const order =
    getTimestamp(first) - getTimestamp(second) ||
    compareCodeUnits(stringifyCanonically(first), stringifyCanonically(second));
  return order >= 0 ? first : second;
}

/** Maps each key to its newest record, in key order. */
function indexNewestRecords<SyncRecord>(
  records: SyncRecord[],
  { getKey, getTimestamp }: RecordAccessor<SyncRecord>,
): Map<string, SyncRecord> {
  const recordsByKey = new Map<string, SyncRecord>();
  for (const record of records) {
    const key = getKey(record);
    const otherRecord = recordsByKey.get(key);
    recordsByKey.set(key, otherRecord ? selectNewer(otherRecord, record, getTimestamp) : record);
  }
  return new Map([...recordsByKey].sort((first, second) => compareCodeUnits(first[0], second[0])));
}

/**
 * One change on a new installation makes all its settings the newer ones. Its defaults therefore
 * do not count when two envelopes meet for the first time.
 */
function mergeSettings(local: SyncEnvelope, remote: SyncEnvelope): Settings {
  const newer = selectNewer(local.settings, remote.settings, ({ updatedAt }) => updatedAt);
  const older = newer === local.settings ? remote.settings : local.settings;
  const isFirstMerge =
    local.createdAt > 0 && remote.createdAt > 0 && local.createdAt !== remote.createdAt;
  return isFirstMerge ? inheritCustomSettings(newer, older) : newer;
}

/**
 * Merges by key: the newest record or tombstone wins, and the newer settings win. The result is
 * the same for either argument order. An expired tombstone is applied once more, then dropped.
 */
export function mergeEnvelopes(
  local: SyncEnvelope,
  remote: SyncEnvelope,
  now: number,
): SyncEnvelope {
  const tombstonesByKey = indexNewestRecords(
    [...local.tombstones, ...remote.tombstones],
    TOMBSTONE_ACCESSOR,
  );

  const collections = combineCollections([local, remote], (records, accessor) => {
    const liveRecords = [];
    for (const [key, record] of indexNewestRecords(records, accessor)) {
      const tombstone = tombstonesByKey.get(key);
      if (tombstone && tombstone.deletedAt > accessor.getTimestamp(record)) continue;
      tombstonesByKey.delete(key);
      liveRecords.push(record);
    }
    return liveRecords;
  });

  return {
    version: ENVELOPE_VERSION,
    ...collections,
    tombstones: [...tombstonesByKey.values()].filter(
      ({ deletedAt }) => now - deletedAt <= TOMBSTONE_LIFETIME_MS,
    ),
    settings: mergeSettings(local, remote),
    createdAt: Math.min(local.createdAt || remote.createdAt, remote.createdAt || local.createdAt),
    updatedAt: Math.max(local.updatedAt, remote.updatedAt),
  };
}
