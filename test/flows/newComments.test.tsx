import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { createCommentThing, createPostThing } from '../../dev/fakes/redditBodies';
import { createCannedForum } from '../support/createCannedForum';
import { restartApp } from '../support/renderApp';
import { openCannedThread } from '../support/screenFlows';
import {
  openTab,
  pressButton,
  pressControl,
  pressText,
  pullToRefresh,
} from '../support/userActions';

const oldComment = createCommentThing('c1');

/** Reads a thread, then restarts an hour later, when it has 12 more comments. */
async function returnAfterNewComments() {
  const device = await openCannedThread([oldComment]);
  jest.setSystemTime(Date.now() + millisecondsInHour);
  const forum = createCannedForum({
    posts: [createPostThing('p1', { num_comments: 14 })],
    comments: [oldComment, createCommentThing('c2', { created_utc: Date.now() / 1000 - 60 })],
  });
  await restartApp(device, { forum });
}

it('marks nothing as new on a first visit', async () => {
  await openCannedThread([createCommentThing('c1', { created_utc: Date.now() / 1000 })]);

  expect(screen.queryByText('New')).toBeNull();
});

it('shows the count of new comments in the feed', async () => {
  await returnAfterNewComments();

  expect(screen.getByText('+12')).toBeOnTheScreen();
});

it('tints only the comments written since the last visit', async () => {
  await returnAfterNewComments();

  await pressText('Post p1');

  expect(screen.getByLabelText(/Comment c2/)).toHaveStyle({ backgroundColor: '#0B6FC212' });
  expect(screen.getByLabelText(/Comment c1/)).not.toHaveStyle({ backgroundColor: '#0B6FC212' });
});

it('clears the count once the thread is read again', async () => {
  await returnAfterNewComments();

  await pressText('Post p1');
  await pressButton('Back');

  expect(screen.queryByText('+12')).toBeNull();
});

it('shows no count in antisocial mode', async () => {
  await returnAfterNewComments();
  await openTab('Settings');

  await pressControl('switch', 'Antisocial mode');
  await openTab('Feed');

  expect(screen.queryByText('+12')).toBeNull();
});

it('requests a cached thread again when the feed shows new comments', async () => {
  const posts = [createPostThing('p1')];
  const comments = [oldComment];
  await openCannedThread(comments, { forum: createCannedForum({ posts, comments }) });
  await pressButton('Back');
  posts[0] = createPostThing('p1', { num_comments: 3 });
  comments.push(createCommentThing('c2'));
  await pullToRefresh();

  await pressText('Post p1');

  expect(screen.getByText('Comment c2')).toBeOnTheScreen();
});
