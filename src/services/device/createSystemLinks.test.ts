import { Linking } from 'react-native';
import { createSystemLinks } from './createSystemLinks';

const linking = jest.mocked(Linking);

it('reports the URL that launched the app', async () => {
  const listener = jest.fn();
  linking.getInitialURL.mockResolvedValue('wallflower://r/science');

  createSystemLinks().subscribe(listener);
  await linking.getInitialURL();

  expect(listener.mock.calls).toEqual([['wallflower://r/science']]);
});

it('reports only later URLs after a launch without one', async () => {
  const listener = jest.fn();
  linking.getInitialURL.mockResolvedValue(null);
  createSystemLinks().subscribe(listener);
  await linking.getInitialURL();

  linking.addEventListener.mock.lastCall?.[1]({ url: 'wallflower://r/books' });

  expect(listener.mock.calls).toEqual([['wallflower://r/books']]);
});

it('does not report the launch URL after the listener is removed', async () => {
  const listener = jest.fn();
  linking.getInitialURL.mockResolvedValue('wallflower://r/science');
  const unsubscribe = createSystemLinks().subscribe(listener);

  unsubscribe();
  await linking.getInitialURL();

  expect(listener).not.toHaveBeenCalled();
});

it('reports the launch URL to the first subscription only', async () => {
  const listener = jest.fn();
  const systemLinks = createSystemLinks();
  linking.getInitialURL.mockResolvedValue('wallflower://r/science');

  systemLinks.subscribe(listener);
  systemLinks.subscribe(listener);
  await linking.getInitialURL();

  expect(listener).toHaveBeenCalledTimes(1);
});
