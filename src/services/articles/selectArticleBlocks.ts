import { HEADING_TAGS, isExcludedKind } from './classifyElement';
import { findArticleContainers } from './findArticleContainers';
import type { Container, Page, TextBlock } from './parsePage';

const MAX_LINK_DENSITY = 0.7;
/** Lower, because promotions of other articles gather before and after the text. */
const MAX_EDGE_LINK_DENSITY = 0.25;
/** Text of this length is prose even without final punctuation, which Thai does not use. */
const MIN_UNPUNCTUATED_PROSE_LENGTH = 150;

/** Elements whose text belongs to the article without being a sentence. */
const FRAGMENT_TAGS = new Set(['blockquote', 'dd', 'dt', 'li', 'pre', 'td', 'th']);
const SENTENCE_END_PATTERN = /[.!?:…。！？：؟।]["'”’»“)」』）]*$/;

export function isHeading({ container }: TextBlock): boolean {
  return HEADING_TAGS.has(container.tagName);
}

function isProse({ text }: TextBlock): boolean {
  return text.length >= MIN_UNPUNCTUATED_PROSE_LENGTH || SENTENCE_END_PATTERN.test(text);
}

/** True for a list item, table cell, quotation, code listing or one line of a paragraph. */
function isFragment({ container }: TextBlock): boolean {
  const hasLineBreaks = container.tagName === 'p' && container.endIndex - container.startIndex > 1;
  return hasLineBreaks || FRAGMENT_TAGS.has(container.tagName);
}

function isCaption(block: TextBlock): boolean {
  if (!block.followsImage || isHeading(block) || isFragment(block)) return false;
  const { tagName, parent } = block.container;
  return tagName === 'figure' || parent?.tagName === 'figure' || !isProse(block);
}

function isNavigationLink({ text, linkDensity, container }: TextBlock): boolean {
  const isLinkedSentence = container.tagName === 'p' && linkDensity < 1 && text.endsWith('.');
  return linkDensity > MAX_LINK_DENSITY && !isLinkedSentence;
}

function isBodyText(block: TextBlock): boolean {
  if (isHeading(block)) return false;
  return isFragment(block) ? block.linkDensity <= MAX_EDGE_LINK_DENSITY : isProse(block);
}

/** Removes the headline, bylines, dates and labels before and after the body text. */
function trimBlocks(blocks: TextBlock[]): TextBlock[] {
  const firstIndex = blocks.findIndex(isBodyText);
  if (firstIndex === -1) return blocks;

  const previousBlock = blocks[firstIndex - 1];
  const startsWithSubheading =
    previousBlock !== undefined &&
    isHeading(previousBlock) &&
    previousBlock.container.tagName !== 'h1';
  return blocks.slice(
    startsWithSubheading ? firstIndex - 1 : firstIndex,
    blocks.findLastIndex(isBodyText) + 1,
  );
}

/** Returns the blocks of `page` that make up its article, in document order. */
export function selectArticleBlocks(page: Page): TextBlock[] {
  const articleContainers = new Set<Container | null>(findArticleContainers(page));
  for (const container of [...page.containers].reverse()) {
    if (!isExcludedKind(container.kind) && articleContainers.has(container.parent)) {
      articleContainers.add(container);
    }
  }
  return trimBlocks(
    page.blocks.filter(
      (block) =>
        articleContainers.has(block.container) && !isNavigationLink(block) && !isCaption(block),
    ),
  );
}
