const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const INVISIBLE_SEPARATOR = '\u2063';

/** Characters that `toLowerCase` and NFKC do not fold as matching requires. */
const REPLACEMENT_BY_CHARACTER: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '´': "'",
  '“': '"',
  '”': '"',
  '\u2010': '-', // Hyphen
  '\u2011': '-', // Non-breaking hyphen
  // NFKC expands this symbol to letters, which would otherwise extend the preceding word.
  '™': `${INVISIBLE_SEPARATOR}tm`,
};

const IGNORED_CHARACTER_RANGES = [
  '\u00AD', // Soft hyphen
  '\u05B0-\u05BD\u05C1\u05C2', // Optional Hebrew vowel points
  '\u0640\u064B-\u0652', // Arabic tatweel and optional vowel marks
  '\u200B\u200E\u200F\u2060', // Zero-width space, direction marks and word joiner
  '\uFE00-\uFE0F', // Variation selectors
];

const REPLACED_CHARACTER_PATTERN = new RegExp(
  // eslint-disable-next-line no-misleading-character-class -- Marks must match on their own.
  `[${Object.keys(REPLACEMENT_BY_CHARACTER).join('')}${IGNORED_CHARACTER_RANGES.join('')}]`,
  'g',
);

const COMBINING_ACUTE = '\u0301';
const COMBINING_DOT = '\u0307';
/** The dot of Turkish İ, and the accent that Greek omits in capitals. */
const CASE_DEPENDENT_MARK_PATTERN = /(i)\u0307|([α-ω]\u0308?)\u0301/g;

function removeCaseDependentMarks(text: string): string {
  // `includes` is far cheaper than a regular expression scan on Hermes.
  const hasMark = text.includes(COMBINING_ACUTE) || text.includes(COMBINING_DOT);
  return hasMark ? text.replace(CASE_DEPENDENT_MARK_PATTERN, '$1$2') : text;
}

/** Returns one form for all spellings of `text` that differ in case, encoding or typography. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  const decomposedText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(REPLACED_CHARACTER_PATTERN, (character) => REPLACEMENT_BY_CHARACTER[character] ?? '');
  // NFKC can produce capitals from styled letters such as 𝐀.
  return removeCaseDependentMarks(decomposedText).normalize('NFKC').toLowerCase();
}
