import type { RichTextBlock, TextFormat, TextSpan } from '../../types/richText';

/** Excludes U+200B, which Reddit's editor writes into spacer paragraphs. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200B]/;

/** Collects blocks in order, and wraps the text between them in paragraphs. */
export class BlockBuilder {
  private readonly blocks: RichTextBlock[] = [];
  private spans: TextSpan[] = [];

  addText(text: string, format: TextFormat): void {
    const isLineStart = this.spans.at(-1)?.text.endsWith('\n') ?? true;
    const spanText = (isLineStart ? text.trimStart() : text).replaceAll('\n', ' ');
    if (spanText) this.spans.push({ ...format, text: spanText });
  }

  addLineBreak(): void {
    this.spans.push({ text: '\n' });
  }

  addBlock(block: RichTextBlock): void {
    this.endParagraph();
    this.blocks.push(block);
  }

  endParagraph(): void {
    const lastSpan = this.spans.findLast((span) => VISIBLE_CHARACTER_PATTERN.test(span.text));
    if (lastSpan) {
      lastSpan.text = lastSpan.text.trimEnd();
      const spans = this.spans.slice(0, this.spans.lastIndexOf(lastSpan) + 1);
      this.blocks.push({ type: 'paragraph', spans });
    }
    this.spans = [];
  }

  buildBlocks(): RichTextBlock[] {
    this.endParagraph();
    return this.blocks;
  }
}
