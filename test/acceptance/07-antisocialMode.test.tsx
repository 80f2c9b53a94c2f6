import { screen } from '@testing-library/react-native';
import { emitEvent, getRequestPaths, renderApp } from '../support/renderApp';
import { LINK_POST_TITLE, TOP_COMMENT_TEXT } from '../support/sampleContent';
import { openSamplePost } from '../support/screenFlows';
import { openTab, pressButton, pressControl, pressText } from '../support/userActions';

const COMMENT_COUNT = '46';

async function renderAntisocialApp() {
  const device = await renderApp();
  await openTab('Settings');
  await pressControl('switch', 'Antisocial mode');
  await openTab('Feed');
  return device;
}

it('shows the comment count while the mode is off', async () => {
  await renderApp();

  expect(screen.getByText(COMMENT_COUNT)).toBeOnTheScreen();
});

it('shows and announces no comment count in the feed', async () => {
  await renderAntisocialApp();

  expect(screen.queryByText(COMMENT_COUNT)).toBeNull();
  expect(screen.queryAllByLabelText(/comment/i)).toEqual([]);
});

it('opens a post without its comments or their count', async () => {
  await renderAntisocialApp();

  await pressText(LINK_POST_TITLE);

  expect(screen.getByRole('heading', { name: LINK_POST_TITLE })).toBeOnTheScreen();
  expect(screen.queryByText(TOP_COMMENT_TEXT)).toBeNull();
  expect(screen.queryAllByLabelText(/comment/i)).toEqual([]);
});

it('requests no thread, even for a link to a post', async () => {
  const device = await renderAntisocialApp();

  await emitEvent(() => device.receiveUrl('wallflower://comments/sci001'));

  expect(getRequestPaths(device)).toEqual(['/r/science/hot.json', '/api/info.json']);
});

it('shows no comment count in the media viewer', async () => {
  const device = await renderAntisocialApp();
  await emitEvent(() => device.receiveUrl('wallflower://comments/aww001'));

  await pressButton('Open image');

  expect(screen.getByLabelText(/points$/)).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/comment/i)).toEqual([]);
});

it("does not offer Reddit's page of a text post, which has the comments", async () => {
  await openSamplePost('bok001', { settings: { antisocial: true } });

  await pressButton('Post options');

  expect(screen.queryByText('Open in browser')).toBeNull();
});
