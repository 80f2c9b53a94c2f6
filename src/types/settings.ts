import * as z from 'zod/mini';

export const ACCENT_NAMES = [
  'blue',
  'teal',
  'green',
  'orange',
  'red',
  'pink',
  'purple',
  'graphite',
] as const;
export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const POST_VIEWS = ['feed', 'community', 'search'] as const;
export const TAP_ACTIONS = ['comments', 'link', 'media'] as const;
export const FEED_SORTS = ['hot', 'new', 'top'] as const;
export const TOP_RANGES = ['hour', 'day', 'week', 'month', 'year', 'all'] as const;
export const COMMENT_SORTS = ['confidence', 'top', 'new', 'controversial', 'old', 'qa'] as const;
export const POST_LAYOUTS = ['card', 'compact'] as const;
export const TEXT_SIZES = ['small', 'default', 'large', 'extraLarge', 'largest'] as const;

export const settingsSchema = z.object({
  accent: z.enum(ACCENT_NAMES),
  theme: z.enum(THEME_MODES),
  antisocial: z.boolean(),
  tapAction: z.record(z.enum(POST_VIEWS), z.enum(TAP_ACTIONS)),
  hideVisited: z.boolean(),
  feedSort: z.enum(FEED_SORTS),
  topRange: z.prefault(z.enum(TOP_RANGES), 'day'),
  commentSort: z.prefault(z.enum(COMMENT_SORTS), 'confidence'),
  postLayout: z.prefault(z.enum(POST_LAYOUTS), 'card'),
  textSize: z.prefault(z.enum(TEXT_SIZES), 'default'),
  updatedAt: z.number(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type AccentName = Settings['accent'];
export type ThemeMode = Settings['theme'];
export type PostView = (typeof POST_VIEWS)[number];
export type ListView = PostView | 'saved';
export type TapAction = (typeof TAP_ACTIONS)[number];
export type FeedSort = Settings['feedSort'];
export type TopRange = Settings['topRange'];
export type CommentSort = Settings['commentSort'];
export type TextSize = Settings['textSize'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({
  accent: 'blue',
  theme: 'system',
  antisocial: false,
  tapAction: { feed: 'comments', community: 'comments', search: 'comments' },
  hideVisited: false,
  feedSort: 'hot',
  updatedAt: 0,
});
