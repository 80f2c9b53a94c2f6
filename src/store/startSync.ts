import pLimit from 'p-limit';
import { SYNC_WRITE_DELAY_MS } from '../constants/limits';
import { mergeEnvelopes } from '../services/sync/mergeEnvelopes';
import { synchroniseEnvelope } from '../services/sync/synchroniseEnvelope';
import type { SyncEnvelope } from '../types/envelope';
import type { SyncChangeReason, SyncStore } from '../types/syncStore';
import { updateDeviceState } from './deviceSlice';
import { updateSession } from './sessionSlice';
import { selectEnvelope, setEnvelope } from './syncedSlice';
import type { StoreHandle } from './types';

/** Keeps the envelope of `store` and `syncStore` merged until the returned function is called. */
export function startSync(
  { dispatch, getState, subscribe }: StoreHandle,
  syncStore: SyncStore,
): () => void {
  const runExclusively = pLimit(1);
  const getEnvelope = (): SyncEnvelope => selectEnvelope(getState());
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  // iCloud reports a quota violation once, and still returns the rejected value from its local copy.
  let overQuotaEnvelope: SyncEnvelope | undefined;
  let previousState = getState();

  function cancelScheduledSync(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
  }

  function mergeRemoteEnvelope(remote: SyncEnvelope): void {
    dispatch(setEnvelope(mergeEnvelopes(getEnvelope(), remote, Date.now())));
    // The running synchronisation writes the merged envelope, with every edit so far.
    cancelScheduledSync();
  }

  async function runSync(): Promise<void> {
    const storeResult = await synchroniseEnvelope(syncStore, { getEnvelope, mergeRemoteEnvelope });
    const result =
      storeResult === 'synced' && getEnvelope() === overQuotaEnvelope
        ? 'quotaExceeded'
        : storeResult;
    // Offline, iCloud accepts a write locally and uploads it later.
    const isDelivered =
      result === 'synced' && (getState().session.isOnline || syncStore.mode === 'backup');
    if (isDelivered) dispatch(updateDeviceState({ lastSyncedAt: Date.now() }));
    dispatch(updateSession({ syncStatus: result === 'synced' && writeTimer ? 'pending' : result }));
  }

  function requestSync(): void {
    cancelScheduledSync();
    if (runExclusively.pendingCount === 0) void runExclusively(runSync);
  }

  function handleStateChange(): void {
    const { synced, session } = getState();
    const hasEdit = synced.envelope !== previousState.synced.envelope;
    const hasLifecycleChange = session.isForeground !== previousState.session.isForeground;
    const hasReconnected = session.isOnline && !previousState.session.isOnline;
    previousState = getState();

    if (hasLifecycleChange || hasReconnected) return requestSync();
    if (!hasEdit) return;
    cancelScheduledSync();
    writeTimer = setTimeout(requestSync, SYNC_WRITE_DELAY_MS);
    if (session.syncStatus === 'synced') dispatch(updateSession({ syncStatus: 'pending' }));
  }

  function handleRemoteChange(reason: SyncChangeReason): void {
    if (reason === 'quotaExceeded') {
      overQuotaEnvelope = getEnvelope();
      dispatch(updateSession({ syncStatus: reason }));
      return;
    }
    if (reason === 'accountChange') dispatch(updateDeviceState({ lastSyncedAt: null }));
    requestSync();
  }

  const unsubscribeFromStore = subscribe(handleStateChange);
  const unsubscribeFromSyncStore = syncStore.onChange(handleRemoteChange);
  requestSync();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromSyncStore();
    cancelScheduledSync();
    runExclusively.clearQueue();
  };
}
