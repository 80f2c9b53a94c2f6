import { FORUM_ORIGIN } from '../../src/constants/forum';
import type { FakeResponse } from '../fakes/createFakeHttpAdapter';
import { BANNED_COMMUNITY_NAME, POST_IDS_BY_SHARE_CODE, PRIVATE_COMMUNITY_NAME } from './content';
import { findCommunity, findPost, flattenComments, POST_RECORDS } from './records';
import { searchCommunities, searchPosts } from './search';
import { serialiseCommentList, serialiseCommentTree } from './serialisers/serialiseComments';
import { serialiseCommunity, serialisePrivateCommunity } from './serialisers/serialiseCommunity';
import { serialiseListing } from './serialisers/serialiseListing';
import { serialisePost } from './serialisers/serialisePost';
import { movePinnedFirst, sortPosts } from './sorting';
import type { ForumContext, PostRecord, Thing } from './types';

interface EndpointRequest {
  /** The capture groups of the endpoint's `pathPattern`. */
  pathParameters: (string | undefined)[];
  query: URLSearchParams;
  context: ForumContext;
}

interface Endpoint {
  pathPattern: RegExp;
  handleRequest: (request: EndpointRequest) => FakeResponse;
}

/** Lower than Reddit's 100, so that a sample feed has several pages. */
const MAX_PAGE_SIZE = 15;

export const NOT_FOUND_RESPONSE: FakeResponse = {
  status: 404,
  body: { message: 'Not Found', error: 404 },
};

function getUnavailableResponse(communityName: string): FakeResponse {
  switch (communityName.toLowerCase()) {
    case PRIVATE_COMMUNITY_NAME:
      return { status: 403, body: { reason: 'private', message: 'Forbidden', error: 403 } };
    case BANNED_COMMUNITY_NAME:
      return { status: 404, body: { reason: 'banned', message: 'Not Found', error: 404 } };
    default:
      return NOT_FOUND_RESPONSE;
  }
}

function getListParameter(query: URLSearchParams, name: string): string[] {
  return query.get(name)?.split(',') ?? [];
}

function findPostByFullname(fullname: string): PostRecord | undefined {
  return findPost(fullname.replace(/^t3_/, ''));
}

/** Unknown names in `joinedNames` (`a+b`) are ignored. */
function findCommunityPosts(joinedNames: string): PostRecord[] {
  const communities = joinedNames.split('+').map(findCommunity);
  return POST_RECORDS.filter((post) => communities.includes(post.community));
}

function serialisePosts(posts: PostRecord[], { query, context }: EndpointRequest): Thing[] {
  const hasCommunityDetail = ['true', '1'].includes(query.get('sr_detail') ?? '');
  return posts.map((post) => serialisePost(post, context, { hasCommunityDetail }));
}

function createPageResponse(posts: PostRecord[], request: EndpointRequest): FakeResponse {
  const pageSize = Math.min(Number(request.query.get('limit')) || MAX_PAGE_SIZE, MAX_PAGE_SIZE);
  const fullnames = posts.map((post) => `t3_${post.id}`);
  const startIndex = fullnames.indexOf(request.query.get('after') ?? '') + 1;
  const endIndex = startIndex + pageSize;
  const after = endIndex < posts.length ? fullnames[endIndex - 1] : null;
  return {
    body: serialiseListing(serialisePosts(posts.slice(startIndex, endIndex), request), after),
  };
}

function handleToken(): FakeResponse {
  return {
    body: {
      access_token: 'sample-access-token',
      token_type: 'bearer',
      device_id: 'DO_NOT_TRACK_THIS_DEVICE',
      expires_in: 86400,
      scope: '*',
    },
  };
}

function handleListing(request: EndpointRequest): FakeResponse {
  const [joinedNames = '', sort = 'hot'] = request.pathParameters;
  const posts = findCommunityPosts(joinedNames);
  if (posts.length === 0) {
    return getUnavailableResponse(joinedNames);
  }
  const sortedPosts = sortPosts(posts, sort, request.query.get('t') ?? 'day');
  const isPinnedFirst = sort === 'hot' && !joinedNames.includes('+');
  return createPageResponse(isPinnedFirst ? movePinnedFirst(sortedPosts) : sortedPosts, request);
}

