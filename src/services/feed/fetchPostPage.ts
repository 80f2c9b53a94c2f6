import { FORUM_BATCH_SIZE } from '../../constants/limits';
import type { Post } from '../../types/post';
import type { ForumClient, ListingQuery, PostSearchQuery } from '../forum/createForumClient';
import { createEmptyPost } from './createEmptyPost';
import { fetchFeedPage, type FeedChunk } from './fetchFeedPage';

export type PostQuery = ListingQuery | PostSearchQuery | { postIds: string[] };

/** Empty for the first page. */
export interface PageCursor {
  feedChunks?: FeedChunk[];
  searchAfter?: string;
  remainingIds?: string[];
}

export interface PostPage {
  posts: Post[];
  nextCursor: PageCursor | null;
  failedCommunityCount?: number;
  /** Epoch milliseconds. Set on the pages of a listing. */
  fetchedAt?: number;
}

async function fetchPageById(
  client: ForumClient,
  postIds: string[],
  signal?: AbortSignal,
): Promise<PostPage> {
  const pageIds = postIds.slice(0, FORUM_BATCH_SIZE);
  const remainingIds = postIds.slice(FORUM_BATCH_SIZE);
  const posts = pageIds.length > 0 ? await client.fetchPostsById(pageIds, signal) : [];
  return {
    posts: pageIds.map(
      (id) => posts.find((post) => post.id === id) ?? { ...createEmptyPost(id), isRemoved: true },
    ),
    nextCursor: remainingIds.length > 0 ? { remainingIds } : null,
  };
}

export async function fetchPostPage(
  client: ForumClient,
  query: PostQuery,
  cursor: PageCursor,
  signal?: AbortSignal,
): Promise<PostPage> {
  if ('postIds' in query)
    return fetchPageById(client, cursor.remainingIds ?? query.postIds, signal);

  if ('searchText' in query) {
    const { posts, after } = await client.searchPosts(
      { ...query, after: cursor.searchAfter ?? null },
      signal,
    );
    return { posts, nextCursor: after ? { searchAfter: after } : null };
  }

  const { remainingChunks, ...page } = await fetchFeedPage(
    client,
    query,
    cursor.feedChunks ?? null,
    signal,
  );
  return {
    ...page,
    fetchedAt: Date.now(),
    nextCursor: remainingChunks.length > 0 ? { feedChunks: remainingChunks } : null,
  };
}
