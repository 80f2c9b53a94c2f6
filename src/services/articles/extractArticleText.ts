import { buildArticleContent } from './buildArticleContent';
import { parsePage } from './parsePage';
import { selectArticleBlocks } from './selectArticleBlocks';

/** Returns the paragraphs of the article in `html`, separated by blank lines. */
export function extractArticleText(html: string): string {
  const page = parsePage(html);
  return buildArticleContent(page, selectArticleBlocks(page)).paragraphs.join('\n\n');
}
