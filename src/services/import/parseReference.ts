import { parseWebUrl } from '../../utils/url';
import { isRedditHost } from '../forum/parseRedditUrl';

/** `r/name` or `/r/a+b`, before an optional feed extension, path, query or fragment. */
const COMMUNITY_PATH_PATTERN = /^\/?r\/([^/?#]+?)(?:\.(?:rss|json|xml|compact))?(?:[/?#]|$)/i;
/** The web's schemes, and those of apps, such as `apollo://reddit.com/r/aww` or `reddit:///r/aww`. */
const SCHEME_PATTERN = /^(?:[a-z]+:)?\/\//i;

function splitMultireddit(joinedNames: string): string[] {
  return joinedNames.split(/\+|%2B|%20/i).filter((name) => name !== '');
}

function splitBareNames(reference: string): string[] {
  // "notepad++" is an invalid name, not a multireddit of r/notepad.
  return reference.endsWith('++') ? [] : splitMultireddit(reference);
}

function parseCommunityPath(path: string): string[] {
  return splitMultireddit(COMMUNITY_PATH_PATTERN.exec(path)?.[1] ?? '');
}

/** Returns the names in a Reddit URL, an `r/name` path or a Redlib settings URL, or else none. */
export function parseCommunityLink(link: string): string[] {
  const address = link.replace(SCHEME_PATTERN, '');
  const pathNames = parseCommunityPath(address);
  if (pathNames.length > 0 || !address.includes('/')) return pathNames;

  const url = parseWebUrl(`https://${address}`);
  if (!url) return [];
  if (isRedditHost(url.hostname.toLowerCase())) return parseCommunityPath(url.pathname);
  if (!url.pathname.startsWith('/settings/restore')) return [];
  // An unescaped `+` in a query decodes to a space.
  return splitMultireddit(url.searchParams.get('subscriptions')?.replaceAll(' ', '+') ?? '');
}

/**
 * Returns the names in one list item: a link, `a+b+c` or a bare name. Any other `reference` is
 * returned unchanged, so that the reader sees it as an invalid entry.
 */
export function parseReference(reference: string): string[] {
  const names = /^[\w+-]+$/.test(reference)
    ? splitBareNames(reference)
    : parseCommunityLink(reference);
  return names.length > 0 ? names : [reference];
}
