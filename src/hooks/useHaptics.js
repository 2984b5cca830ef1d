import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';

/** Returns `playHaptic(kind)` for `tick`, `toggle`, `drop` and `error`. */
export const useHaptics = () => {
  const { haptics } = useServices();
  const store = useStore();
  return useCallback(
    kind => {
      if (store.getState().settings.haptics) {
        haptics.play(kind);
      }
    },
    [haptics, store],
  );
};
