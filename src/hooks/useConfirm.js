import { useCallback } from 'react';
import ConfirmDialog from '../components/overlay/ConfirmDialog';
import { useOverlay } from '../context/OverlayContext';

/** Returns `confirm(props)`, which resolves with whether the user agreed. */
export const useConfirm = () => {
  const openOverlay = useOverlay();
  return useCallback(
    async props => (await openOverlay(ConfirmDialog, props)) === true,
    [openOverlay],
  );
};
