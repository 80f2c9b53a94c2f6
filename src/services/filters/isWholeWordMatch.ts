/** Scripts in which a word can start or end beside any letter. */
const UNSPACED_SCRIPT_RANGES = [
  '\u0E00-\u109F', // Thai, Lao, Tibetan and Myanmar
  '\u1780-\u17FF', // Khmer
  '\u1950-\u1AAF', // Tai scripts
  '\u1B05-\u1B7F\uA984-\uA9DF', // Balinese and Javanese
  '\u2E80-\uA4CF\uF900-\uFAFF\u{20000}-\u{3FFFF}', // Han, kana, Bopomofo and Yi
  '\u1100-\u11FF\uAC00-\uD7FF', // Hangul, which has a rule of its own below
];
const WORD_CHARACTER = `(?![${UNSPACED_SCRIPT_RANGES.join('')}])[\\p{L}\\p{N}\\p{Mn}\\p{Mc}]`;
const LEADING_WORD_CHARACTER_PATTERN = new RegExp(`^${WORD_CHARACTER}`, 'u');
const TRAILING_WORD_CHARACTER_PATTERN = new RegExp(`${WORD_CHARACTER}$`, 'u');
const LEADING_MARK_PATTERN = /^\p{M}/u;

/** A flag is a pair of regional indicators, each of two UTF-16 code units. */
const TRAILING_REGIONAL_INDICATORS_PATTERN = /[\u{1F1E6}-\u{1F1FF}]+$/u;
const LEADING_REGIONAL_INDICATOR_PATTERN = /^[\u{1F1E6}-\u{1F1FF}]/u;
const FLAG_LENGTH = 4;

const HANGUL_PAIR_PATTERN = /^[가-힣]{2}$/;
/** Particles, plural and honorific suffixes and copula forms, which follow a noun with no space. */
const KOREAN_PARTICLES = [
  '은|는|이|가|을|를|의|에|에서|에게|에게서|께|께서|한테|한테서|와|과|랑|하고',
  '로|으로|로서|으로서|로써|으로써|도|만|뿐|부터|까지|마다|보다|처럼|같이|만큼|대로|밖에|조차|마저',
  '나|든|든지|야|요|란|라|라고|라면|들|님|씨|다|인|인데|입니다|예요|였다|이었다',
].join('|');
const KOREAN_PARTICLE_SUFFIX_PATTERN = new RegExp(`^(?:${KOREAN_PARTICLES}){1,3}(?![가-힣])`);

const NEGATIVE_CONTRACTION_PATTERN = /^n't(?![a-z])/;

/** UTF-16 code units read on each side of a match. It bounds the cost of every pattern. */
const CONTEXT_LENGTH = 64;
const MAX_CODE_POINT_LENGTH = 2;

function getTextBefore(text: string, index: number, length: number): string {
  return text.slice(Math.max(0, index - length), index);
}

function isInsideWord(text: string, index: number): boolean {
  return (
    LEADING_WORD_CHARACTER_PATTERN.test(text.slice(index, index + MAX_CODE_POINT_LENGTH)) &&
    TRAILING_WORD_CHARACTER_PATTERN.test(getTextBefore(text, index, MAX_CODE_POINT_LENGTH))
  );
}

/** True between a character and its combining mark, and between the two halves of a flag. */
function isInsideGrapheme(text: string, index: number): boolean {
  const nextText = text.slice(index, index + MAX_CODE_POINT_LENGTH);
  if (LEADING_MARK_PATTERN.test(nextText)) return true;
  if (!LEADING_REGIONAL_INDICATOR_PATTERN.test(nextText)) return false;
  const previousText = getTextBefore(text, index, CONTEXT_LENGTH);
  const indicators = TRAILING_REGIONAL_INDICATORS_PATTERN.exec(previousText)?.[0] ?? '';
  return indicators.length % FLAG_LENGTH !== 0;
}

function isInsideKoreanWord(text: string, index: number): boolean {
  return HANGUL_PAIR_PATTERN.test(text.charAt(index - 1) + text.charAt(index));
}

function isWordStart(text: string, index: number): boolean {
  return (
    !isInsideWord(text, index) && !isInsideGrapheme(text, index) && !isInsideKoreanWord(text, index)
  );
}

function isWordEnd(text: string, index: number): boolean {
  if (isInsideWord(text, index) || isInsideGrapheme(text, index)) return false;
  const suffix = text.slice(index, index + CONTEXT_LENGTH);
  if (isInsideKoreanWord(text, index)) return KOREAN_PARTICLE_SUFFIX_PATTERN.test(suffix);
  // An apostrophe ends the word in "pear's", but "won't" is not a form of "won".
  return !NEGATIVE_CONTRACTION_PATTERN.test(text.charAt(index - 1) + suffix);
}

/** True when the range of `foldedText` between the indices starts and ends at word boundaries. */
export function isWholeWordMatch(
  foldedText: string,
  startIndex: number,
  endIndex: number,
): boolean {
  return isWordStart(foldedText, startIndex) && isWordEnd(foldedText, endIndex);
}