function handlePostSearch(request: EndpointRequest): FakeResponse {
  const [joinedNames = ''] = request.pathParameters;
  const posts = findCommunityPosts(joinedNames);
  if (posts.length === 0) {
    return getUnavailableResponse(joinedNames);
  }
  return createPageResponse(searchPosts(posts, request.query.get('q') ?? ''), request);
}

function handleThread(request: EndpointRequest): FakeResponse {
  const [postId = '', commentId] = request.pathParameters;
  const post = findPost(postId);
  if (!post) {
    return NOT_FOUND_RESPONSE;
  }
  const rootComments = commentId
    ? flattenComments(post.comments).filter(({ id }) => id === commentId)
    : post.comments;
  const sort = request.query.get('sort') ?? 'confidence';
  const comments = serialiseCommentTree(rootComments, { ...request.context, post, sort });
  return { body: [serialiseListing(serialisePosts([post], request)), serialiseListing(comments)] };
}

function handleMoreChildren({ query, context }: EndpointRequest): FakeResponse {
  const post = findPostByFullname(query.get('link_id') ?? '');
  if (!post) {
    return NOT_FOUND_RESPONSE;
  }
  const commentIds = getListParameter(query, 'children');
  const comments = flattenComments(post.comments).filter(({ id }) => commentIds.includes(id));
  const sort = query.get('sort') ?? 'confidence';
  const things = serialiseCommentList(comments, { ...context, post, sort });
  return { body: { json: { errors: [], data: { things } } } };
}

function handleCommunity({ pathParameters, context }: EndpointRequest): FakeResponse {
  const [name = ''] = pathParameters;
  const community = findCommunity(name);
  return community
    ? { body: serialiseCommunity(community, context) }
    : getUnavailableResponse(name);
}

function handleCommunitySearch({ query, context }: EndpointRequest): FakeResponse {
  const communities = searchCommunities(query.get('q') ?? '');
  return {
    body: serialiseListing(communities.map((community) => serialiseCommunity(community, context))),
  };
}

function handleInfo(request: EndpointRequest): FakeResponse {
  const posts = getListParameter(request.query, 'id').flatMap(
    (fullname) => findPostByFullname(fullname) ?? [],
  );
  const communities = getListParameter(request.query, 'sr_name').flatMap((name) => {
    if (name.toLowerCase() === PRIVATE_COMMUNITY_NAME) {
      return serialisePrivateCommunity(PRIVATE_COMMUNITY_NAME);
    }
    const community = findCommunity(name);
    return community ? serialiseCommunity(community, request.context) : [];
  });
  return { body: serialiseListing([...serialisePosts(posts, request), ...communities]) };
}

function handleShareLink({ pathParameters }: EndpointRequest): FakeResponse {
  const [shareCode = ''] = pathParameters;
  const post = findPost(POST_IDS_BY_SHARE_CODE[shareCode] ?? '');
  if (!post) {
    return NOT_FOUND_RESPONSE;
  }
  return {
    body: '<!doctype html><title>Reddit</title>',
    finalUrl: `${FORUM_ORIGIN}${post.permalink}?share_id=${shareCode}&utm_source=share`,
  };
}

/** Each `pathPattern` matches a path without its `.json` suffix and trailing slash. */
export const ENDPOINTS: Endpoint[] = [
  { pathPattern: /^\/api\/v1\/access_token$/, handleRequest: handleToken },
  { pathPattern: /^\/api\/morechildren$/, handleRequest: handleMoreChildren },
  { pathPattern: /^\/api\/info$/, handleRequest: handleInfo },
  { pathPattern: /^\/subreddits\/search$/, handleRequest: handleCommunitySearch },
  {
    pathPattern: /^(?:\/r\/\w+)?\/comments\/(\w+)(?:\/\w+(?:\/(\w+))?)?$/,
    handleRequest: handleThread,
  },
  { pathPattern: /^\/r\/([\w+]+)(?:\/(hot|new|top))?$/, handleRequest: handleListing },
  { pathPattern: /^\/r\/([\w+]+)\/search$/, handleRequest: handlePostSearch },
  { pathPattern: /^\/r\/(\w+)\/about$/, handleRequest: handleCommunity },
  { pathPattern: /^\/r\/\w+\/s\/(\w+)$/, handleRequest: handleShareLink },
];
