import { FORUM_ORIGIN } from '../../constants/forum';
import type { Post } from '../../types/post';
import { parseWebUrl } from '../../utils/url';

const TRACKING_PARAMETER_PATTERN =
  /^(utm_\w+|fbclid|gclid|dclid|gbraid|wbraid|msclkid|twclid|ttclid|yclid|igsh|igshid|mc_cid|mc_eid|_hsenc|_hsmi|mkt_tok|share_id|rdt|rdt_cid|correlation_id|ref_source|ref_campaign|ref_src)(=|$)/i;

export function getPostUrl(post: Post): string {
  return FORUM_ORIGIN + post.permalink;
}

/** Leaves the other parameters byte for byte, because a URL can be signed. */
export function removeTrackingParameters(text: string): string {
  const url = parseWebUrl(text);
  if (!url) return text;
  url.search = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => !TRACKING_PARAMETER_PATTERN.test(parameter))
    .join('&');
  return url.href;
}
