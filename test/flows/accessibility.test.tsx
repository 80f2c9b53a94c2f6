import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createCommentThing, createPostThing } from '../../dev/fakes/redditBodies';
import { createCannedForum } from '../support/createCannedForum';
import { renderApp } from '../support/renderApp';
import { openCannedThread } from '../support/screenFlows';
import { pressButton, runAccessibilityAction } from '../support/userActions';

const getHoursAgo = (hourCount: number) => Date.now() / 1000 - hourCount * 3600;

it('describes a post as one element', async () => {
  await renderApp({
    forum: createCannedForum({ posts: [createPostThing('p1', { created_utc: getHoursAgo(3) })] }),
  });

  expect(screen.getByLabelText(/^Post p1/)).toHaveAccessibleName(
    'Post p1, by alice in science, 3 hours ago, site.example, 10 points, 2 comments',
  );
});

it('opens the link of a post through an action', async () => {
  await renderApp({ forum: createCannedForum() });

  await runAccessibilityAction(screen.getByLabelText(/^Post p1/), 'Open link');

  expect(screen.getByLabelText('Web page https://site.example/p1')).toBeOnTheScreen();
});

describe('a reply', () => {
  const getReply = () => screen.getByLabelText(/^carol/);

  beforeEach(() => {
    const fields = {
      author: 'carol',
      created_utc: getHoursAgo(1),
      body_html: '<p>See <a href="/r/books">this</a></p>',
    };
    return openCannedThread([createCommentThing('c1', {}, [createCommentThing('c2', fields)])]);
  });

  it('is one element with its depth and state', () => {
    expect(getReply()).toHaveAccessibleName('carol, level 2, See this, 5 points, 1 hour ago');
    expect(getReply()).toBeExpanded();
  });

  it.each([
    ['Open this on reddit.com', 'r/books'],
    ['Comment options', 'Share as image'],
  ])('offers the action "%s"', async (actionName, expectedText) => {
    await runAccessibilityAction(getReply(), actionName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers the swipe gesture as an action', async () => {
    await runAccessibilityAction(getReply(), 'Collapse thread');

    expect(screen.getByLabelText(/^bob, level 1, collapsed with 1 reply/)).toBeCollapsed();
  });
});

describe('a sheet', () => {
  const screenReader = { moveFocus: jest.fn() };

  beforeEach(async () => {
    screenReader.moveFocus.mockClear();
    await renderApp({ forum: createCannedForum(), services: { screenReader } });
    await runAccessibilityAction(screen.getByLabelText(/^Post p1/), 'Post options');
  });

  it('takes the focus', () => {
    expect(screenReader.moveFocus).toHaveBeenCalledTimes(1);
  });

  it('hides the screen below it', () => {
    expect(screen.queryByRole('tab', { name: 'Hot' })).toBeNull();
  });

  it('announces the toast of its action', async () => {
    await pressButton('Mute author');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Muted alice');
  });
});
