import type { SyncChangeReason, SyncStore } from '../../src/types/syncStore';
import { createEmitter } from './createEmitter';

/** One cloud account, shared by the stores of its devices. The last write wins. */
export interface FakeCloud {
  storedText: string | null;
  writeCount: number;
  stores: FakeSyncStore[];
}

export interface FakeSyncStore extends SyncStore {
  cloud: FakeCloud;
  emitChange: (reason: SyncChangeReason) => void;
  setSignedIn: (isSignedIn: boolean) => void;
}

export function createFakeCloud(storedText: string | null = null): FakeCloud {
  return { storedText, writeCount: 0, stores: [] };
}

export function createFakeSyncStore(cloud = createFakeCloud()): FakeSyncStore {
  const changes = createEmitter<SyncChangeReason>();
  let isSignedIn = true;

  const store: FakeSyncStore = {
    cloud,
    mode: 'live',
    onChange: changes.subscribe,
    emitChange: changes.emit,
    isAvailable: () => Promise.resolve(isSignedIn),
    get: () =>
      Promise.resolve(isSignedIn ? cloud.storedText : null).then((text): unknown =>
        JSON.parse(text ?? 'null'),
      ),

    put(envelope) {
      if (!isSignedIn) return Promise.reject(new Error('put was called while signed out'));
      cloud.storedText = JSON.stringify(envelope);
      cloud.writeCount++;
      for (const otherStore of cloud.stores)
        if (otherStore !== store) otherStore.emitChange('remoteChange');
      return Promise.resolve();
    },

    setSignedIn(nextIsSignedIn) {
      isSignedIn = nextIsSignedIn;
      changes.emit('accountChange');
    },
  };
  cloud.stores.push(store);
  return store;
}
