import type { MediaItem } from './post';

export interface TextFormat {
  isBold?: boolean;
  isItalic?: boolean;
  isStrikethrough?: boolean;
  isCode?: boolean;
  isSuperscript?: boolean;
  /** Absolute http or https URL. */
  href?: string;
  /** Equal for all spans of one spoiler, and unique within one body. */
  spoilerId?: number;
  highlight?: 'match' | 'activeMatch';
}

export interface TextSpan extends TextFormat {
  text: string;
}

export interface TableCell {
  align: 'left' | 'center' | 'right';
  spans: TextSpan[];
}

export interface TableRow {
  isHeader: boolean;
  cells: TableCell[];
}

export type RichTextBlock =
  | { type: 'paragraph'; spans: TextSpan[] }
  | { type: 'heading'; level: number; spans: TextSpan[] }
  | { type: 'code'; spans: TextSpan[] }
  | { type: 'quote'; blocks: RichTextBlock[] }
  | { type: 'list'; isOrdered: boolean; startNumber: number; items: RichTextBlock[][] }
  | { type: 'table'; rows: TableRow[] }
  | { type: 'media'; item: MediaItem; spoilerId?: number }
  | { type: 'rule' };
