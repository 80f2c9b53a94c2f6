import { LONG_POST_LENGTH } from '../../constants/limits';
import type { Post } from '../../types/post';
import { isArticleUrl } from '../articles/isArticleUrl';

export type SummarySource =
  { kind: 'post'; postId: string; html: string } | { kind: 'article'; url: string };

export function isArticlePost(post: Post): boolean {
  return !post.isSelf && post.media.type === 'none' && isArticleUrl(post.url);
}

/** Returns null when `post` has nothing to summarise. Long self-text precedes a link. */
export function getSummarySource(post: Post): SummarySource | null {
  if (post.selfText.length > LONG_POST_LENGTH) {
    return { kind: 'post', postId: post.id, html: post.selfTextHtml };
  }
  return isArticlePost(post) ? { kind: 'article', url: post.url } : null;
}
