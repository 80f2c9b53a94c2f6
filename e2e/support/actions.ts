import { expect, test, type Locator, type Page } from '@playwright/test';
import { pressAndHold } from './gestures';

export async function openApp(page: Page, scenario = 'populated', language = 'en-GB') {
  const textSize = test.info().project.metadata.textSize ?? 'default';
  await page.goto(`/?scenario=${scenario}&language=${language}&textSize=${textSize}`);
}

/** Screens lower in the stack stay in the document, so the last visible match is the current one. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

export function tapButton(page: Page, name: string | RegExp) {
  return getControl(page, name).tap();
}

export function tapTab(page: Page, name: string) {
  return getControl(page, name, 'tab').tap();
}

export function fillField(page: Page, label: string, text: string) {
  return getControl(page, label, 'textbox').fill(text);
}

/** Scrolls a virtualised list until it has mounted `target`. */
export async function scrollListTo(target: Locator) {
  const list = target
    .page()
    .getByTestId(/^(post|comment)-list$/)
    .filter({ visible: true })
    .last();
  await expect(async () => {
    if (!(await target.isVisible())) await list.evaluate((element) => (element.scrollTop += 500));
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }), null, {
      timeout: 300,
    });
  }).toPass({ intervals: [50], timeout: 60_000 });
}

export async function openAddScreen(page: Page) {
  await tapTab(page, 'Communities');
  await tapButton(page, 'Add');
}

export async function openRedditPath(page: Page, path: string) {
  await openAddScreen(page);
  await fillField(page, 'Name or Reddit link', `https://www.reddit.com${path}`);
  await tapButton(page, 'Open');
}

export function openPost(page: Page, postId: string) {
  return openRedditPath(page, `/comments/${postId}`);
}

export function openFirstPostMenu(page: Page) {
  return page.getByRole('button', { name: 'Post options' }).first().tap();
}

export async function openCommentMenu(page: Page, text: string) {
  await scrollListTo(getText(page, text));
  await pressAndHold(getText(page, text));
}

export async function openSetting(page: Page, name: string | RegExp) {
  await tapTab(page, 'Settings');
  await tapButton(page, name);
}
