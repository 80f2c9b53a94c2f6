import * as z from 'zod/mini';
import { DELETED_AUTHOR } from '../../constants/forum';
import type { Comment, Replies } from '../../types/comment';
import { listingSchema } from './listingSchema';
import { mediaMetadataSchema, parseMediaMetadata } from './parseMediaMetadata';
import { ignoreInvalid, parseBody } from './validation';

const commentFieldsSchema = z.object({
  id: z.string(),
  parent_id: z.string(),
  body: z.string(),
  body_html: z.string(),
  score: z.number(),
  created_utc: z.number(),
  author: z.nullish(z.string()),
  score_hidden: z.nullish(z.boolean()),
  is_submitter: z.nullish(z.boolean()),
  stickied: z.nullish(z.boolean()),
  distinguished: z.nullish(z.string()),
  media_metadata: ignoreInvalid(mediaMetadataSchema),
  /** A boolean or epoch seconds. */
  edited: z.optional(z.unknown()),
  /** An empty string or a listing. */
  replies: z.optional(z.unknown()),
});

const stubFieldsSchema = z.object({
  parent_id: z.string(),
  count: z.number(),
  children: z.array(z.string()),
});

const replySchema = z.compile(
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('t1'), data: commentFieldsSchema }),
    z.object({ kind: z.literal('more'), data: stubFieldsSchema }),
  ]),
);

const moreCommentsSchema = z.object({
  json: z.object({ data: z.object({ things: z.array(z.unknown()) }) }),
});

function createEmptyReplies(): Replies {
  return { children: [], moreCount: 0, moreIds: [], hasContinuation: false };
}

function parseComment(fields: z.infer<typeof commentFieldsSchema>, depth: number): Comment {
  const replyListing = fields.replies ? listingSchema.safeParse(fields.replies).data : undefined;
  const replies = parseReplies(replyListing?.data.children ?? [], depth + 1);
  return {
    id: fields.id,
    author: fields.author ?? DELETED_AUTHOR,
    body: fields.body,
    bodyHtml: fields.body_html,
    inlineMedia: fields.media_metadata ? parseMediaMetadata(fields.media_metadata) : undefined,
    score: fields.score,
    isScoreHidden: fields.score_hidden ?? false,
    createdUtc: fields.created_utc,
    depth,
    parentId: fields.parent_id,
    isSubmitter: fields.is_submitter ?? false,
    isModerator: fields.distinguished === 'moderator',
    isPinned: fields.stickied ?? false,
    isEdited: Boolean(fields.edited),
    children: replies.children,
    moreCount: replies.moreCount,
    moreIds: replies.moreIds,
    hasContinuation: replies.hasContinuation,
  };
}

function addReply(replies: Replies, reply: z.infer<typeof replySchema>, depth: number): void {
  if (reply.kind === 't1') {
    replies.children.push(parseComment(reply.data, depth));
  } else if (reply.data.children.length === 0) {
    replies.hasContinuation = true;
  } else {
    replies.moreCount += Math.max(reply.data.count, reply.data.children.length);
    replies.moreIds = replies.moreIds.concat(reply.data.children);
  }
}

/** Parses the comments and stubs below one parent. Skips each invalid value. */
export function parseReplies(values: unknown[], depth: number): Replies {
  const replies = createEmptyReplies();
  for (const value of values) {
    const reply = replySchema.safeParse(value).data;
    if (reply) addReply(replies, reply, depth);
  }
  return replies;
}

/**
 * Groups the flat result of `/api/morechildren` by parent fullname. Every depth is 0 until
 * `insertReplies` attaches the comments to a thread.
 */
export function parseMoreComments(body: unknown): Map<string, Replies> {
  const repliesByParentId = new Map<string, Replies>();
  for (const value of parseBody(moreCommentsSchema, body).json.data.things) {
    const reply = replySchema.safeParse(value).data;
    if (!reply) continue;
    const replies = repliesByParentId.get(reply.data.parent_id) ?? createEmptyReplies();
    addReply(replies, reply, 0);
    repliesByParentId.set(reply.data.parent_id, replies);
  }
  return repliesByParentId;
}
