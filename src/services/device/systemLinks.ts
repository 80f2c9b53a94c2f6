import { Linking } from 'react-native';
import type { SystemLinks } from '../../types/services';

export const systemLinks: SystemLinks = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),

  subscribe(listener) {
    let isSubscribed = true;
    void Linking.getInitialURL().then((url) => {
      if (url && isSubscribed) listener(url);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
