import { millisecondsInDay } from 'date-fns/constants';
import {
  createFakeCloud,
  createFakeSyncStore,
  type FakeCloud,
} from '../../dev/fakes/createFakeSyncStore';
import { createEnvelope, createNames, createSubscription } from '../../test/support/factories';
import { startTestStore } from '../../test/support/startTestStore';
import type { SyncEnvelope } from '../types/envelope';
import { followCommunities, unfollowCommunity } from './subscriptions';
import { applyEdit, changeSettings } from './syncedSlice';

jest.useFakeTimers();

const waitForSync = () => jest.advanceTimersByTimeAsync(10_000);
const getCloudEnvelope = (cloud: FakeCloud) => JSON.parse(cloud.storedText);
const createFilledCloud = (envelope: SyncEnvelope) => createFakeCloud(JSON.stringify(envelope));

async function startDevice(cloud = createFakeCloud(), isSignedIn = true) {
  const syncStore = createFakeSyncStore(cloud);
  syncStore.setSignedIn(isSignedIn);
  const store = await startTestStore({ syncStore });
  await waitForSync();
  return { ...store, syncStore, cloud };
}

describe('writing', () => {
  it('groups changes into one write two seconds after the last', async () => {
    const { dispatch, cloud } = await startDevice();
    dispatch(followCommunities(['aww']));
    await jest.advanceTimersByTimeAsync(1000);
    dispatch(followCommunities(['books']));

    await jest.advanceTimersByTimeAsync(1999);
    expect(cloud.writeCount).toBe(0);
    await jest.advanceTimersByTimeAsync(1);

    expect(cloud.writeCount).toBe(1);
  });

  it('writes at once when the app moves to the background', async () => {
    const { dispatch, setForeground, cloud } = await startDevice();
    dispatch(followCommunities(['aww']));

    setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(cloud.writeCount).toBe(1);
  });

  it('retries a failed write with the next change', async () => {
    const { dispatch, syncStore, cloud } = await startDevice();
    jest.spyOn(syncStore, 'put').mockRejectedValueOnce(new Error('put failed'));
    dispatch(followCommunities(['aww']));
    await waitForSync();

    dispatch(followCommunities(['books']));
    await waitForSync();

    expect(getCloudEnvelope(cloud).subscriptions).toHaveLength(2);
  });

  it('is not echoed by another device', async () => {
    const { dispatch, cloud } = await startDevice();
    await startDevice(cloud);

    dispatch(followCommunities(['aww']));
    await waitForSync();

    expect(cloud.writeCount).toBe(1);
  });

  it('refuses an envelope over the quota', async () => {
    const { dispatch, getState } = await startDevice();

    dispatch(applyEdit({ added: { savedPosts: createNames(30_000).map((id) => ({ id })) } }));
    await waitForSync();

    expect(getState().session.syncStatus).toBe('quotaExceeded');
  });

  it('reports a quota violation until the data changes', async () => {
    const { syncStore, getState, setForeground } = await startDevice();

    syncStore.emitChange('quotaExceeded');
    setForeground(false);
    await waitForSync();

    expect(getState().session.syncStatus).toBe('quotaExceeded');
  });

  it.each([
    ['corrupt', '{"version":1,'],
    ['corrupt', '{"version":1,"subscriptions":7}'],
    ['newerVersion', '{"version":2}'],
  ])('leaves a %s envelope untouched', async (expectedStatus, storedText) => {
    const { dispatch, getState, cloud } = await startDevice(createFakeCloud(storedText));

    dispatch(followCommunities(['aww']));
    await waitForSync();

    expect(cloud.storedText).toBe(storedText);
    expect(getState().session.syncStatus).toBe(expectedStatus);
  });
});

describe('a fresh install', () => {
  const remoteEnvelope = createEnvelope({ createdAt: 1 }, { accent: 'teal', updatedAt: 1 });

  it('writes nothing to an empty cloud', async () => {
    expect((await startDevice()).cloud.writeCount).toBe(0);
  });

  it('takes the stored settings', async () => {
    const { getEnvelope } = await startDevice(createFilledCloud(remoteEnvelope));

    expect(getEnvelope().settings.accent).toBe('teal');
  });

  it('keeps the stored settings beside one changed before sign-in', async () => {
    const { dispatch, syncStore, cloud } = await startDevice(
      createFilledCloud(remoteEnvelope),
      false,
    );
    dispatch(changeSettings({ feedSort: 'new' }));

    syncStore.setSignedIn(true);
    await waitForSync();

    expect(getCloudEnvelope(cloud).settings).toMatchObject({ accent: 'teal', feedSort: 'new' });
  });

  it.each(['remoteChange', 'accountChange'] as const)(
    'keeps stored settings that arrive with a later %s',
    async (reason) => {
      const { dispatch, syncStore, cloud } = await startDevice();
      dispatch(changeSettings({ feedSort: 'new' }));
      await waitForSync();

      cloud.storedText = JSON.stringify(remoteEnvelope);
      syncStore.emitChange(reason);
      await waitForSync();

      expect(getCloudEnvelope(cloud).settings).toMatchObject({ accent: 'teal', feedSort: 'new' });
    },
  );

  it('can return a setting to its default', async () => {
    const { dispatch, cloud } = await startDevice();
    dispatch(changeSettings({ antisocial: true }));
    await waitForSync();

    dispatch(changeSettings({ antisocial: false }));
    await waitForSync();

    expect(getCloudEnvelope(cloud).settings.antisocial).toBe(false);
  });
});

describe('a device whose clock is a year slow', () => {
  const futureTime = Date.now() + 365 * millisecondsInDay;
  const remoteEnvelope = createEnvelope(
    { subscriptions: [createSubscription('aww', futureTime)] },
    { updatedAt: futureTime },
  );

  it.each([
    ['delete a record', unfollowCommunity('aww'), { subscriptions: [] }],
    ['change a setting', changeSettings({ accent: 'red' }), { settings: { accent: 'red' } }],
  ])('can %s', async (_description, edit, expectedEnvelope) => {
    const { dispatch, cloud } = await startDevice(createFilledCloud(remoteEnvelope));

    dispatch(edit);
    await waitForSync();

    expect(getCloudEnvelope(cloud)).toMatchObject(expectedEnvelope);
  });
});

describe('a merge beyond the subscription limit', () => {
  async function mergeSixHundredNames() {
    const subscriptions = createNames(300, 'remote').map((name) => createSubscription(name));
    const device = await startDevice(createFilledCloud(createEnvelope({ subscriptions })), false);
    device.dispatch(followCommunities(createNames(300, 'local')));
    device.syncStore.setSignedIn(true);
    await waitForSync();
    return device;
  }

  it('keeps every subscription', async () => {
    expect((await mergeSixHundredNames()).getEnvelope().subscriptions).toHaveLength(600);
  });

  it('blocks further additions', async () => {
    const { dispatch } = await mergeSixHundredNames();

    expect(dispatch(followCommunities(['aww']))).toEqual({
      addedNames: [],
      overLimitNames: ['aww'],
    });
  });
});
