import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import type { AppConfiguration } from '../../types/services';

const APPLICATION_ID = 'app.wallflower.reader';

/** Reddit's format: `<platform>:<app ID>:<version> (by /u/<contact>)`. */
function getUserAgent(): string {
  const product = `${Platform.OS}:${APPLICATION_ID}:${version}`;
  const contact = process.env.EXPO_PUBLIC_REDDIT_CONTACT?.trim().replace(/^\/?u\//, '');
  return contact ? `${product} (by /u/${contact})` : product;
}

export function createConfiguration(): AppConfiguration {
  return {
    appVersion: version,
    userAgent: getUserAgent(),
    redditClientId: process.env.EXPO_PUBLIC_REDDIT_CLIENT_ID?.trim() || null,
    languageTags: getLocales().map((locale) => locale.languageTag),
  };
}
