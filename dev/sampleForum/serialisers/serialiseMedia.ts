import MEDIA_SIZES from '../media/sizes.json';
import type {
  GalleryAttachment,
  JsonObject,
  MediaFileName,
  MediaUrlResolver,
  VideoAttachment,
} from '../types';

interface ImageSource {
  url: string;
  width: number;
  height: number;
}

const PREVIEW_WIDTHS = [108, 216, 320, 640, 960, 1080];

function isAnimation(fileName: MediaFileName): boolean {
  return fileName.endsWith('.gif');
}

/** Each GIF has a still frame with the same base name. */
function getStillFileName(fileName: MediaFileName): string {
  return fileName.replace(/\.gif$/, '.webp');
}

/** Each image is bundled at one size, so all its resolutions have the URL of `source`. */
function createResolutions(source: ImageSource): ImageSource[] {
  return PREVIEW_WIDTHS.filter((width) => width <= source.width).map((width) => ({
    url: source.url,
    width,
    height: Math.round((source.height * width) / source.width),
  }));
}

/** Reddit's media IDs are alphanumeric. */
export function getMediaId(fileName: MediaFileName): string {
  return fileName.replace(/-|\.\w+$/g, '');
}

export function serialisePreview(
  fileName: MediaFileName,
  resolveMediaUrl: MediaUrlResolver,
): JsonObject {
  const stillFrame = { url: resolveMediaUrl(getStillFileName(fileName)), ...MEDIA_SIZES[fileName] };
  const original = { ...stillFrame, url: resolveMediaUrl(fileName) };
  const image = {
    id: getMediaId(fileName),
    source: stillFrame,
    resolutions: createResolutions(stillFrame),
    variants: isAnimation(fileName)
      ? { gif: { source: original, resolutions: createResolutions(original) } }
      : {},
  };
  return { thumbnail: stillFrame.url, preview: { images: [image], enabled: true } };
}

export function serialiseMediaMetadata(
  fileName: MediaFileName,
  resolveMediaUrl: MediaUrlResolver,
): JsonObject {
  const stillFrame = { url: resolveMediaUrl(getStillFileName(fileName)), ...MEDIA_SIZES[fileName] };
  const size = { x: stillFrame.width, y: stillFrame.height };
  const commonFields = {
    id: getMediaId(fileName),
    status: 'valid',
    p: createResolutions(stillFrame).map(({ url, width, height }) => ({
      u: url,
      x: width,
      y: height,
    })),
  };
  return isAnimation(fileName)
    ? {
        ...commonFields,
        e: 'AnimatedImage',
        m: 'image/gif',
        s: { ...size, gif: resolveMediaUrl(fileName) },
      }
    : { ...commonFields, e: 'Image', m: 'image/webp', s: { ...size, u: stillFrame.url } };
}

export function serialiseGallery(
  gallery: GalleryAttachment,
  resolveMediaUrl: MediaUrlResolver,
): JsonObject {
  const entries = gallery.items.map(({ fileName, caption }, index) => ({
    item: { id: index + 1, media_id: fileName ? getMediaId(fileName) : `failed${index}`, caption },
    metadata: fileName ? serialiseMediaMetadata(fileName, resolveMediaUrl) : { status: 'failed' },
  }));
  return {
    is_gallery: true,
    gallery_data: { items: entries.map(({ item }) => item) },
    media_metadata: Object.fromEntries(
      entries.map(({ item, metadata }) => [item.media_id, metadata]),
    ),
  };
}

export function serialiseVideo(
  video: VideoAttachment,
  resolveMediaUrl: MediaUrlResolver,
): JsonObject {
  const url = resolveMediaUrl(video.fileName);
  const media = {
    reddit_video: {
      ...MEDIA_SIZES[video.fileName],
      hls_url: url,
      fallback_url: url,
      duration: video.durationSeconds,
      has_audio: true,
      is_gif: false,
      transcoding_status: 'completed',
    },
  };
  return {
    ...serialisePreview(video.poster, resolveMediaUrl),
    post_hint: 'hosted:video',
    is_video: true,
    media,
    secure_media: media,
  };
}
