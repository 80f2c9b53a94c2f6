import { useEffect, useMemo } from 'react';
import { releaseCacheEntry, retainCacheEntry } from '../store/cacheEviction';
import { getEntryId } from '../store/forumApi';
import { useAppDispatch } from './storeHooks';

/** Counts the cache entry of `queryArgument` as unused once the caller stops showing it. */
export function useCacheRetention(queryArgument: unknown): void {
  const dispatch = useAppDispatch();
  const entryId = useMemo(() => getEntryId(queryArgument), [queryArgument]);

  useEffect(() => {
    dispatch(retainCacheEntry(entryId));
    return () => dispatch(releaseCacheEntry(entryId));
  }, [dispatch, entryId]);
}
