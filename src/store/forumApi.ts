import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import stringifyCanonically from 'fast-json-stable-stringify';
import { MAX_LIST_POST_COUNT, UNUSED_CACHE_LIFETIME_SECONDS } from '../constants/limits';
import {
  fetchPostPage,
  type PageCursor,
  type PostPage,
  type PostQuery,
} from '../services/feed/fetchPostPage';
import type { ThreadQuery } from '../services/forum/createForumClient';
import type { Article } from '../types/article';
import type { Thread } from '../types/comment';
import type { Community } from '../types/community';
import type { Post } from '../types/post';
import { createQueryError, type QueryError } from './queryError';
import type { StoreDependencies } from './types';

type QueryFunction = (dependencies: StoreDependencies, signal: AbortSignal) => Promise<unknown>;

const runQuery: BaseQueryFn<QueryFunction, unknown, QueryError> = async (query, api) => {
  try {
    // Immer does not traverse a frozen object, which spares it a deep freeze of each response.
    return { data: Object.freeze(await query(api.extra as StoreDependencies, api.signal)) };
  } catch (error) {
    return { error: createQueryError(error) };
  }
};

/** Identifies the cache entry of a query, so that it can be evicted. */
export function getEntryId(queryArgument: unknown): string {
  return stringifyCanonically(queryArgument);
}

function provideEntryTag(
  _result: unknown,
  _error: unknown,
  queryArgument: unknown,
): [{ type: 'Entry'; id: string }] {
  return [{ type: 'Entry', id: getEntryId(queryArgument) }];
}

export const forumApi = createApi({
  reducerPath: 'forumApi',
  baseQuery: runQuery,
  tagTypes: ['Entry'],
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: UNUSED_CACHE_LIFETIME_SECONDS,
  endpoints: (build) => ({
    getPosts: build.infiniteQuery<PostPage, PostQuery, PageCursor>({
      query:
        ({ queryArg, pageParam }) =>
        ({ forumClient }, signal) =>
          fetchPostPage(forumClient, queryArg, pageParam, signal),
      providesTags: provideEntryTag,
      structuralSharing: false,
      infiniteQueryOptions: {
        initialPageParam: {},
        refetchCachedPages: false,
        getNextPageParam: (lastPage, pages) => {
          const postCount = pages.reduce((count, page) => count + page.posts.length, 0);
          return postCount < MAX_LIST_POST_COUNT ? lastPage.nextCursor : null;
        },
      },
    }),
    getPostsById: build.query<Post[], string[]>({
      query:
        (postIds) =>
        ({ forumClient }, signal) =>
          forumClient.fetchPostsById(postIds, signal),
    }),
    getThread: build.query<Thread, ThreadQuery>({
      query:
        (threadQuery) =>
        ({ forumClient }, signal) =>
          forumClient.fetchThread(threadQuery, signal),
      providesTags: provideEntryTag,
      structuralSharing: false,
    }),
    getCommunity: build.query<Community, string>({
      query:
        (name) =>
        ({ forumClient }, signal) =>
          forumClient.fetchCommunity(name, signal),
    }),
    getCommunitiesByName: build.query<Community[], string[]>({
      query:
        (names) =>
        ({ forumClient }, signal) =>
          forumClient.fetchCommunitiesByName(names, signal),
    }),
    searchCommunities: build.query<Community[], string>({
      query:
        (searchText) =>
        ({ forumClient }, signal) =>
          forumClient.searchCommunities(searchText, signal),
    }),
    getArticle: build.query<Article, string>({
      query:
        (url) =>
        ({ fetchArticle }, signal) =>
          fetchArticle(url, signal),
      providesTags: provideEntryTag,
    }),
  }),
});

export const {
  useGetPostsInfiniteQuery,
  useGetPostsByIdQuery,
  useGetThreadQuery,
  useGetCommunityQuery,
  useLazyGetCommunityQuery,
  useGetCommunitiesByNameQuery,
  useSearchCommunitiesQuery,
  useGetArticleQuery,
} = forumApi;
