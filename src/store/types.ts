import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { ForumClient } from '../services/forum/createForumClient';
import type { SummaryService } from '../services/summaries/createSummaryService';
import type { Article } from '../types/article';
import type { AppServices } from '../types/services';
import type { DeviceState } from './deviceSlice';
import type { forumApi } from './forumApi';
import type { HistoryState } from './historySlice';
import type { SessionState } from './sessionSlice';
import type { StoredFeedState } from './storedFeedSlice';
import type { SyncedState } from './syncedSlice';

export interface RootState {
  synced: SyncedState;
  history: HistoryState;
  device: DeviceState;
  storedFeed: StoredFeedState;
  session: SessionState;
  forumApi: ReturnType<typeof forumApi.reducer>;
}

export type StoreServices = Pick<
  AppServices,
  'configuration' | 'httpAdapter' | 'storage' | 'summariser'
>;

export interface StoreDependencies extends StoreServices {
  forumClient: ForumClient;
  summaryService: SummaryService;
  fetchArticle: (url: string, signal?: AbortSignal) => Promise<Article>;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

export interface StoreHandle {
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
}
