import type { Comment } from '../../types/comment';
import { truncateText } from '../../utils/text';
import { convertToPlainText } from '../richText/convertToPlainText';
import { parseRichText } from '../richText/parseRichText';
import { getSpanLists } from '../richText/spanLists';

interface CardTextOptions {
  maxLength: number;
  revealSpoilers: boolean;
  hideUsernames: boolean;
  placeholders: { spoiler: string; link: string; username: string; media: string };
}

/** Excludes trailing punctuation, which belongs to the sentence. */
const URL_PATTERN = /\b(?:https?:\/\/|www\.|[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}\/)\S*[^\s.,;:!?)”]/gi;
const MENTION_PATTERN = /(?<![\w/])\/?u\/[\w-]{3,20}/gi;

export function hasSpoiler(comment: Comment): boolean {
  return getSpanLists(parseRichText(comment.bodyHtml)).some((spans) =>
    spans.some((span) => span.spoilerId !== undefined),
  );
}

/** Returns the readable text of `comment` without any URL. */
export function getCardText(
  comment: Pick<Comment, 'bodyHtml' | 'inlineMedia'>,
  { maxLength, revealSpoilers, hideUsernames, placeholders }: CardTextOptions,
): string {
  const blocks = parseRichText(comment.bodyHtml, comment.inlineMedia);
  const text = convertToPlainText(blocks, {
    revealSpoilers,
    spoilerPlaceholder: placeholders.spoiler,
  })
    .replace(URL_PATTERN, () => placeholders.link)
    .replace(MENTION_PATTERN, (mention) => (hideUsernames ? placeholders.username : mention));
  return truncateText(text, maxLength) || placeholders.media;
}
