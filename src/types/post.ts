import * as z from 'zod/mini';

const sizedImageSchema = z.object({ url: z.string(), width: z.number(), height: z.number() });

/** `url` is the full-size image, the GIF or the video's HLS playlist. An unknown size is 0. */
const mediaItemSchema = z.extend(sizedImageSchema, {
  type: z.enum(['image', 'animation', 'video']),
  /** Still images in ascending width. */
  previews: z.array(sizedImageSchema),
  caption: z.optional(z.string()),
  /** A video file without audio, for use when `url` fails. */
  fallbackUrl: z.optional(z.string()),
  durationSeconds: z.optional(z.number()),
});

/** Media embedded in rich text, by media ID. */
const inlineMediaSchema = z.record(z.string(), mediaItemSchema);

const pollSchema = z.object({
  /** `voteCount` is null while the results are hidden. */
  options: z.array(z.object({ text: z.string(), voteCount: z.nullable(z.number()) })),
  totalVoteCount: z.number(),
  /** Epoch milliseconds. */
  endsAt: z.number(),
});

/** A crosspost has the link, text, media and poll of its source. */
export const postSchema = z.object({
  id: z.string(),
  fullname: z.string(),
  title: z.string(),
  author: z.string(),
  community: z.string(),
  communityIconUrl: z.nullable(z.string()),
  /** Absolute URL of the link, or of the post itself when `isSelf` is true. */
  url: z.string(),
  domain: z.string(),
  /** Markdown source. */
  selfText: z.string(),
  selfTextHtml: z.string(),
  inlineMedia: z.optional(inlineMediaSchema),
  score: z.number(),
  numComments: z.number(),
  /** Epoch seconds. */
  createdUtc: z.number(),
  /** Path on the forum's origin. */
  permalink: z.string(),
  isSelf: z.boolean(),
  nsfw: z.boolean(),
  spoiler: z.boolean(),
  isPinned: z.boolean(),
  isRemoved: z.boolean(),
  flair: z.nullable(z.string()),
  /** Still images of the link or first media item, in ascending width. */
  previews: z.array(sizedImageSchema),
  media: z.object({
    type: z.enum(['image', 'gallery', 'video', 'none']),
    urls: z.array(z.string()),
    items: z.array(mediaItemSchema),
  }),
  poll: z.nullable(pollSchema),
  crosspostSource: z.nullable(
    z.object({ postId: z.string(), title: z.string(), author: z.string(), community: z.string() }),
  ),
});

export type SizedImage = z.infer<typeof sizedImageSchema>;
export type MediaItem = z.infer<typeof mediaItemSchema>;
export type InlineMedia = z.infer<typeof inlineMediaSchema>;
export type Poll = z.infer<typeof pollSchema>;
export type Post = z.infer<typeof postSchema>;
export type PostMedia = Post['media'];
