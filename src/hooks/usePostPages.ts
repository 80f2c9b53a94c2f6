import type { PostPage, PostQuery } from '../services/feed/fetchPostPage';
import type { ForumErrorKind } from '../services/forum/ForumError';
import { abortEntryRequest } from '../store/cacheEviction';
import { getEntryId, useGetPostsInfiniteQuery } from '../store/forumApi';
import { getSettledErrorKind } from '../store/queryError';
import { useAppDispatch } from './storeHooks';
import { useCacheRetention } from './useCacheRetention';
import { useRefresh, type RefreshState } from './useRefresh';
import { useRetryOnReconnect } from './useRetryOnReconnect';

export interface PostPages extends RefreshState {
  /** Undefined until the first page has loaded. */
  pages: PostPage[] | undefined;
  errorKind: ForumErrorKind | undefined;
  /** True when `errorKind` belongs to a page after the first. */
  isNextPageError: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  loadNextPage: () => void;
  retryRequest: () => void;
}

export function usePostPages(query: PostQuery): PostPages {
  const dispatch = useAppDispatch();
  const result = useGetPostsInfiniteQuery(query);
  const { currentData, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    result;
  const retryRequest = (): void => void (isFetchNextPageError ? fetchNextPage() : refetch());

  useCacheRetention(query);
  useRetryOnReconnect(result.error, retryRequest);

  return {
    // RTK Query ignores a refetch while a later page is loading.
    ...useRefresh('community', () =>
      dispatch(abortEntryRequest(getEntryId(query))).then(() => refetch()),
    ),
    pages: currentData?.pages,
    errorKind: getSettledErrorKind(result.error, isFetching),
    isNextPageError: isFetchNextPageError,
    isFetching,
    hasNextPage,
    retryRequest,
    loadNextPage() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
