import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `showToast({ message, isError, action })`, with an optional `action`
 * of `{ label, onPress }`.
 */
export const useToast = () => useContext(ToastContext);
