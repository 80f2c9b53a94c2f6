import type { Comment, Replies } from '../../types/comment';

export function getCommentFullname(comment: Comment): string {
  return `t1_${comment.id}`;
}

/** Counts loaded and unloaded comments at every depth. */
export function countReplies({
  children,
  moreCount,
}: Pick<Replies, 'children' | 'moreCount'>): number {
  return children.reduce((count, child) => count + 1 + countReplies(child), moreCount);
}

export function findParentComment(comments: Comment[], child: Comment): Comment | null {
  for (const comment of comments) {
    if (getCommentFullname(comment) === child.parentId) return comment;
    const parent = findParentComment(comment.children, child);
    if (parent) return parent;
  }
  return null;
}

/** `mutedAuthors` holds lower-case names. */
export function isCommentMuted(comment: Comment, mutedAuthors: ReadonlySet<string>): boolean {
  return mutedAuthors.has(comment.author.toLowerCase());
}
