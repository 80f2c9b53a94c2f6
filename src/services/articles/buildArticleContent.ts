import type { Article } from '../../types/article';
import { findTitle } from './findTitle';
import type { Page, TextBlock } from './parsePage';
import { isHeading } from './selectArticleBlocks';

const CELL_SEPARATOR = ' · ';

type ArticleContent = Pick<Article, 'title' | 'paragraphs' | 'headingIndexes'>;

function areCellsOfOneRow(
  { container: first }: TextBlock,
  { container: second }: TextBlock,
): boolean {
  return first !== second && first.parent === second.parent && first.parent?.tagName === 'tr';
}

/** Converts `articleBlocks`, a selection of the blocks of `page`, to a title and paragraphs. */
export function buildArticleContent(page: Page, articleBlocks: TextBlock[]): ArticleContent {
  const title = findTitle(page);
  const paragraphs: string[] = [];
  const headingIndexes: number[] = [];
  let previousBlock: TextBlock | undefined;
  for (const block of articleBlocks) {
    if (block.text === title) continue;
    if (isHeading(block)) headingIndexes.push(paragraphs.length);
    if (previousBlock && areCellsOfOneRow(previousBlock, block)) {
      paragraphs[paragraphs.length - 1] += CELL_SEPARATOR + block.text;
    } else {
      paragraphs.push(block.text);
    }
    previousBlock = block;
  }
  return { title, paragraphs, headingIndexes };
}
