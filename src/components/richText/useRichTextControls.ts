import { useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConcealment } from '../../hooks/useConcealment';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Post } from '../../types/post';
import type { RichTextControls } from './RichTextContext';

/** `bodyId` scopes the revealed spoilers, so that a recycled row reveals none of another body. */
export function useRichTextControls(post: Post, bodyId: string): RichTextControls {
  const openLink = useOpenLink();
  const { pushScreen } = useAppNavigation();
  const { concealment, revealContent } = useConcealment(post);
  const [revealedKeys, setRevealedKeys] = useState<string[]>([]);
  const getSpoilerKey = (spoilerId: number | undefined): string => `${bodyId}:${spoilerId}`;

  return {
    isSpoilerConcealed: (spoilerId) =>
      spoilerId !== undefined && !revealedKeys.includes(getSpoilerKey(spoilerId)),
    revealSpoilers: (spoilerIds) =>
      setRevealedKeys([...revealedKeys, ...spoilerIds.map(getSpoilerKey)]),
    mediaConcealment: concealment,
    openMedia: concealment
      ? revealContent
      : (item) => pushScreen('MediaViewer', { items: [item], post }),
    openLink,
  };
}
