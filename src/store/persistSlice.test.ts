import { createFakeSyncStore } from '../../dev/fakes/createFakeSyncStore';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import storedData from '../../test/fixtures/storedDataVersion1.json';
import { startTestStore, type TestStore } from '../../test/support/startTestStore';
import type { KeyValueStorage } from '../types/services';
import { followCommunities } from './subscriptions';

const KEY = 'wallflower:synced';
const storedText = JSON.stringify(storedData[KEY]);

jest.useFakeTimers({ now: 1_799_000_100_000 });

function startSignedOut(storage: KeyValueStorage) {
  return startTestStore({
    storage,
    syncStore: { ...createFakeSyncStore(), isAvailable: async () => false },
  });
}

async function writeSubscription({ dispatch }: TestStore) {
  dispatch(followCommunities(['aww']));
  await jest.advanceTimersByTimeAsync(100);
}

it('opens stored data of format version 1 whole', async () => {
  const values = Object.entries(storedData).map(([key, value]) => [key, JSON.stringify(value)]);

  const { getState } = await startSignedOut(createMemoryStorage(Object.fromEntries(values)));

  expect(getState()).toMatchObject({
    synced: storedData['wallflower:synced'],
    history: storedData['wallflower:history'],
    device: storedData['wallflower:device'],
    storedFeed: storedData['wallflower:storedFeed'],
  });
});

it('opens an envelope that has no saved posts or groups', async () => {
  const envelope = {
    ...storedData[KEY].envelope,
    savedPosts: undefined,
    groups: undefined,
    groupMembers: undefined,
  };

  const { getEnvelope } = await startSignedOut(
    createMemoryStorage({ [KEY]: JSON.stringify({ ...storedData[KEY], envelope }) }),
  );

  expect(getEnvelope()).toEqual({ ...envelope, savedPosts: [], groups: [], groupMembers: [] });
});

it.each([
  ['truncated', storedText.slice(0, 200)],
  ['invalid', storedText.replace('"teal"', '"mauve"')],
  ['of a newer format', storedText.replace('"version":1', '"version":2')],
])('keeps a copy of data that is %s', async (_description, text) => {
  const storage = createMemoryStorage({ [KEY]: text });

  await writeSubscription(await startSignedOut(storage));

  expect([...storage.values]).toContainEqual([expect.stringContaining(`${KEY}:unreadable:`), text]);
});

it('does not overwrite data that it failed to read', async () => {
  const storage = createMemoryStorage({ [KEY]: storedText });

  await writeSubscription(
    await startSignedOut({ ...storage, getItem: () => Promise.reject(new Error('Read failed')) }),
  );

  expect(storage.values.get(KEY)).toBe(storedText);
});

it('does not overwrite unreadable data when its copy fails', async () => {
  const storage = createMemoryStorage({ [KEY]: '{' });
  const setItem = jest.fn(storage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await writeSubscription(await startSignedOut({ ...storage, setItem }));

  expect(storage.values.get(KEY)).toBe('{');
});

it('reports a failed write', async () => {
  const store = await startSignedOut({
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  });

  await writeSubscription(store);

  expect(store.getState().session.storageProblem).toBe('writeFailed');
});
