import { millisecondsInHour } from 'date-fns/constants';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { ListingQuery } from '../services/forum/createForumClient';
import { selectStoredPosts, storeFeed } from '../store/storedFeedSlice';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { usePostPages, type PostPages } from './usePostPages';

/** An older feed is requested again when the app returns to the foreground. */
const MAX_FEED_AGE_MS = millisecondsInHour;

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
  const { posts, fetchedAt } = postPages.pages?.[0] ?? {};
  const isForeground = useAppSelector((state) => state.session.isForeground);
  const storedPosts = useAppSelector((state) =>
    posts ? undefined : selectStoredPosts(state, listKey),
  );
  const storedPages = useMemo(
    () => storedPosts && [{ posts: storedPosts, nextCursor: null }],
    [storedPosts],
  );

  useEffect(() => {
    if (posts && fetchedAt && shouldStore) dispatch(storeFeed({ listKey, posts, fetchedAt }));
  }, [dispatch, listKey, posts, fetchedAt, shouldStore]);

  const reloadOutdatedFeed = useEffectEvent(() => {
    if (fetchedAt && Date.now() - fetchedAt > MAX_FEED_AGE_MS) postPages.retryRequest();
  });
  useEffect(() => {
    if (isForeground) reloadOutdatedFeed();
  }, [isForeground]);

  return { ...postPages, pages: postPages.pages ?? storedPages };
}
