import type { RichTextBlock, TextSpan } from '../../types/richText';

/** Lists `blocks` in reading order, with each quote and list replaced by its content. */
export function listLeafBlocks(blocks: RichTextBlock[]): RichTextBlock[] {
  return blocks.flatMap((block) => {
    if (block.type === 'quote') return listLeafBlocks(block.blocks);
    return block.type === 'list' ? block.items.flatMap(listLeafBlocks) : block;
  });
}

/** Lists the spans of each paragraph, heading, code block and table cell in reading order. */
export function getSpanLists(blocks: RichTextBlock[]): TextSpan[][] {
  return listLeafBlocks(blocks).flatMap((block) => {
    if (block.type === 'table')
      return block.rows.flatMap((row) => row.cells.map((cell) => cell.spans));
    return 'spans' in block ? [block.spans] : [];
  });
}

/** Returns `blocks` with each list of spans replaced, in the order of `getSpanLists`. */
export function mapSpanLists(
  blocks: RichTextBlock[],
  mapSpans: (spans: TextSpan[]) => TextSpan[],
): RichTextBlock[] {
  return blocks.map((block) => {
    switch (block.type) {
      case 'quote':
        return { ...block, blocks: mapSpanLists(block.blocks, mapSpans) };
      case 'list':
        return { ...block, items: block.items.map((item) => mapSpanLists(item, mapSpans)) };
      case 'table':
        return {
          ...block,
          rows: block.rows.map((row) => ({
            ...row,
            cells: row.cells.map((cell) => ({ ...cell, spans: mapSpans(cell.spans) })),
          })),
        };
      default:
        return 'spans' in block ? { ...block, spans: mapSpans(block.spans) } : block;
    }
  });
}
