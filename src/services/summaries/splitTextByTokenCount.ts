import { splitGraphemes } from 'unicode-segmenter/grapheme';

const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?] |[。！？\n])/;
const WORD_BOUNDARY_PATTERN = /(?<= )/;
const MAX_SEGMENT_TOKEN_COUNT = 100;

const LAST_LATIN_CODE_UNIT = 0x024f;
/** Greek, Cyrillic, Hebrew and Arabic precede this code unit. */
const LAST_ALPHABETIC_CODE_UNIT = 0x07ff;

/** A token is at least three Latin characters, two of another alphabet, or one CJK character. */
function estimateTokenCount(text: string): number {
  let tokenCount = 0;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    if (codeUnit <= LAST_LATIN_CODE_UNIT) tokenCount += 1 / 3;
    else if (codeUnit <= LAST_ALPHABETIC_CODE_UNIT) tokenCount += 1 / 2;
    else tokenCount += 1;
  }
  return tokenCount;
}

function isOversized(segment: string): boolean {
  return estimateTokenCount(segment) > MAX_SEGMENT_TOKEN_COUNT;
}

function splitIntoSegments(text: string): string[] {
  return text
    .split(SENTENCE_BOUNDARY_PATTERN)
    .flatMap((sentence) =>
      isOversized(sentence) ? sentence.split(WORD_BOUNDARY_PATTERN) : sentence,
    )
    .flatMap((word) => (isOversized(word) ? [...splitGraphemes(word)] : word));
}

/**
 * Splits `text` into chunks of at most `maxTokenCount` estimated tokens, at a sentence boundary
 * where possible and never inside a grapheme. The chunks concatenate to `text`. Their sizes are
 * balanced: when there are several, each has more than `maxTokenCount / 2 - 150` tokens.
 */
export function splitTextByTokenCount(text: string, maxTokenCount: number): string[] {
  const totalTokenCount = estimateTokenCount(text);
  if (totalTokenCount <= maxTokenCount) return [text];

  // A segment belongs to the chunk in which it starts, so each chunk reserves space for one.
  const chunkCount = Math.ceil(totalTokenCount / (maxTokenCount - MAX_SEGMENT_TOKEN_COUNT));
  const chunks = new Array<string>(chunkCount).fill('');
  let tokenOffset = 0;
  for (const segment of splitIntoSegments(text)) {
    const chunkIndex = Math.floor((tokenOffset / totalTokenCount) * chunkCount);
    chunks[chunkIndex] += segment;
    tokenOffset += estimateTokenCount(segment);
  }
  return chunks.filter((chunk) => chunk !== '');
}
