import { createRequiredContext } from '../../contexts/createRequiredContext';
import type { Concealment } from '../../hooks/useConcealment';
import type { MediaItem } from '../../types/post';

export interface RichTextControls {
  isSpoilerConcealed: (spoilerId: number | undefined) => boolean;
  revealSpoilers: (spoilerIds: (number | undefined)[]) => void;
  /** Applies to all media, because it comes from the post. */
  mediaConcealment: Concealment | null;
  openMedia: (item: MediaItem) => void;
  openLink: (url: string) => void;
}

export const [RichTextContext, useRichTextContext] =
  createRequiredContext<RichTextControls>('RichTextContext');
