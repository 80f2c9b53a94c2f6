import { screen } from '@testing-library/react-native';
import { renderFreshInstall, restartApp } from '../support/renderApp';
import { LINK_POST_TITLE } from '../support/sampleContent';
import { returnToFeed, submitAddField } from '../support/screenFlows';
import { openTab } from '../support/userActions';

it('loads the posts of a community added to an empty list', async () => {
  await renderFreshInstall();

  await submitAddField('science');
  await returnToFeed();

  expect(screen.getByText(LINK_POST_TITLE)).toBeOnTheScreen();
});

it('keeps the subscription after a restart', async () => {
  const device = await renderFreshInstall();
  await submitAddField('science');

  await restartApp(device);
  await openTab('Communities');

  expect(screen.getByRole('button', { name: 'science' })).toBeOnTheScreen();
});
