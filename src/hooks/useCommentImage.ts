import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { CommentCard, PngImage } from '../types/commentImage';

interface CommentImage {
  /** The latest rendered image, which belongs to an earlier card unless `isCurrent` is true. */
  image: PngImage | null;
  isCurrent: boolean;
  hasFailed: boolean;
  retryRender: () => void;
}

export function useCommentImage(card: CommentCard): CommentImage {
  const { commentImageRenderer } = useServices();
  const [result, setResult] = useState<{ card: CommentCard; image: PngImage | null } | null>(null);
  const isCurrent = result?.card === card;

  useEffect(() => {
    if (isCurrent) return;
    let isCancelled = false;
    const storeImage = (image: PngImage | null): void => {
      if (!isCancelled) setResult({ card, image });
    };
    commentImageRenderer.renderPng(card).then(storeImage, () => storeImage(null));
    return () => {
      isCancelled = true;
    };
  }, [commentImageRenderer, card, isCurrent]);

  return {
    image: result?.image ?? null,
    isCurrent,
    hasFailed: isCurrent && !result.image,
    retryRender: () => setResult(null),
  };
}
