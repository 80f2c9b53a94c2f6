import { render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../App';
import { createFakeCloud, createFakeSyncStore } from '../../dev/fakes/createFakeSyncStore';
import { createCannedForum } from '../support/createCannedForum';
import { advanceTime, createDevice } from '../support/renderApp';
import { pressElement } from '../support/userActions';

it('lists an author muted on device A on device B within a minute', async () => {
  const cloud = createFakeCloud();
  const createServices = () =>
    createDevice({
      forum: createCannedForum(),
      services: { syncStore: createFakeSyncStore(cloud) },
    }).services;
  render(
    <>
      <View testID="device-a">
        <App services={createServices()} />
      </View>
      <View testID="device-b">
        <App services={createServices()} />
      </View>
    </>,
  );
  await advanceTime();
  const deviceA = within(screen.getByTestId('device-a'));
  const deviceB = within(screen.getByTestId('device-b'));
  await pressElement(deviceB.getByLabelText('Settings'));
  await pressElement(deviceB.getByText('Muted authors'));

  await pressElement(deviceA.getByLabelText('Post options'));
  await pressElement(deviceA.getByText('Mute author'));
  await advanceTime(50_000);

  expect(deviceB.getByText('alice')).toBeOnTheScreen();
});
