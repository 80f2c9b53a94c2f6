import { expect, test, type Page } from '@playwright/test';
import { getControl, getText, openApp, openPost, tapButton } from './support/actions';
import { pinchOut, swipeBetween, waitUntilStable } from './support/gestures';

const CENTRE = { x: 195, y: 400 };

const getImageBox = (page: Page) => page.getByRole('img').last().boundingBox();
const swipeDown = (page: Page) => swipeBetween(page, { x: 195, y: 250 }, { x: 195, y: 550 });
const swipeUp = (page: Page) => swipeBetween(page, { x: 195, y: 550 }, { x: 195, y: 250 });
const swipeToNextPage = (page: Page) => swipeBetween(page, { x: 340, y: 400 }, { x: 40, y: 400 });

async function openViewer(page: Page, postId: string, buttonName: string) {
  await openApp(page);
  await openPost(page, postId);
  await tapButton(page, buttonName);
  await expect(getControl(page, 'Open post')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('a tap hides the overlay', async ({ page }) => {
  await openViewer(page, 'aww001', 'Open image');

  await page.touchscreen.tap(CENTRE.x, CENTRE.y);

  await expect(getControl(page, 'Open post')).toBeHidden();
  await expect(page.getByTestId('viewer-image')).toBeVisible();
});

test('a double tap zooms in', async ({ page }) => {
  await openViewer(page, 'aww001', 'Open image');

  await page.touchscreen.tap(CENTRE.x, CENTRE.y);
  await page.touchscreen.tap(CENTRE.x, CENTRE.y);

  await expect.poll(async () => (await getImageBox(page)).width).toBe(1170);
});

test('a pinch zooms in', async ({ page }) => {
  await openViewer(page, 'aww001', 'Open image');

  await pinchOut(page, CENTRE);

  await expect.poll(async () => (await getImageBox(page)).width).toBeGreaterThan(600);
});

test('a vertical swipe dismisses the viewer', async ({ page }) => {
  await openViewer(page, 'hik001', 'Open gallery');

  await swipeDown(page);

  await expect(page.getByTestId('viewer-image')).toHaveCount(0);
});

test('a horizontal swipe shows the next image', async ({ page }) => {
  await openViewer(page, 'hik001', 'Open gallery');

  await swipeToNextPage(page);

  await expect(getText(page, '2 of 4')).toBeVisible();
});

test('swipes on a zoomed image pan it without paging or dismissing', async ({ page }) => {
  await openViewer(page, 'hik001', 'Open gallery');
  const image = page.getByRole('img', { name: /^Sunrise/ });
  await pinchOut(page, CENTRE);
  await waitUntilStable(image);
  const zoomedBox = await image.boundingBox();

  await swipeToNextPage(page);
  await swipeDown(page);

  await expect.poll(async () => (await image.boundingBox()).x).toBeLessThan(zoomedBox.x - 100);
  await expect(getText(page, '1 of 4')).toBeVisible();
});

test('a tall image opens at full width from its top', async ({ page }) => {
  await openViewer(page, 'sci002', 'Open image');

  await expect.poll(() => getImageBox(page)).toMatchObject({ y: 0, width: 390 });
});

test('a tall image scrolls without dismissing', async ({ page }) => {
  await openViewer(page, 'sci002', 'Open image');

  await swipeUp(page);

  await expect.poll(async () => (await getImageBox(page)).y).toBeLessThan(-200);
  await expect(getControl(page, 'Open post')).toBeVisible();
});

test('a paused video seeks with its scrubber', async ({ page }) => {
  await openViewer(page, 'aww003', 'Play video');
  await tapButton(page, 'Pause');
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();

  await swipeBetween(
    page,
    { x: x + 20, y: y + height / 2 },
    { x: x + width * 0.8, y: y + height / 2 },
  );

  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate((video: HTMLVideoElement) => video.paused && video.currentTime / video.duration),
    )
    .toBeGreaterThan(0.7);
});
