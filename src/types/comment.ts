import type { InlineMedia, Post } from './post';

/** Replies that the forum left out of a response. */
export interface UnloadedReplies {
  /** Count of unloaded comments at every depth below the parent. */
  moreCount: number;
  moreIds: string[];
  /** True when the replies are available only as a thread rooted at the parent. */
  hasContinuation: boolean;
}

export interface Replies extends UnloadedReplies {
  children: Comment[];
}

export interface Comment extends Replies {
  id: string;
  author: string;
  /** Markdown source. */
  body: string;
  bodyHtml: string;
  inlineMedia?: InlineMedia;
  score: number;
  isScoreHidden: boolean;
  /** Epoch seconds. */
  createdUtc: number;
  depth: number;
  /** Fullname of the parent comment (`t1_…`) or post (`t3_…`). */
  parentId: string;
  isSubmitter: boolean;
  isModerator: boolean;
  isPinned: boolean;
  isEdited: boolean;
}

export interface Thread extends UnloadedReplies {
  post: Post;
  comments: Comment[];
}
