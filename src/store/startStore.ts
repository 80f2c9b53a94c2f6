import { persistStore } from 'redux-persist';
import type { AppServices } from '../types/services';
import type { AppStore } from './createAppStore';
import { updateSession } from './sessionSlice';
import { startSync } from './startSync';
import { deleteExpiredFeed } from './storedFeedSlice';

/**
 * Loads the stored state, then connects the store to the network, lifecycle and sync services.
 * Resolves to the function that disconnects it.
 */
export async function startStore(store: AppStore, services: AppServices): Promise<() => void> {
  const flushWrites = await new Promise<() => void>((resolve) => {
    const persistor = persistStore(store, null, () => resolve(() => void persistor.flush()));
  });
  store.dispatch(deleteExpiredFeed(Date.now()));

  const cleanUpFunctions = [
    services.networkMonitor.subscribe((isOnline) => store.dispatch(updateSession({ isOnline }))),
    services.appLifecycle.subscribe((isForeground) => {
      store.dispatch(updateSession({ isForeground }));
      store.dispatch(deleteExpiredFeed(Date.now()));
      flushWrites();
    }),
    startSync(store, services.syncStore),
    flushWrites,
  ];
  return () => cleanUpFunctions.forEach((cleanUp) => cleanUp());
}
