import { version } from '../../../package.json';
import { createConfiguration } from './createConfiguration';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'en-GB' }],
}));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_REDDIT_CONTACT;
  delete process.env.EXPO_PUBLIC_REDDIT_CLIENT_ID;
});

it('omits the contact from the user agent when none is set', () => {
  expect(createConfiguration().userAgent).toBe(`ios:app.wallflower.reader:${version}`);
});

it.each(['publisher', 'u/publisher', '/u/publisher'])('formats the contact "%s"', (contact) => {
  process.env.EXPO_PUBLIC_REDDIT_CONTACT = contact;

  expect(createConfiguration().userAgent).toBe(
    `ios:app.wallflower.reader:${version} (by /u/publisher)`,
  );
});

it.each([
  ['client-id', 'client-id'],
  ['', null],
])('reads the client ID "%s" as %s', (clientId, expectedClientId) => {
  process.env.EXPO_PUBLIC_REDDIT_CLIENT_ID = clientId;

  expect(createConfiguration().redditClientId).toBe(expectedClientId);
});

it('keeps the order of the preferred languages', () => {
  expect(createConfiguration().languageTags).toEqual(['de-AT', 'en-GB']);
});
