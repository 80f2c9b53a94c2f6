import { createSelector } from '@reduxjs/toolkit';
import { MAX_SAVED_POST_COUNT } from '../constants/limits';
import type { SavedPost } from '../types/envelope';
import { applyEdit, selectEnvelope } from './syncedSlice';
import type { AppThunk, RootState } from './types';

const selectSavedPosts = (state: RootState): SavedPost[] => selectEnvelope(state).savedPosts;

/** Iterates from the most recently saved post. */
export const selectSavedPostIds = createSelector(
  selectSavedPosts,
  (savedPosts): ReadonlySet<string> => {
    const sortedPosts = [...savedPosts].sort((first, second) => second.savedAt - first.savedAt);
    return new Set(sortedPosts.map(({ id }) => id));
  },
);

/** Returns false when the limit is reached. */
export function savePost(id: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectSavedPosts(getState()).length >= MAX_SAVED_POST_COUNT) return false;
    dispatch(applyEdit({ added: { savedPosts: [{ id }] } }));
    return true;
  };
}

export function unsavePost(id: string): AppThunk {
  return (dispatch, getState) => {
    const savedPosts = selectSavedPosts(getState()).filter((savedPost) => savedPost.id === id);
    dispatch(applyEdit({ removed: { savedPosts } }));
  };
}
