import * as z from 'zod/mini';
import { COMMUNITY_NAME_PATTERN } from '../../constants/forum';
import type { Community } from '../../types/community';
import { listingSchema } from './listingSchema';
import { parseBody } from './validation';

export const communityIconSchema = z.object({
  community_icon: z.nullish(z.string()),
  icon_img: z.nullish(z.string()),
});

const communitySchema = z.object({
  kind: z.literal('t5'),
  data: z.extend(communityIconSchema, {
    display_name: z.string().check(z.regex(COMMUNITY_NAME_PATTERN)),
    public_description: z.nullish(z.string()),
    subscribers: z.nullish(z.number()),
    over18: z.nullish(z.boolean()),
  }),
});

export function getCommunityIconUrl(fields: z.infer<typeof communityIconSchema>): string | null {
  // `community_icon` can arrive HTML-escaped, which invalidates its signature.
  return fields.community_icon?.replaceAll('&amp;', '&') || fields.icon_img || null;
}

/** Returns null unless `value` is a valid community. */
export function parseCommunity(value: unknown): Community | null {
  const fields = communitySchema.safeParse(value).data?.data;
  if (!fields) return null;
  return {
    name: fields.display_name.toLowerCase(),
    displayName: fields.display_name,
    description: fields.public_description?.trim().split('\n', 1)[0]?.trim() ?? '',
    iconUrl: getCommunityIconUrl(fields),
    memberCount: fields.subscribers ?? null,
    nsfw: fields.over18 ?? false,
  };
}

export function parseCommunityListing(body: unknown): Community[] {
  return parseBody(listingSchema, body).data.children.flatMap(
    (child) => parseCommunity(child) ?? [],
  );
}
