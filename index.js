// `expo` is imported first because it installs the standard URL and TextDecoder globals.
import { registerRootComponent } from 'expo';
import { App } from './App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
