import { ENVELOPE_VERSION, type SyncEnvelope } from '../../types/envelope';
import { DEFAULT_SETTINGS } from '../../types/settings';

export function createEmptyEnvelope(): SyncEnvelope {
  return {
    version: ENVELOPE_VERSION,
    subscriptions: [],
    mutes: [],
    savedPosts: [],
    groups: [],
    groupMembers: [],
    tombstones: [],
    settings: { ...DEFAULT_SETTINGS, tapAction: { ...DEFAULT_SETTINGS.tapAction } },
    createdAt: 0,
    updatedAt: 0,
  };
}
