import { FORUM_TIMEOUT_MS } from '../../src/constants/limits';
import { LINK_POST_TITLE } from '../../test/support/sampleContent';
import { openFirstPostMenu } from '../support/actions';
import { defineScreenshot } from '../support/defineScreenshot';
import {
  goOffline,
  openRedditPath,
  openSetting,
  scrollListToText,
  tapButton,
  tapTab,
  tapText,
  waitForText,
} from '../support/steps';

const scenario = 'returning';

defineScreenshot('feed', { expectedText: LINK_POST_TITLE });
defineScreenshot(
  'feed-scrolled',
  { expectedText: 'pencil notes' },
  scrollListToText('Ardle Ridge'),
);
defineScreenshot('feed-top', { scenario, expectedText: 'This week' }, tapTab('Top'));
defineScreenshot(
  'feed-compact',
  { scenario, expectedText: LINK_POST_TITLE },
  openSetting(/^Layout and text size/),
  tapText(/^Compact$/),
  tapButton('Back'),
  tapTab('Feed'),
);
defineScreenshot('feed-empty', { scenario: 'fresh', expectedText: 'Follow a community' });
defineScreenshot('feed-loading', { scenario: 'slow', expectedText: 'Hot' });
defineScreenshot(
  'feed-offline-banner',
  { expectedText: 'Offline' },
  waitForText(LINK_POST_TITLE),
  goOffline,
);
defineScreenshot('feed-offline', { scenario: 'offline', expectedText: "You're offline" });
defineScreenshot('feed-busy', { scenario: 'rate-limited', expectedText: 'The forum is busy' });
defineScreenshot('feed-access-refused', {
  scenario: 'access-refused',
  expectedText: 'Reddit refused access',
});
defineScreenshot('feed-server-error', {
  scenario: 'server-error',
  expectedText: 'Reddit is having trouble',
});
defineScreenshot('feed-timeout', { scenario: 'timeout', expectedText: 'taking too long' }, (page) =>
  page.waitForTimeout(FORUM_TIMEOUT_MS),
);
defineScreenshot('feed-too-large', { scenario: 'too-large', expectedText: 'too large to load' });
defineScreenshot('feed-partial-failure', {
  scenario: 'partial-failure',
  expectedText: "communities couldn't be loaded",
});
defineScreenshot(
  'feed-next-page-error',
  { scenario: 'partial-failure', expectedText: 'Reddit is having trouble' },
  scrollListToText('Reddit is having trouble'),
  // The list measures its last rows after the first scroll, which moves the footer.
  (page) => page.waitForTimeout(1000),
  scrollListToText('Reddit is having trouble'),
);
defineScreenshot(
  'feed-menu',
  { scenario, expectedText: 'Hide visited' },
  tapButton('Feed options'),
);
defineScreenshot('feed-post-menu', { expectedText: 'Mute author' }, openFirstPostMenu);
defineScreenshot(
  'feed-undo-toast',
  { expectedText: 'Undo' },
  openFirstPostMenu,
  tapButton('Mute author'),
);
defineScreenshot('feed-rating', { expectedText: 'See the list' }, (page) =>
  page.getByRole('button', { name: 'High reliability' }).first().tap(),
);
defineScreenshot(
  'feed-group-menu',
  { scenario, expectedText: 'Outdoors' },
  tapButton('Choose a feed'),
);
defineScreenshot(
  'feed-group',
  { scenario, expectedText: 'Ardle Ridge' },
  tapButton('Choose a feed'),
  tapText('Outdoors'),
);
defineScreenshot(
  'feed-group-empty',
  { scenario, expectedText: 'This group is empty' },
  tapButton('Choose a feed'),
  tapText('Weekend'),
);
defineScreenshot('feed-saved', { scenario, expectedText: 'Ardle Ridge' }, tapButton('Saved'));
defineScreenshot('feed-saved-empty', { expectedText: 'Nothing saved yet' }, tapButton('Saved'));

defineScreenshot('feed-rate-limit-notice', {
  scenario: 'rate-limited',
  expectedText: 'Trying again at',
});
defineScreenshot(
  'feed-new-posts',
  { expectedText: 'New posts' },
  scrollListToText('Ardle Ridge'),
  openRedditPath('/r/news'),
  tapButton('Unfollow news'),
  tapButton('Back'),
  tapButton('Back'),
  tapTab('Feed'),
);
