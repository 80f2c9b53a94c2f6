import type { Page } from '@playwright/test';
import * as actions from './actions';

/** The actions with their arguments bound, for use in a list of steps. */
function bindArguments<Arguments extends unknown[]>(
  action: (page: Page, ...args: Arguments) => Promise<unknown>,
) {
  return (...args: Arguments) =>
    (page: Page) =>
      action(page, ...args);
}

export const tapButton = bindArguments(actions.tapButton);
export const tapTab = bindArguments(actions.tapTab);
export const fillField = bindArguments(actions.fillField);
export const openPost = bindArguments(actions.openPost);
export const openRedditPath = bindArguments(actions.openRedditPath);
export const openSetting = bindArguments(actions.openSetting);
export const openCommentMenu = bindArguments(actions.openCommentMenu);
export const tapText = bindArguments((page, text: string | RegExp) =>
  actions.getText(page, text).tap(),
);
export const waitForText = bindArguments((page, text: string) =>
  actions.getText(page, text).waitFor(),
);
export const scrollListToText = bindArguments((page, text: string | RegExp) =>
  actions.scrollListTo(actions.getText(page, text)),
);
export const scrollToText = bindArguments((page, text: string) =>
  actions.getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' })),
);
export const goOffline = (page: Page) =>
  page.evaluate(() => window.dispatchEvent(new Event('offline')));
