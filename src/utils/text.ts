import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;

/** Replaces each run of whitespace in `text` with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE_PATTERN, ' ');
}

/** Limits `text` to `maxLength` grapheme clusters, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;

  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxLength) {
      return graphemes.slice(0, -1).join('').trimEnd() + ELLIPSIS;
    }
    graphemes.push(grapheme);
  }
  return text;
}

/** Orders by UTF-16 code unit, which gives the same result in every locale. */
export function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
