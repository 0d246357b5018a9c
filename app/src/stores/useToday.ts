import { type Day, toLocalDay } from '@waypurse/core/calendar';
import { endOfDay } from 'date-fns/endOfDay';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';

/** Returns the phone's day. It changes at local midnight and on return to the app, which may be in a new time zone. */
export function useToday(): Day {
  const { getTime } = usePlatform();

  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function notifyAndReschedule(): void {
        clearTimeout(timer);
        timer = setTimeout(notifyAndReschedule, endOfDay(getTime()).getTime() + 1 - getTime());
        notify();
      }
      notifyAndReschedule();
      const subscription = AppState.addEventListener('change', notifyAndReschedule);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [getTime],
  );

  return useSyncExternalStore(subscribe, () => toLocalDay(getTime()));
}
