import { screen } from '@testing-library/react-native';
import { createFakeSummariser } from '../../dev/fakes/createFakeSummariser';
import type { Summariser } from '../../src/types/summariser';
import { renderApp } from '../support/renderApp';
import { LINK_POST_TITLE } from '../support/sampleContent';
import { openSamplePost } from '../support/screenFlows';
import { longPressText, pressButton, pressControl } from '../support/userActions';

const BULLETS = ['First point', 'Second point', 'Third point'];

async function summarisePost(postId: string, overrides: Partial<Summariser> = {}) {
  const summariser = {
    ...createFakeSummariser(),
    summarise: jest.fn(async () => BULLETS),
    ...overrides,
  };
  const device = await openSamplePost(postId, { services: { summariser } });
  await pressButton('Summarise');
  return { device, summariser };
}

it('summarises the text of a linked article', async () => {
  const { summariser } = await summarisePost('sci001');

  expect(summariser.summarise.mock.lastCall[0]).toMatch(/^Six years after volunteers/);
});

it('shows the bullets of a long post', async () => {
  await summarisePost('bok001');

  expect(screen.getAllByText(/^\w+ point$/)).toHaveLength(3);
});

it('copies the bullets', async () => {
  const { device } = await summarisePost('bok001');

  await pressButton('Copy');

  expect(device.copiedTexts).toEqual(['• First point\n• Second point\n• Third point']);
});

it('shows progress while the model runs', async () => {
  await summarisePost('bok001', { summarise: () => new Promise(() => undefined) });

  expect(screen.getByText('Summarising on device…')).toBeOnTheScreen();
});

it('cancels the request when the sheet closes', async () => {
  const summarise = jest.fn(() => new Promise(() => undefined));
  await summarisePost('bok001', { summarise });

  await pressButton('Close');

  expect(summarise.mock.lastCall[1].aborted).toBe(true);
});

it('reuses a summary within the session', async () => {
  const { summariser } = await summarisePost('sci001');
  await pressButton('Close');

  await pressButton('Summarise');

  expect(summariser.summarise).toHaveBeenCalledTimes(1);
});

it('retries after a failure', async () => {
  await summarisePost('bok001', {
    summarise: jest
      .fn()
      .mockRejectedValueOnce(new Error('Inference failed'))
      .mockResolvedValue(BULLETS),
  });

  await pressButton('Try again');

  expect(screen.getByText('First point')).toBeOnTheScreen();
});

it('cannot summarise a paywalled article', async () => {
  await summarisePost('new004');

  expect(screen.getByText("Couldn't read this article")).toBeOnTheScreen();
});

it('downloads no model before the reader agrees', async () => {
  const downloadModel = jest.fn();

  await summarisePost('bok001', { getAvailability: async () => 'downloadable', downloadModel });

  expect(downloadModel).not.toHaveBeenCalled();
});

it('summarises after an agreed download', async () => {
  await summarisePost('bok001', createFakeSummariser('downloadable', 10));

  await pressButton('Download');

  expect(await screen.findByText(/^Generated on this device/)).toBeOnTheScreen();
});

it('summarises from the long-press menu', async () => {
  await renderApp();
  await longPressText(LINK_POST_TITLE);

  await pressButton('Summarise');

  expect(await screen.findByText(/^Generated on this device/)).toBeOnTheScreen();
});

it.each([
  ['an image', 'aww001'],
  ['a video', 'aww003'],
  ['a short text', 'bok005'],
])('offers no summary for %s', async (_description, postId) => {
  await openSamplePost(postId);

  expect(screen.queryByRole('button', { name: 'Summarise' })).toBeNull();
});

describe('the reader view', () => {
  it('shows the title, rating, reading time and text', async () => {
    await openSamplePost('sci001');

    await pressButton('Read article');

    expect(
      screen.getByRole('heading', { name: 'The bay that grew its fish back' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'High reliability' })).toBeOnTheScreen();
    expect(screen.getByText('2 min read')).toBeOnTheScreen();
    expect(screen.getByText(/^Six years after volunteers/)).toBeOnTheScreen();
  });

  it('opens from the sheet when the model is unavailable', async () => {
    await summarisePost('sci001', createFakeSummariser('unavailable'));

    await pressButton('Read article');

    expect(screen.getByText('2 min read')).toBeOnTheScreen();
  });

  it('opens from the browser', async () => {
    await openSamplePost('sci001');
    await pressControl('link', 'Open fieldnotes.example');

    await pressButton('Read article');

    expect(screen.getByText('2 min read')).toBeOnTheScreen();
  });
});
