import { CloudKVStorage, CloudStorage, type CloudKVChangeReason } from 'react-native-cloud-storage';
import { createEmptyEnvelope } from '../sync/createEmptyEnvelope';
import { iCloudSyncStore } from './iCloudSyncStore';

jest.mock('react-native-cloud-storage', () => ({
  CloudStorage: { isCloudAvailable: jest.fn() },
  CloudKVStorage: {
    sync: jest.fn(),
    getItem: jest.fn(),
    setItem: jest.fn(),
    subscribeToExternalChanges: jest.fn(),
    unsubscribeFromExternalChanges: jest.fn(),
  },
}));

const keyValueStorage = jest.mocked(CloudKVStorage);
const isCloudAvailable = jest.mocked(CloudStorage.isCloudAvailable);
const items = new Map<string, string>();

beforeEach(() => {
  jest.resetAllMocks();
  items.clear();
  isCloudAvailable.mockResolvedValue(true);
  keyValueStorage.getItem.mockImplementation(async (key) => items.get(key) ?? null);
  keyValueStorage.setItem.mockImplementation(async (key, value) => void items.set(key, value));
});

it('returns null before the first write', async () => {
  await expect(iCloudSyncStore.get()).resolves.toBeNull();
});

it('returns the envelope that was written', async () => {
  const envelope = { ...createEmptyEnvelope(), updatedAt: 5 };

  await iCloudSyncStore.put(envelope);

  await expect(iCloudSyncStore.get()).resolves.toEqual(envelope);
});

it('synchronises before it reads', async () => {
  keyValueStorage.sync.mockImplementation(async () => {
    items.set('syncEnvelope', '{"updatedAt":7}');
    return true;
  });

  await expect(iCloudSyncStore.get()).resolves.toEqual({ updatedAt: 7 });
});

it('rejects with a SyntaxError when the stored text is not JSON', async () => {
  items.set('syncEnvelope', '{"version":');

  await expect(iCloudSyncStore.get()).rejects.toThrow(SyntaxError);
});

it('ignores the local copy when signed out', async () => {
  items.set('syncEnvelope', '{}');
  isCloudAvailable.mockResolvedValue(false);

  await expect(iCloudSyncStore.get()).resolves.toBeNull();
});

it('rejects a write when signed out', async () => {
  isCloudAvailable.mockResolvedValue(false);

  await expect(iCloudSyncStore.put(createEmptyEnvelope())).rejects.toThrow('iCloud is unavailable');
});

it.each([
  ['server_change', 'remoteChange'],
  ['initial_sync', 'remoteChange'],
  ['account_change', 'accountChange'],
  ['quota_violation', 'quotaExceeded'],
])('reports %s as %s', (reason, expectedReason) => {
  const listener = jest.fn();
  iCloudSyncStore.onChange(listener);

  keyValueStorage.subscribeToExternalChanges.mock.lastCall?.[0]({
    reason: reason as CloudKVChangeReason,
    changedKeys: [],
  });

  expect(listener).toHaveBeenCalledWith(expectedReason);
});

it('unsubscribes the handler that it subscribed', () => {
  const unsubscribe = iCloudSyncStore.onChange(jest.fn());
  const handler = keyValueStorage.subscribeToExternalChanges.mock.lastCall?.[0];

  unsubscribe();

  expect(keyValueStorage.unsubscribeFromExternalChanges).toHaveBeenCalledWith(handler);
});
