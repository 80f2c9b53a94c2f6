import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import { MAX_THREAD_VISIT_COUNT, MAX_VISITED_POST_COUNT } from '../constants/limits';
import type { RootState } from './types';

const visitedPostSchema = z.object({ id: z.string(), visitedAt: z.number() });
const threadVisitSchema = z.extend(visitedPostSchema, { commentCount: z.number() });

/** Both lists run from oldest to newest, and never leave the device. */
export const historyStateSchema = z.object({
  visitedPosts: z.array(visitedPostSchema),
  threadVisits: z.array(threadVisitSchema),
});

export type HistoryState = z.infer<typeof historyStateSchema>;
type VisitedPost = z.infer<typeof visitedPostSchema>;
type ThreadVisit = z.infer<typeof threadVisitSchema>;

function appendVisits<Visit extends VisitedPost>(
  visits: Visit[],
  addedVisits: Visit[],
  maxCount: number,
): Visit[] {
  const addedIds = new Set(addedVisits.map(({ id }) => id));
  const otherVisits = visits.filter(({ id }) => !addedIds.has(id));
  return [...otherVisits, ...addedVisits].slice(-maxCount);
}

export const historySlice = createSlice({
  name: 'history',
  initialState: (): HistoryState => ({ visitedPosts: [], threadVisits: [] }),
  // `original` avoids one draft proxy for each visit.
  reducers: {
    addVisitedPosts(state, { payload }: PayloadAction<VisitedPost[]>) {
      state.visitedPosts = appendVisits(
        original(state).visitedPosts,
        payload,
        MAX_VISITED_POST_COUNT,
      );
    },
    clearVisitedPosts(state) {
      state.visitedPosts = [];
    },
    recordThreadVisit(state, { payload }: PayloadAction<ThreadVisit>) {
      state.threadVisits = appendVisits(
        original(state).threadVisits,
        [payload],
        MAX_THREAD_VISIT_COUNT,
      );
    },
  },
});

export const { addVisitedPosts, clearVisitedPosts, recordThreadVisit } = historySlice.actions;

export function markPostVisited(id: string): ReturnType<typeof addVisitedPosts> {
  return addVisitedPosts([{ id, visitedAt: Date.now() }]);
}

export const selectVisitedPosts = (state: RootState): VisitedPost[] => state.history.visitedPosts;

export const selectVisitedPostIds = createSelector(
  selectVisitedPosts,
  (visitedPosts): ReadonlySet<string> => new Set(visitedPosts.map(({ id }) => id)),
);

export const selectThreadVisitsById = createSelector(
  (state: RootState) => state.history.threadVisits,
  (visits): ReadonlyMap<string, ThreadVisit> => new Map(visits.map((visit) => [visit.id, visit])),
);
