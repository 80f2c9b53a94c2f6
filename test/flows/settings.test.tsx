import { screen } from '@testing-library/react-native';
import { createFakeSyncStore } from '../../dev/fakes/createFakeSyncStore';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createCannedForum } from '../support/createCannedForum';
import { type AppOptions, createDevice, emitEvent, renderApp } from '../support/renderApp';
import { returnToFeed } from '../support/screenFlows';
import { openTab, pressButton, pressControl } from '../support/userActions';

async function openSettings(options?: AppOptions) {
  await renderApp({ forum: createCannedForum(), ...options });
  await openTab('Settings');
}

it('applies an accent at once', async () => {
  await openSettings();

  await pressControl('radio', 'Purple');

  expect(screen.getAllByText('Settings').at(-1)).toHaveStyle({ color: '#6F42D8' });
});

it('applies the dark theme to other screens', async () => {
  await openSettings();

  await pressControl('radio', 'Dark');
  await openTab('Feed');

  expect(screen.getByText('Post p1')).toHaveStyle({ color: '#F2F4F5' });
});

it('applies the dark theme to the system', async () => {
  const systemAppearance = { applyTheme: jest.fn(), hideLaunchScreen: jest.fn() };
  await openSettings({ services: { systemAppearance } });

  await pressControl('radio', 'Dark');

  expect(systemAppearance.applyTheme).toHaveBeenLastCalledWith({
    mode: 'dark',
    isDark: true,
    backgroundColor: '#000000',
  });
});

it('previews a larger text size', async () => {
  await openSettings();
  await pressButton(/^Layout and text size/);

  await pressButton('Larger text');

  expect(
    screen.getByText(/^This is how a post looks/, { includeHiddenElements: true }),
  ).toHaveStyle({ fontSize: 18 });
});

it('removes the avatar column in the compact layout', async () => {
  await openSettings();
  await pressButton(/^Layout and text size/);

  await pressControl('radio', 'Compact');
  await returnToFeed();

  expect(screen.queryByRole('button', { name: 'Go to science' })).toBeNull();
});

it('credits the ratings with their date and licence', async () => {
  await openSettings();

  await pressButton('About Wallflower');

  expect(screen.getByText(/Wikipedia's contributors, as of 28 October 2026/)).toBeOnTheScreen();
  expect(screen.getByText(/CC BY-SA 4\.0/)).toBeOnTheScreen();
});

it.each([
  ['Sync on', {}],
  ['Last synced', {}],
  ['Kept for backup', { mode: 'backup' }],
  ["Couldn't sync", { put: () => Promise.reject(new Error('put failed')) }],
  ['Sync paused', { get: async () => ({ version: 1 }) }],
  ['Update to keep syncing', { get: async () => ({ version: 2 }) }],
] as const)('shows "%s" for the state of the sync store', async (expectedText, overrides) => {
  await openSettings({ services: { syncStore: { ...createFakeSyncStore(), ...overrides } } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows "Sync off" after a sign-out', async () => {
  const syncStore = createFakeSyncStore();
  await openSettings({ services: { syncStore } });

  await emitEvent(() => syncStore.setSignedIn(false));

  expect(screen.getByText('Sync off')).toBeOnTheScreen();
});

it('starts and reports the problem when stored data is unreadable', async () => {
  await renderApp({
    services: { storage: createMemoryStorage({ 'wallflower:synced': '{"envelope":' }) },
  });

  expect(screen.getByText("Some stored data couldn't be read")).toBeOnTheScreen();
});

it.each([
  [['de-AT'], 'Einstellungen'],
  [['ja-JP', 'es-MX'], 'Ajustes'],
  [['ja-JP'], 'Settings'],
])('follows the device languages %j', async (languageTags, expectedLabel) => {
  await renderApp({
    services: { configuration: { ...createDevice().services.configuration, languageTags } },
  });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
