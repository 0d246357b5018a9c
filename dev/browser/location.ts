import type { LocationProvider, PermissionStatus } from '@waypurse/app/src/platform/platform';
import type { Coordinates } from '@waypurse/core/ledger/types';

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
      reject,
    );
  });
}

export const browserLocation: LocationProvider = {
  getPermission,
  getCurrentPosition,
  async requestPermission() {
    // A browser prompts only when a position is requested.
    if ((await getPermission()) === 'undetermined') await getCurrentPosition().catch(() => null);
    return getPermission();
  },
};
