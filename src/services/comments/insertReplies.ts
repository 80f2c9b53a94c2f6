import type { Comment, Replies, Thread } from '../../types/comment';
import { countReplies, getCommentFullname } from './commentTree';

interface LoadedReplies {
  /** Fullname of the post or comment whose stub was loaded. */
  parentId: string;
  requestedIds: string[];
  repliesByParentId: Map<string, Replies>;
}

/** Returns `thread` with the loaded comments attached. Unchanged comments keep their identity. */
export function insertReplies(
  thread: Thread,
  { parentId, requestedIds, repliesByParentId }: LoadedReplies,
): Thread {
  const loadedComments = [...repliesByParentId.values()].flatMap((replies) => replies.children);
  // Reddit omits deleted comments from the result, so a requested ID is settled even if absent.
  const settledIds = new Set([...requestedIds, ...loadedComments.map((comment) => comment.id)]);

  function updateComment(comment: Comment): Comment {
    const replies = updateReplies(comment, getCommentFullname(comment), comment.depth + 1);
    return replies === comment ? comment : { ...comment, ...replies };
  }

  function updateReplies(replies: Replies, fullname: string, depth: number): Replies {
    const loadedReplies = repliesByParentId.get(fullname);
    const children = replies.children.map(updateComment);
    const hasChangedChild = children.some((child, index) => child !== replies.children[index]);
    if (!loadedReplies && !hasChangedChild && fullname !== parentId) return replies;

    const childIds = new Set(children.map((child) => child.id));
    const addedChildren = (loadedReplies?.children ?? [])
      .filter((child) => !childIds.has(child.id))
      .map((child) => updateComment({ ...child, depth }));
    const remainingIds = replies.moreIds.filter((id) => !settledIds.has(id));
    const moreIds = [...new Set([...(loadedReplies?.moreIds ?? []), ...remainingIds])];
    const remainingCount =
      replies.moreCount - countReplies({ children: addedChildren, moreCount: 0 });
    return {
      children: [...children, ...addedChildren],
      moreIds,
      moreCount:
        moreIds.length > 0
          ? Math.max(moreIds.length, remainingCount, loadedReplies?.moreCount ?? 0)
          : 0,
      hasContinuation: replies.hasContinuation || Boolean(loadedReplies?.hasContinuation),
    };
  }

  const { post, comments, ...unloadedReplies } = thread;
  const { children, ...remainingReplies } = updateReplies(
    { ...unloadedReplies, children: comments },
    post.fullname,
    0,
  );
  return { post, comments: children, ...remainingReplies };
}
