import { AppState } from 'react-native';
import type { AppLifecycle } from '../../types/services';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS reports `inactive` under system dialogs, where the app is still in the foreground.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
