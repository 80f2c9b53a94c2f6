import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { createPostThing } from '../../dev/fakes/redditBodies';
import { createCannedForum, createPagedForum, delayResponses } from '../support/createCannedForum';
import { advanceTime, emitEvent, renderApp, restartApp } from '../support/renderApp';
import { returnToFeed, submitAddField } from '../support/screenFlows';
import { pressButton, pullToRefresh, scrollToRow } from '../support/userActions';

const RESPONSE_DELAY_MS = 10_000;
const newerForum = createCannedForum({ posts: [createPostThing('newer')] });

describe('losing the connection', () => {
  beforeEach(async () => {
    const device = await renderApp({ forum: createCannedForum() });
    await emitEvent(() => device.setOnline(false));
  });

  it('keeps the feed under a banner', () => {
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Post p1')).toBeOnTheScreen();
  });

  it('answers a refresh with a toast', async () => {
    await pullToRefresh();

    expect(screen.getByText("Can't refresh while you're offline")).toBeOnTheScreen();
  });

  it('keeps the community list editable', async () => {
    await submitAddField('books');
    await pressButton('Back');

    expect(screen.getByLabelText('books')).toBeOnTheScreen();
  });

  it('keeps the feed after the community list changes', async () => {
    await submitAddField('books');
    await returnToFeed();

    expect(screen.getByText('Post p1')).toBeOnTheScreen();
  });
});

it('loads the feed when the connection returns', async () => {
  const device = await renderApp({ forum: createCannedForum(), isOnline: false });

  await emitEvent(() => device.setOnline(true));

  expect(screen.getByText('Post p1')).toBeOnTheScreen();
});

describe('a cold start', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    device = await renderApp({ forum: createPagedForum(50) });
  });

  it('shows the stored feed offline', async () => {
    await restartApp(device, { isOnline: false });

    expect(screen.getByText('Post p0x0')).toBeOnTheScreen();
  });

  it('shows the stored feed before any response', async () => {
    await restartApp(device, { forum: delayResponses(newerForum, RESPONSE_DELAY_MS) });

    expect(screen.getByText('Post p0x0')).toBeOnTheScreen();
  });

  it('replaces the stored feed while the reader is at its top', async () => {
    await restartApp(device, { forum: delayResponses(newerForum, RESPONSE_DELAY_MS) });

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText('Post newer')).toBeOnTheScreen();
  });

  it.each([
    ['has scrolled', () => scrollToRow(1)],
    ['touches the list', () => fireEvent(screen.getByTestId('post-list'), 'touchStart')],
  ])('does not move the list while the reader %s', async (_description, startReading) => {
    await restartApp(device, { forum: delayResponses(newerForum, RESPONSE_DELAY_MS) });
    await startReading();

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText('Post p0x2')).toBeOnTheScreen();
  });

  it('shows the held posts on "New posts"', async () => {
    await restartApp(device, { forum: delayResponses(newerForum, RESPONSE_DELAY_MS) });
    await scrollToRow(1);
    await advanceTime(RESPONSE_DELAY_MS);

    await pressButton('New posts');

    expect(screen.getByText('Post newer')).toBeOnTheScreen();
  });

  it('explains a refusal above the stored feed', async () => {
    await restartApp(device, { forum: () => ({ status: 403, body: '<html></html>' }) });

    expect(screen.getByText('Reddit refused access')).toBeOnTheScreen();
    expect(screen.getByText('Post p0x0')).toBeOnTheScreen();
  });

  it('deletes a stored feed older than 48 hours', async () => {
    jest.setSystemTime(Date.now() + 49 * millisecondsInHour);

    await restartApp(device, { isOnline: false });

    expect(await device.services.storage.getItem('wallflower:storedFeed')).not.toContain('p0x0');
  });
});
