import { useEffect, useMemo } from 'react';
import type { ListingQuery } from '../services/forum/createForumClient';
import { selectStoredPosts, storeFeed } from '../store/storedFeedSlice';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { usePostPages, type PostPages } from './usePostPages';

/**
 * Returns the pages of the feed, or its stored first page until a response arrives.
 * A response replaces the stored page only when `shouldStore` is true.
 */
export function useHomeFeedPages(
  query: ListingQuery,
  listKey: string,
  shouldStore: boolean,
): PostPages {
  const dispatch = useAppDispatch();
  const postPages = usePostPages(query);
  const { communityNames } = query;
  const posts = postPages.pages?.[0]?.posts;
  const storedPosts = useAppSelector((state) =>
    posts ? undefined : selectStoredPosts(state, listKey),
  );
  const storedPages = useMemo(
    () => storedPosts && [{ posts: storedPosts, nextCursor: null }],
    [storedPosts],
  );

  useEffect(() => {
    if (posts && shouldStore)
      dispatch(storeFeed({ listKey, communityNames, posts, fetchedAt: Date.now() }));
  }, [dispatch, listKey, communityNames, posts, shouldStore]);

  return { ...postPages, pages: postPages.pages ?? storedPages };
}
