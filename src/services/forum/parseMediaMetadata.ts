import * as z from 'zod/mini';
import type { InlineMedia, MediaItem } from '../../types/post';

const sizeShape = { x: z.number(), y: z.number() };

const imageEntrySchema = z.object({
  s: z.object({ ...sizeShape, u: z.optional(z.string()), gif: z.optional(z.string()) }),
  p: z.optional(z.array(z.object({ ...sizeShape, u: z.string() }))),
});
const videoEntrySchema = z.object({ ...sizeShape, hlsUrl: z.string() });
const entrySchema = z.compile(z.union([imageEntrySchema, videoEntrySchema]));

export const mediaMetadataSchema = z.record(z.string(), z.unknown());

function parseEntry(value: unknown): MediaItem | null {
  const entry = entrySchema.safeParse(value).data;
  if (!entry) return null;
  if ('hlsUrl' in entry) {
    return { type: 'video', url: entry.hlsUrl, width: entry.x, height: entry.y, previews: [] };
  }

  const url = entry.s.gif ?? entry.s.u;
  if (!url) return null;
  return {
    type: entry.s.gif ? 'animation' : 'image',
    url,
    width: entry.s.x,
    height: entry.s.y,
    previews: [...(entry.p ?? []), entry.s].flatMap(({ u, x, y }) =>
      u ? { url: u, width: x, height: y } : [],
    ),
  };
}

/** Omits failed and unprocessed entries, which have no URL. */
export function parseMediaMetadata(metadata: z.infer<typeof mediaMetadataSchema>): InlineMedia {
  const inlineMedia: InlineMedia = {};
  for (const [mediaId, value] of Object.entries(metadata)) {
    const item = parseEntry(value);
    if (item) inlineMedia[mediaId] = item;
  }
  return inlineMedia;
}
