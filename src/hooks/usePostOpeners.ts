import { markPostVisited } from '../store/historySlice';
import type { Post } from '../types/post';
import type { TapAction } from '../types/settings';
import { useAppDispatch } from './storeHooks';
import { useAppNavigation } from './useAppNavigation';
import { useConcealment } from './useConcealment';
import { useOpenLink } from './useOpenLink';

export type PostOpeners = Record<TapAction, () => void>;

/** Returns one function per tap action. A post without a link or media opens its detail. */
export function usePostOpeners(post: Post): PostOpeners {
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const { pushScreen } = useAppNavigation();
  const { concealment, revealContent } = useConcealment(post);

  function openDetail(): void {
    pushScreen('Post', { postId: post.id, initialPost: post });
  }

  function openMedia(): void {
    if (post.media.type === 'none') return openDetail();
    if (concealment) return revealContent();
    dispatch(markPostVisited(post.id));
    pushScreen('MediaViewer', { items: post.media.items, post });
  }

  function openPostLink(): void {
    if (post.isSelf || post.media.type !== 'none') return openMedia();
    dispatch(markPostVisited(post.id));
    openLink(post.url);
  }

  return { comments: openDetail, link: openPostLink, media: openMedia };
}
