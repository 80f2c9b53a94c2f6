import type { RequestHandler } from '../../dev/fakes/createFakeHttpAdapter';
import {
  createListingBody,
  createPostThing,
  createThreadBody,
  type Thing,
} from '../../dev/fakes/redditBodies';

interface CannedContent {
  posts?: Thing[];
  comments?: Thing[];
}

/** Answers every listing with `posts` and every thread with `comments`, as they are at the request. */
export function createCannedForum({
  posts = [createPostThing('p1')],
  comments = [],
}: CannedContent = {}): RequestHandler {
  return ({ url }) => {
    if (!url.hostname.endsWith('reddit.com')) return { body: '<p>A page</p>' };
    if (url.pathname.includes('/about')) return { status: 404, body: {} };

    const postId = /^\/comments\/(\w+)/.exec(url.pathname)?.[1];
    const post = posts.find(({ data }) => data.id === postId);
    return { body: postId ? createThreadBody(comments, post) : createListingBody(posts) };
  };
}

/** Answers with an endless listing whose posts have the IDs `p<page index>x<post index>`. */
export function createPagedForum(
  pageSize: number,
  getFields: (pageIndex: number) => Record<string, unknown> = () => ({}),
): RequestHandler {
  return ({ url }) => {
    const pageIndex = Number(url.searchParams.get('after'));
    const posts = Array.from({ length: pageSize }, (_, index) =>
      createPostThing(`p${pageIndex}x${index}`, getFields(pageIndex)),
    );
    return { body: createListingBody(posts, String(pageIndex + 1)) };
  };
}

export function delayResponses(forum: RequestHandler, delayMs: number): RequestHandler {
  return (request) => new Promise((resolve) => setTimeout(() => resolve(forum(request)), delayMs));
}
