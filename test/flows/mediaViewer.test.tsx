import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { createPostThing } from '../../dev/fakes/redditBodies';
import { createCannedForum } from '../support/createCannedForum';
import { type AppOptions, emitEvent, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function openImage(options?: AppOptions) {
  const device = await renderApp({
    forum: createCannedForum({
      posts: [createPostThing('p1', { url: 'https://i.redd.it/a.jpg' })],
    }),
    ...options,
  });
  await pressButton('Open image');
  return device;
}

describe('an image', () => {
  it('opens its post', async () => {
    await openImage();

    await pressButton('Open post');

    expect(screen.getByRole('heading', { name: 'Comments' })).toBeOnTheScreen();
  });

  it('shares the permalink', async () => {
    const device = await openImage();

    await pressButton('Share');

    expect(device.sharedUrls).toEqual(['https://www.reddit.com/r/science/comments/p1/post/']);
  });

  it('saves the full-size file', async () => {
    const device = await openImage();

    await pressButton('Save image');

    expect(device.savedImageUrls).toEqual(['https://i.redd.it/a.jpg']);
  });

  it.each([
    ['Saved to your photos', async () => 'saved' as const],
    ["Wallflower isn't allowed to add photos", async () => 'denied' as const],
    ["Couldn't save the image", () => Promise.reject(new Error('Download failed'))],
  ])('reports "%s"', async (expectedMessage, saveImage) => {
    await openImage({ services: { photoLibrary: { saveImage } } });

    await pressButton('Save image');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('loads again on retry after a failure', async () => {
    await openImage();
    fireEvent(screen.getByTestId('viewer-image'), 'error', { nativeEvent: {} });

    await pressButton('Try again');

    expect(screen.getByTestId('viewer-image')).toBeOnTheScreen();
  });

  it('opens in the browser after a failure', async () => {
    await openImage();
    fireEvent(screen.getByTestId('viewer-image'), 'error', { nativeEvent: {} });

    await pressButton('Open in browser');

    expect(screen.getByLabelText('Web page https://i.redd.it/a.jpg')).toBeOnTheScreen();
  });
});

describe('a video', () => {
  const video = {
    hls_url: 'https://v.redd.it/a/list.m3u8',
    fallback_url: 'https://v.redd.it/a/720.mp4',
    width: 16,
    height: 9,
  };
  const getVideoProps = () => screen.getByTestId('viewer-video').props;
  let device: FakeDevice;

  beforeEach(async () => {
    device = await renderApp({
      forum: createCannedForum({
        posts: [createPostThing('p1', { secure_media: { reddit_video: video } })],
      }),
    });
    await pressButton('Play video');
  });

  it('plays the playlist with sound', () => {
    expect(getVideoProps()).toMatchObject({
      src: { uri: video.hls_url },
      paused: false,
      muted: false,
    });
  });

  it('pauses on Pause', async () => {
    await pressButton('Pause');

    expect(getVideoProps().paused).toBe(true);
  });

  it('releases the audio focus when muted', async () => {
    await pressButton('Mute');

    expect(getVideoProps()).toMatchObject({
      muted: true,
      disableFocus: true,
      mixWithOthers: 'mix',
    });
  });

  it('stops in the background', async () => {
    await emitEvent(() => device.setForeground(false));

    expect(getVideoProps().paused).toBe(true);
  });

  it('falls back to the file when the playlist fails', async () => {
    await emitEvent(() => getVideoProps().onVideoError({ nativeEvent: { error: {} } }));

    expect(getVideoProps().src.uri).toBe(video.fallback_url);
  });
});
