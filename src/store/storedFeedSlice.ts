import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import {
  MAX_STORED_FEED_LENGTH,
  MAX_STORED_FEED_POST_COUNT,
  STORED_CONTENT_LIFETIME_MS,
} from '../constants/limits';
import { postSchema, type Post } from '../types/post';
import { selectSubscriptionFilter } from './subscriptions';
import type { RootState } from './types';

const storedFeedSchema = z.object({
  /** Identifies the sort and time range. */
  listKey: z.string(),
  posts: z.array(postSchema),
  fetchedAt: z.number(),
});

export const storedFeedStateSchema = z.object({ feed: z.nullable(storedFeedSchema) });
export type StoredFeedState = z.infer<typeof storedFeedStateSchema>;

function limitStoredPosts(posts: Post[]): Post[] {
  let totalLength = 0;
  return posts.slice(0, MAX_STORED_FEED_POST_COUNT).filter((post) => {
    totalLength += JSON.stringify(post).length;
    return totalLength <= MAX_STORED_FEED_LENGTH;
  });
}

/** The first page of the home feed, shown at a cold start until a response arrives. */
export const storedFeedSlice = createSlice({
  name: 'storedFeed',
  initialState: (): StoredFeedState => ({ feed: null }),
  reducers: {
    storeFeed(state, { payload }: PayloadAction<z.infer<typeof storedFeedSchema>>) {
      state.feed = { ...payload, posts: limitStoredPosts(payload.posts) };
    },
    deleteExpiredFeed(state, { payload: now }: PayloadAction<number>) {
      const ageMs = Math.abs(now - (state.feed?.fetchedAt ?? now));
      if (ageMs > STORED_CONTENT_LIFETIME_MS) state.feed = null;
    },
  },
});

export const { storeFeed, deleteExpiredFeed } = storedFeedSlice.actions;

/** Omits the posts of communities unfollowed since the feed was stored. */
export const selectStoredPosts = createSelector(
  [
    (state: RootState) => state.storedFeed.feed,
    selectSubscriptionFilter,
    (_: RootState, listKey: string) => listKey,
  ],
  (feed, isFollowed, listKey): Post[] | undefined => {
    if (feed?.listKey !== listKey) return undefined;
    const posts = feed.posts.filter(isFollowed);
    return posts.length > 0 ? posts : undefined;
  },
);
