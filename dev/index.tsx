import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { connectBrowser } from './browser/connectBrowser';
import { isDesktopWindow, PhoneFrame } from './browser/PhoneFrame';
import { createDevelopmentDevice } from './createDevelopmentDevice';

const isBrowser = Platform.OS === 'web';
const device = createDevelopmentDevice(
  new URLSearchParams(isBrowser ? window.location.search : ''),
);

if (isBrowser) connectBrowser(device);
registerRootComponent(
  isBrowser && isDesktopWindow() ? PhoneFrame : () => <App services={device.services} />,
);
