import { original } from '@reduxjs/toolkit';
import { FORUM_BATCH_SIZE } from '../constants/limits';
import { insertReplies } from '../services/comments/insertReplies';
import type { ThreadQuery } from '../services/forum/createForumClient';
import type { RedditLink } from '../services/forum/parseRedditUrl';
import { forumApi } from './forumApi';
import type { AppThunk } from './types';

/** Loads the next batch of `moreIds` into the cached thread. Rejects with a `ForumError`. */
export function loadMoreComments(
  threadQuery: ThreadQuery,
  parentId: string,
  moreIds: string[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { forumClient }) => {
    const requestedIds = moreIds.slice(0, FORUM_BATCH_SIZE);
    const repliesByParentId = await forumClient.fetchMoreComments({
      ...threadQuery,
      commentIds: requestedIds,
    });
    dispatch(
      forumApi.util.updateQueryData('getThread', threadQuery, (draft) =>
        insertReplies(original(draft), { parentId, requestedIds, repliesByParentId }),
      ),
    );
  };
}

/** Resolves to null when the redirect of the share link cannot be read. */
export function resolveShareLink(url: string): AppThunk<Promise<RedditLink | null>> {
  return (_dispatch, _getState, { forumClient }) =>
    forumClient.resolveShareLink(url).catch(() => null);
}
