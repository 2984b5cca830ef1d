import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';

const UPDATE_INTERVAL_MS = 100;

/** The played share of `playback`, from 0 to 1. */
export const usePlaybackProgress = ({ startedAt, durationMs }) => {
  const { clock } = useServices();
  const [tickCount, setTickCount] = useState(0);
  useEffect(() => {
    const cancelTimer = clock.startTimer(
      () => setTickCount(tickCount + 1),
      UPDATE_INTERVAL_MS,
    );
    return () => cancelTimer();
  }, [clock, tickCount]);
  return Math.min(1, Math.max(0, (clock.getNow() - startedAt) / durationMs));
};
