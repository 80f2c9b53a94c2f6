import storedData from '../../test/fixtures/storedDataVersion1.json';
import { openAddScreen } from '../support/actions';
import { defineScreenshot } from '../support/defineScreenshot';
import { swipeLeft } from '../support/gestures';
import {
  fillField,
  openRedditPath,
  openSetting,
  scrollListToText,
  tapButton,
  tapTab,
} from '../support/steps';

const scenario = 'returning';
const openTab = tapTab('Communities');
const openImport = [openTab, tapButton('Import')];
const typeName = (name: string) => fillField('Name or Reddit link', name);

defineScreenshot('communities', { scenario, expectedText: 'members' }, openTab);
defineScreenshot('communities-swipe', { expectedText: 'members' }, openTab, (page) =>
  swipeLeft(page.getByRole('button', { name: 'aww', exact: true })),
);
defineScreenshot(
  'communities-empty',
  { scenario: 'fresh', expectedText: 'No communities yet' },
  openTab,
);
defineScreenshot(
  'communities-no-match',
  { expectedText: 'No match' },
  openTab,
  fillField('Filter your communities', 'chess'),
);
defineScreenshot(
  'communities-add',
  { scenario: 'fresh', expectedText: 'members' },
  openAddScreen,
  tapButton('Follow books'),
);
defineScreenshot(
  'communities-add-results',
  { scenario: 'fresh', expectedText: 'Results' },
  openAddScreen,
  typeName('s'),
);
defineScreenshot(
  'communities-add-invalid',
  { expectedText: 'No communities found' },
  openAddScreen,
  typeName('zeppelin club!'),
  tapButton('Add'),
);
defineScreenshot(
  'communities-group',
  { scenario, expectedText: '3 communities selected' },
  openTab,
  tapButton('Edit Outdoors'),
);
defineScreenshot(
  'communities-group-discard',
  { expectedText: 'Discard changes?' },
  openTab,
  tapButton('New group'),
  fillField('Group name', 'Evening'),
  tapButton('Back'),
);

defineScreenshot('community', { expectedText: 'pencil notes' }, openRedditPath('/r/books'));
defineScreenshot(
  'community-search',
  { expectedText: 'Most relevant' },
  openRedditPath('/r/science'),
  fillField('Search science', 'ocean'),
);
defineScreenshot(
  'community-search-empty',
  { expectedText: 'No matching posts' },
  openRedditPath('/r/space'),
  fillField('Search space', 'zeppelin'),
);
defineScreenshot(
  'community-filtered',
  { scenario, expectedText: 'Everything here is filtered' },
  openRedditPath('/r/books'),
  fillField('Search books', 'Spoiler inside'),
);
defineScreenshot(
  'community-nsfw',
  { expectedText: 'Tap to show' },
  openRedditPath('/r/gardening'),
  scrollListToText('Tap to show'),
);
defineScreenshot(
  'community-external-image',
  { expectedText: 'imagehost.example' },
  openRedditPath('/r/programming'),
  scrollListToText('imagehost.example'),
);
defineScreenshot(
  'community-end',
  { expectedText: 'reached the end' },
  openRedditPath('/r/news'),
  scrollListToText('reached the end'),
);
defineScreenshot(
  'community-unavailable',
  { expectedText: "This community isn't available" },
  openRedditPath('/r/secretgarden'),
);

defineScreenshot('import', { expectedText: 'What you can import' }, ...openImport);
defineScreenshot(
  'import-list',
  { expectedText: 'Already followed' },
  ...openImport,
  fillField('Communities to import', 'r/tea, /r/books\nchess a!b woodworking'),
);
defineScreenshot(
  'import-over-limit',
  { scenario: 'partial-failure', expectedText: "don't fit" },
  ...openImport,
  fillField('Communities to import', 'tea chess woodworking'),
);
defineScreenshot(
  'import-error',
  { scenario: 'device-errors', expectedText: "Couldn't open this file" },
  ...openImport,
  tapButton('Choose a file'),
);
defineScreenshot(
  'import-backup-unchanged',
  { scenario, expectedText: 'Restore backup' },
  openSetting('Export a backup'),
  tapButton('Restore from a backup'),
  tapButton('Choose a file'),
);
defineScreenshot(
  'import-backup',
  { scenario: 'fresh', expectedText: '2 to add' },
  ...openImport,
  fillField('Communities to import', JSON.stringify(storedData['wallflower:synced'].envelope)),
);
