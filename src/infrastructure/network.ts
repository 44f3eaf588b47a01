import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../services/network';

export function createNetworkService(): NetworkService {
  // The default reachability check polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not keep the app from trying the server.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
