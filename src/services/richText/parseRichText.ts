import { isTag, isText, type Element, type ParentNode } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';
import { FORUM_ORIGIN } from '../../constants/forum';
import { MAX_RICH_TEXT_DEPTH } from '../../constants/limits';
import type { InlineMedia, MediaItem } from '../../types/post';
import type {
  RichTextBlock,
  TableCell,
  TableRow,
  TextFormat,
  TextSpan,
} from '../../types/richText';
import { parseWebUrl } from '../../utils/url';
import { isForumMediaUrl } from '../forum/isForumMediaUrl';
import { BlockBuilder } from './BlockBuilder';
import { findInlineMedia } from './findInlineMedia';

interface Scope {
  format: TextFormat;
  depth: number;
  /** False inside headings and table cells, which hold only text. */
  allowsMedia: boolean;
  inlineMedia: InlineMedia | undefined;
  createSpoilerId: () => number;
}

const FORMATS_BY_TAG = new Map<string, TextFormat>([
  ['strong', { isBold: true }],
  ['em', { isItalic: true }],
  ['del', { isStrikethrough: true }],
  ['code', { isCode: true }],
  ['sup', { isSuperscript: true }],
]);
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const SPOILER_CLASS = 'md-spoiler-text';
const SPOILER_HREFS = ['/s', '#s', '/spoiler', '#spoiler'];

function addFormat(scope: Scope, format: TextFormat | undefined): Scope {
  return format ? { ...scope, format: { ...scope.format, ...format } } : scope;
}

function addSpoilerFormat(scope: Scope): Scope {
  return addFormat(scope, { spoilerId: scope.format.spoilerId ?? scope.createSpoilerId() });
}

/** `DomUtils.textContent` is recursive and overflows the stack on deep nesting. */
function getText(element: Element): string {
  return DomUtils.textContent(DomUtils.filter(isText, element));
}

function parseBlocks(parent: ParentNode, scope: Scope): RichTextBlock[] {
  const builder = new BlockBuilder();
  addChildren(builder, parent, scope);
  return builder.buildBlocks();
}

function parseSpans(element: Element, scope: Scope): TextSpan[] {
  return parseBlocks(element, { ...scope, allowsMedia: false }).flatMap((block) =>
    'spans' in block ? block.spans : [],
  );
}

function parseTableCell(cell: Element, scope: Scope): TableCell {
  const { align } = cell.attribs;
  return {
    align: align === 'center' || align === 'right' ? align : 'left',
    spans: parseSpans(cell, scope),
  };
}

function parseTableRows(table: Element, scope: Scope): TableRow[] {
  return table.children
    .filter(isTag)
    .flatMap((child) => (child.name === 'tr' ? child : child.children.filter(isTag)))
    .map((row) => {
      const cells = row.children.filter(isTag);
      return {
        isHeader: cells[0]?.name === 'th',
        cells: cells.map((cell) => parseTableCell(cell, scope)),
      };
    });
}

function parseList(list: Element, scope: Scope): RichTextBlock {
  return {
    type: 'list',
    isOrdered: list.name === 'ol',
    startNumber: Number(list.attribs.start) || 1,
    items: list.children.filter(isTag).map((item) => parseBlocks(item, scope)),
  };
}

function addMedia(builder: BlockBuilder, item: MediaItem, scope: Scope): void {
  const { spoilerId } = scope.format;
  builder.addBlock({ type: 'media', item, ...(spoilerId !== undefined && { spoilerId }) });
}

function addImage(builder: BlockBuilder, { attribs }: Element, scope: Scope): void {
  const url = parseWebUrl(attribs.src ?? '', FORUM_ORIGIN)?.href;
  if (!url || !attribs.src) return;
  if (scope.allowsMedia && isForumMediaUrl(url)) {
    const size = { width: Number(attribs.width) || 0, height: Number(attribs.height) || 0 };
    addMedia(builder, { type: 'image', url, ...size, previews: [] }, scope);
  } else {
    builder.addText(attribs.alt || url, { href: url, ...scope.format });
  }
}

/** In a spoiler link, the title is the concealed text. Without a title, the label is. */
function addSpoilerLink(builder: BlockBuilder, link: Element, scope: Scope): void {
  const spoilerScope = addSpoilerFormat(scope);
  if (!link.attribs.title) return addChildren(builder, link, spoilerScope);
  addChildren(builder, link, scope);
  builder.addText(' ', scope.format);
  builder.addText(link.attribs.title, spoilerScope.format);
}

function addLink(builder: BlockBuilder, link: Element, scope: Scope): void {
  const { href = '' } = link.attribs;
  if (SPOILER_HREFS.includes(href)) return addSpoilerLink(builder, link, scope);

  const url = href && !href.startsWith('#') ? parseWebUrl(href, FORUM_ORIGIN) : null;
  if (!url) return addChildren(builder, link, scope);

  const item = scope.allowsMedia && scope.inlineMedia && findInlineMedia(url, scope.inlineMedia);
  if (!item) return addChildren(builder, link, addFormat(scope, { href: url.href }));

  const caption = parseSpans(link, scope)
    .filter((span) => span.spoilerId === scope.format.spoilerId)
    .map((span) => span.text)
    .join('');
  addMedia(builder, caption && caption !== href ? { ...item, caption } : item, scope);
}

function addElement(builder: BlockBuilder, element: Element, scope: Scope): void {
  const level = HEADING_TAGS.indexOf(element.name) + 1;
  if (level > 0) {
    return builder.addBlock({ type: 'heading', level, spans: parseSpans(element, scope) });
  }
  switch (element.name) {
    case 'p':
    case 'div':
      builder.endParagraph();
      addChildren(builder, element, scope);
      return builder.endParagraph();
    case 'a':
      return addLink(builder, element, scope);
    case 'img':
      return addImage(builder, element, scope);
    case 'br':
      return builder.addLineBreak();
    case 'hr':
      return builder.addBlock({ type: 'rule' });
    case 'blockquote':
      return builder.addBlock({ type: 'quote', blocks: parseBlocks(element, scope) });
    case 'ul':
    case 'ol':
      return builder.addBlock(parseList(element, scope));
    case 'table':
      return builder.addBlock({ type: 'table', rows: parseTableRows(element, scope) });
    case 'pre':
      return builder.addBlock({
        type: 'code',
        spans: [{ ...scope.format, text: getText(element).trimEnd() }],
      });
    default:
      return addChildren(builder, element, addFormat(scope, FORMATS_BY_TAG.get(element.name)));
  }
}

function addChildren(builder: BlockBuilder, parent: ParentNode, parentScope: Scope): void {
  const scope = { ...parentScope, depth: parentScope.depth + 1 };
  for (const node of parent.children) {
    if (isText(node)) builder.addText(node.data, scope.format);
    if (!isTag(node)) continue;

    const nodeScope = node.attribs.class?.includes(SPOILER_CLASS) ? addSpoilerFormat(scope) : scope;
    if (scope.depth > MAX_RICH_TEXT_DEPTH) builder.addText(getText(node), nodeScope.format);
    else addElement(builder, node, nodeScope);
  }
}

/** Converts the HTML that Reddit renders from Markdown into serialisable blocks. */
export function parseRichText(html: string, inlineMedia?: InlineMedia): RichTextBlock[] {
  let spoilerCount = 0;
  return parseBlocks(parseDocument(html), {
    format: {},
    depth: 0,
    allowsMedia: true,
    inlineMedia,
    createSpoilerId: () => spoilerCount++,
  });
}
