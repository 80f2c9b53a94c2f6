import type { SizedImage } from '../types/post';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Returns width divided by height, or a default when the size is unknown. */
export function getAspectRatio(image: SizedImage | undefined): number {
  return image?.width && image.height ? image.width / image.height : DEFAULT_ASPECT_RATIO;
}

/** Reddit's largest resized preview. The next size is the original, which can be many megabytes. */
const MAX_PREVIEW_WIDTH = 1080;

/** Returns the smallest of `previews` (in ascending width) that covers the given pixels. */
export function selectPreview(
  previews: SizedImage[],
  pixelWidth: number,
  pixelHeight: number,
): SizedImage | undefined {
  const isSufficient = ({ width, height }: SizedImage): boolean =>
    (width >= pixelWidth && height >= pixelHeight) || width >= MAX_PREVIEW_WIDTH;
  return previews.find(isSufficient) ?? previews.at(-1);
}

/** True for an image narrower than a phone screen, which is read by scrolling from its top. */
export function isTallImage(aspectRatio: number): boolean {
  return aspectRatio < 0.42;
}
