import type { SyncEnvelope } from '../../types/envelope';
import type { Settings } from '../../types/settings';
import {
  COLLECTION_NAMES,
  getRecordKeys,
  getRecordTimestamps,
  setTimestamps,
  type Collections,
  type UntimedCollections,
} from './collections';
import { mergeEnvelopes } from './mergeEnvelopes';

export interface EnvelopeEdit {
  /** Records to add, or to replace by key. */
  added?: UntimedCollections;
  removed?: Partial<Collections>;
  settings?: Partial<Settings>;
}

/** Returns a time after everything in `envelope`, so that an edit wins even on a slow clock. */
function getEditTimestamp(envelope: SyncEnvelope, now: number): number {
  return [
    envelope.updatedAt,
    envelope.settings.updatedAt,
    ...envelope.tombstones.map((tombstone) => tombstone.deletedAt),
    ...COLLECTION_NAMES.flatMap((name) => getRecordTimestamps(envelope, name)),
  ].reduce((editTimestamp, timestamp) => Math.max(editTimestamp, timestamp + 1), now);
}

/** Applies `edit` by merging it into `envelope` as the newest change. */
export function editEnvelope(
  envelope: SyncEnvelope,
  { added = {}, removed = {}, settings }: EnvelopeEdit,
  now: number,
): SyncEnvelope {
  const timestamp = getEditTimestamp(envelope, now);
  const removedKeys = COLLECTION_NAMES.flatMap((name) => getRecordKeys(removed, name));
  const change: SyncEnvelope = {
    version: envelope.version,
    ...setTimestamps(added, timestamp),
    tombstones: removedKeys.map((key) => ({ key, deletedAt: timestamp })),
    settings: settings
      ? { ...envelope.settings, ...settings, updatedAt: timestamp }
      : envelope.settings,
    createdAt: envelope.createdAt || timestamp,
    updatedAt: timestamp,
  };
  return mergeEnvelopes(envelope, change, now);
}
