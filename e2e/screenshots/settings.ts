import { openFirstPostMenu } from '../support/actions';
import { defineScreenshot } from '../support/defineScreenshot';
import {
  fillField,
  openRedditPath,
  openSetting,
  scrollToText,
  tapButton,
  tapTab,
} from '../support/steps';

const openSync = [tapTab('Settings'), scrollToText('Export a backup')];

defineScreenshot('settings', { expectedText: 'Appearance' }, tapTab('Settings'));
defineScreenshot(
  'settings-accent',
  { expectedText: 'Purple' },
  tapTab('Settings'),
  (page) => page.getByRole('radio', { name: 'Purple' }).tap(),
  (page) => page.getByRole('switch').first().tap(),
);
defineScreenshot('settings-sync', { scenario: 'returning', expectedText: 'Sync on' }, ...openSync);
defineScreenshot(
  'settings-sync-off',
  { scenario: 'sync-off', expectedText: 'Sync off' },
  ...openSync,
);
defineScreenshot(
  'settings-sync-android',
  { scenario: 'android-backup', expectedText: 'Kept for backup' },
  ...openSync,
);
defineScreenshot(
  'settings-sync-corrupt',
  { scenario: 'device-errors', expectedText: 'Sync paused' },
  ...openSync,
);
defineScreenshot(
  'settings-storage-corrupt',
  { scenario: 'storage-corrupt', expectedText: 'A copy was kept' },
  ...openSync,
);
defineScreenshot(
  'settings-storage-full',
  { scenario: 'storage-full', expectedText: 'Free up some storage' },
  ...openSync,
);
defineScreenshot(
  'settings-tap-action',
  { expectedText: 'Open media' },
  openSetting(/^Tap in Feed/),
);
defineScreenshot(
  'settings-display',
  { expectedText: 'Text size' },
  openSetting(/^Layout and text size/),
);
defineScreenshot(
  'settings-filters',
  { scenario: 'returning', expectedText: 'Hide visited' },
  openRedditPath('/r/books'),
  fillField('Search books', 'Spoiler inside'),
  tapButton('Review filters'),
);
defineScreenshot(
  'settings-keywords',
  { scenario: 'returning', expectedText: 'season finale' },
  openSetting(/^Keywords/),
);
defineScreenshot(
  'settings-domains-invalid',
  { expectedText: 'Enter a domain' },
  openSetting(/^Muted domains/),
  fillField('Domain or link', 'not a domain'),
  tapButton('Add'),
);
defineScreenshot(
  'settings-access',
  { expectedText: 'No client ID' },
  openSetting(/^Reddit access/),
);
defineScreenshot(
  'settings-access-saved',
  { expectedText: 'Remove client ID' },
  openSetting(/^Reddit access/),
  fillField('Client ID', 'sample-client-id'),
  tapButton('Save'),
  openSetting(/^Reddit access/),
);
defineScreenshot(
  'settings-about',
  { expectedText: 'A quiet reader' },
  openSetting('About Wallflower'),
);
defineScreenshot(
  'crash',
  { scenario: 'crash', expectedText: 'Something went wrong' },
  openFirstPostMenu,
  tapButton('Open in browser'),
);
