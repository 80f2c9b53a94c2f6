import { MAX_UNUSED_CACHE_ENTRY_COUNT } from '../constants/limits';
import { forumApi } from './forumApi';
import { updateSession } from './sessionSlice';
import type { AppThunk } from './types';

export function retainCacheEntry(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const { unusedEntryIds } = getState().session;
    if (!unusedEntryIds.includes(entryId)) return;
    dispatch(updateSession({ unusedEntryIds: unusedEntryIds.filter((id) => id !== entryId) }));
  };
}

/** RTK Query limits unused entries only by age. This also limits their count. */
export function releaseCacheEntry(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const entryIds = [...new Set([entryId, ...getState().session.unusedEntryIds])];
    dispatch(updateSession({ unusedEntryIds: entryIds.slice(0, MAX_UNUSED_CACHE_ENTRY_COUNT) }));
    for (const id of entryIds.slice(MAX_UNUSED_CACHE_ENTRY_COUNT)) {
      // Invalidating an entry without subscribers removes it.
      dispatch(forumApi.util.invalidateTags([{ type: 'Entry', id }]));
    }
  };
}
