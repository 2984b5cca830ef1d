// Captured before a test installs fake timers.
const scheduleTask = globalThis.setImmediate ?? globalThis.setTimeout;

/** Resolves after every promise that needs no timer has settled. */
export const settlePromises = () =>
  new Promise(resolve => scheduleTask(resolve));
