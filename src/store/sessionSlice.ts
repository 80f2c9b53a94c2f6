import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncResult } from '../services/sync/synchroniseEnvelope';

export type StorageProblem = 'unreadable' | 'writeFailed';

/** State that lasts until the app closes. */
export interface SessionState {
  isOnline: boolean;
  isForeground: boolean;
  syncStatus: SyncResult | 'pending';
  storageProblem: StorageProblem | null;
  /** Epoch milliseconds at which a rate-limited request is sent again. */
  rateLimitRetryAt: number | null;
  /** Null selects all followed communities. */
  feedGroupId: string | null;
  revealedPostIds: string[];
  /** The query cache entry of each mounted screen. An ID repeats when screens share an entry. */
  usedEntryIds: string[];
  /** Query cache entries that no screen shows, most recently used first. */
  unusedEntryIds: string[];
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({
    isOnline: true,
    isForeground: true,
    syncStatus: 'pending',
    storageProblem: null,
    rateLimitRetryAt: null,
    feedGroupId: null,
    revealedPostIds: [],
    usedEntryIds: [],
    unusedEntryIds: [],
  }),
  reducers: {
    updateSession(state, { payload }: PayloadAction<Partial<SessionState>>) {
      Object.assign(state, payload);
    },
    revealPost(state, { payload: postId }: PayloadAction<string>) {
      state.revealedPostIds.push(postId);
    },
  },
});

export const { updateSession, revealPost } = sessionSlice.actions;
