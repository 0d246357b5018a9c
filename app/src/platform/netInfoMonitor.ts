import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { NetworkMonitor } from './servicePlatform';

export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo's default check and Android's own both ask Google, which some countries and networks block.
  NetInfo.configure({
    useNativeReachability: false,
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
