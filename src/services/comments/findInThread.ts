import { MAX_COMMENT_LEVEL_COUNT } from '../../constants/limits';
import type { Comment } from '../../types/comment';
import { countMatches } from '../richText/highlightMatches';
import { isCommentMuted } from './commentTree';
import type { GetCommentBlocks } from './createCommentBodyCache';

export interface ThreadMatch {
  commentId: string;
  /** The comments that must be expanded to show the match: its own and all its ancestors. */
  pathIds: string[];
  /** Index among the matches in the same comment. */
  occurrenceIndex: number;
}

/** Lists the matches of `searchText` in display order, including those in collapsed comments. */
export function findInThread(
  comments: Comment[],
  searchText: string,
  getBlocks: GetCommentBlocks,
  mutedAuthors: ReadonlySet<string>,
): ThreadMatch[] {
  const matches: ThreadMatch[] = [];

  function addMatches(comment: Comment, ancestorIds: string[]): void {
    if (comment.depth >= MAX_COMMENT_LEVEL_COUNT) return;
    const pathIds = [...ancestorIds, comment.id];
    const matchCount = isCommentMuted(comment, mutedAuthors)
      ? 0
      : countMatches(getBlocks(comment), searchText);
    for (let occurrenceIndex = 0; occurrenceIndex < matchCount; occurrenceIndex++) {
      matches.push({ commentId: comment.id, pathIds, occurrenceIndex });
    }
    for (const child of comment.children) addMatches(child, pathIds);
  }

  if (searchText) for (const comment of comments) addMatches(comment, []);
  return matches;
}
