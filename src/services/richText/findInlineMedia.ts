import type { InlineMedia, MediaItem } from '../../types/post';

/** Returns the media whose ID is a path segment of `url`, without its file extension. */
export function findInlineMedia(url: URL, inlineMedia: InlineMedia): MediaItem | undefined {
  const segments = url.pathname.split('/').map((segment) => segment.split('.')[0]);
  // A Giphy key has the form `giphy|<id>` or `giphy|<id>|<rendition>`.
  const key = Object.keys(inlineMedia).find((id) => segments.includes(id.split('|')[1] ?? id));
  return key === undefined ? undefined : inlineMedia[key];
}
