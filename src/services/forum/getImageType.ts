const STILL_IMAGE_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp'];

/** Returns null unless the path of `url` has the extension of an image. */
export function getImageType(url: string): 'image' | 'animation' | null {
  const path = url.split('?', 1)[0]?.toLowerCase() ?? '';
  if (path.endsWith('.gif')) return 'animation';
  return STILL_IMAGE_EXTENSIONS.some((extension) => path.endsWith(extension)) ? 'image' : null;
}
