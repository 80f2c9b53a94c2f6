import pLimit from 'p-limit';
import { FORUM_BATCH_SIZE, MAX_COMMENT_LEVEL_COUNT } from '../../constants/limits';
import type { Replies, Thread } from '../../types/comment';
import type { Community } from '../../types/community';
import type { Post } from '../../types/post';
import type { CommentSort, FeedSort, TopRange } from '../../types/settings';
import { splitIntoChunks } from '../../utils/array';
import {
  COMMUNITY_SEARCH_PATH,
  createForumTransport,
  type ForumTransportOptions,
} from './createForumTransport';
import { ForumError } from './ForumError';
import { parseCommunity, parseCommunityListing } from './parseCommunity';
import { parseListing, type Listing } from './parseListing';
import { parseRedditUrl, type RedditLink } from './parseRedditUrl';
import { parseMoreComments } from './parseReplies';
import { parseThread } from './parseThread';

export interface ListingQuery {
  communityNames: string[];
  sort: FeedSort;
  /** Applies only when `sort` is `top`. */
  topRange?: TopRange;
}

export interface PostSearchQuery {
  communityName: string;
  searchText: string;
}

export interface ThreadQuery {
  postId: string;
  /** Roots the thread at this comment. */
  commentId?: string;
  sort: CommentSort;
}

type Fetch<Query, Result> = (query: Query, signal?: AbortSignal) => Promise<Result>;
type Paginated<Query> = Query & { after: string | null };

/** Every function rejects with a `ForumError`. */
export interface ForumClient {
  fetchListing: Fetch<Paginated<ListingQuery>, Listing>;
  searchPosts: Fetch<Paginated<PostSearchQuery>, Listing>;
  /** Omits the IDs that Reddit does not know. */
  fetchPostsById: Fetch<string[], Post[]>;
  fetchThread: Fetch<ThreadQuery, Thread>;
  fetchMoreComments: Fetch<ThreadQuery & { commentIds: string[] }, Map<string, Replies>>;
  fetchCommunity: Fetch<string, Community>;
  /** Omits the names that Reddit does not know. */
  fetchCommunitiesByName: Fetch<string[], Community[]>;
  searchCommunities: Fetch<string, Community[]>;
  resolveShareLink: Fetch<string, RedditLink | null>;
}

const POST_PAGE_SIZE = 50;
const COMMENT_PAGE_SIZE = 200;
const COMMUNITY_PAGE_SIZE = 25;

function getCommunityPath(communityNames: string[]): string {
  return `/r/${communityNames.map(encodeURIComponent).join('+')}`;
}

export function createForumClient(options: ForumTransportOptions): ForumClient {
  const { fetchJson, fetchRedirectUrl } = createForumTransport(options);
  // Reddit rejects concurrent requests to /api/morechildren.
  const runExclusively = pLimit(1);

  // `sr_detail` adds the community's icon to each post, which saves a request per community.
  const fetchPosts = async (
    ...[path, params, signal]: Parameters<typeof fetchJson>
  ): Promise<Listing> =>
    parseListing(await fetchJson(path, { ...params, sr_detail: true }, signal));

  return {
    fetchListing({ communityNames, sort, topRange, after }, signal) {
      const params = { limit: POST_PAGE_SIZE, after, t: sort === 'top' ? topRange : undefined };
      return fetchPosts(`${getCommunityPath(communityNames)}/${sort}`, params, signal);
    },

    searchPosts({ communityName, searchText, after }, signal) {
      const params = {
        q: searchText,
        restrict_sr: true,
        sort: 'relevance',
        t: 'all',
        limit: POST_PAGE_SIZE,
        after,
      };
      return fetchPosts(`${getCommunityPath([communityName])}/search`, params, signal);
    },

    async fetchPostsById(postIds, signal) {
      const id = postIds.map((postId) => `t3_${postId}`).join(',');
      return (await fetchPosts('/api/info', { id }, signal)).posts;
    },

    async fetchThread({ postId, commentId, sort }, signal) {
      const segments = commentId ? [postId, '_', commentId] : [postId];
      const path = `/comments/${segments.map(encodeURIComponent).join('/')}`;
      const params = {
        sort,
        limit: COMMENT_PAGE_SIZE,
        depth: MAX_COMMENT_LEVEL_COUNT,
        sr_detail: true,
      };
      return parseThread(await fetchJson(path, params, signal));
    },

    async fetchMoreComments({ postId, commentIds, sort }, signal) {
      const params = {
        api_type: 'json',
        link_id: `t3_${postId}`,
        children: commentIds.join(','),
        sort,
      };
      return parseMoreComments(
        await runExclusively(fetchJson, '/api/morechildren', params, signal),
      );
    },

    async fetchCommunity(name, signal) {
      const community = parseCommunity(
        await fetchJson(`${getCommunityPath([name])}/about`, {}, signal),
      );
      if (!community) throw new ForumError('unavailable', `No community has the name "${name}"`);
      return community;
    },

    async fetchCommunitiesByName(names, signal) {
      const bodies = await Promise.all(
        splitIntoChunks(names, FORUM_BATCH_SIZE).map((chunk) =>
          fetchJson('/api/info', { sr_name: chunk.join(',') }, signal),
        ),
      );
      return bodies.flatMap(parseCommunityListing);
    },

    async searchCommunities(searchText, signal) {
      const params = { q: searchText, limit: COMMUNITY_PAGE_SIZE };
      return parseCommunityListing(await fetchJson(COMMUNITY_SEARCH_PATH, params, signal));
    },

    async resolveShareLink(url, signal) {
      return parseRedditUrl(await fetchRedirectUrl(new URL(url).pathname, signal));
    },
  };
}
