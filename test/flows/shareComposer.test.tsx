import { screen } from '@testing-library/react-native';
import { createCommentThing } from '../../dev/fakes/redditBodies';
import type { AppOptions } from '../support/renderApp';
import { openCannedThread } from '../support/screenFlows';
import { longPressText, pressButton, pressControl } from '../support/userActions';

const reply = createCommentThing('c2', {
  author: 'carol',
  body_html: '<p>It was <span class="md-spoiler-text">the cook</span></p>',
});
const comments = [createCommentThing('c1', {}, [reply])];

async function openComposer(options?: AppOptions) {
  const device = await openCannedThread(comments, options);
  await longPressText('carol');
  await pressButton('Share as image');
  return device;
}

it('starts without the parent and with spoilers concealed', async () => {
  const device = await openComposer();

  expect(device.renderedCards).toMatchObject([
    { parent: null, comment: { text: 'It was [spoiler]' } },
  ]);
});

it.each([
  ['switch', 'Include parent comment', { parent: { author: 'bob', text: 'Comment c1' } }],
  ['switch', 'Hide usernames', { comment: { author: 'Someone' } }],
  ['switch', 'Show spoilers', { comment: { text: 'It was the cook' } }],
  ['radio', 'Dark', { colors: { background: '#000000' } }],
])('draws the card again for the %s "%s"', async (role, name, expectedCard) => {
  const device = await openComposer();

  await pressControl(role, name);

  expect(device.renderedCards.at(-1)).toMatchObject(expectedCard);
});

it('cannot share the previous image while a changed one renders', async () => {
  const renderPng = jest
    .fn(() => new Promise(() => undefined))
    .mockResolvedValueOnce({ base64: '', width: 1, height: 1 });
  await openComposer({ services: { commentImageRenderer: { renderPng } } });

  await pressControl('switch', 'Hide usernames');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it('renders again on retry after a failure', async () => {
  const renderPng = jest
    .fn()
    .mockRejectedValueOnce(new Error('No surface'))
    .mockResolvedValue({ base64: '', width: 1, height: 1 });
  await openComposer({ services: { commentImageRenderer: { renderPng } } });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});
