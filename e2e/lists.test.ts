import { expect, test, type Page } from '@playwright/test';
import {
  fillField,
  getControl,
  getText,
  openApp,
  openCommentMenu,
  openPost,
  scrollListTo,
  tapButton,
  tapTab,
} from './support/actions';
import { swipeLeft, waitUntilStable } from './support/gestures';

const HEADER_HEIGHT = 52;

async function openThread(page: Page, postId = 'sci001') {
  await openApp(page);
  await openPost(page, postId);
  await page.getByRole('treeitem').first().waitFor({ state: 'attached' });
}

async function getDistanceFromHeader(page: Page, commentName: RegExp) {
  const box = await page.getByRole('treeitem', { name: commentName }).first().boundingBox();
  return Math.abs(box.y - HEADER_HEIGHT);
}

test('a swipe reveals the button that unfollows a community', async ({ page }) => {
  await openApp(page);
  await tapTab(page, 'Communities');

  await swipeLeft(getControl(page, 'aww'));
  await waitUntilStable(getControl(page, 'aww'));
  await tapButton(page, 'Unfollow aww');

  await expect(getControl(page, 'aww')).toBeHidden();
});

test('a swipe on a reply collapses its top-level comment', async ({ page }) => {
  await openThread(page);
  const reply = getText(page, 'Thank you for noticing');
  await scrollListTo(reply);

  await swipeLeft(reply);

  await expect(
    page.getByRole('treeitem', { name: /^brackish_ben, level 1, collapsed/ }),
  ).toBeVisible();
});

test('a comment collapsed from below its start stays in view', async ({ page }) => {
  await openThread(page, 'prg001');
  const lateText = getText(page, 'Only then think about a cache');
  await scrollListTo(lateText);
  await page.getByTestId('comment-list').evaluate((list) => (list.scrollTop += 200));

  await lateText.tap();

  await expect(page.getByRole('treeitem', { name: /collapsed/ })).toBeInViewport();
});

test('the floating button scrolls to each top-level comment in turn', async ({ page }) => {
  await openThread(page);
  await tapButton(page, 'Next top-level comment');
  await expect.poll(() => getDistanceFromHeader(page, /^peer_review_pat/)).toBeLessThan(2);
  // The list learns its offset from a throttled scroll event.
  await page.waitForTimeout(500);

  await tapButton(page, 'Next top-level comment');

  await expect.poll(() => getDistanceFromHeader(page, /^brackish_ben, level 1/)).toBeLessThan(2);
});

test('find scrolls to a distant match', async ({ page }) => {
  await openThread(page);
  await tapButton(page, 'Find in thread');

  await fillField(page, 'Find in thread', 'pipefish');

  await expect(
    page.getByRole('treeitem', { name: /^harrowmouth_local, level 1/ }),
  ).toBeInViewport();
});

test('tapping the active tab scrolls the feed to its top', async ({ page }) => {
  await openApp(page);
  await scrollListTo(getText(page, 'I saw Saturn'));

  await tapTab(page, 'Feed');

  await expect(getText(page, 'A replanted seagrass')).toBeInViewport();
});

test('a long press on a comment leads to a PNG of 800 pixels', async ({ page }) => {
  await openThread(page);

  await openCommentMenu(page, 'Thank you for noticing');
  await tapButton(page, 'Share as image');

  await expect(page.locator('img[src^="data:image/png"]').last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});
