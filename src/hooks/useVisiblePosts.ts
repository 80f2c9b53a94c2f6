import { useMemo } from 'react';
import { collectVisiblePosts } from '../services/feed/collectVisiblePosts';
import type { PostPage } from '../services/feed/fetchPostPage';
import { selectVisitedPostIds } from '../store/historySlice';
import { selectPostFilter } from '../store/mutes';
import { selectSavedPostIds } from '../store/savedPosts';
import { selectSubscriptionFilter } from '../store/subscriptions';
import { selectSettings } from '../store/syncedSlice';
import type { ListView } from '../types/settings';
import { useAppSelector } from './storeHooks';

/** Mutes apply everywhere but in Saved. Hide visited applies to the feed and to communities. */
export function useVisiblePosts(
  pages: PostPage[] | undefined,
  view: ListView,
): ReturnType<typeof collectVisiblePosts> {
  const isUnmuted = useAppSelector(selectPostFilter);
  const isFollowed = useAppSelector((state) =>
    view === 'feed' ? selectSubscriptionFilter(state) : null,
  );
  const savedIds = useAppSelector((state) => (view === 'saved' ? selectSavedPostIds(state) : null));
  const hiddenIds = useAppSelector((state) =>
    view !== 'search' && selectSettings(state).hideVisited ? selectVisitedPostIds(state) : null,
  );

  return useMemo(
    () =>
      collectVisiblePosts(pages ?? [], (post) => {
        if (savedIds) return savedIds.has(post.id);
        if (isFollowed && !isFollowed(post)) return false;
        return !hiddenIds?.has(post.id) && isUnmuted(post);
      }),
    [pages, savedIds, isFollowed, hiddenIds, isUnmuted],
  );
}
