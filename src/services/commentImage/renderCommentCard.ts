import type * as SkiaModule from '@shopify/react-native-skia';
import type { SkData, SkParagraph } from '@shopify/react-native-skia';
import type { CommentCard, CommentCardEntry, PngImage } from '../../types/commentImage';
import { createParagraphFactory, type ParagraphFactory } from './createParagraphFactory';

interface CardLayout {
  height: number;
  paragraphs: { paragraph: SkParagraph; x: number; y: number }[];
  /** The separator and the parent's rail. */
  lines: { x: number; y: number; width: number; height: number }[];
}

const SCALE = 2;
const CARD_WIDTH = 400;
const PADDING = 24;
const CONTENT_WIDTH = CARD_WIDTH - 2 * PADDING;
const PARENT_INDENT = 14;
const SECTION_GAP = 16;
const LINE_GAP = 4;

const METADATA_STYLE = { fontSize: 13, lineHeight: 18 };
const BODY_STYLE = { fontSize: 15, lineHeight: 21 };
const COMMENT_STYLE = { fontSize: 17, lineHeight: 25 };

function layOutCard(card: CommentCard, createParagraph: ParagraphFactory): CardLayout {
  const { colors } = card;
  const layout: CardLayout = { height: PADDING, paragraphs: [], lines: [] };

  function addText(
    runs: Parameters<ParagraphFactory>[0],
    style: Parameters<ParagraphFactory>[1],
    indent = 0,
  ): void {
    const paragraph = createParagraph(runs, style);
    paragraph.layout(CONTENT_WIDTH - indent);
    layout.paragraphs.push({ paragraph, x: PADDING + indent, y: layout.height });
    layout.height += Math.ceil(paragraph.getHeight());
  }

  function addEntry(
    entry: CommentCardEntry,
    color: string,
    style: typeof BODY_STYLE,
    indent = 0,
  ): void {
    const author = { text: entry.author, color, isBold: true };
    const metadata = { text: ` · ${entry.metadata}`, color: colors.secondaryText };
    addText([author, metadata], METADATA_STYLE, indent);
    layout.height += LINE_GAP;
    addText([{ text: entry.text, color }], style, indent);
  }

  addText([{ text: card.community, color: colors.accent, isBold: true }], METADATA_STYLE);
  layout.height += LINE_GAP;
  addText([{ text: card.postTitle, color: colors.text, isBold: true }], BODY_STYLE);
  layout.lines.push({
    x: PADDING,
    y: layout.height + SECTION_GAP,
    width: CONTENT_WIDTH,
    height: 1,
  });
  layout.height += 2 * SECTION_GAP;

  if (card.parent) {
    const y = layout.height;
    addEntry(card.parent, colors.secondaryText, BODY_STYLE, PARENT_INDENT);
    layout.lines.push({ x: PADDING, y, width: 3, height: layout.height - y });
    layout.height += SECTION_GAP;
  }
  addEntry(card.comment, colors.text, COMMENT_STYLE);
  layout.height += PADDING;
  return layout;
}

/** `skiaModule` is a parameter so that the caller can load Skia on first use. */
export function renderCommentCard(
  skiaModule: typeof SkiaModule,
  fonts: SkData[],
  card: CommentCard,
): PngImage {
  const { Skia } = skiaModule;
  const layout = layOutCard(card, createParagraphFactory(skiaModule, fonts));
  const width = CARD_WIDTH * SCALE;
  const height = layout.height * SCALE;

  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not allocate a surface of ${width} x ${height} pixels`);
  const canvas = surface.getCanvas();
  const linePaint = Skia.Paint();
  linePaint.setColor(Skia.Color(card.colors.separator));

  canvas.clear(Skia.Color(card.colors.background));
  canvas.scale(SCALE, SCALE);
  for (const line of layout.lines) canvas.drawRect(line, linePaint);
  for (const { paragraph, x, y } of layout.paragraphs) paragraph.paint(canvas, x, y);

  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return { base64, width, height };
}
