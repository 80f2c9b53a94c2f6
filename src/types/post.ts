export interface SizedImage {
  url: string;
  width: number;
  height: number;
}

/** `url` is the full-size image, the GIF or the video's HLS playlist. */
export interface MediaItem extends SizedImage {
  type: 'image' | 'animation' | 'video';
  /** Still images in ascending width. */
  previews: SizedImage[];
  caption?: string;
  /** A video file without audio, for use when `url` fails. */
  fallbackUrl?: string;
  durationSeconds?: number;
}

export interface PostMedia {
  type: 'image' | 'gallery' | 'video' | 'none';
  urls: string[];
  items: MediaItem[];
}

/** Media embedded in rich text, by media ID. */
export type InlineMedia = Record<string, MediaItem>;

export interface Poll {
  /** `voteCount` is null while the results are hidden. */
  options: { text: string; voteCount: number | null }[];
  totalVoteCount: number;
  /** Epoch milliseconds. */
  endsAt: number;
}

export interface CrosspostSource {
  postId: string;
  title: string;
  author: string;
  community: string;
}

/** A crosspost has the link, text, media and poll of its source. */
export interface Post {
  id: string;
  fullname: string;
  title: string;
  author: string;
  community: string;
  communityIconUrl: string | null;
  /** Absolute URL of the link, or of the post itself when `isSelf` is true. */
  url: string;
  domain: string;
  /** Markdown source. */
  selfText: string;
  selfTextHtml: string;
  inlineMedia?: InlineMedia;
  score: number;
  numComments: number;
  /** Epoch seconds. */
  createdUtc: number;
  /** Path on the forum's origin. */
  permalink: string;
  isSelf: boolean;
  nsfw: boolean;
  spoiler: boolean;
  isPinned: boolean;
  isRemoved: boolean;
  flair: string | null;
  /** Still images of the link or first media item, in ascending width. */
  previews: SizedImage[];
  media: PostMedia;
  poll: Poll | null;
  crosspostSource: CrosspostSource | null;
}
