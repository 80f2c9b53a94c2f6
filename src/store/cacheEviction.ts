import { MAX_UNUSED_CACHE_ENTRY_COUNT } from '../constants/limits';
import { forumApi, getEntryId } from './forumApi';
import { updateSession } from './sessionSlice';
import type { AppThunk } from './types';

/** Resolves once the running request of the entry, if any, has ended. */
export function abortEntryRequest(entryId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const request = dispatch(forumApi.util.getRunningQueriesThunk()).find(
      ({ arg }) => getEntryId(arg) === entryId,
    );
    request?.abort();
    await request;
  };
}

export function retainCacheEntry(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const { usedEntryIds, unusedEntryIds } = getState().session;
    dispatch(
      updateSession({
        usedEntryIds: [...usedEntryIds, entryId],
        unusedEntryIds: unusedEntryIds.filter((id) => id !== entryId),
      }),
    );
  };
}

/** Cancels the request of an entry that no screen shows, and limits the count of such entries. */
export function releaseCacheEntry(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const { session } = getState();
    const releasedIndex = session.usedEntryIds.indexOf(entryId);
    const usedEntryIds = session.usedEntryIds.filter((_, index) => index !== releasedIndex);
    dispatch(updateSession({ usedEntryIds }));
    if (usedEntryIds.includes(entryId)) return;

    void dispatch(abortEntryRequest(entryId));
    const entryIds = [entryId, ...session.unusedEntryIds];
    dispatch(updateSession({ unusedEntryIds: entryIds.slice(0, MAX_UNUSED_CACHE_ENTRY_COUNT) }));
    for (const id of entryIds.slice(MAX_UNUSED_CACHE_ENTRY_COUNT)) {
      // Invalidating an entry without subscribers removes it.
      dispatch(forumApi.util.invalidateTags([{ type: 'Entry', id }]));
    }
  };
}
