const INVISIBLE_SEPARATOR = '\u2063';

/** Characters that Unicode normalisation and upper-casing do not fold as matching requires. */
const REPLACEMENTS = Object.entries({
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '´': "'",
  '“': '"',
  '”': '"',
  '\u2010': '-', // Hyphen
  '\u2011': '-', // Non-breaking hyphen
  ẞ: 'SS',
  // NFKD expands this symbol to letters, which would otherwise extend the preceding word.
  '™': `${INVISIBLE_SEPARATOR}TM`,
  '\u00AD': '', // Soft hyphen
  '\u200B': '', // Zero-width space
  '\u2060': '', // Word joiner
  '\uFE0E': '', // Text variation selector
  '\uFE0F': '', // Emoji variation selector
});

const COMBINING_ACUTE = '\u0301';
const COMBINING_DOT = '\u0307';
/** Marks that depend on letter case: the dot of Turkish İ, and the accent that Greek capitals omit. */
const CASE_DEPENDENT_MARK_PATTERN = /(I)\u0307|([Α-Ω]\u0308?)\u0301/g;

function removeCaseDependentMarks(text: string): string {
  // `includes` is far cheaper than a regular expression scan on Hermes.
  const hasMark = text.includes(COMBINING_ACUTE) || text.includes(COMBINING_DOT);
  return hasMark ? text.replace(CASE_DEPENDENT_MARK_PATTERN, '$1$2') : text;
}

/**
 * Returns one form for all spellings of `text` that differ only in letter case, Unicode
 * representation or typography. The form is upper case, which unifies σ with ς and ß with ss.
 */
export function foldText(text: string): string {
  let replacedText = text;
  for (const [character, replacement] of REPLACEMENTS) {
    replacedText = replacedText.replaceAll(character, replacement);
  }
  return removeCaseDependentMarks(replacedText.normalize('NFKD').toUpperCase()).normalize('NFC');
}
