export interface Article {
  /** The URL after redirects. */
  url: string;
  title: string | null;
  /** Plain text. Only preformatted text contains line breaks. A table row is one paragraph. */
  paragraphs: string[];
  /** The indexes of the subheadings in `paragraphs`, in ascending order. */
  headingIndexes: number[];
  readingMinutes: number;
}
