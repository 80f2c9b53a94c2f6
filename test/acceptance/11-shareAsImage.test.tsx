import { createCommentThing } from '../../dev/fakes/redditBodies';
import { createCannedForum } from '../support/createCannedForum';
import { renderApp } from '../support/renderApp';
import { longPressText, pressButton, pressText } from '../support/userActions';

const bodyHtml =
  '<p>Read <strong>this</strong>: <a href="https://site.example/a">https://site.example/a</a></p>';
const comments = [createCommentThing('c1', { body_html: bodyHtml })];

async function shareComment() {
  const device = await renderApp({ forum: createCannedForum({ comments }) });
  await pressText('Post p1');
  await longPressText('bob');
  await pressButton('Share as image');
  await pressButton('Share');
  return device;
}

it('passes a PNG and no link to the share sheet', async () => {
  const device = await shareComment();

  expect(device.sharedFiles).toMatchObject([
    { mimeType: 'image/png', content: expect.stringMatching(/^iVBORw0KGgo/) },
  ]);
  expect(device.sharedUrls).toEqual([]);
});

it('draws the author, text and post title', async () => {
  const device = await shareComment();

  expect(device.renderedCards).toMatchObject([
    { postTitle: 'Post p1', comment: { author: 'bob', text: 'Read this: [link]' } },
  ]);
});
