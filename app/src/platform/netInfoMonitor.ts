import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { NetworkMonitor } from './servicePlatform';

export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo checks reachability against Google unless it is given another address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  // NetInfo fires several times for one change. A store notifies only when its value differs.
  const isOnlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    isOnlineStore.setState(isConnected !== false && isInternetReachable !== false),
  );
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
