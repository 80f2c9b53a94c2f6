import { createEmptyEnvelope } from '../../src/services/sync/createEmptyEnvelope';
import { editEnvelope, type EnvelopeEdit } from '../../src/services/sync/editEnvelope';
import type { HistoryState } from '../../src/store/historySlice';

export interface InitialData extends EnvelopeEdit {
  followedNames?: string[];
  history?: Partial<HistoryState>;
}

const FORMAT = { _persist: { version: 1, rehydrated: true } };

/** Returns the storage content of a device on which a reader has made the given changes. */
export function createStoredValues({
  followedNames = [],
  history,
  added,
  settings,
}: InitialData): Record<string, string> {
  const subscriptions = followedNames.map((displayName) => ({
    name: displayName.toLowerCase(),
    displayName,
  }));
  const envelope = editEnvelope(
    createEmptyEnvelope(),
    { added: { ...added, subscriptions }, settings },
    Date.now(),
  );
  return {
    'wallflower:synced': JSON.stringify({ ...FORMAT, envelope }),
    'wallflower:history': JSON.stringify({
      ...FORMAT,
      visitedPosts: [],
      threadVisits: [],
      ...history,
    }),
  };
}
