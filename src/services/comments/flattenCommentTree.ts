import { MAX_COMMENT_LEVEL_COUNT } from '../../constants/limits';
import type { Comment, Thread, UnloadedReplies } from '../../types/comment';
import { getCommentFullname, isCommentMuted } from './commentTree';

export type ThreadRow = { key: string; depth: number } & (
  | { type: 'comment'; comment: Comment; isCollapsed: boolean; isMuted: boolean }
  | { type: 'more'; parentId: string; moreCount: number; moreIds: string[] }
  | { type: 'continuation'; commentId: string }
);

/**
 * Lists the rows of `thread` in display order. A comment without an entry in `collapsedById` is
 * collapsed only when its author is muted.
 */
export function flattenCommentTree(
  thread: Thread,
  collapsedById: ReadonlyMap<string, boolean>,
  mutedAuthors: ReadonlySet<string>,
): ThreadRow[] {
  const rows: ThreadRow[] = [];

  function addMoreRow(
    { moreCount, moreIds }: UnloadedReplies,
    parentId: string,
    depth: number,
  ): void {
    if (moreIds.length === 0) return;
    rows.push({ type: 'more', key: `more:${parentId}`, depth, parentId, moreCount, moreIds });
  }

  function addCommentRows(comment: Comment): void {
    const { id, depth } = comment;
    const isMuted = isCommentMuted(comment, mutedAuthors);
    const isCollapsed = collapsedById.get(id) ?? isMuted;
    rows.push({ type: 'comment', key: id, depth, comment, isCollapsed, isMuted });
    if (isCollapsed) return;

    const isLastLevel = depth + 1 >= MAX_COMMENT_LEVEL_COUNT;
    if (!isLastLevel) {
      comment.children.forEach(addCommentRows);
      addMoreRow(comment, getCommentFullname(comment), depth + 1);
    }
    const hasReplies = comment.children.length > 0 || comment.moreIds.length > 0;
    if (comment.hasContinuation || (isLastLevel && hasReplies)) {
      rows.push({
        type: 'continuation',
        key: `continuation:${id}`,
        depth: depth + 1,
        commentId: id,
      });
    }
  }

  thread.comments.forEach(addCommentRows);
  addMoreRow(thread, thread.post.fullname, 0);
  return rows;
}
