import { act, configure, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/createFakeDevice';
import type { RequestHandler } from '../../dev/fakes/createFakeHttpAdapter';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createStoredValues, type InitialData } from '../../dev/fakes/createStoredValues';
import { createSampleForum } from '../../dev/sampleForum/createSampleForum';
import type { AppServices } from '../../src/types/services';

export interface AppOptions extends InitialData {
  /** Defaults to the sample forum. */
  forum?: RequestHandler;
  services?: Partial<AppServices>;
  isOnline?: boolean;
}

/** Longer than the search delay and every animation, and shorter than the sync delay. */
const SETTLE_MS = 700;

jest.useFakeTimers();
configure({ asyncUtilTimeout: 3000 });

export async function advanceTime(durationMs = SETTLE_MS) {
  // React runs effects only when `act` ends, and their results need a further turn.
  for (const stepMs of [0, durationMs / 2, durationMs / 2, 0]) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

/** The device follows "science" unless `followedNames` says otherwise. */
export function createDevice({
  forum = createSampleForum(),
  services,
  isOnline = true,
  ...data
}: AppOptions = {}): FakeDevice {
  const storage = createMemoryStorage(createStoredValues({ followedNames: ['science'], ...data }));
  const device = createFakeDevice(forum, { storage, ...services });
  device.setOnline(isOnline);
  return device;
}

export async function renderApp(options?: AppOptions): Promise<FakeDevice> {
  const device = createDevice(options);
  render(<App services={device.services} />);
  await advanceTime();
  return device;
}

export function renderFreshInstall(options: AppOptions = {}) {
  return renderApp({
    ...options,
    services: { storage: createMemoryStorage(), ...options.services },
  });
}

/** Starts the app again with only the local storage of `device`. */
export async function restartApp(device: FakeDevice, options: AppOptions = {}) {
  screen.unmount();
  await advanceTime();
  return renderApp({
    ...options,
    services: { storage: device.services.storage, ...options.services },
  });
}

export async function emitEvent(emit: () => void) {
  act(emit);
  await advanceTime();
}

export function getRequestPaths(device: FakeDevice): string[] {
  return device.requests.map(({ url }) => url.pathname);
}
