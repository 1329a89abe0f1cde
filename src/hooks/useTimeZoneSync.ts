import {useEffect, useEffectEvent} from 'react';

import {watchAppState} from '../platform/appState';
import {useUpdateUser} from '../queries/users';
import {useAthlete} from './useAthlete';

/** Sends the phone's time zone at launch and after travel; the server ends days and weeks by it. */
export function useTimeZoneSync(): void {
  const athlete = useAthlete();
  const updateUser = useUpdateUser();
  const sendTimeZone = useEffectEvent(() => {
    const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
    if (timeZone !== athlete.timeZone) {
      updateUser({timeZone});
    }
  });
  useEffect(() => {
    sendTimeZone();
    return watchAppState(() => sendTimeZone());
  }, []);
}
