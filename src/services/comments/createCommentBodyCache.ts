import type { Comment } from '../../types/comment';
import type { RichTextBlock } from '../../types/richText';
import { parseRichText } from '../richText/parseRichText';

export type GetCommentBlocks = (comment: Comment) => RichTextBlock[];

/** Parses each body on first use. The key is the HTML, so an edited comment is parsed again. */
export function createCommentBodyCache(): GetCommentBlocks {
  const blocksByHtml = new Map<string, RichTextBlock[]>();
  return ({ bodyHtml, inlineMedia }) => {
    const blocks = blocksByHtml.get(bodyHtml) ?? parseRichText(bodyHtml, inlineMedia);
    blocksByHtml.set(bodyHtml, blocks);
    return blocks;
  };
}
