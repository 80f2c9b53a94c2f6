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

/** Ends before trailing punctuation, and before CJK text, which follows a URL without a space. */
const URL_PATTERN =
  /\b(?:https?:\/\/|www\.|[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}\/)[^\s\u2E80-\uFFEF]*[^\s\u2E80-\uFFEF.,;:!?)”]/gi;
const MENTION_PATTERN = /(?<![\w/])\/?u\/[\w-]{3,20}/gi;

export function hasSpoiler(comment: Comment): boolean {
  return getSpanLists(parseRichText(comment.bodyHtml)).some((spans) =>
    spans.some((span) => span.spoilerId !== undefined),
  );
}

/** Replaces every URL in `text`, and every mention when usernames are hidden. */
export function redactText(
  text: string,
  { hideUsernames, placeholders }: Pick<CardTextOptions, 'hideUsernames' | 'placeholders'>,
): string {
  return text
    .replace(URL_PATTERN, () => placeholders.link)
    .replace(MENTION_PATTERN, (mention) => (hideUsernames ? placeholders.username : mention));
}

/** Returns the readable text of `comment` without any URL. */
export function getCardText(
  comment: Pick<Comment, 'bodyHtml' | 'inlineMedia'>,
  options: CardTextOptions,
): string {
  const { maxLength, revealSpoilers, placeholders } = options;
  const blocks = parseRichText(comment.bodyHtml, comment.inlineMedia);
  const text = convertToPlainText(blocks, {
    revealSpoilers,
    spoilerPlaceholder: placeholders.spoiler,
  });
  return truncateText(redactText(text, options), maxLength) || placeholders.media;
}
