import type { RichTextBlock, TextSpan } from '../../types/richText';
import { getSpanLists, mapSpanLists } from './spanLists';

/** Keeps the length of `text`, so that offsets stay valid. Only U+0130 grows in lower case. */
function foldCase(text: string): string {
  return text.replaceAll('İ', 'i').replaceAll('’', "'").toLowerCase();
}

/** A match inside a spoiler would disclose its text. */
function getSearchableText({ text, spoilerId }: TextSpan): string {
  return spoilerId === undefined ? text : '\0'.repeat(text.length);
}

/** Returns the start offsets of the matches in the joined text, so a match can cross spans. */
function findMatchOffsets(spans: TextSpan[], foldedSearchText: string): number[] {
  const text = foldCase(spans.map(getSearchableText).join(''));
  const offsets: number[] = [];
  let offset = foldedSearchText ? text.indexOf(foldedSearchText) : -1;
  while (offset !== -1) {
    offsets.push(offset);
    offset = text.indexOf(foldedSearchText, offset + foldedSearchText.length);
  }
  return offsets;
}

/** Returns the parts of `spans` between two offsets of their joined text. */
function sliceSpans(spans: TextSpan[], startOffset: number, endOffset: number): TextSpan[] {
  let spanOffset = 0;
  return spans.flatMap((span) => {
    const text = span.text.substring(startOffset - spanOffset, endOffset - spanOffset);
    spanOffset += span.text.length;
    return text ? { ...span, text } : [];
  });
}

export function countMatches(blocks: RichTextBlock[], searchText: string): number {
  const foldedSearchText = foldCase(searchText);
  return getSpanLists(blocks).flatMap((spans) => findMatchOffsets(spans, foldedSearchText)).length;
}

/** Marks every match of `searchText`, and the one at `activeIndex` as active. */
export function highlightMatches(
  blocks: RichTextBlock[],
  searchText: string,
  activeIndex: number | null,
): RichTextBlock[] {
  let matchIndex = 0;
  return mapSpanLists(blocks, (spans) => {
    const markedSpans: TextSpan[] = [];
    let endOffset = 0;
    for (const startOffset of findMatchOffsets(spans, foldCase(searchText))) {
      const highlight = matchIndex++ === activeIndex ? 'activeMatch' : 'match';
      markedSpans.push(...sliceSpans(spans, endOffset, startOffset));
      endOffset = startOffset + searchText.length;
      for (const span of sliceSpans(spans, startOffset, endOffset)) {
        markedSpans.push({ ...span, highlight });
      }
    }
    return [...markedSpans, ...sliceSpans(spans, endOffset, Infinity)];
  });
}
