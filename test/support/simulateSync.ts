import {
  createFakeCloud,
  createFakeSyncStore,
  type FakeCloud,
} from '../../dev/fakes/createFakeSyncStore';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { waitForMs } from '../../src/utils/waitForMs';
import { addMuteRule, deleteMuteRule } from '../../src/store/mutes';
import { savePost, unsavePost } from '../../src/store/savedPosts';
import { followCommunities, unfollowCommunity } from '../../src/store/subscriptions';
import { changeSettings } from '../../src/store/syncedSlice';
import type { SyncEnvelope } from '../../src/types/envelope';
import type { AccentName } from '../../src/types/settings';
import { createMuteRule } from './factories';
import { startTestStore, type TestStore } from './startTestStore';

/** Makes three stores share one unreliable cloud. It needs Jest's fake timers. */

export type SyncStep = { deviceIndex: number; elapsedMs: number } & (
  | { type: 'toggleSubscription' | 'toggleMute' | 'toggleSavedPost'; name: string }
  | { type: 'changeAccent'; accent: AccentName }
  | { type: 'delayWrites'; delayMs: number }
  | { type: 'failWrites' | 'restart' | 'signOut' | 'signIn' }
);

/** The state that a reader gave to one record or setting, and the timestamp that it received. */
interface RecordedEdit {
  key: string;
  value: boolean | string;
  timestamp: number;
}

const RECOVERY_MS = 60_000;

async function createSimulatedDevice(cloud: FakeCloud) {
  const fakeStore = createFakeSyncStore(cloud);
  const network = { delayMs: 0, isFailing: false };
  const services = {
    storage: createMemoryStorage(),
    syncStore: {
      ...fakeStore,
      async put(envelope: SyncEnvelope) {
        await waitForMs(network.delayMs);
        if (network.isFailing) throw new Error('The simulated write failed');
        await fakeStore.put(envelope);
      },
    },
  };
  return { fakeStore, network, services, store: await startTestStore(services) };
}

type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** Maps the key of each present record to true, and "accent" to its value. */
export function readValues({ subscriptions, mutes, savedPosts, settings }: SyncEnvelope) {
  const keys = [
    ...subscriptions.map(({ name }) => `toggleSubscription:${name}`),
    ...mutes.map(({ value }) => `toggleMute:${value}`),
    ...savedPosts.map(({ id }) => `toggleSavedPost:${id}`),
  ];
  return new Map<string, boolean | string>([
    ...keys.map((key) => [key, true] as const),
    ['accent', settings.accent],
  ]);
}

function runEdit({ dispatch, getEnvelope }: TestStore, step: SyncStep): RecordedEdit {
  if (step.type === 'changeAccent') {
    dispatch(changeSettings({ accent: step.accent }));
    return { key: 'accent', value: step.accent, timestamp: getEnvelope().updatedAt };
  }

  const { type, name } = step;
  const key = `${type}:${name}`;
  const isAddition = !readValues(getEnvelope()).has(key);
  if (type === 'toggleSubscription')
    dispatch(isAddition ? followCommunities([name]) : unfollowCommunity(name));
  if (type === 'toggleMute')
    dispatch(
      isAddition ? addMuteRule('author', name) : deleteMuteRule(createMuteRule('author', name)),
    );
  if (type === 'toggleSavedPost') dispatch(isAddition ? savePost(name) : unsavePost(name));
  return { key, value: isAddition, timestamp: getEnvelope().updatedAt };
}

async function runFault(device: SimulatedDevice, step: SyncStep) {
  if (step.type === 'delayWrites')
    Object.assign(device.network, { delayMs: step.delayMs, isFailing: false });
  if (step.type === 'failWrites') device.network.isFailing = true;
  if (step.type === 'signIn' || step.type === 'signOut')
    device.fakeStore.setSignedIn(step.type === 'signIn');
  if (step.type === 'restart') {
    device.store.stopStore();
    device.store = await startTestStore(device.services);
  }
}

/** Runs `steps`, ends every fault, and returns the outcome. Each device edits on its own clock. */
export async function simulateSync(steps: SyncStep[], clockOffsetsMs: number[]) {
  const cloud = createFakeCloud();
  const devices = await Promise.all(clockOffsetsMs.map(() => createSimulatedDevice(cloud)));
  const edits: RecordedEdit[] = [];
  await jest.advanceTimersByTimeAsync(1);

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    if ('name' in step || 'accent' in step) {
      const trueTime = Date.now();
      jest.setSystemTime(trueTime + clockOffsetsMs[step.deviceIndex]);
      edits.push(runEdit(device.store, step));
      jest.setSystemTime(trueTime);
    } else {
      await runFault(device, step);
    }
    await jest.advanceTimersByTimeAsync(step.elapsedMs);
  }

  for (const { network, fakeStore } of devices) {
    network.isFailing = false;
    fakeStore.setSignedIn(true);
  }
  await jest.advanceTimersByTimeAsync(RECOVERY_MS);
  const settledWriteCount = cloud.writeCount;
  await jest.advanceTimersByTimeAsync(RECOVERY_MS);

  for (const { store } of devices) store.stopStore();
  return {
    edits,
    envelopes: devices.map(({ store }) => store.getEnvelope()),
    lateWriteCount: cloud.writeCount - settledWriteCount,
  };
}
