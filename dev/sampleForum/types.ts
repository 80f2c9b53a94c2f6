import type MEDIA_SIZES from './media/sizes.json';
import type { OUTLET_NAMES } from './content/outlets';

export type MediaFileName = keyof typeof MEDIA_SIZES;
export type MediaUrlResolver = (fileName: string) => string;

export interface ForumContext {
  resolveMediaUrl: MediaUrlResolver;
  /** Epoch milliseconds. */
  now: number;
}

export interface SampleComment {
  author: string;
  score: number;
  /** Markdown. */
  body: string;
  /** Embedded after `body`. */
  inlineImage?: MediaFileName;
  /** A pinned comment is also distinguished as a moderator's. */
  isPinned?: boolean;
  isScoreHidden?: boolean;
  isEdited?: boolean;
  replies?: SampleComment[];
}

export interface LinkAttachment {
  kind: 'link';
  domain: keyof typeof OUTLET_NAMES;
  path: string;
  preview?: MediaFileName;
  headline: string;
  byline: string;
  /** Markdown. */
  article: string;
  isPaywalled?: boolean;
}

export interface GalleryAttachment {
  kind: 'gallery';
  /** A null `fileName` is an upload that the forum failed to process. */
  items: { fileName: MediaFileName | null; caption?: string }[];
}

export interface VideoAttachment {
  kind: 'video';
  fileName: MediaFileName;
  poster: MediaFileName;
  durationSeconds: number;
}

export interface PollAttachment {
  kind: 'poll';
  /** Negative for a closed poll. */
  remainingHours: number;
  options: { text: string; voteCount: number }[];
}

type Attachment =
  | LinkAttachment
  | GalleryAttachment
  | VideoAttachment
  | PollAttachment
  | { kind: 'image'; fileName: MediaFileName; domain?: string }
  | { kind: 'crosspost'; sourcePostId: string };

export interface SamplePost {
  id: string;
  title: string;
  author: string;
  score: number;
  ageHours: number;
  flair?: string;
  isPinned?: boolean;
  isSpoiler?: boolean;
  isNsfw?: boolean;
  /** Markdown. */
  selfText?: string;
  attachment?: Attachment;
  /** In the order of the `confidence` sort. */
  comments: SampleComment[];
}

export interface SampleCommunity {
  displayName: string;
  title: string;
  description: string;
  memberCount: number;
  icon: MediaFileName;
  posts: SamplePost[];
}

export interface CommentRecord extends SampleComment {
  id: string;
  parentFullname: string;
  depth: number;
  ageHours: number;
  isSubmitter: boolean;
  replies: CommentRecord[];
}

export interface PostRecord extends SamplePost {
  community: SampleCommunity;
  permalink: string;
  comments: CommentRecord[];
}

export type JsonObject = Record<string, unknown>;

/** Reddit's envelope for every object in a response. */
export interface Thing {
  kind: 'Listing' | 'more' | 't1' | 't3' | 't5';
  data: JsonObject;
}
