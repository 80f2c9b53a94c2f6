import { screen } from '@testing-library/react-native';
import { createPostThing } from '../../dev/fakes/redditBodies';
import { createCannedForum } from '../support/createCannedForum';
import { renderApp } from '../support/renderApp';
import { returnToFeed, submitMuteRule } from '../support/screenFlows';
import { pressButton, pullToRefresh } from '../support/userActions';

const posts = [createPostThing('p1', { domain: 'news.example.com' }), createPostThing('p2')];

beforeEach(async () => {
  await renderApp({ forum: createCannedForum({ posts }) });
  await submitMuteRule(/^Muted domains/, 'Domain or link', 'example.com');
});

it('hides a post from a subdomain of the muted domain', async () => {
  await returnToFeed();

  expect(screen.queryByText('Post p1')).toBeNull();
  expect(screen.getByText('Post p2')).toBeOnTheScreen();
});

it('shows the post again after the rule is deleted', async () => {
  await pressButton('Delete example.com');
  await returnToFeed();
  await pullToRefresh();

  expect(screen.getByText('Post p1')).toBeOnTheScreen();
});
