import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { fetchArticle } from '../services/articles/fetchArticle';
import { createForumClient } from '../services/forum/createForumClient';
import { createSummaryService } from '../services/summaries/createSummaryService';
import { deviceSlice, deviceStateSchema } from './deviceSlice';
import { forumApi } from './forumApi';
import { historySlice, historyStateSchema } from './historySlice';
import { persistSlice } from './persistSlice';
import { sessionSlice, updateSession, type StorageProblem } from './sessionSlice';
import { storedFeedSlice, storedFeedStateSchema } from './storedFeedSlice';
import { syncedSlice, syncedStateSchema } from './syncedSlice';
import type { StoreDependencies, StoreHandle, StoreServices } from './types';

export type AppStore = StoreHandle & Omit<Store, keyof StoreHandle>;

function createDependencies(services: StoreServices, getStore: () => AppStore): StoreDependencies {
  const { httpAdapter, configuration, summariser } = services;
  const connection = { httpAdapter, userAgent: configuration.userAgent };
  const fetchArticleByUrl: StoreDependencies['fetchArticle'] = (url, signal) =>
    fetchArticle(connection, url, signal);
  return {
    ...services,
    fetchArticle: fetchArticleByUrl,
    summaryService: createSummaryService({ summariser, fetchArticle: fetchArticleByUrl }),
    forumClient: createForumClient({
      ...connection,
      getClientId: () =>
        getStore().getState().device.redditClientId ?? configuration.redditClientId,
      onRateLimit: (rateLimitRetryAt) => getStore().dispatch(updateSession({ rateLimitRetryAt })),
    }),
  };
}

export function createAppStore(services: StoreServices): AppStore {
  const persistence = {
    storage: services.storage,
    onProblem: (storageProblem: StorageProblem): void => {
      store.dispatch(updateSession({ storageProblem }));
    },
  };

  const reducer = combineReducers({
    synced: persistSlice(syncedSlice, { ...persistence, schema: syncedStateSchema }),
    history: persistSlice(historySlice, { ...persistence, schema: historyStateSchema }),
    device: persistSlice(deviceSlice, { ...persistence, schema: deviceStateSchema }),
    storedFeed: persistSlice(storedFeedSlice, {
      ...persistence,
      schema: storedFeedStateSchema,
      isCache: true,
    }),
    session: sessionSlice.reducer,
    forumApi: forumApi.reducer,
  });
  const dependencies = createDependencies(services, () => store);

  const store: AppStore = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every cached post on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(forumApi.middleware),
  });
  return store;
}
