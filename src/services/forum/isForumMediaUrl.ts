import { getDomain, isWithinDomain } from '../../utils/url';

const MEDIA_DOMAINS = ['redd.it', 'redditmedia.com', 'redditstatic.com'];

/** True when loading `url` contacts only Reddit, so it may load before the reader opens it. */
export function isForumMediaUrl(url: string): boolean {
  const hostname = getDomain(url);
  return MEDIA_DOMAINS.some((domain) => isWithinDomain(hostname, domain));
}
