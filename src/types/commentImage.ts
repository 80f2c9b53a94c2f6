export interface CommentCardEntry {
  author: string;
  /** Formatted score and age. */
  metadata: string;
  text: string;
}

/** All text and colours of a share card. */
export interface CommentCard {
  community: string;
  postTitle: string;
  parent: CommentCardEntry | null;
  comment: CommentCardEntry;
  colors: {
    background: string;
    text: string;
    secondaryText: string;
    separator: string;
    accent: string;
  };
}

export interface PngImage {
  base64: string;
  /** Pixels. */
  width: number;
  height: number;
}

export interface CommentImageRenderer {
  renderPng: (card: CommentCard) => Promise<PngImage>;
}
