import { screen } from '@testing-library/react-native';
import { createFakeSyncStore } from '../../dev/fakes/createFakeSyncStore';
import { createMuteRule, createNames } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { IMAGE_POST_TITLE, LINK_POST_TITLE, LONG_POST_TITLE } from '../support/sampleContent';
import { openSamplePost } from '../support/screenFlows';
import { longPressText, pressButton } from '../support/userActions';

const savedPosts = [{ id: 'bok001' }];

it('saves a post from its row menu', async () => {
  await renderApp();
  await longPressText(LINK_POST_TITLE);

  await pressButton('Save post');
  await pressButton('Saved');

  expect(screen.getByText(LINK_POST_TITLE)).toBeOnTheScreen();
});

it('saves a post from its detail', async () => {
  await openSamplePost('aww001');

  await pressButton('Save post');
  await pressButton('Back');
  await pressButton('Saved');

  expect(screen.getByText(IMAGE_POST_TITLE)).toBeOnTheScreen();
});

it('saves a post from the media viewer', async () => {
  await openSamplePost('aww001');
  await pressButton('Open image');

  await pressButton('Save post');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Remove from Saved' })).toBeOnTheScreen();
});

it('shows a post that Reddit no longer has as removed', async () => {
  await renderApp({ added: { savedPosts: [{ id: 'gone01' }] } });

  await pressButton('Saved');

  expect(screen.getByText('Post removed')).toBeOnTheScreen();
});

it('shows the empty state after the last post is removed', async () => {
  await renderApp({ added: { savedPosts } });
  await pressButton('Saved');
  await longPressText(LONG_POST_TITLE);

  await pressButton('Remove from Saved');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('keeps a saved post that a filter would hide', async () => {
  await renderApp({ added: { savedPosts, mutes: [createMuteRule('keyword', 'pencil')] } });

  await pressButton('Saved');

  expect(screen.getByText(LONG_POST_TITLE)).toBeOnTheScreen();
});

it('syncs only the ID and time', async () => {
  const syncStore = createFakeSyncStore();
  await openSamplePost('aww001', { services: { syncStore } });

  await pressButton('Save post');
  await advanceTime(2000);

  expect((await syncStore.get()).savedPosts).toEqual([
    { id: 'aww001', savedAt: expect.any(Number) },
  ]);
});

it('names the limit at 1,000 saved posts', async () => {
  await openSamplePost('aww001', {
    added: { savedPosts: createNames(1000).map((id) => ({ id })) },
  });

  await pressButton('Save post');

  expect(screen.getByText('You can save up to 1,000 posts')).toBeOnTheScreen();
});
