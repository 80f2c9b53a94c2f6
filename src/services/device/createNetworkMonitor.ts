import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../types/services';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability test polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not show as offline.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
