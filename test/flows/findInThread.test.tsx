import { screen } from '@testing-library/react-native';
import { createCommentThing } from '../../dev/fakes/redditBodies';
import { createMuteRule } from '../support/factories';
import { openCannedThread } from '../support/screenFlows';
import { enterText, pressButton, pressText } from '../support/userActions';

const ACTIVE_STYLE = { backgroundColor: '#FFB43B' };
const reply = createCommentThing('c2', { body_html: '<p>A second RIVER</p>' });
const comments = [
  createCommentThing('c1', {}, [reply]),
  createCommentThing('c3', { author: 'carol', body_html: '<p>The River meets a river</p>' }),
];

async function findText(text: string) {
  await pressButton('Find in thread');
  await enterText('Find in thread', text);
}

it('counts the matches in any letter case', async () => {
  await openCannedThread(comments);

  await findText('river');

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

it('highlights the active match more strongly than the others', async () => {
  await openCannedThread(comments);

  await findText('river');

  expect(screen.getByText('RIVER')).toHaveStyle(ACTIVE_STYLE);
  expect(screen.getByText('River')).toHaveStyle({ backgroundColor: '#FFE9A3' });
});

it.each([
  ['Next match', 'River'],
  ['Previous match', 'river'],
])('moves with "%s"', async (buttonName, expectedText) => {
  await openCannedThread(comments);
  await findText('river');

  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toHaveStyle(ACTIVE_STYLE);
});

it('expands the collapsed ancestor of a match', async () => {
  await openCannedThread(comments);
  await pressText('Comment c1');

  await findText('second');

  expect(screen.getByText('A second RIVER')).toBeOnTheScreen();
});

it('treats the search text literally', async () => {
  await openCannedThread(comments);

  await findText('r.ver');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('skips muted comments', async () => {
  await openCannedThread(comments, { added: { mutes: [createMuteRule('author', 'carol')] } });

  await findText('river');

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('removes the highlights on Close', async () => {
  await openCannedThread(comments);
  await findText('river');

  await pressButton('Close');

  expect(screen.queryByText('RIVER')).toBeNull();
});

it('expands the only match again on "Next match"', async () => {
  await openCannedThread(comments);
  await findText('second');
  await pressText('Comment c1');

  await pressButton('Next match');

  expect(screen.getByText('A second RIVER')).toBeOnTheScreen();
});
