import * as z from 'zod/mini';
import { DELETED_AUTHOR, FORUM_ORIGIN } from '../../constants/forum';
import type { Poll, Post } from '../../types/post';
import { communityIconSchema, getCommunityIconUrl } from './parseCommunity';
import { parsePostMedia, postMediaSchema } from './parsePostMedia';
import { ignoreInvalid } from './validation';

const pollSchema = z.object({
  options: z.array(z.object({ text: z.string(), vote_count: z.nullish(z.number()) })),
  total_vote_count: z.number(),
  voting_end_timestamp: z.number(),
});

const postFieldsSchema = z.extend(postMediaSchema, {
  id: z.string(),
  title: z.string(),
  subreddit: z.string(),
  permalink: z.string(),
  score: z.number(),
  num_comments: z.number(),
  created_utc: z.number(),
  author: z.nullish(z.string()),
  domain: z.nullish(z.string()),
  selftext: z.nullish(z.string()),
  selftext_html: z.nullish(z.string()),
  over_18: z.nullish(z.boolean()),
  spoiler: z.nullish(z.boolean()),
  stickied: z.nullish(z.boolean()),
  removed_by_category: z.nullish(z.string()),
  link_flair_text: z.nullish(z.string()),
  poll_data: ignoreInvalid(pollSchema),
  sr_detail: ignoreInvalid(communityIconSchema),
  crosspost_parent_list: z.nullish(z.array(z.unknown())),
});

const postChildSchema = z.compile(z.object({ kind: z.literal('t3'), data: postFieldsSchema }));

const REMOVED_TEXTS = ['[removed]', '[deleted]'];
const EMOJI_CODE_PATTERN = /:[a-z_][\w-]*:/gi;

function parsePoll(poll: z.infer<typeof pollSchema>): Poll {
  return {
    options: poll.options.map(({ text, vote_count }) => ({ text, voteCount: vote_count ?? null })),
    totalVoteCount: poll.total_vote_count,
    endsAt: poll.voting_end_timestamp,
  };
}

/** Returns null unless `value` is a valid post. */
export function parsePost(value: unknown): Post | null {
  const fields = postChildSchema.safeParse(value).data?.data;
  if (!fields) return null;

  const sourceValue = fields.crosspost_parent_list?.[0];
  const source = sourceValue
    ? postChildSchema.safeParse({ kind: 't3', data: sourceValue }).data?.data
    : undefined;
  const content = source ?? fields;
  const url = content.url || content.permalink;
  const { media, previews, inlineMedia } = parsePostMedia(content);

  return {
    id: fields.id,
    fullname: `t3_${fields.id}`,
    title: fields.title.trim(),
    author: fields.author ?? DELETED_AUTHOR,
    community: fields.subreddit,
    communityIconUrl: fields.sr_detail ? getCommunityIconUrl(fields.sr_detail) : null,
    url: url.startsWith('/') ? FORUM_ORIGIN + url : url,
    domain: content.domain ?? '',
    selfText: content.selftext ?? '',
    selfTextHtml: content.selftext_html ?? '',
    inlineMedia,
    score: fields.score,
    numComments: fields.num_comments,
    createdUtc: fields.created_utc,
    permalink: fields.permalink,
    isSelf: content.is_self ?? false,
    nsfw: Boolean(fields.over_18 || content.over_18),
    spoiler: Boolean(fields.spoiler || content.spoiler),
    isPinned: fields.stickied ?? false,
    isRemoved: Boolean(fields.removed_by_category) || REMOVED_TEXTS.includes(fields.selftext ?? ''),
    flair: fields.link_flair_text?.replace(EMOJI_CODE_PATTERN, '').trim() || null,
    previews,
    media,
    poll: content.poll_data ? parsePoll(content.poll_data) : null,
    crosspostSource: source
      ? {
          postId: source.id,
          title: source.title,
          author: source.author ?? DELETED_AUTHOR,
          community: source.subreddit,
        }
      : null,
  };
}
