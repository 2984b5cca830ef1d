export const UPCOMING_STATES = {};
