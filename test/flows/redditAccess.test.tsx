import { screen } from '@testing-library/react-native';
import { createCannedForum } from '../support/createCannedForum';
import { renderApp, restartApp } from '../support/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../support/userActions';

const CLIENT_ID = 'test-client-id';

async function enterClientId(clientId: string) {
  const cannedForum = createCannedForum();
  const device = await renderApp({
    forum: (request) => {
      if (request.url.pathname === '/api/v1/access_token')
        return { body: { access_token: 'token', expires_in: 3600 } };
      return request.url.hostname === 'oauth.reddit.com'
        ? cannedForum(request)
        : { status: 403, body: '<html></html>' };
    },
  });
  await pressButton('Reddit access');
  await enterText('Client ID', clientId);
  await pressButton('Save');
  return device;
}

it('loads the refused feed once a client ID is saved', async () => {
  await enterClientId(` ${CLIENT_ID}\n`);

  expect(screen.getByText('Post p1')).toBeOnTheScreen();
});

it('rejects a malformed client ID', async () => {
  await enterClientId('name:secret value');

  expect(screen.getByText(/^A client ID has 10 to 64/)).toBeOnTheScreen();
});

it('says that the client ID was not accepted when one is set', async () => {
  const device = await enterClientId(CLIENT_ID);

  await restartApp(device, { forum: () => ({ status: 401, body: {} }) });
  await pressControl('tab', 'New');

  expect(screen.getByText(/^Reddit didn't accept the client ID/)).toBeOnTheScreen();
});

it('returns to the public endpoints when the client ID is removed', async () => {
  const device = await enterClientId(CLIENT_ID);
  await openTab('Settings');
  await pressButton(/^Reddit access/);

  await pressButton('Remove client ID');

  expect(device.requests.at(-1).url.href).toMatch('https://www.reddit.com/r/science/hot.json');
});
