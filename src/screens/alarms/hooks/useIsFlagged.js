import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { isUnscheduled } from '../../../domain/alarm';

// Every change is unscheduled for a moment, which is not worth a warning.
const UNSCHEDULED_DELAY_MS = 500;

/** Whether to tell the user that `alarm` is not scheduled. */
export const useIsFlagged = alarm => {
  const isPending = isUnscheduled(alarm);
  const isRefused = useSelector(
    ({ status }) =>
      isPending && (status.hasSchedulerError || status.permission === 'denied'),
  );
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timerId = setTimeout(() => setIsSlow(true), UNSCHEDULED_DELAY_MS);
    return () => {
      clearTimeout(timerId);
      setIsSlow(false);
    };
  }, [isPending]);
  return isRefused || (isPending && isSlow);
};
