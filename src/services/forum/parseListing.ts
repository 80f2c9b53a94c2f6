import type { Post } from '../../types/post';
import { listingSchema } from './listingSchema';
import { parsePost } from './parsePost';
import { parseBody } from './validation';

export interface Listing {
  posts: Post[];
  after: string | null;
}

export function parseListing(body: unknown): Listing {
  const { children, after } = parseBody(listingSchema, body).data;
  return { posts: children.flatMap((child) => parsePost(child) ?? []), after: after || null };
}
