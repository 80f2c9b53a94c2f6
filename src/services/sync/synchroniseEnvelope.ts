import stringifyCanonically from 'fast-json-stable-stringify';
import { MAX_LIVE_SYNC_BYTES } from '../../constants/limits';
import type { SyncEnvelope } from '../../types/envelope';
import type { SyncStore } from '../../types/syncStore';
import { createEmptyEnvelope } from './createEmptyEnvelope';
import { mergeEnvelopes } from './mergeEnvelopes';
import { parseEnvelope, type EnvelopeDefect } from './parseEnvelope';

export type SyncResult = 'synced' | 'signedOut' | 'failed' | 'quotaExceeded' | EnvelopeDefect;

interface LocalEnvelope {
  getEnvelope: () => SyncEnvelope;
  mergeRemoteEnvelope: (remote: SyncEnvelope) => void;
}

/**
 * The expiry of a tombstone is not a change. If it were, devices with different clocks would
 * remove and restore that tombstone indefinitely.
 */
function hasUnsentChanges(local: SyncEnvelope, remote: SyncEnvelope): boolean {
  const now = Date.now();
  const serialiseMerge = (envelope: SyncEnvelope): string =>
    stringifyCanonically(mergeEnvelopes(envelope, remote, now));
  return serialiseMerge(local) !== serialiseMerge(createEmptyEnvelope());
}

function exceedsQuota(syncStore: SyncStore, envelope: SyncEnvelope): boolean {
  if (syncStore.mode !== 'live') return false;
  const byteCount = new TextEncoder().encode(JSON.stringify(envelope)).byteLength;
  return byteCount > MAX_LIVE_SYNC_BYTES;
}

/** Reads and merges the stored envelope, then writes the result if it adds anything. */
export async function synchroniseEnvelope(
  syncStore: SyncStore,
  local: LocalEnvelope,
): Promise<SyncResult> {
  try {
    if (!(await syncStore.isAvailable())) return 'signedOut';

    const storedValue = await syncStore.get();
    const remote = parseEnvelope(storedValue ?? createEmptyEnvelope());
    if ('defect' in remote) return remote.defect;
    if (storedValue) local.mergeRemoteEnvelope(remote.envelope);

    const envelope = local.getEnvelope();
    if (!hasUnsentChanges(envelope, remote.envelope)) return 'synced';
    if (exceedsQuota(syncStore, envelope)) return 'quotaExceeded';
    await syncStore.put(envelope);
    return 'synced';
  } catch (error) {
    return error instanceof SyntaxError ? 'corrupt' : 'failed';
  }
}
