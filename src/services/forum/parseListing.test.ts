import { createListingBody, createPostThing } from '../../../dev/fakes/redditBodies';
import { ForumError } from './ForumError';
import { parseListing } from './parseListing';

const parseFields = (fields: Record<string, unknown>) =>
  parseListing(createListingBody([createPostThing('p1', fields)])).posts[0];
const createImage = (width: number) => ({
  url: `https://preview.redd.it/${width}`,
  width,
  height: width,
});
const video = {
  hls_url: 'https://v.redd.it/a.m3u8',
  fallback_url: 'https://v.redd.it/a.mp4',
  width: 4,
  height: 3,
};

it('keeps the other posts and the cursor when one post is malformed', () => {
  const body = createListingBody(
    [createPostThing('p1'), createPostThing('p2', { title: 7 }), null, createPostThing('p3')],
    't3_p3',
  );

  expect(parseListing(body)).toMatchObject({ posts: [{ id: 'p1' }, { id: 'p3' }], after: 't3_p3' });
});

it('rejects a body that is not a listing', () => {
  expect(() => parseListing({ error: 500 })).toThrow(ForumError);
});

it('keeps a post whose preview is malformed', () => {
  expect(parseFields({ preview: { images: 'none' } }).previews).toEqual([]);
});

it('lists previews in ascending width', () => {
  const preview = {
    images: [{ source: createImage(2000), resolutions: [createImage(108), createImage(640)] }],
  };

  expect(parseFields({ preview }).previews.map(({ width }) => width)).toEqual([108, 640, 2000]);
});

it.each(['self', 'default', 'nsfw', ''])('reads the thumbnail "%s" as no image', (thumbnail) => {
  expect(parseFields({ thumbnail }).previews).toEqual([]);
});

it('never uses an image on another site as its own preview', () => {
  expect(parseFields({ url: 'https://site.example/a.png' })).toMatchObject({
    media: { type: 'image' },
    previews: [],
  });
});

it.each([{ secure_media: { reddit_video: video } }, { preview: { reddit_video_preview: video } }])(
  'plays the playlist of the video in %j',
  (fields) => {
    expect(parseFields(fields).media).toMatchObject({ type: 'video', urls: [video.hls_url] });
  },
);

it('orders a gallery by its items and skips failed ones', () => {
  const { media } = parseFields({
    gallery_data: {
      items: [{ media_id: 'b', caption: 'First' }, { media_id: 'failed' }, { media_id: 'a' }],
    },
    media_metadata: {
      a: { s: { u: 'a.jpg', x: 1, y: 1 } },
      b: { s: { gif: 'b.gif', x: 1, y: 1 } },
      failed: { status: 'failed' },
    },
  });

  expect(media.items).toMatchObject([
    { type: 'animation', url: 'b.gif', caption: 'First' },
    { type: 'image', url: 'a.jpg' },
  ]);
});

it('takes the content and NSFW flag of a crosspost from its source', () => {
  const source = createPostThing('p0', {
    subreddit: 'space',
    over_18: true,
    secure_media: { reddit_video: video },
  });

  expect(
    parseFields({ url: '/r/space/comments/p0/', crosspost_parent_list: [source.data] }),
  ).toMatchObject({
    id: 'p1',
    nsfw: true,
    media: { type: 'video' },
    crosspostSource: { postId: 'p0', community: 'space' },
  });
});

it.each([
  [':news: News', 'News'],
  ['Starts 10:30:00', 'Starts 10:30:00'],
  [':snoo:', null],
])('reads the flair "%s" as %j', (flair, expectedFlair) => {
  expect(parseFields({ link_flair_text: flair }).flair).toBe(expectedFlair);
});
