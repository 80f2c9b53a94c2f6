import type { SyncEnvelope } from '../../types/envelope';

export const COLLECTION_NAMES = [
  'subscriptions',
  'mutes',
  'savedPosts',
  'groups',
  'groupMembers',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type Collections = Pick<SyncEnvelope, CollectionName>;
type RecordTypes = { [Name in CollectionName]: Collections[Name][number] };

type TimestampField = 'addedAt' | 'createdAt' | 'savedAt' | 'updatedAt';
export type UntimedCollections = {
  [Name in CollectionName]?: Omit<RecordTypes[Name], TimestampField>[];
};

export interface RecordAccessor<SyncRecord> {
  /** Identifies the record in a merge and in its tombstone. */
  getKey: (record: SyncRecord) => string;
  getTimestamp: (record: SyncRecord) => number;
}

export function getSubscriptionKey(name: string): string {
  return `subscription:${name}`;
}

const ACCESSORS: { [Name in CollectionName]: RecordAccessor<RecordTypes[Name]> } = {
  subscriptions: {
    getKey: ({ name }) => getSubscriptionKey(name),
    getTimestamp: ({ addedAt }) => addedAt,
  },
  mutes: { getKey: ({ id }) => `mute:${id}`, getTimestamp: ({ createdAt }) => createdAt },
  savedPosts: { getKey: ({ id }) => `savedPost:${id}`, getTimestamp: ({ savedAt }) => savedAt },
  groups: { getKey: ({ id }) => `group:${id}`, getTimestamp: ({ updatedAt }) => updatedAt },
  groupMembers: {
    getKey: ({ groupId, communityName }) => `groupMember:${groupId}:${communityName}`,
    getTimestamp: ({ addedAt }) => addedAt,
  },
};

function getRecords<Name extends CollectionName>(
  source: Partial<Pick<Collections, Name>>,
  name: Name,
): RecordTypes[Name][] {
  return (source[name] ?? []) as RecordTypes[Name][];
}

/** Builds every collection from the records that `sources` hold for it, in source order. */
export function combineCollections(
  sources: Partial<Collections>[],
  combineRecords: <SyncRecord>(
    records: SyncRecord[],
    accessor: RecordAccessor<SyncRecord>,
  ) => SyncRecord[],
): Collections {
  function combineCollection<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
    const records = sources.flatMap((source) => getRecords(source, name));
    return combineRecords(records, ACCESSORS[name]);
  }

  return {
    subscriptions: combineCollection('subscriptions'),
    mutes: combineCollection('mutes'),
    savedPosts: combineCollection('savedPosts'),
    groups: combineCollection('groups'),
    groupMembers: combineCollection('groupMembers'),
  };
}

export function getRecordKeys<Name extends CollectionName>(
  source: Partial<Pick<Collections, Name>>,
  name: Name,
): string[] {
  return getRecords(source, name).map(ACCESSORS[name].getKey);
}

export function getRecordTimestamps<Name extends CollectionName>(
  source: Pick<Collections, Name>,
  name: Name,
): number[] {
  return getRecords(source, name).map(ACCESSORS[name].getTimestamp);
}

export function setTimestamps(records: UntimedCollections, timestamp: number): Collections {
  const {
    subscriptions = [],
    mutes = [],
    savedPosts = [],
    groups = [],
    groupMembers = [],
  } = records;
  return {
    subscriptions: subscriptions.map((record) => ({ ...record, addedAt: timestamp })),
    mutes: mutes.map((record) => ({ ...record, createdAt: timestamp })),
    savedPosts: savedPosts.map((record) => ({ ...record, savedAt: timestamp })),
    groups: groups.map((record) => ({ ...record, updatedAt: timestamp })),
    groupMembers: groupMembers.map((record) => ({ ...record, addedAt: timestamp })),
  };
}
