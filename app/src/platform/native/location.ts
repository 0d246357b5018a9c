import * as Location from 'expo-location';

import type { LocationProvider } from '../platform';

/** A fix that is this recent and accurate is used without waiting for a new one. */
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 100 };

export const deviceLocation: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentPosition() {
    // High accuracy uses GPS, which also works without a network.
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
