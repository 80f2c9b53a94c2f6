import type { SyncEnvelope } from './envelope';

export type SyncChangeReason = 'remoteChange' | 'accountChange' | 'quotaExceeded';

export interface SyncStore {
  /** `live` updates other devices in use. `backup` only restores on a new installation. */
  mode: 'live' | 'backup';
  /** Resolves to false when the reader is signed out of the cloud account. */
  isAvailable: () => Promise<boolean>;
  /**
   * Resolves to the stored JSON value, not yet validated, or to null when nothing is stored or
   * the reader is signed out. Rejects with a `SyntaxError` when the stored text is not JSON.
   */
  get: () => Promise<unknown>;
  put: (envelope: SyncEnvelope) => Promise<void>;
  /** Returns the function that removes `listener`. */
  onChange: (listener: (reason: SyncChangeReason) => void) => () => void;
}
