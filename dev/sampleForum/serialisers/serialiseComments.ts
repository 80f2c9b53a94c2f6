import { flattenComments } from '../records';
import { sortComments } from '../sorting';
import type { CommentRecord, ForumContext, JsonObject, PostRecord, Thing } from '../types';
import { getEpochSeconds } from './getEpochSeconds';
import { renderMarkdown } from './renderMarkdown';
import { serialiseListing } from './serialiseListing';
import { getMediaId, serialiseMediaMetadata } from './serialiseMedia';

interface ThreadContext extends ForumContext {
  post: PostRecord;
  sort: string;
}

const MAX_DEPTH = 9;
/** Siblings beyond these counts are replaced by a `more` stub. */
const MAX_ROOT_COMMENT_COUNT = 8;
const MAX_REPLY_COUNT = 3;

function serialiseMarkdown(body: string): JsonObject {
  return { body, body_html: `<div class="md">${renderMarkdown(body)}</div>` };
}

function serialiseBody({ body, inlineImage }: CommentRecord, context: ForumContext): JsonObject {
  if (!inlineImage) {
    return serialiseMarkdown(body);
  }
  // Reddit embeds an image as a link whose file name is a key of media_metadata.
  const mediaId = getMediaId(inlineImage);
  return {
    ...serialiseMarkdown(`${body}\n\nhttps://preview.redd.it/${mediaId}.png?auto=webp`),
    media_metadata: { [mediaId]: serialiseMediaMetadata(inlineImage, context.resolveMediaUrl) },
  };
}

function serialiseComment(
  comment: CommentRecord,
  context: ThreadContext,
  depth: number,
  replies: Thing[] = [],
): Thing {
  const { post, now } = context;
  const score = comment.isScoreHidden ? 1 : comment.score;
  return {
    kind: 't1',
    data: {
      id: comment.id,
      name: `t1_${comment.id}`,
      parent_id: comment.parentFullname,
      link_id: `t3_${post.id}`,
      subreddit: post.community.displayName,
      permalink: `${post.permalink}${comment.id}/`,
      author: comment.author,
      ...serialiseBody(comment, context),
      score,
      ups: score,
      score_hidden: comment.isScoreHidden ?? false,
      created_utc: getEpochSeconds(now, comment.ageHours),
      edited: comment.isEdited ? getEpochSeconds(now, comment.ageHours / 2) : false,
      is_submitter: comment.isSubmitter,
      stickied: comment.isPinned ?? false,
      distinguished: comment.isPinned ? 'moderator' : null,
      depth,
      replies: replies.length > 0 ? serialiseListing(replies) : '',
    },
  };
}

/** Returns one stub for the sibling `comments`, or none when `comments` is empty. */
function serialiseMoreStub(comments: CommentRecord[], depth: number): Thing[] {
  const [firstComment] = comments;
  if (!firstComment) {
    return [];
  }
  const isContinuation = depth > MAX_DEPTH;
  const stub = isContinuation
    ? { id: '_', count: 0, children: [] }
    : {
        id: firstComment.id,
        count: flattenComments(comments).length,
        children: comments.map(({ id }) => id),
      };
  return [
    {
      kind: 'more',
      data: { ...stub, name: `t1_${stub.id}`, parent_id: firstComment.parentFullname, depth },
    },
  ];
}

/** Serialises sibling `comments` in the nested form of the thread endpoint. */
export function serialiseCommentTree(
  comments: CommentRecord[],
  context: ThreadContext,
  depth = 0,
): Thing[] {
  if (depth > MAX_DEPTH) {
    return serialiseMoreStub(comments, depth);
  }
  const sortedComments = sortComments(comments, context.sort);
  const loadedCount = depth === 0 ? MAX_ROOT_COMMENT_COUNT : MAX_REPLY_COUNT;
  const loadedComments = sortedComments.slice(0, loadedCount).map((comment) => {
    const replies = serialiseCommentTree(comment.replies, context, depth + 1);
    return serialiseComment(comment, context, depth, replies);
  });
  return [...loadedComments, ...serialiseMoreStub(sortedComments.slice(loadedCount), depth)];
}

/** Serialises `comments` and their descendants in the flat pre-order of `/api/morechildren`. */
export function serialiseCommentList(comments: CommentRecord[], context: ThreadContext): Thing[] {
  return sortComments(comments, context.sort).flatMap((comment) => {
    const { depth, replies } = comment;
    const descendants =
      depth < MAX_DEPTH
        ? serialiseCommentList(replies, context)
        : serialiseMoreStub(replies, depth + 1);
    return [serialiseComment(comment, context, depth), ...descendants];
  });
}
