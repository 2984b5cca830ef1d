import { useSolidFills } from './useStatus';

/** The fill of a card or chip: translucent, unless the user prefers solid fills. */
export const useSurfaceClass = () =>
  useSolidFills() ? 'bg-solid' : 'bg-surface';
