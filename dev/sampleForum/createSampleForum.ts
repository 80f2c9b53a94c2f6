import type { FakeResponse, RequestHandler } from '../fakes/createFakeHttpAdapter';
import { ENDPOINTS, NOT_FOUND_RESPONSE } from './endpoints';
import { POST_RECORDS } from './records';
import { renderArticlePage } from './serialisers/renderArticlePage';
import type { ForumContext } from './types';

const FORUM_HOSTNAME_PATTERN = /(^|\.)reddit\.com$/;

function resolveDefaultMediaUrl(fileName: string): string {
  return `https://preview.redd.it/${fileName}`;
}

function handleForumRequest(url: URL, context: ForumContext): FakeResponse {
  const path = url.pathname.replace(/%2B/gi, '+').replace(/\/?(\.json)?$/, '');
  for (const { pathPattern, handleRequest } of ENDPOINTS) {
    const match = pathPattern.exec(path);
    if (match) {
      return handleRequest({ pathParameters: match.slice(1), query: url.searchParams, context });
    }
  }
  return NOT_FOUND_RESPONSE;
}

function handleArticleRequest({ hostname, pathname }: URL): FakeResponse {
  for (const { attachment } of POST_RECORDS) {
    if (
      attachment?.kind === 'link' &&
      attachment.domain === hostname &&
      attachment.path === pathname
    ) {
      return { body: renderArticlePage(attachment) };
    }
  }
  return { status: 404, body: '<!doctype html><title>Not found</title><h1>Page not found</h1>' };
}

/**
 * Creates a handler for Reddit's read endpoints and for the pages that sample posts link to.
 * Post and comment ages count back from `options.now`.
 */
export function createSampleForum(options: Partial<ForumContext> = {}): RequestHandler {
  const { resolveMediaUrl = resolveDefaultMediaUrl, now = Date.now() } = options;
  return ({ url }) =>
    FORUM_HOSTNAME_PATTERN.test(url.hostname)
      ? handleForumRequest(url, { resolveMediaUrl, now })
      : handleArticleRequest(url);
}
