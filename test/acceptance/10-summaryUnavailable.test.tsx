import { screen } from '@testing-library/react-native';
import { createFakeSummariser } from '../../dev/fakes/createFakeSummariser';
import { getRequestPaths, renderApp } from '../support/renderApp';
import { LINK_POST_TITLE } from '../support/sampleContent';
import { pressButton, pressText } from '../support/userActions';

async function openPostWithoutModel() {
  const device = await renderApp({ services: { summariser: createFakeSummariser('unavailable') } });
  await pressText(LINK_POST_TITLE);
  return device;
}

it('shows the unavailable message', async () => {
  await openPostWithoutModel();

  await pressButton('Summarise');

  expect(
    screen.getByText("Summaries need on-device intelligence, which isn't available here"),
  ).toBeOnTheScreen();
});

it('sends no request beyond those for the feed and the thread', async () => {
  const device = await openPostWithoutModel();

  await pressButton('Summarise');

  expect(getRequestPaths(device)).toEqual(['/r/science/hot.json', '/comments/sci001.json']);
});
