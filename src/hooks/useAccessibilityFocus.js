import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// The screen reader moves its own focus while a modal is being presented.
const FOCUS_DELAY_MS = 350;

/** Returns a ref whose view takes screen-reader focus soon after it mounts. */
export const useAccessibilityFocus = () => {
  const viewRef = useRef(null);
  useEffect(() => {
    const timerId = setTimeout(() => {
      AccessibilityInfo.sendAccessibilityEvent?.(viewRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);
  return viewRef;
};
