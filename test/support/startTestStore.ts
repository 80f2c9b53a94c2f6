import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createAppStore } from '../../src/store/createAppStore';
import { startStore } from '../../src/store/startStore';
import { selectEnvelope } from '../../src/store/syncedSlice';
import type { AppServices } from '../../src/types/services';

/** Starts the app's store on a fake device, without any screen. */
export async function startTestStore(overrides: Partial<AppServices> = {}) {
  const device = createFakeDevice(() => 'networkError', overrides);
  const store = createAppStore(device.services);
  const stopStore = await startStore(store, device.services);
  return { ...device, ...store, stopStore, getEnvelope: () => selectEnvelope(store.getState()) };
}

export type TestStore = Awaited<ReturnType<typeof startTestStore>>;
