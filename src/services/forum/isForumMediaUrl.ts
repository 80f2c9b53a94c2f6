import { getDomain, isWithinDomain } from '../../utils/url';

const MEDIA_DOMAINS = ['redd.it', 'redditmedia.com', 'redditstatic.com'];

export function isForumMediaHost(hostname: string): boolean {
  return MEDIA_DOMAINS.some((domain) => isWithinDomain(hostname, domain));
}

/** True when loading `url` contacts only Reddit, so it may load before the reader opens it. */
export function isForumMediaUrl(url: string): boolean {
  return isForumMediaHost(getDomain(url));
}
