import { useSelector } from 'react-redux';

/** One field of the `status` slice. */
export const useStatus = fieldName =>
  useSelector(state => state.status[fieldName]);

export const useReducedMotion = () => useStatus('isReduceMotionEnabled');

/** Whether translucent surfaces give way to solid fills. */
export const useSolidFills = () =>
  useSelector(
    ({ status }) =>
      status.isReduceMotionEnabled || status.isReduceTransparencyEnabled,
  );

const LARGE_FONT_SCALE = 1.3;

/** Whether text is large enough that rows must stack. */
export const useLargeText = () =>
  useSelector(state => state.status.fontScale >= LARGE_FONT_SCALE);
