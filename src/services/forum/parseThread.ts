import * as z from 'zod/mini';
import type { Thread } from '../../types/comment';
import { ForumError } from './ForumError';
import { listingSchema } from './listingSchema';
import { parsePost } from './parsePost';
import { parseReplies } from './parseReplies';
import { parseBody } from './validation';

const threadSchema = z.tuple([listingSchema, listingSchema]);

export function parseThread(body: unknown): Thread {
  const [postListing, commentListing] = parseBody(threadSchema, body);
  const post = parsePost(postListing.data.children[0]);
  if (!post) throw new ForumError('serverError', 'The thread body contains no valid post');

  const { children, ...unloadedReplies } = parseReplies(commentListing.data.children, 0);
  return { post, comments: children, ...unloadedReplies };
}
