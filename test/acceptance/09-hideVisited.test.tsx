import { screen } from '@testing-library/react-native';
import { createPostThing } from '../../dev/fakes/redditBodies';
import { createCannedForum } from '../support/createCannedForum';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl, pressText } from '../support/userActions';

const posts = [createPostThing('p1'), createPostThing('p2')];

beforeEach(async () => {
  await renderApp({ forum: createCannedForum({ posts }) });
  await pressText('Post p1');
  await pressButton('Back');
  await pressButton('Feed options');
  await pressControl('switch', 'Hide visited');
});

it('removes only the opened post from the feed', async () => {
  await pressButton('Dismiss');

  expect(screen.queryByText('Post p1')).toBeNull();
  expect(screen.getByText('Post p2')).toBeOnTheScreen();
});

it('shows the post again after the reset', async () => {
  await pressButton('Reset visited posts');

  expect(screen.getByText('Post p1')).toBeOnTheScreen();
});
