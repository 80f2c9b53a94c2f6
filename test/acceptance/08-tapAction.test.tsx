import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { LINK_POST_TITLE, TOP_COMMENT_TEXT } from '../support/sampleContent';
import { openTab, pressButton, pressControl, pressText } from '../support/userActions';

beforeEach(async () => {
  await renderApp({
    settings: { tapAction: { feed: 'media', community: 'media', search: 'media' } },
  });
  await openTab('Settings');
  await pressButton(/^Tap in Feed/);
  await pressControl('radio', 'Open link');
  await pressButton(/^Tap in Community/);
  await pressControl('radio', 'Open comments');
});

it('opens the browser from the feed', async () => {
  await openTab('Feed');

  await pressText(LINK_POST_TITLE);

  expect(screen.getByLabelText(/^Web page https:\/\/fieldnotes\.example/)).toBeOnTheScreen();
});

it('opens the comments of the same post from its community', async () => {
  await openTab('Communities');
  await pressButton('science');

  await pressText(LINK_POST_TITLE);

  expect(screen.getByText(TOP_COMMENT_TEXT)).toBeOnTheScreen();
});
