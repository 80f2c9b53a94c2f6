/** A line break, or its escape sequence as literal text. */
const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]+|\\[nr]/;
const SEPARATOR_PATTERN = /[\s,;|，、；،•·]+|\\t/;
/** Direction marks and zero-width characters that copied text carries, and Markdown's `\_`. */
const IGNORED_CHARACTER_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]|\\(?=_)/g;
const MARKDOWN_LINK_PATTERN = /\[[^[\]]*\]\(([^()\s]+)\)/g;

/** `# Heading`, or a `Label:` that starts a line. */
const HEADING_PATTERN = /^#{1,6}\s[^/]*$|^[*_]{0,2}\p{L}[^:/,;]{0,60}:[*_]{0,2}(?=\s|$)/u;
const EXCLUDED_HEADING_PATTERN =
  /\b(?:block(?:ed|s| ?list)|blacklist|filter(?:ed|s)|mute[ds]|hidden|ignored|users)\b/i;
/** A link, then a dash, colon or bracket and text with no further link: `r/aww - cute animals`. */
const DESCRIBED_LINK_PATTERN = /^([^/]*\/\S*)(?::\s|\s[-–—]\s|\s\()[^/]*$/;

/** A number that starts a line and precedes an item: `1.`, `2)`, `(3)`, `4:`, `#5` or `6 -`. */
const LINE_NUMBER_PATTERN = /^(?:[([]?\d{1,4}(?:[.):\]]|\s[-–—]\s)|#\d{1,4}\s)(?=.*\w)/;
const INLINE_NUMBER_PATTERN = /\s\(?\d{1,4}[.)](?=\s)/g;
const CHECKBOX_PATTERN = /^\[x\]$/i;
/** Bounded repetition keeps the search for trailing punctuation linear. */
const SURROUNDING_PUNCTUATION_PATTERN =
  /^["'`“”„‘’«»「([{<*>#◦▪●‣–—-]{1,8}|["'`“”‘’«»」)\]}>*.:。]{1,8}$/g;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

function removeNumbering(line: string): string {
  return LINE_NUMBER_PATTERN.test(line)
    ? line.replace(LINE_NUMBER_PATTERN, '').replace(INLINE_NUMBER_PATTERN, '')
    : line;
}

function* extractLineReferences(line: string): Generator<string> {
  const itemText = removeNumbering(line).replace(DESCRIBED_LINK_PATTERN, '$1');
  for (const token of new Set(itemText.split(SEPARATOR_PATTERN))) {
    const isBullet = !ALPHANUMERIC_PATTERN.test(token) || CHECKBOX_PATTERN.test(token);
    if (!isBullet) yield token.replace(SURROUNDING_PUNCTUATION_PATTERN, '');
  }
}

/** Yields the items of a typed list, without headings, bullets, numbering, quotes or block lists. */
export function* extractListReferences(text: string): Generator<string> {
  let isExcludedSection = false;
  for (const rawLine of text.split(LINE_BREAK_PATTERN)) {
    const line = rawLine
      .replace(IGNORED_CHARACTER_PATTERN, '')
      .replace(MARKDOWN_LINK_PATTERN, ' $1')
      .trim();
    const heading = HEADING_PATTERN.exec(line)?.[0] ?? '';
    if (heading !== '') isExcludedSection = EXCLUDED_HEADING_PATTERN.test(heading);
    if (!isExcludedSection) yield* extractLineReferences(line.slice(heading.length));
  }
}
