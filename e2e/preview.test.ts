import { expect, test, type Page } from '@playwright/test';
import { getText, openFirstPostMenu, scrollListTo, tapButton, tapTab } from './support/actions';

async function visitMainScreens(page: Page) {
  await page.goto('/');
  await tapButton(page, 'Follow science');
  await openFirstPostMenu(page);
  await tapButton(page, 'Save post');
  await getText(page, 'Mute author').waitFor({ state: 'hidden' });
  await getText(page, 'A replanted seagrass').tap();
  await tapButton(page, 'Read article');
  await tapButton(page, 'Open in browser');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await scrollListTo(page.getByRole('button', { name: 'Open image' }).first());
  await page.getByRole('button', { name: 'Open image' }).first().tap();
  await tapButton(page, 'Close');
  await tapTab(page, 'Communities');
  await tapTab(page, 'Settings');
  await getText(page, 'Appearance').waitFor();
}

test('the main screens log no error or warning', async ({ page }) => {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) messages.push(message.text());
  });

  await visitMainScreens(page);

  expect(messages).toEqual([]);
});

test('the preview contacts only its own server', async ({ page }) => {
  const hostnames = new Set<string>();
  page.on('request', (request) => hostnames.add(new URL(request.url()).hostname));

  await visitMainScreens(page);

  expect([...hostnames]).toEqual(['localhost']);
});

test('a followed community survives a reload', async ({ page }) => {
  await visitMainScreens(page);

  await page.reload();

  await expect(getText(page, 'A replanted seagrass')).toBeVisible();
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test('the app has the width of a phone', async ({ page }) => {
    await page.goto('/');

    const tabBar = await page.frameLocator('iframe').getByRole('tablist').boundingBox();

    expect(tabBar.width).toBe(390);
  });
});
