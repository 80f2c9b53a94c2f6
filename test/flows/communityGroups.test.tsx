import { screen } from '@testing-library/react-native';
import { createFakeCloud, createFakeSyncStore } from '../../dev/fakes/createFakeSyncStore';
import { createNames } from '../support/factories';
import {
  type AppOptions,
  getRequestPaths,
  renderApp,
  renderFreshInstall,
} from '../support/renderApp';
import { LINK_POST_TITLE } from '../support/sampleContent';
import { submitAddField } from '../support/screenFlows';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '../support/userActions';

const followedNames = ['aww', 'books', 'science'];
const added = {
  groups: [{ id: 'g1', name: 'Calm' }],
  groupMembers: ['aww', 'books'].map((communityName) => ({ groupId: 'g1', communityName })),
};

async function openCommunities(options: AppOptions = { added }) {
  const device = await renderApp({ followedNames, ...options });
  await openTab('Communities');
  return device;
}

async function createGroup(name: string) {
  await pressButton('New group');
  await enterText('Group name', name);
  await pressControl('checkbox', 'science');
  await pressButton('Save group');
}

async function chooseFeed(name: string) {
  await openTab('Feed');
  await pressButton('Choose a feed');
  await pressControl('radio', name);
}

it('loads the combined feed of the chosen group', async () => {
  const device = await openCommunities();

  await chooseFeed('Calm');

  expect(getRequestPaths(device).at(-1)).toBe('/r/aww+books/hot.json');
});

it('creates a group', async () => {
  const device = await openCommunities();

  await createGroup('Learning');
  await chooseFeed('Learning');

  expect(getRequestPaths(device).at(-1)).toBe('/r/science/hot.json');
});

it('changes the members of a group', async () => {
  const device = await openCommunities();
  await pressButton('Edit Calm');

  await pressControl('checkbox', 'aww');
  await pressControl('checkbox', 'science');
  await pressButton('Save group');
  await chooseFeed('Calm');

  expect(getRequestPaths(device).at(-1)).toBe('/r/books+science/hot.json');
});

it('does not return an unfollowed community to its group when it is followed again', async () => {
  await openCommunities();
  await runAccessibilityAction(screen.getByLabelText('aww'), 'Unfollow');

  await submitAddField('aww');
  await pressButton('Back');
  await pressButton('Edit Calm');

  expect(screen.getByRole('checkbox', { name: 'aww' })).not.toBeChecked();
});

it('returns a community to its group when the unfollow is undone', async () => {
  await openCommunities();
  await runAccessibilityAction(screen.getByLabelText('aww'), 'Unfollow');

  await pressButton('Undo');
  await pressButton('Edit Calm');

  expect(screen.getByRole('checkbox', { name: 'aww' })).toBeChecked();
});

it('shows all communities after the chosen group is deleted', async () => {
  await openCommunities();
  await chooseFeed('Calm');
  await openTab('Communities');
  await pressButton('Edit Calm');

  await pressButton('Delete group');
  await openTab('Feed');

  expect(screen.getByText(LINK_POST_TITLE)).toBeOnTheScreen();
});

it.each([
  [' ', 'Give the group a name.'],
  ['calm', 'You already have a group with this name.'],
  ['x'.repeat(31), 'A name can have up to 30 characters.'],
])('rejects the name "%s"', async (name, expectedMessage) => {
  await openCommunities();

  await createGroup(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('names the limit at 50 groups', async () => {
  await openCommunities({ added: { groups: createNames(50).map((name) => ({ id: name, name })) } });

  await createGroup('One more');

  expect(screen.getByText(/^You can have up to 50 groups/)).toBeOnTheScreen();
});

it('shows a group from another device', async () => {
  const cloud = createFakeCloud();
  await renderApp({ followedNames, added, services: { syncStore: createFakeSyncStore(cloud) } });
  screen.unmount();

  await renderFreshInstall({ services: { syncStore: createFakeSyncStore(cloud) } });
  await pressButton('Choose a feed');

  expect(screen.getByRole('radio', { name: 'Calm' })).toHaveTextContent(/2 communities/);
});
