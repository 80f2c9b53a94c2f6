import type { Post } from '../../types/post';
import type { ForumClient, ListingQuery, PostSearchQuery } from '../forum/createForumClient';
import { fetchFeedPage, type FeedChunk } from './fetchFeedPage';

export type PostQuery = ListingQuery | PostSearchQuery;

/** Empty for the first page. */
export interface PageCursor {
  feedChunks?: FeedChunk[];
  searchAfter?: string;
}

export interface PostPage {
  posts: Post[];
  nextCursor: PageCursor | null;
  failedCommunityCount: number;
}

export async function fetchPostPage(
  client: ForumClient,
  query: PostQuery,
  cursor: PageCursor,
  signal?: AbortSignal,
): Promise<PostPage> {
  if ('searchText' in query) {
    const { posts, after } = await client.searchPosts(
      { ...query, after: cursor.searchAfter ?? null },
      signal,
    );
    return { posts, nextCursor: after ? { searchAfter: after } : null, failedCommunityCount: 0 };
  }

  const { remainingChunks, ...page } = await fetchFeedPage(
    client,
    query,
    cursor.feedChunks ?? null,
    signal,
  );
  return {
    ...page,
    nextCursor: remainingChunks.length > 0 ? { feedChunks: remainingChunks } : null,
  };
}
