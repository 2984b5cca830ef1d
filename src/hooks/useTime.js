import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../constants/time';
import { useServices } from '../context/ServicesContext';
import { useStatus } from './useStatus';

export const useTimeZone = () => {
  // The subscription renders the component again when the zone changes.
  useStatus('timeZoneId');
  return useServices().clock.getTimeZone();
};

/** The current time. Renders again at each whole minute while the app is open. */
export const useNow = () => {
  const { clock } = useServices();
  const isAppActive = useStatus('isAppActive');
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    const incrementTickCount = () => setTickCount(tickCount + 1);
    const delayMs = MINUTE_MS - (clock.getNow() % MINUTE_MS);
    const cancelTimer = clock.startTimer(incrementTickCount, delayMs);
    const removeListener = clock.addChangeListener(incrementTickCount);
    return () => {
      cancelTimer();
      removeListener();
    };
  }, [clock, isAppActive, tickCount]);

  return clock.getNow();
};
