import { Linking } from 'react-native';
import type { SystemLinks } from '../../types/services';

export function createSystemLinks(): SystemLinks {
  // A launch URL that crashes its screen must not open again when the error boundary resets.
  let isLaunchUrlDelivered = false;

  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },

    openAppSettings: () => Linking.openSettings(),

    subscribe(listener) {
      let isSubscribed = true;
      void Linking.getInitialURL().then((url) => {
        if (!url || !isSubscribed || isLaunchUrlDelivered) return;
        isLaunchUrlDelivered = true;
        listener(url);
      });
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
