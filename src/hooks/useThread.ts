import { useEffect } from 'react';
import type { ThreadQuery } from '../services/forum/createForumClient';
import type { ForumErrorKind } from '../services/forum/ForumError';
import { useGetThreadQuery } from '../store/forumApi';
import { recordThreadVisit } from '../store/historySlice';
import { getSettledErrorKind } from '../store/queryError';
import type { Thread } from '../types/comment';
import type { Post } from '../types/post';
import { useAppDispatch } from './storeHooks';
import { useCacheRetention } from './useCacheRetention';
import { useRefresh, type RefreshState } from './useRefresh';
import { useRetryOnReconnect } from './useRetryOnReconnect';

export interface ThreadState extends RefreshState {
  thread: Thread | undefined;
  /** Remains available while another sort loads. */
  post: Post | undefined;
  errorKind: ForumErrorKind | undefined;
  retryRequest: () => void;
}

/** Loads a thread, and records the visit when it is the whole thread. */
export function useThread(query: ThreadQuery, isCacheOutdated: boolean): ThreadState {
  const dispatch = useAppDispatch();
  const { currentData, data, error, isFetching, fulfilledTimeStamp, refetch } = useGetThreadQuery(
    query,
    { refetchOnMountOrArgChange: isCacheOutdated },
  );
  const commentCount = currentData?.post.numComments;
  const { postId, commentId } = query;

  useCacheRetention(query);
  useRetryOnReconnect(currentData ? undefined : error, refetch);
  useEffect(() => {
    if (commentId || commentCount === undefined || !fulfilledTimeStamp) return;
    dispatch(recordThreadVisit({ id: postId, visitedAt: fulfilledTimeStamp, commentCount }));
  }, [dispatch, postId, commentId, commentCount, fulfilledTimeStamp]);

  return {
    ...useRefresh('post', refetch),
    thread: currentData,
    post: data?.post,
    errorKind: getSettledErrorKind(error, isFetching),
    retryRequest: () => void refetch(),
  };
}
