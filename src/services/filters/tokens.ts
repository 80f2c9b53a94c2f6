const UNCLASSIFIED = 0;
const WORD = 1;
const MARK = 2;
const WHITESPACE = 3;
const REGIONAL_INDICATOR = 4;
const STANDALONE = 5;

const MAX_BMP_CODE_POINT = 0xffff;

/** Scripts written without spaces between words, and Hangul, which attaches particles to them. */
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー〆\p{sc=Bopomofo}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}\p{sc=Yi}\p{sc=Javanese}\p{sc=Balinese}\p{sc=Tai_Tham}\p{sc=Tai_Le}\p{sc=New_Tai_Lue}]/u;

function classifyCodePoint(codePoint: number): number {
  const character = String.fromCodePoint(codePoint);
  if (/[\p{L}\p{N}]/u.test(character)) {
    return UNSPACED_SCRIPT_PATTERN.test(character) ? STANDALONE : WORD;
  }
  if (/\p{M}/u.test(character)) return MARK;
  if (/\s/.test(character)) return WHITESPACE;
  return /[\u{1F1E6}-\u{1F1FF}]/u.test(character) ? REGIONAL_INDICATOR : STANDALONE;
}

/** Memoised classes of Unicode planes 0 and 1, so that each character meets the patterns once. */
const classByCodePoint = new Uint8Array(0x20000);

function getCharacterClass(codePoint: number): number {
  return (classByCodePoint[codePoint] ||= classifyCodePoint(codePoint));
}

/**
 * Returns the index after the token that starts at `startIndex`. A token is a word, a run of
 * whitespace, a flag, or any other single character with its combining marks.
 */
export function findTokenEnd(text: string, startIndex: number): number {
  let tokenClass = UNCLASSIFIED;
  let index = startIndex;
  for (;;) {
    const codePoint = text.codePointAt(index);
    if (codePoint === undefined) return index;
    const characterClass = classByCodePoint[codePoint] || getCharacterClass(codePoint);
    if (index === startIndex) tokenClass = characterClass;
    else if (characterClass !== MARK) {
      if (characterClass !== tokenClass || tokenClass === STANDALONE) return index;
      if (tokenClass === REGIONAL_INDICATOR) return index + 2;
    }
    index += codePoint > MAX_BMP_CODE_POINT ? 2 : 1;
  }
}

/** Returns the token between the indices, with any run of whitespace as one space. */
export function getToken(text: string, startIndex: number, endIndex: number): string {
  return text.slice(startIndex, endIndex).trim() || ' ';
}
