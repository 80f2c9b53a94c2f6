import { revealPost } from '../store/sessionSlice';
import type { Post } from '../types/post';
import { useAppDispatch, useAppSelector } from './storeHooks';

export type Concealment = 'nsfw' | 'spoiler';

interface ConcealmentState {
  /** Null when the content may be shown. */
  concealment: Concealment | null;
  revealContent: () => void;
}

/** The state is in the store, so that every screen agrees and a recycled row inherits nothing. */
export function useConcealment(post: Post): ConcealmentState {
  const dispatch = useAppDispatch();
  const isConcealed = useAppSelector(
    (state) => (post.nsfw || post.spoiler) && !state.session.revealedPostIds.includes(post.id),
  );
  const reason = post.nsfw ? 'nsfw' : 'spoiler';
  return {
    concealment: isConcealed ? reason : null,
    revealContent: () => dispatch(revealPost(post.id)),
  };
}
