import type { RichTextBlock, TextSpan } from '../../types/richText';

interface PlainTextOptions {
  /** All spoilers, none, or those with the given IDs. */
  revealSpoilers: boolean | number[];
  /** Replaces each concealed spoiler. */
  spoilerPlaceholder?: string;
}

const DEFAULT_SPOILER_PLACEHOLDER = '■■■■■';

function joinSpans(spans: TextSpan[], options: PlainTextOptions): string {
  const { revealSpoilers, spoilerPlaceholder = DEFAULT_SPOILER_PLACEHOLDER } = options;
  const isRevealed = (spoilerId: number): boolean =>
    Array.isArray(revealSpoilers) ? revealSpoilers.includes(spoilerId) : revealSpoilers;
  return spans
    .map((span, index) => {
      if (span.spoilerId === undefined || isRevealed(span.spoilerId)) return span.text;
      return span.spoilerId === spans[index - 1]?.spoilerId ? '' : spoilerPlaceholder;
    })
    .join('');
}

export function getListMarker(
  list: Extract<RichTextBlock, { type: 'list' }>,
  itemIndex: number,
): string {
  return list.isOrdered ? `${list.startNumber + itemIndex}.` : '•';
}

function convertBlock(block: RichTextBlock, options: PlainTextOptions): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
    case 'code':
      return joinSpans(block.spans, options);
    case 'quote':
      return `“${convertToPlainText(block.blocks, options)}”`;
    case 'list':
      return block.items
        .map((item, index) => {
          const itemText = convertToPlainText(item, options).replace(/\n+/g, '\n   ');
          return `${getListMarker(block, index)} ${itemText}`;
        })
        .join('\n');
    case 'table':
      return block.rows
        .map((row) => row.cells.map((cell) => joinSpans(cell.spans, options)).join(' · '))
        .join('\n');
    case 'media':
      return joinSpans([{ text: block.item.caption ?? '', spoilerId: block.spoilerId }], options);
    case 'rule':
      return '';
  }
}

/** Returns the readable text of `blocks`, separated by blank lines. */
export function convertToPlainText(blocks: RichTextBlock[], options: PlainTextOptions): string {
  return blocks
    .map((block) => convertBlock(block, options))
    .filter(Boolean)
    .join('\n\n');
}
