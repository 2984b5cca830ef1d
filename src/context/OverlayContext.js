import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns `openOverlay(Component, props)`, which shows a sheet or dialog and
 * resolves with the value that it passes to its `onClose` prop: `undefined` when
 * the user dismisses it, or when a `Component` is open already.
 */
export const useOverlay = () => useContext(OverlayContext);

export const DismissOverlaysContext = createContext(null);

/** Returns a function that dismisses every open sheet and dialog. */
export const useDismissOverlays = () => useContext(DismissOverlaysContext);

/** `{ progress, dismiss }` of the enclosing overlay; `progress` runs from 0 to 1. */
export const OverlayLayerContext = createContext(null);
