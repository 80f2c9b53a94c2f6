import { APP_URL_PROTOCOL, COMMUNITY_NAME_PATTERN, FORUM_ORIGIN } from '../../constants/forum';
import { isWithinDomain, parseWebUrl, removeWwwPrefix } from '../../utils/url';

export type RedditLink =
  | { kind: 'community'; name: string }
  | { kind: 'post'; postId: string; commentId?: string }
  | { kind: 'share'; url: string };

const SHORT_LINK_HOST = 'redd.it';
const ID_PATTERN = /^[a-z0-9]{1,13}$/i;
const SHARE_CODE_PATTERN = /^[a-z0-9]+$/i;
const LISTING_SEGMENTS = new Set(['hot', 'new', 'top', 'best', 'rising', 'controversial']);

export function isRedditHost(hostname: string): boolean {
  return isWithinDomain(hostname, 'reddit.com') || removeWwwPrefix(hostname) === SHORT_LINK_HOST;
}

/** Accepts an absolute URL, an app URL, a path, or a host and path without a scheme. */
function resolveUrl(text: string): URL | null {
  const address = text.toLowerCase().startsWith(APP_URL_PROTOCOL)
    ? text.slice(APP_URL_PROTOCOL.length).replace(/^\/+/, '')
    : text;
  const startsWithHost = /^[\w-]+(\.[\w-]+)+(\/|$)/.test(address);
  return parseWebUrl(startsWithHost ? `https://${address}` : address, FORUM_ORIGIN);
}

function createPostLink(postId = '', commentId = ''): RedditLink | null {
  if (!ID_PATTERN.test(postId)) return null;
  const link = { kind: 'post', postId: postId.toLowerCase() } as const;
  return ID_PATTERN.test(commentId) ? { ...link, commentId: commentId.toLowerCase() } : link;
}

/** Parses a path below `/r/<name>`, `/u/<name>` or `/user/<name>`. */
function parseNamespacedPath(segments: string[]): RedditLink | null {
  const [prefix = '', name = '', section, id = '', , commentId] = segments;
  if (section === 'comments') return createPostLink(id, commentId);
  if (section === 's' && SHARE_CODE_PATTERN.test(id)) {
    return { kind: 'share', url: `${FORUM_ORIGIN}/${prefix}/${name}/s/${id}` };
  }
  const isListing = section === undefined || LISTING_SEGMENTS.has(section);
  const isCommunity = prefix.toLowerCase() === 'r' && COMMUNITY_NAME_PATTERN.test(name);
  return isListing && isCommunity ? { kind: 'community', name } : null;
}

/** Returns null unless `url` addresses a community, post or comment on a Reddit host. */
export function parseRedditUrl(url: string): RedditLink | null {
  const resolvedUrl = resolveUrl(url.trim());
  if (!resolvedUrl || !isRedditHost(resolvedUrl.hostname)) return null;

  const segments = resolvedUrl.pathname.split('/').filter(Boolean);
  if (resolvedUrl.hostname.endsWith(SHORT_LINK_HOST)) {
    return segments.length === 1 ? createPostLink(segments[0]) : null;
  }
  switch (segments[0]?.toLowerCase()) {
    case 'r':
    case 'u':
    case 'user':
      return parseNamespacedPath(segments);
    case 'comments':
      return createPostLink(segments[1], segments[3]);
    case 'gallery':
    case 'poll':
      return createPostLink(segments[1]);
    default:
      return null;
  }
}
