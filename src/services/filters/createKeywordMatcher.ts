import { collapseWhitespace } from '../../utils/text';
import { foldText } from './foldText';
import { isWholeWordMatch } from './isWholeWordMatch';

/**
 * Splits folded text into terms: runs of digits and basic Latin, Greek, Cyrillic, Hebrew, Arabic
 * and Devanagari letters. All of these are word characters, so each term of a keyword is also a
 * term of any text that contains the keyword. A `\p{L}` class would be much slower on Hermes.
 */
const TERM_SEPARATOR_PATTERN = /[^a-z0-9α-ωа-џ\u05D0-\u05EA\u0621-\u064A\u0904-\u0939]+/;

interface KeywordIndex {
  /** Each keyword is listed under its longest term. */
  keywordsByTerm: Map<string, string[]>;
  /** Keywords with no term, such as emoji and Japanese words. They are candidates for every text. */
  unindexedKeywords: string[];
}

function getLongestTerm(keyword: string): string {
  return keyword
    .split(TERM_SEPARATOR_PATTERN)
    .reduce((longestTerm, term) => (term.length > longestTerm.length ? term : longestTerm));
}

function createKeywordIndex(keywords: readonly string[]): KeywordIndex {
  const keywordsByTerm = new Map<string, string[]>();
  const unindexedKeywords: string[] = [];
  for (const rawKeyword of keywords) {
    const keyword = collapseWhitespace(foldText(rawKeyword)).trim();
    const term = getLongestTerm(keyword);
    if (term !== '')
      keywordsByTerm.set(term, keywordsByTerm.get(term)?.concat(keyword) ?? [keyword]);
    else if (keyword !== '') unindexedKeywords.push(keyword);
  }
  return { keywordsByTerm, unindexedKeywords };
}

function findCandidateKeywords(
  { keywordsByTerm, unindexedKeywords }: KeywordIndex,
  foldedText: string,
): string[] {
  const terms = foldedText.split(TERM_SEPARATOR_PATTERN).filter((term) => keywordsByTerm.has(term));
  if (terms.length === 0) return unindexedKeywords;
  const indexedKeywords = [...new Set(terms)].flatMap((term) => keywordsByTerm.get(term) ?? []);
  return [...indexedKeywords, ...unindexedKeywords];
}

function containsWholeWord(foldedText: string, keyword: string): boolean {
  let index = foldedText.indexOf(keyword);
  while (index !== -1) {
    if (isWholeWordMatch(foldedText, index, index + keyword.length)) return true;
    index = foldedText.indexOf(keyword, index + 1);
  }
  return false;
}

/**
 * Returns a predicate that is true when a text contains one of `keywords` as whole words. One pass
 * over the text selects the keywords that can occur in it, and only those are searched for.
 * When the text is markup, they are searched for in the result of `getRenderedText`.
 */
export function createKeywordMatcher(
  keywords: readonly string[],
): (text: string, getRenderedText?: () => string) => boolean {
  const keywordIndex = createKeywordIndex(keywords);
  return (text, getRenderedText) => {
    if (keywords.length === 0 || text === '') return false;
    const foldedText = foldText(text);
    const candidates = findCandidateKeywords(keywordIndex, foldedText);
    if (candidates.length === 0) return false;

    const visibleText = getRenderedText ? foldText(getRenderedText()) : foldedText;
    const hasPhrase = candidates.some((keyword) => keyword.includes(' '));
    const searchedText = hasPhrase ? collapseWhitespace(visibleText) : visibleText;
    return candidates.some((keyword) => containsWholeWord(searchedText, keyword));
  };
}
