import type { Page } from './parsePage';
import { isHeading } from './selectArticleBlocks';

/** Returns the headline of `page`, without the site name where the page makes that possible. */
export function findTitle({ blocks, openGraphTitle, documentTitle }: Page): string | null {
  const headings = blocks.filter(isHeading);
  const metadataTitle = openGraphTitle || documentTitle;
  if (metadataTitle === '') {
    return headings.find(({ container }) => container.tagName === 'h1')?.text ?? null;
  }
  // A heading that is the smaller part of the title is the site name.
  const headline = headings.find(
    ({ text }) => text.length > metadataTitle.length / 2 && metadataTitle.includes(text),
  );
  return headline?.text ?? metadataTitle;
}
