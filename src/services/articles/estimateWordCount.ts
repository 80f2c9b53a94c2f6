/** Thai, kana and Han, which are written without spaces between words. */
const UNSPACED_TEXT_PATTERN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]+/g;
const UNSPACED_WORD_LENGTH = 2;

export function estimateWordCount(text: string): number {
  const spacedText = text.replace(UNSPACED_TEXT_PATTERN, '');
  const spacedWordCount = spacedText.match(/\S+/g)?.length ?? 0;
  return spacedWordCount + Math.round((text.length - spacedText.length) / UNSPACED_WORD_LENGTH);
}
