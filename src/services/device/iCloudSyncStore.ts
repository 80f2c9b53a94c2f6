import {
  CloudKVStorage,
  CloudStorage,
  type CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
} from 'react-native-cloud-storage';
import type { SyncChangeReason, SyncStore } from '../../types/syncStore';

const ENVELOPE_KEY = 'syncEnvelope';

const CHANGE_REASONS: Record<CloudKVChangeReason, SyncChangeReason> = {
  server_change: 'remoteChange',
  initial_sync: 'remoteChange',
  account_change: 'accountChange',
  quota_violation: 'quotaExceeded',
};

/** iCloud key-value storage. It keeps a local copy that stays usable after sign-out. */
export const iCloudSyncStore: SyncStore = {
  mode: 'live',

  isAvailable: () => CloudStorage.isCloudAvailable(),

  async get() {
    if (!(await CloudStorage.isCloudAvailable())) return null;
    await CloudKVStorage.sync();
    const json = await CloudKVStorage.getItem(ENVELOPE_KEY);
    return json === null ? null : (JSON.parse(json) as unknown);
  },

  async put(envelope) {
    if (!(await CloudStorage.isCloudAvailable())) {
      throw new Error('Cannot write the sync envelope: iCloud is unavailable');
    }
    await CloudKVStorage.setItem(ENVELOPE_KEY, JSON.stringify(envelope));
  },

  onChange(listener) {
    const handleChange = ({ reason }: CloudKVExternalChangeEvent): void =>
      listener(CHANGE_REASONS[reason]);
    CloudKVStorage.subscribeToExternalChanges(handleChange);
    return () => CloudKVStorage.unsubscribeFromExternalChanges(handleChange);
  },
};
