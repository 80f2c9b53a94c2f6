import * as z from 'zod/mini';
import type { InlineMedia, MediaItem, Post, PostMedia, SizedImage } from '../../types/post';
import { getImageType } from './getImageType';
import { isForumMediaUrl } from './isForumMediaUrl';
import { mediaMetadataSchema, parseMediaMetadata } from './parseMediaMetadata';
import { ignoreInvalid } from './validation';

const imageSchema = z.object({ url: z.string(), width: z.number(), height: z.number() });

const previewImageSchema = z.object({
  source: imageSchema,
  resolutions: z.array(imageSchema),
  variants: z.optional(z.object({ gif: z.optional(z.unknown()) })),
});

const videoSchema = z.object({
  hls_url: z.optional(z.string()),
  fallback_url: z.string(),
  width: z.number(),
  height: z.number(),
  duration: z.optional(z.number()),
});

const galleryItemSchema = z.object({ media_id: z.string(), caption: z.nullish(z.string()) });

export const postMediaSchema = z.object({
  url: z.nullish(z.string()),
  is_self: z.nullish(z.boolean()),
  post_hint: z.nullish(z.string()),
  thumbnail: z.nullish(z.string()),
  thumbnail_width: z.nullish(z.number()),
  thumbnail_height: z.nullish(z.number()),
  preview: ignoreInvalid(
    z.object({
      images: z.optional(z.array(previewImageSchema)),
      reddit_video_preview: ignoreInvalid(videoSchema),
    }),
  ),
  secure_media: ignoreInvalid(z.object({ reddit_video: z.optional(videoSchema) })),
  gallery_data: ignoreInvalid(z.object({ items: z.array(galleryItemSchema) })),
  media_metadata: ignoreInvalid(mediaMetadataSchema),
});

type MediaFields = z.infer<typeof postMediaSchema>;

const DEFAULT_THUMBNAIL_SIZE = 140;

function getPreviews(fields: MediaFields): SizedImage[] {
  const image = fields.preview?.images?.[0];
  if (image) return [...image.resolutions, image.source];

  // `thumbnail` holds a keyword such as "self" or "nsfw" when there is no image.
  if (!fields.thumbnail?.startsWith('http')) return [];
  const width = fields.thumbnail_width ?? DEFAULT_THUMBNAIL_SIZE;
  const height = fields.thumbnail_height ?? DEFAULT_THUMBNAIL_SIZE;
  return [{ url: fields.thumbnail, width, height }];
}

function getVideoItem(fields: MediaFields, previews: SizedImage[]): MediaItem | null {
  const video = fields.secure_media?.reddit_video ?? fields.preview?.reddit_video_preview;
  if (!video) return null;
  return {
    type: 'video',
    url: video.hls_url ?? video.fallback_url,
    fallbackUrl: video.fallback_url,
    width: video.width,
    height: video.height,
    durationSeconds: video.duration,
    previews,
  };
}

function getImageItem(fields: MediaFields, previews: SizedImage[]): MediaItem | null {
  const url = fields.url ?? '';
  const previewImage = fields.preview?.images?.[0];
  const previewType = previewImage?.variants?.gif ? 'animation' : 'image';
  const type = getImageType(url) ?? (fields.post_hint === 'image' ? previewType : null);
  if (!type || !url.startsWith('http')) return null;

  const { width = 0, height = 0 } = previewImage?.source ?? {};
  const image = { url, width, height };
  const isOwnPreview = !fields.preview && isForumMediaUrl(url);
  return { ...image, type, previews: isOwnPreview ? [image] : previews };
}

function getItems(
  fields: MediaFields,
  previews: SizedImage[],
  inlineMedia: InlineMedia | undefined,
): MediaItem[] {
  if (fields.gallery_data) {
    return fields.gallery_data.items.flatMap(({ media_id, caption }) => {
      const item = inlineMedia?.[media_id];
      return item ? { ...item, caption: caption || undefined } : [];
    });
  }
  if (fields.is_self) return [];
  const item = getVideoItem(fields, previews) ?? getImageItem(fields, previews);
  return item ? [item] : [];
}

function getMediaType([firstItem, secondItem]: MediaItem[]): PostMedia['type'] {
  if (!firstItem) return 'none';
  if (secondItem) return 'gallery';
  return firstItem.type === 'video' ? 'video' : 'image';
}

export function parsePostMedia(
  fields: MediaFields,
): Pick<Post, 'media' | 'previews' | 'inlineMedia'> {
  const inlineMedia = fields.media_metadata ? parseMediaMetadata(fields.media_metadata) : undefined;
  const previews = fields.is_self ? [] : getPreviews(fields);
  const items = getItems(fields, previews, inlineMedia);
  return {
    inlineMedia,
    previews: items[0]?.previews ?? previews,
    media: { type: getMediaType(items), urls: items.map((item) => item.url), items },
  };
}
