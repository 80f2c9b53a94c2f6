import { screen } from '@testing-library/react-native';
import { Parser } from 'htmlparser2';
import { createCommentThing } from '../../dev/fakes/redditBodies';
import { createCannedForum, createPagedForum, delayResponses } from '../support/createCannedForum';
import { createMuteRule, createNames } from '../support/factories';
import { advanceTime, emitEvent, getRequestPaths, renderApp } from '../support/renderApp';
import { openCannedThread } from '../support/screenFlows';
import { pressButton, pressControl, pressText, scrollToRow } from '../support/userActions';

const createComments = (count: number) =>
  createNames(count, 'c').map((id) => createCommentThing(id));
/** A text element receives a new props object whenever its row renders. */
const getTextProps = (text: string) =>
  screen.getByText(text, { includeHiddenElements: true }).props;

afterEach(() => jest.clearAllMocks());

async function countMountedComments(commentCount: number) {
  await openCannedThread(createComments(commentCount));
  const rowCount = screen.getAllByText(/^Comment c/).length;
  screen.unmount();
  return rowCount;
}

it('mounts the same rows, at most 40, for 500 and 5,000 comments', async () => {
  const smallRowCount = await countMountedComments(500);
  const largeRowCount = await countMountedComments(5000);

  expect(smallRowCount).toBeLessThanOrEqual(40);
  expect(largeRowCount).toBe(smallRowCount);
});

it('parses no body again when a comment collapses and expands', async () => {
  const parseSpy = jest.spyOn(Parser.prototype, 'end');
  await openCannedThread(createComments(3));

  await pressText('Comment c001');
  await pressControl('treeitem', /collapsed/);

  expect(parseSpy.mock.calls.filter(([html]) => html.includes('Comment'))).toHaveLength(3);
});

it('renders no other row when a comment collapses', async () => {
  await openCannedThread(createComments(3));
  const expectedProps = getTextProps('Comment c002');

  await pressText('Comment c001');

  expect(getTextProps('Comment c002')).toBe(expectedProps);
});

it('renders only the row of a post that is marked visited', async () => {
  await renderApp({ forum: createPagedForum(50) });
  const [visitedProps, otherProps] = [getTextProps('Post p0x0'), getTextProps('Post p0x1')];

  await pressText('Post p0x0');
  await pressButton('Back');

  expect(getTextProps('Post p0x0')).not.toBe(visitedProps);
  expect(getTextProps('Post p0x1')).toBe(otherProps);
});

it('renders no mounted row again when a page arrives', async () => {
  await renderApp({ forum: delayResponses(createPagedForum(50), 5000) });
  await advanceTime(5000);
  await scrollToRow(40);
  const expectedProps = getTextProps('Post p0x44');

  await advanceTime(5000);

  expect(screen.getByText('Post p1x0')).toBeOnTheScreen();
  expect(getTextProps('Post p0x44')).toBe(expectedProps);
});

it('passes each post through the keyword filter once over 20 pages and a visit', async () => {
  // The keyword filter normalises each title that has a non-ASCII character.
  const normaliseSpy = jest.spyOn(String.prototype, 'normalize');
  const forum = createPagedForum(50, (pageIndex) =>
    pageIndex === 0 ? { title: 'Première page' } : {},
  );
  await renderApp({
    forum,
    added: { mutes: [createMuteRule('keyword', 'hidden')] },
    settings: { hideVisited: true },
  });

  for (let pageCount = 1; pageCount < 20; pageCount++) await scrollToRow(pageCount * 50 - 5);
  await pressText('Post p19x0');

  expect(
    normaliseSpy.mock.contexts.filter((text) => String(text) === 'Première page'),
  ).toHaveLength(50);
});

it('sends 5 requests for a feed of 500 communities', async () => {
  const device = await renderApp({ forum: createPagedForum(50), followedNames: createNames(500) });

  expect(device.requests).toHaveLength(5);
});

it('sends no request when going back to a feed or a thread', async () => {
  const device = await openCannedThread(createComments(3));

  await pressButton('Back');
  await pressText('Post p1');

  expect(getRequestPaths(device)).toEqual(['/r/science/hot.json', '/comments/p1.json']);
});

it('keeps only the 10 most recently closed threads in the cache', async () => {
  const device = await renderApp({ forum: createCannedForum() });

  for (const postId of [...createNames(11, 'p'), 'p001', 'p000']) {
    await emitEvent(() => device.receiveUrl(`wallflower://comments/${postId}`));
    await pressButton('Back');
  }

  expect(getRequestPaths(device).slice(-2)).toEqual(['/comments/p010.json', '/comments/p000.json']);
});

it('does not evict a feed that shared its cache entry with a closed screen', async () => {
  const device = await renderApp({ forum: createCannedForum() });

  for (const path of ['r/science', ...createNames(11, 'comments/p')]) {
    await emitEvent(() => device.receiveUrl(`wallflower://${path}`));
    await pressButton('Back');
  }

  expect(getRequestPaths(device).filter((path) => path.endsWith('hot.json'))).toHaveLength(1);
});
