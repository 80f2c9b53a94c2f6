/** Returns null unless `text` is an http or https URL, absolute or relative to `baseUrl`. */
export function parseWebUrl(text: string, baseUrl?: string): URL | null {
  try {
    const url = new URL(text, baseUrl);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

export function removeWwwPrefix(hostname: string): string {
  return hostname.startsWith('www.') ? hostname.slice('www.'.length) : hostname;
}

/** Returns the hostname of `url` without `www.`, or an empty string for an invalid URL. */
export function getDomain(url: string): string {
  return removeWwwPrefix(parseWebUrl(url)?.hostname ?? '');
}

/** True when `hostname` is `domain` or one of its subdomains. */
export function isWithinDomain(hostname: string, domain: string): boolean {
  return hostname === domain || hostname.endsWith(`.${domain}`);
}
