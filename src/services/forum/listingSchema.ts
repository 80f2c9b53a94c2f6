import * as z from 'zod/mini';

/** Children are validated one by one, so that a malformed child does not invalidate its listing. */
export const listingSchema = z.compile(
  z.object({
    data: z.object({ after: z.nullish(z.string()), children: z.array(z.unknown()) }),
  }),
);
