export const SETTINGS_STATES = {};
