import { Asset } from 'expo-asset';
import { MEDIA_ASSETS } from './media';

/** Returns the absolute URL at which Metro serves `fileName` from the media directory. */
export function resolveBundledMediaUrl(fileName: string): string {
  const assetId = MEDIA_ASSETS[fileName];
  if (assetId === undefined) {
    throw new RangeError(`fileName must name a bundled media file, received "${fileName}"`);
  }
  // The asset URI is absolute on a phone and relative to the page in a browser.
  const { uri } = Asset.fromModule(assetId);
  return uri.startsWith('/') ? new URL(uri, location.href).href : uri;
}
