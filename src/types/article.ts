export interface Article {
  /** The URL after redirects. */
  url: string;
  title: string | null;
  /** Plain text. Only preformatted text and lines ended by `<br>` contain line breaks. */
  paragraphs: string[];
  /** The indexes of the subheadings in `paragraphs`, in ascending order. */
  headingIndexes: number[];
  readingMinutes: number;
}
