import { screen } from '@testing-library/react-native';
import { createCommentThing } from '../../dev/fakes/redditBodies';
import { createCannedForum, delayResponses } from '../support/createCannedForum';
import { createNames } from '../support/factories';
import {
  advanceTime,
  type AppOptions,
  emitEvent,
  getRequestPaths,
  renderApp,
} from '../support/renderApp';
import { LINK_POST_TITLE, REPLY_TEXT, TOP_COMMENT_TEXT } from '../support/sampleContent';
import { openCannedThread, openSamplePost } from '../support/screenFlows';
import {
  longPressText,
  pressButton,
  pressControl,
  pressText,
  scrollToRow,
} from '../support/userActions';

async function openSampleThread(options?: AppOptions) {
  const device = await renderApp(options);
  await pressText(LINK_POST_TITLE);
  return device;
}

it('shows the post before its thread arrives', async () => {
  const cannedForum = createCannedForum();
  await renderApp({
    forum: jest.fn(delayResponses(cannedForum, 60_000)).mockImplementationOnce(cannedForum),
  });

  await pressText('Post p1');

  expect(screen.getByRole('heading', { name: 'Post p1' })).toBeOnTheScreen();
});

it('hides the body and replies of a collapsed comment', async () => {
  await openSampleThread();

  await pressText(TOP_COMMENT_TEXT);

  expect(screen.queryByText(TOP_COMMENT_TEXT)).toBeNull();
  expect(screen.queryByText(REPLY_TEXT)).toBeNull();
});

it('expands a collapsed comment on a second tap', async () => {
  await openSampleThread();
  await pressText(TOP_COMMENT_TEXT);

  await pressControl('treeitem', /collapsed with 8 replies/);

  expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
});

it('loads more replies in place', async () => {
  await openSampleThread();

  await pressButton('3 more replies');

  expect(screen.getByText(/^How far apart are the bays/)).toBeOnTheScreen();
  expect(screen.queryByText('3 more replies')).toBeNull();
});

it('keeps the load-more row usable after a failure', async () => {
  const device = await openSampleThread();
  await emitEvent(() => device.setOnline(false));

  await pressButton('3 more replies');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '3 more replies' })).toBeEnabled();
});

it('continues a thread below its tenth level', async () => {
  await openSampleThread();
  await scrollToRow(14, 'comment-list');

  await pressButton('Continue thread');

  expect(screen.getByText(/^One young pollack in five/)).toBeOnTheScreen();
});

it('requests the chosen comment sort', async () => {
  const device = await openSampleThread();

  await pressButton(/^Sort comments/);
  await pressControl('radio', 'Controversial');

  expect(device.requests.at(-1).url.searchParams.get('sort')).toBe('controversial');
});

it('says when a post has no comments', async () => {
  await openCannedThread([]);

  expect(screen.getByText('No comments yet')).toBeOnTheScreen();
});

it('reveals only the spoiler that was tapped', async () => {
  const createSpoiler = (text: string) => `<span class="md-spoiler-text">${text}</span>`;
  await openCannedThread([
    createCommentThing('c1', {
      body_html: `<p>${createSpoiler('first')} ${createSpoiler('second')}</p>`,
    }),
  ]);

  await pressText('first');

  expect(screen.getByRole('treeitem')).toHaveAccessibleName(/first \(hidden spoiler\)/);
});

it('writes a numeric superscript as an exponent', async () => {
  await openCannedThread([createCommentThing('c1', { body_html: '<p>10<sup>-3</sup></p>' })]);

  expect(screen.getByText('10⁻³')).toBeOnTheScreen();
});

it('copies the readable text of a comment', async () => {
  const device = await openCannedThread([
    createCommentThing('c1', { body_html: '<p>A <em>b</em> &amp; c</p>' }),
  ]);
  await longPressText('bob');

  await pressButton('Copy text');

  expect(device.copiedTexts).toEqual(['A b & c']);
});

it.each([
  ['the results of a closed poll', 'cok005', '48%'],
  ['the source of a crosspost', 'hik005', 'Crossposted from space'],
  ['a missing post as unavailable', 'gone01', "This post isn't available"],
])('shows %s', async (_description, postId, expectedText) => {
  await openSamplePost(postId);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('cancels the request of a thread that the reader leaves', async () => {
  const device = await renderApp({
    forum: jest
      .fn()
      .mockImplementationOnce(createCannedForum())
      .mockReturnValue({ status: 429, body: {} }),
  });
  await pressText('Post p1');

  await pressButton('Back');
  await advanceTime(20_000);

  expect(getRequestPaths(device)).toEqual(['/r/science/hot.json', '/comments/p1.json']);
});

it('loads a thread whose earlier request was cancelled', async () => {
  const forum = createCannedForum({ comments: [createCommentThing('c1')] });
  await renderApp({
    forum: jest
      .fn(forum)
      .mockImplementationOnce(forum)
      .mockImplementationOnce(delayResponses(forum, 10_000)),
  });
  await pressText('Post p1');
  await pressButton('Back');

  await pressText('Post p1');

  expect(screen.getByText('Comment c1')).toBeOnTheScreen();
});

it('reveals no spoiler in a recycled row', async () => {
  await openCannedThread(
    createNames(100, 'c').map((id) =>
      createCommentThing(id, { body_html: `<span class="md-spoiler-text">${id}</span>` }),
    ),
  );
  await pressText('c000');

  await scrollToRow(60, 'comment-list');

  expect(screen.queryAllByLabelText(/c0[1-9]\d/)).toEqual([]);
});
