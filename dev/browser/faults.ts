import type { NetworkMonitor, SqliteDriver } from '@waypurse/app/src/platform/servicePlatform';
import axios, { type AxiosAdapter, AxiosError, type AxiosInstance } from 'axios';

import { useSwitches } from './switches';

const SLOW_SERVER_DELAY_MS = 6000;

export function addHttpFaults(http: AxiosInstance): AxiosInstance {
  const sendRequest = axios.getAdapter(http.defaults.adapter);
  const adapter: AxiosAdapter = async (config) => {
    const switches = useSwitches.getState();
    if (switches.isAirplaneMode) throw new AxiosError('airplane mode is on', AxiosError.ERR_NETWORK);
    if (switches.isServerSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_SERVER_DELAY_MS));

    const reply = { config, headers: {}, statusText: '' };
    if (switches.isServerFailing)
      return { ...reply, status: 500, data: { code: 'internal_error', message: 'simulated failure' } };
    if (switches.isSignInExpired && config.headers.has('Authorization')) {
      useSwitches.setState({ isSignInExpired: false });
      return { ...reply, status: 401, data: { code: 'unauthorized', message: 'simulated expiry' } };
    }
    return sendRequest(config);
  };
  return axios.create({ baseURL: http.defaults.baseURL, adapter });
}

export function addAirplaneMode(network: NetworkMonitor): NetworkMonitor {
  return {
    isOnline: () => network.isOnline() && !useSwitches.getState().isAirplaneMode,
    subscribe(listener) {
      const unsubscribeFromNetwork = network.subscribe(listener);
      const unsubscribeFromSwitches = useSwitches.subscribe((switches, previous) => {
        if (switches.isAirplaneMode !== previous.isAirplaneMode) listener();
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromSwitches();
      };
    },
  };
}

export function addDiskFaults(driver: SqliteDriver): SqliteDriver {
  return {
    ...driver,
    async openDatabase(fileName) {
      const connection = await driver.openDatabase(fileName);
      return {
        ...connection,
        async execute(sql) {
          if (sql === 'COMMIT' && useSwitches.getState().isDiskFull)
            throw new Error('database or disk is full');
          await connection.execute(sql);
        },
      };
    },
  };
}
