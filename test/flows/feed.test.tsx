import { fireEvent, screen } from '@testing-library/react-native';
import { createPostThing } from '../../dev/fakes/redditBodies';
import { createCannedForum, createPagedForum, delayResponses } from '../support/createCannedForum';
import { createNames } from '../support/factories';
import { advanceTime, emitEvent, renderApp, renderFreshInstall } from '../support/renderApp';
import { LINK_POST_TITLE } from '../support/sampleContent';
import {
  pressButton,
  pressControl,
  pressLabel,
  pressText,
  pullToRefresh,
  scrollToRow,
} from '../support/userActions';

it('follows a suggestion from the empty feed with one tap', async () => {
  await renderFreshInstall();

  await pressButton('Follow science');

  expect(screen.getByText(LINK_POST_TITLE)).toBeOnTheScreen();
});

it('shows a skeleton while the first page loads', async () => {
  await renderApp({ forum: delayResponses(createCannedForum(), 10_000) });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('requests the chosen sort and time range', async () => {
  const device = await renderApp({ forum: createCannedForum() });

  await pressControl('tab', 'Top');
  await pressControl('radio', 'This week');

  expect(device.requests.at(-1).url.href).toMatch(/\/r\/science\/top\.json\?.*t=week/);
});

it('loads the next page at the end of the list', async () => {
  await renderApp({ forum: createPagedForum(50) });

  await scrollToRow(45);

  expect(screen.getByText('Post p1x0')).toBeOnTheScreen();
});

it('requests only the first page on a refresh', async () => {
  const device = await renderApp({ forum: createPagedForum(50) });
  await scrollToRow(45);
  await scrollToRow(0);

  await pullToRefresh();

  expect(device.requests.map(({ url }) => url.searchParams.get('after'))).toEqual([
    null,
    '1',
    null,
  ]);
});

it('retries a failed later page from the footer', async () => {
  const pagedForum = createPagedForum(50);
  const forum = jest
    .fn(pagedForum)
    .mockImplementationOnce(pagedForum)
    .mockReturnValueOnce({ status: 500, body: {} });
  await renderApp({ forum });
  await scrollToRow(45);

  await pressButton('Try again');

  expect(screen.getByText('Post p1x0')).toBeOnTheScreen();
});

it('marks the end of the feed', async () => {
  await renderApp({ forum: createCannedForum() });

  expect(screen.getByText("You've reached the end")).toBeOnTheScreen();
});

describe('a feed whose second chunk fails once', () => {
  beforeEach(() => {
    const cannedForum = createCannedForum();
    const forum = jest
      .fn(cannedForum)
      .mockImplementationOnce(cannedForum)
      .mockReturnValueOnce({ status: 500, body: {} });
    return renderApp({ forum, followedNames: createNames(130) });
  });

  it('reports the missing communities above the loaded posts', () => {
    expect(screen.getByText("30 communities couldn't be loaded")).toBeOnTheScreen();
    expect(screen.getByText('Post p1')).toBeOnTheScreen();
  });

  it('clears the report after a retry', async () => {
    await pressButton('Try again');

    expect(screen.queryByText(/couldn't be loaded/)).toBeNull();
  });
});

it.each([
  ["You're offline", 'networkError'],
  [
    'The forum is busy, try again shortly',
    { status: 429, body: {}, headers: { 'retry-after': '0' } },
  ],
  ["This community isn't available", { status: 403, body: { reason: 'private' } }],
  ['Reddit refused access', { status: 403, body: '<html>Blocked</html>' }],
  ['Reddit is having trouble', { status: 500, body: {} }],
] as const)('shows "%s" for its failure', async (expectedTitle, result) => {
  await renderApp({ forum: () => result });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('reports a request without a response after 20 seconds', async () => {
  await renderApp({ forum: () => new Promise(() => undefined) });

  await advanceTime(20_000);

  expect(screen.getByText('Reddit is taking too long')).toBeOnTheScreen();
});

it('says when a rate-limited request is retried', async () => {
  await renderApp({ forum: () => ({ status: 429, body: {} }) });

  expect(screen.getByText(/^Reddit is busy. Trying again at \d+:\d+:\d+$/)).toBeOnTheScreen();
});

it.each(['link', 'media'] as const)(
  'opens the detail of a text post for the tap action %s',
  async (action) => {
    const posts = [createPostThing('p1', { is_self: true })];
    await renderApp({
      forum: createCannedForum({ posts }),
      settings: { tapAction: { feed: action, community: action, search: action } },
    });

    await pressText('Post p1');

    expect(screen.getByRole('heading', { name: 'Comments' })).toBeOnTheScreen();
  },
);

it('recovers from a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const WebView = () => {
    throw new Error('WebView failed to render');
  };
  await renderApp({ forum: createCannedForum(), services: { WebView } });
  await pressLabel('Open site.example');

  await pressButton('Back to the feed');

  expect(screen.getByText('Post p1')).toBeOnTheScreen();
});

it('refreshes while a later page is loading', async () => {
  const pagedForum = createPagedForum(50);
  const device = await renderApp({
    forum: jest
      .fn(pagedForum)
      .mockImplementationOnce(pagedForum)
      .mockImplementationOnce(delayResponses(pagedForum, 10_000)),
  });
  await scrollToRow(45);

  await pullToRefresh();

  expect(device.requests.map(({ url }) => url.searchParams.get('after'))).toEqual([
    null,
    '1',
    null,
  ]);
});

it('shows no loading footer after a failed refresh', async () => {
  await renderApp({
    forum: jest
      .fn()
      .mockImplementationOnce(createPagedForum(50))
      .mockReturnValue({ status: 500, body: {} }),
  });

  await pullToRefresh();

  expect(screen.queryByLabelText('Loading')).toBeNull();
});

it.each([
  [10, 1],
  [90, 2],
])(
  'after %i minutes in the background, has sent %i requests',
  async (minuteCount, expectedRequestCount) => {
    const device = await renderApp({ forum: createCannedForum() });
    await emitEvent(() => device.setForeground(false));
    jest.setSystemTime(Date.now() + minuteCount * 60_000);

    await emitEvent(() => device.setForeground(true));

    expect(device.requests).toHaveLength(expectedRequestCount);
  },
);

it('opens a post once on a double tap', async () => {
  await renderApp({ forum: createCannedForum() });
  const title = screen.getByText('Post p1');

  fireEvent.press(title);
  fireEvent.press(title);
  await advanceTime();
  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Hot' })).toBeOnTheScreen();
});
