import { FORUM_BATCH_SIZE } from '../../constants/limits';
import type { Post } from '../../types/post';
import { interleaveLists, splitIntoChunks } from '../../utils/array';
import type { ForumClient, ListingQuery } from '../forum/createForumClient';

/** The pagination state of up to 100 communities that share one listing. */
export interface FeedChunk {
  communityNames: string[];
  after: string | null;
  hasNextPage: boolean;
  /** Fetched posts that may still rank below an unfetched post of another chunk. */
  bufferedPosts: Post[];
}

interface FeedPage {
  posts: Post[];
  /** Empty at the end of the feed. */
  remainingChunks: FeedChunk[];
  failedCommunityCount: number;
}

type MergedChunks = Omit<FeedPage, 'failedCommunityCount'>;

function createChunks(communityNames: string[]): FeedChunk[] {
  return splitIntoChunks(communityNames, FORUM_BATCH_SIZE).map((names) => ({
    communityNames: names,
    after: null,
    hasNextPage: true,
    bufferedPosts: [],
  }));
}

function mergeInServerOrder(chunks: FeedChunk[]): MergedChunks {
  return {
    posts: interleaveLists(chunks.map((chunk) => chunk.bufferedPosts)),
    remainingChunks: chunks
      .filter((chunk) => chunk.hasNextPage)
      .map((chunk) => ({ ...chunk, bufferedPosts: [] })),
  };
}

/** Emits only the posts that no unfetched post can outrank, so the order holds across pages. */
function mergeByRank(chunks: FeedChunk[], rankField: 'createdUtc' | 'score'): MergedChunks {
  const minimumRank = Math.max(
    ...chunks
      .filter((chunk) => chunk.hasNextPage)
      .map((chunk) => Math.min(...chunk.bufferedPosts.map((post) => post[rankField]))),
  );
  return {
    posts: chunks
      .flatMap((chunk) => chunk.bufferedPosts)
      .filter((post) => post[rankField] >= minimumRank)
      .sort((first, second) => second[rankField] - first[rankField]),
    remainingChunks: chunks
      .map((chunk) => ({
        ...chunk,
        bufferedPosts: chunk.bufferedPosts.filter((post) => post[rankField] < minimumRank),
      }))
      .filter((chunk) => chunk.hasNextPage || chunk.bufferedPosts.length > 0),
  };
}

/**
 * Fetches one page of a combined feed. `previousChunks` is null for the first page, which omits
 * and counts the communities of failed chunks. A later page fails as a whole, so that its retry
 * keeps the order.
 */
export async function fetchFeedPage(
  client: Pick<ForumClient, 'fetchListing'>,
  query: ListingQuery,
  previousChunks: FeedChunk[] | null,
  signal?: AbortSignal,
): Promise<FeedPage> {
  async function fillBuffer(chunk: FeedChunk): Promise<FeedChunk> {
    if (chunk.bufferedPosts.length > 0) return chunk;
    const { communityNames } = chunk;
    const { posts, after } = await client.fetchListing(
      { ...query, communityNames, after: chunk.after },
      signal,
    );
    return { communityNames, after, hasNextPage: after !== null, bufferedPosts: posts };
  }

  const requestedChunks = previousChunks ?? createChunks(query.communityNames);
  const results = await Promise.allSettled(requestedChunks.map(fillBuffer));
  const chunks = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure && (previousChunks || chunks.length === 0)) throw failure.reason;

  const failedCommunityCount = requestedChunks
    .filter((_, index) => results[index]?.status === 'rejected')
    .flatMap((chunk) => chunk.communityNames).length;
  const keepsServerOrder = query.sort === 'hot' || query.communityNames.length <= FORUM_BATCH_SIZE;
  const mergedChunks = keepsServerOrder
    ? mergeInServerOrder(chunks)
    : mergeByRank(chunks, query.sort === 'new' ? 'createdUtc' : 'score');
  return { ...mergedChunks, failedCommunityCount };
}
