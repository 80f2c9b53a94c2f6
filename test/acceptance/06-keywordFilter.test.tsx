import { screen } from '@testing-library/react-native';
import { createPostThing } from '../../dev/fakes/redditBodies';
import { createCannedForum } from '../support/createCannedForum';
import { renderApp } from '../support/renderApp';
import { returnToFeed, submitMuteRule } from '../support/screenFlows';

const posts = [
  createPostThing('p1', { title: 'Spoiler inside' }),
  createPostThing('p2', { title: 'Spoilers' }),
];

beforeEach(async () => {
  await renderApp({ forum: createCannedForum({ posts }) });
  await submitMuteRule(/^Keywords/, 'Word or phrase', 'spoiler');
  await returnToFeed();
});

it('hides a title that contains the keyword as a word', () => {
  expect(screen.queryByText('Spoiler inside')).toBeNull();
});

it('keeps a title that contains the keyword inside a longer word', () => {
  expect(screen.getByText('Spoilers')).toBeOnTheScreen();
});
