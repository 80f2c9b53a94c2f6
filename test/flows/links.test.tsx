import { screen } from '@testing-library/react-native';
import { createCommentThing } from '../../dev/fakes/redditBodies';
import { type AppOptions, emitEvent, renderApp } from '../support/renderApp';
import {
  LINK_POST_TITLE,
  LONG_POST_TITLE,
  REPLY_TEXT,
  TOP_COMMENT_TEXT,
} from '../support/sampleContent';
import { openAppUrl, openCannedThread, submitAddField } from '../support/screenFlows';
import { pressButton, pressText } from '../support/userActions';

async function openCommentLink(href: string, options?: AppOptions) {
  const device = await openCannedThread(
    [createCommentThing('c1', { body_html: `<p><a href="${href}">the link</a></p>` })],
    options,
  );
  await pressText('the link');
  return device;
}

it.each([
  'https://old.reddit.com/r/books/comments/bok001/title/?utm_source=share',
  'https://redd.it/bok001',
  'reddit.com/gallery/bok001',
])('opens %s from the Add field', async (url) => {
  await renderApp();

  await submitAddField(url, 'Open');

  expect(screen.getByRole('heading', { name: LONG_POST_TITLE })).toBeOnTheScreen();
});

it('opens the post behind a share link', async () => {
  await openAppUrl('r/science/s/Sg7Kq2mXwP');

  expect(screen.getByRole('heading', { name: LINK_POST_TITLE })).toBeOnTheScreen();
});

it('opens a comment link at that comment', async () => {
  await openAppUrl('r/science/comments/sci001/title/sci001c3');

  expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(TOP_COMMENT_TEXT)).toBeNull();
});

it('does not open another site through an app URL', async () => {
  await openAppUrl('https://site.example/r/books');

  expect(screen.getByText("Couldn't open this link")).toBeOnTheScreen();
});

it('opens a relative community link from rich text natively', async () => {
  await openCommentLink('/r/books');

  expect(screen.getByRole('heading', { name: 'r/books' })).toBeOnTheScreen();
});

describe('the browser', () => {
  it('shows the real host of a link that imitates Reddit', async () => {
    await openCommentLink('https://reddit.com.site.example/r/books');

    expect(screen.getByRole('heading', { name: 'reddit.com.site.example' })).toBeOnTheScreen();
  });

  it('shares the page without tracking parameters', async () => {
    const device = await openCommentLink(
      'https://site.example/a?id=1&amp;utm_source=x&amp;fbclid=y',
    );

    await pressButton('Share');

    expect(device.sharedUrls).toEqual(['https://site.example/a?id=1']);
  });

  it('opens the page externally', async () => {
    const device = await openCommentLink('https://site.example/a');

    await pressButton('Open in your browser app');

    expect(device.externalUrls).toEqual(['https://site.example/a']);
  });

  it('shows the host of the current page', async () => {
    const WebView = jest.fn(() => null);
    await openCommentLink('https://site.example/a', { services: { WebView } });

    await emitEvent(() =>
      WebView.mock.lastCall[0].onPageChange({ url: 'https://next.example/', canGoBack: true }),
    );

    expect(screen.getByRole('heading', { name: 'next.example' })).toBeOnTheScreen();
  });

  it('opens a Reddit link of a page natively', async () => {
    const WebView = jest.fn(() => null);
    await openCommentLink('https://site.example/a', { services: { WebView } });

    await emitEvent(
      () => void WebView.mock.lastCall[0].shouldLoadUrl('https://www.reddit.com/r/books'),
    );

    expect(screen.getByRole('heading', { name: 'r/books' })).toBeOnTheScreen();
  });
});
