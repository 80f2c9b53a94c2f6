import { ImportError } from './ImportError';

/** A line break, or its escape sequence as literal text. */
const LINE_BREAK_PATTERN = /[\n\v\f\u0085\u2028\u2029]+|\\[nr]/;
const SEPARATOR_PATTERN = /[\s,;|，、；،•·]+|\\t/;
/** Direction marks and zero-width characters that copied text carries, and Markdown's `\_`. */
const IGNORED_CHARACTER_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]|\\(?=_)/g;
const MARKDOWN_LINK_PATTERN = /\[[^[\]]*\]\(([^()\s]+)\)/g;

const JSON_PROPERTY_PATTERN = /[{,]\s*"\w+"\s*:/;

/** A line that is only `# Heading` or `Heading:`. */
const HEADING_PATTERN = /^(?:#{1,6}\s[^/]*|[^:/,;]+:[*_]{0,2})$/;
/** `Label:` before the items of a line. */
const LABEL_PATTERN = /^[\w *]{1,60}:[*_]{0,2}\s/;
const INCLUDED_LABEL_PATTERN =
  /\b(?:subreddits?|subs|subscriptions|subscribed|communities|following|favou?rites)\b/i;
const EXCLUDED_LABEL_PATTERN =
  /\b(?:block(?:ed|s| ?list)|blacklist|filter(?:ed|s)|mute[ds]|hidden|ignored|users)\b/i;
/** A link, then a dash, colon or bracket and text with no further link: `r/aww - cute animals`. */
const DESCRIBED_LINK_PATTERN = /^([^/]*\/\S*)(?::\s|\s[-–—]\s|\s\()[^/]*$/;

/** A number that starts a line and precedes an item: `1.`, `2)`, `(3)`, `4:`, `#5` or `6 -`. */
const LINE_NUMBER_PATTERN = /^(?:[([]?\d{1,4}(?:[.):\]]|\s[-–—]\s)|#\d{1,4}\s)(?=.*\w)/;
const BARE_LINE_NUMBER_PATTERN = /^(\d{1,4})[\s,;]+(?=\S)/;
const INLINE_NUMBER_PATTERN = /\s\(?\d{1,4}[.)](?=\s)/g;
const CHECKBOX_PATTERN = /^\[x\]$/i;
/** Bounded repetition keeps the search for trailing punctuation linear. */
const SURROUNDING_PUNCTUATION_PATTERN =
  /^["'`“”„‘’«»「([{<*>#◦▪●‣–—-]{1,8}|["'`“”‘’«»」)\]}>*.:。]{1,8}$/g;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}_]/u;

function removeNumbering(line: string): string {
  return LINE_NUMBER_PATTERN.test(line)
    ? line.replace(LINE_NUMBER_PATTERN, '').replace(INLINE_NUMBER_PATTERN, '')
    : line;
}

/** A bare number can be a name (r/196), so only a sequence that counts from 1 is numbering. */
function removeBareLineNumbers(lines: string[]): string[] {
  let expectedNumber = 1;
  return lines.map((line) => {
    const match = BARE_LINE_NUMBER_PATTERN.exec(line);
    if (!match || Number(match[1]) !== expectedNumber) return line;
    expectedNumber += 1;
    return line.slice(match[0].length);
  });
}

function splitLines(text: string): string[] {
  return text
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(MARKDOWN_LINK_PATTERN, ' $1')
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trim());
}

function* extractLineReferences(line: string): Generator<string> {
  const label = LABEL_PATTERN.exec(line)?.[0] ?? '';
  if (EXCLUDED_LABEL_PATTERN.test(label)) return;
  const unlabelledLine = INCLUDED_LABEL_PATTERN.test(label) ? line.slice(label.length) : line;
  const itemText = removeNumbering(unlabelledLine).replace(DESCRIBED_LINK_PATTERN, '$1');
  for (const token of new Set(itemText.split(SEPARATOR_PATTERN))) {
    const isBullet = !WORD_CHARACTER_PATTERN.test(token) || CHECKBOX_PATTERN.test(token);
    if (!isBullet) yield token.replace(SURROUNDING_PUNCTUATION_PATTERN, '');
  }
}

/** Yields the items of a typed list, without headings, bullets, numbering, quotes or block lists. */
export function* extractListReferences(text: string): Generator<string> {
  // As a list, a JSON fragment would yield its keys and block lists as names.
  if (JSON_PROPERTY_PATTERN.test(text)) {
    throw new ImportError('damaged', 'text contains JSON properties but is not a JSON document');
  }
  let isExcludedSection = false;
  for (const line of removeBareLineNumbers(splitLines(text))) {
    if (HEADING_PATTERN.test(line)) isExcludedSection = EXCLUDED_LABEL_PATTERN.test(line);
    else if (!isExcludedSection) yield* extractLineReferences(line);
  }
}
