import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeSyncStore } from '../../dev/fakes/createFakeSyncStore';
import { renderFreshInstall } from '../support/renderApp';
import { LINK_POST_TITLE, REPLY_TEXT } from '../support/sampleContent';
import { returnToFeed, submitAddField, submitMuteRule } from '../support/screenFlows';
import {
  enterText,
  longPressText,
  openTab,
  pressButton,
  pressControl,
  pressText,
} from '../support/userActions';

const CLIENT_ID = 'test-client-id';
const syncStore = createFakeSyncStore();
let device: FakeDevice;

async function setUpReader() {
  await openTab('Settings');
  await pressButton(/^Reddit access/);
  await enterText('Client ID', CLIENT_ID);
  await pressButton('Save');
  await submitMuteRule(/^Keywords/, 'Word or phrase', 'cheese');
  await pressButton('Back');
  await submitAddField('science');
  await pressButton('Back');
  await pressButton('Import');
  await enterText('Communities to import', 'aww books news');
  await pressButton('Import 3 communities');
  await pressButton('New group');
  await enterText('Group name', 'Evening');
  await pressButton('Save group');
  await pressButton('science');
  await enterText('Search science', 'ocean');
  await pressButton('Open image');
  await pressButton('Save image');
  await pressButton('Save post');
  await pressButton('Close');
  await returnToFeed();
}

async function readLinkPost() {
  await pressText(LINK_POST_TITLE);
  await pressButton('3 more replies');
  await longPressText(REPLY_TEXT);
  await pressButton('Share as image');
  await pressButton('Share');
  await pressButton('Back');
  await pressButton('Summarise');
  await pressButton('Read article');
  await pressButton('Open in browser');
  await pressButton('Close');
  await pressButton('Back');
  await pressButton('Back');
}

beforeAll(async () => {
  device = await renderFreshInstall({ services: { syncStore } });
  await setUpReader();
  await readLinkPost();
  await pressControl('tab', 'Top');
  await pressButton('Saved');
  await pressButton('Back');
  await openTab('Settings');
  await pressButton('Export a backup');
});

it('contacts only Reddit and the one site that the reader opened', () => {
  const hostnames = new Set(device.requests.map(({ url }) => url.hostname));

  expect(hostnames).toEqual(new Set(['www.reddit.com', 'oauth.reddit.com', 'fieldnotes.example']));
});

it('sends no cookies', () => {
  expect(device.requests.filter(({ config }) => config.withCredentials !== false)).toEqual([]);
});

it('sends no credentials to the opened site', () => {
  const siteRequests = device.requests.filter(({ url }) => url.hostname === 'fieldnotes.example');

  expect(siteRequests.filter(({ config }) => config.headers.has('Authorization'))).toEqual([]);
});

it('writes nothing to Reddit', () => {
  const nonGetRequests = device.requests.filter(({ config }) => config.method !== 'get');

  expect(nonGetRequests.map(({ url }) => url.pathname)).toEqual(['/api/v1/access_token']);
});

it.each([
  ['client ID', CLIENT_ID],
  ['visited post', 'sci001'],
])('keeps the %s out of the cloud and the backup file', (_description, value) => {
  const exportedText = syncStore.cloud.storedText + device.sharedFiles.at(-1).content;

  expect(exportedText).toContain('cheese');
  expect(exportedText).not.toContain(value);
});
