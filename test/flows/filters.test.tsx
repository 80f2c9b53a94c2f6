import { screen } from '@testing-library/react-native';
import { createCommentThing, createPostThing } from '../../dev/fakes/redditBodies';
import { createCannedForum, createPagedForum } from '../support/createCannedForum';
import { createMuteRule, createNames } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { openAppUrl, openCannedThread, submitMuteRule } from '../support/screenFlows';
import {
  enterText,
  longPressText,
  pressButton,
  pressLabel,
  pressText,
} from '../support/userActions';

const mutedKeyword = { mutes: [createMuteRule('keyword', 'hidden')] };

describe('the post menu', () => {
  const posts = [
    createPostThing('p1'),
    createPostThing('p2', { author: 'carol', domain: 'other.example' }),
  ];

  beforeEach(async () => {
    await renderApp({ forum: createCannedForum({ posts }) });
    await longPressText('Post p1');
  });

  it.each(['Mute author', 'Mute domain'])('hides the post at once with %s', async (action) => {
    await pressButton(action);

    expect(screen.queryByText('Post p1')).toBeNull();
    expect(screen.getByText('Post p2')).toBeOnTheScreen();
  });

  it('restores the post on Undo', async () => {
    await pressButton('Mute author');

    await pressButton('Undo');

    expect(screen.getByText('Post p1')).toBeOnTheScreen();
  });
});

it('applies mutes to search results', async () => {
  await openAppUrl('r/science', { added: { mutes: [createMuteRule('keyword', 'ocean')] } });

  await enterText('Search science', 'ocean');

  expect(screen.getByText('Everything here is filtered')).toBeOnTheScreen();
});

describe('a comment by a muted author', () => {
  beforeEach(async () => {
    await openCannedThread([
      createCommentThing('c1', { author: 'Bob' }, [createCommentThing('c2', { author: 'carol' })]),
    ]);
    await longPressText('Comment c1');
    await pressButton('Mute author');
  });

  it('collapses to "Muted comment"', () => {
    expect(screen.getByText('Muted comment')).toBeOnTheScreen();
    expect(screen.queryByText('Comment c1')).toBeNull();
  });

  it('opens to its replies without showing its own text', async () => {
    await pressText('Muted comment');

    expect(screen.getByText('Comment c2')).toBeOnTheScreen();
    expect(screen.queryByText('Comment c1')).toBeNull();
  });
});

describe('auto-fill', () => {
  const renderWithHiddenPages = (hiddenPageCount: number) =>
    renderApp({
      added: mutedKeyword,
      forum: createPagedForum(50, (pageIndex) =>
        pageIndex < hiddenPageCount ? { title: 'Hidden' } : {},
      ),
    });

  it('skips up to three filtered pages', async () => {
    await renderWithHiddenPages(3);

    expect(await screen.findByText('Post p3x0')).toBeOnTheScreen();
  });

  it('stops after three automatic requests', async () => {
    const device = await renderWithHiddenPages(Infinity);

    await screen.findByText('Everything here is filtered');
    await advanceTime();

    expect(device.requests).toHaveLength(4);
  });

  it('continues on Load more', async () => {
    await renderWithHiddenPages(5);
    await screen.findByText('Everything here is filtered');

    await pressButton('Load more');

    expect(await screen.findByText('Post p5x0')).toBeOnTheScreen();
  });
});

describe('a filter list', () => {
  it('shows the normalised value', async () => {
    await renderApp();

    await submitMuteRule(/^Muted authors/, 'Username', ' u/Some_Name ');

    expect(screen.getByText('some_name')).toBeOnTheScreen();
  });

  it.each([
    ['Enter a word or phrase.', '  ', 1],
    ['Use at most 100 characters.', 'x'.repeat(101), 1],
    ['This is already muted.', 'NAME000', 1],
    ['This list is full at 200 entries. Delete one to add another.', 'another', 200],
  ])('says "%s" and keeps the input', async (expectedMessage, input, ruleCount) => {
    await renderApp({
      added: { mutes: createNames(ruleCount).map((name) => createMuteRule('keyword', name)) },
    });

    await submitMuteRule(/^Keywords/, 'Word or phrase', input);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Word or phrase').props.value).toBe(input);
  });
});

describe('visited posts', () => {
  const posts = [createPostThing('p1'), createPostThing('p2', { url: 'https://i.redd.it/a.jpg' })];

  it.each([
    ['Open site.example', /^Post p1.*visited$/],
    ['Open image', /^Post p2.*visited$/],
  ])('counts "%s" as a visit', async (label, expectedLabel) => {
    await renderApp({ forum: createCannedForum({ posts }) });

    await pressLabel(label);
    await pressButton('Close');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('concealed content', () => {
  const nsfwImage = createPostThing('p1', { over_18: true, url: 'https://i.redd.it/a.jpg' });
  const getBlurRadius = () =>
    screen.UNSAFE_getAllByProps({ recyclingKey: 'https://i.redd.it/a.jpg' }).at(-1).props
      .blurRadius;

  it.each(['card', 'compact'] as const)('blurs NSFW media in the %s layout', async (postLayout) => {
    await renderApp({ forum: createCannedForum({ posts: [nsfwImage] }), settings: { postLayout } });

    expect(getBlurRadius()).toBeGreaterThan(0);
  });

  it('blurs NSFW media in the post detail', async () => {
    await renderApp({ forum: createCannedForum({ posts: [nsfwImage] }) });

    await pressText('Post p1');

    expect(getBlurRadius()).toBeGreaterThan(0);
  });

  it('removes the blur on a tap', async () => {
    await renderApp({ forum: createCannedForum({ posts: [nsfwImage] }) });

    await pressButton('NSFW · Tap to show');

    expect(getBlurRadius()).toBe(0);
  });

  it('shows no excerpt of a spoiler', async () => {
    const posts = [
      createPostThing('p1', { spoiler: true, is_self: true, selftext_html: '<p>The ending</p>' }),
    ];

    await renderApp({ forum: createCannedForum({ posts }) });

    expect(screen.queryByText('The ending')).toBeNull();
  });
});

describe('reliability ratings', () => {
  const sourceRatings = [
    { domain: 'site.example', rating: 'mixed', note: 'Opinion-heavy' },
  ] as const;
  const renderPost = (fields: Record<string, unknown>) =>
    renderApp({
      forum: createCannedForum({ posts: [createPostThing('p1', fields)] }),
      services: { sourceRatings },
    });

  it('opens the note from the badge of a www domain', async () => {
    await renderPost({ domain: 'www.site.example' });

    await pressButton('Mixed reliability');

    expect(screen.getByText('Opinion-heavy')).toBeOnTheScreen();
  });

  it('shows the badge of an image on a rated site', async () => {
    await renderPost({ url: 'https://site.example/a.jpg' });

    expect(screen.getByText('Mixed')).toBeOnTheScreen();
  });

  it.each([{ is_self: true }, { domain: 'unknown.example' }])(
    'shows no badge for %j',
    async (fields) => {
      await renderPost(fields);

      expect(screen.queryByLabelText(/reliability/)).toBeNull();
    },
  );
});
