import { selectThreadVisitsById } from '../store/historySlice';
import type { Post } from '../types/post';
import { useAppSelector } from './storeHooks';
import { useSetting } from './useSetting';

interface CommentCounts {
  totalCount: number;
  /** Comments added since the reader last loaded the thread. */
  newCount: number;
}

/** Returns null in antisocial mode. */
export function useCommentCounts(post: Post): CommentCounts | null {
  const [isAntisocial] = useSetting('antisocial');
  const seenCount = useAppSelector(
    (state) => selectThreadVisitsById(state).get(post.id)?.commentCount ?? post.numComments,
  );
  if (isAntisocial) return null;
  return { totalCount: post.numComments, newCount: Math.max(0, post.numComments - seenCount) };
}
