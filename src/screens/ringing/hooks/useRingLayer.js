import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { DOUBLE_TAP_MS } from '../../../constants/theme';
import { selectIsRinging } from '../../../store/selectors';

/**
 * Whether to mount Ringing. It stays mounted, empty, after the last ring, so that
 * a double tap on Stop or Snooze cannot reach an alarm's switch beneath it.
 */
export const useRingLayer = () => {
  const isRinging = useSelector(selectIsRinging);
  const [isMounted, setIsMounted] = useState(false);
  if (isRinging && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isRinging || !isMounted) {
      return undefined;
    }
    const timerId = setTimeout(() => setIsMounted(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timerId);
  }, [isMounted, isRinging]);

  return isMounted;
};
