import NetInfo from '@react-native-community/netinfo';

import type {NetworkStatus} from '../platform/NetworkStatus';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls clients3.google.com to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while the state is unknown, and a request may then succeed.
    isConnected: async () => (await NetInfo.refresh()).isConnected !== false,
  };
}
