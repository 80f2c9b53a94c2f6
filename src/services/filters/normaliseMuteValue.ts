import { DELETED_AUTHOR } from '../../constants/forum';
import { MAX_MUTE_VALUE_LENGTHS } from '../../constants/limits';
import type { MuteKind } from '../../types/envelope';
import { collapseWhitespace } from '../../utils/text';
import { parseWebUrl, removeWwwPrefix } from '../../utils/url';
import { isRedditHost } from '../forum/parseRedditUrl';
import { foldText } from './foldText';

const AUTHOR_PATTERN = /^[a-z0-9_-]+$/;
const PROFILE_PATH_PATTERN = /^\/?u(?:ser)?\/([^/]*)/;
/** Two or more DNS labels. */
const DOMAIN_PATTERN = /^[a-z0-9_-]+(?:\.[a-z0-9_-]+)+$/;

function parseTypedUrl(text: string): URL | null {
  return parseWebUrl(/^[a-z]+:\/\//i.test(text) ? text : `https://${text}`);
}

function normaliseAuthor(text: string): string | null {
  const lowerCaseText = text.toLowerCase();
  const url = parseTypedUrl(lowerCaseText);
  const reference = url && isRedditHost(url.hostname) ? url.pathname : lowerCaseText;
  const author = PROFILE_PATH_PATTERN.exec(reference)?.[1] ?? reference.replace(/^@/, '');
  return AUTHOR_PATTERN.test(author) || author === DELETED_AUTHOR ? author : null;
}

function normaliseDomain(text: string): string | null {
  // Every rule covers subdomains, so a leading `*.` adds nothing.
  const hostname = parseTypedUrl(text.replace(/^\*?\./, ''))?.hostname ?? '';
  const domain = removeWwwPrefix(hostname.toLowerCase()).replace(/\.$/, '');
  // `URL` expands a number such as 123 to the IPv4 address 0.0.0.123.
  const isExpandedNumber = /^[\d.]+$/.test(domain) && !text.includes(domain);
  return DOMAIN_PATTERN.test(domain) && !isExpandedNumber ? domain : null;
}

function normaliseKeyword(text: string): string | null {
  if (foldText(text).trim() === '') return null;
  // `toLowerCase` turns İ into i with a second, combining dot.
  return collapseWhitespace(text.normalize('NFC').replaceAll('İ', 'i').toLowerCase());
}

const NORMALISER_BY_KIND: Record<MuteKind, (text: string) => string | null> = {
  author: normaliseAuthor,
  domain: normaliseDomain,
  keyword: normaliseKeyword,
};

/** Converts typed `input` to the lower-case value of a mute rule of `kind`. */
export function normaliseMuteValue(
  kind: MuteKind,
  input: string,
): { value: string } | { error: 'empty' | 'invalid' | 'tooLong' } {
  const text = input.trim();
  if (text === '') return { error: 'empty' };
  const value = NORMALISER_BY_KIND[kind](text);
  if (value === null) return { error: 'invalid' };
  const codePointCount = Array.from(value).length;
  return codePointCount > MAX_MUTE_VALUE_LENGTHS[kind] ? { error: 'tooLong' } : { value };
}
