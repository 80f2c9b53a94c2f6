import type { Post } from '../../types/post';
import { memoiseByObject } from '../../utils/memoiseByObject';
import { convertToPlainText } from './convertToPlainText';
import { parseRichText } from './parseRichText';

/** Enough HTML for three lines on a tablet. */
const EXCERPT_HTML_LENGTH = 1000;

/** Returns the start of the self-text as one line, with spoilers concealed. */
export const getPostExcerpt = memoiseByObject(({ selfTextHtml, inlineMedia }: Post): string => {
  // A cut at a space splits no entity and no surrogate pair.
  const cutIndex = selfTextHtml.indexOf(' ', EXCERPT_HTML_LENGTH);
  const html = cutIndex === -1 ? selfTextHtml : selfTextHtml.slice(0, cutIndex);
  const text = convertToPlainText(parseRichText(html, inlineMedia), { revealSpoilers: false });
  return text.replace(/\s*\n\s*/g, ' ');
});
