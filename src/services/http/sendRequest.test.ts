import { createFakeHttpAdapter } from '../../../dev/fakes/createFakeHttpAdapter';
import { getFinalUrl, sendRequest } from './sendRequest';

const options = { url: 'https://site.example/page', timeout: 1000, maxResponseBytes: 100 };

it('sends no cookies', async () => {
  const response = await sendRequest(
    createFakeHttpAdapter(() => ({ body: 'ok' })),
    options,
  );

  expect(response.config.withCredentials).toBe(false);
});

it('resolves for an error status', async () => {
  const adapter = createFakeHttpAdapter(() => ({ status: 500, body: 'error' }));

  expect((await sendRequest(adapter, options)).status).toBe(500);
});

it.each([
  ['network', 'networkError'],
  ['tooLarge', { body: 'x'.repeat(101) }],
] as const)('rejects with the failure %s', async (expectedFailure, result) => {
  const adapter = createFakeHttpAdapter(() => result);

  await expect(sendRequest(adapter, options)).rejects.toMatchObject({ failure: expectedFailure });
});

it('rejects when no response arrives within the timeout', async () => {
  jest.useFakeTimers();
  const request = sendRequest(
    createFakeHttpAdapter(() => new Promise(() => undefined)),
    options,
  );

  jest.advanceTimersByTime(options.timeout);

  await expect(request).rejects.toMatchObject({ failure: 'timeout' });
});

it('rejects as cancelled when the signal aborts', async () => {
  const controller = new AbortController();
  const adapter = createFakeHttpAdapter(() => ({ body: 'ok' }));

  const request = sendRequest(adapter, { ...options, signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ failure: 'cancelled' });
});

it('reports the URL after redirects', async () => {
  const adapter = createFakeHttpAdapter(() => ({ body: '', finalUrl: 'https://site.example/new' }));

  expect(getFinalUrl(await sendRequest(adapter, options))).toBe('https://site.example/new');
});
