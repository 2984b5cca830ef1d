/**
 * Returns `run(task)`, which runs one task at a time. All calls made during a
 * run share one further run, and resolve when it ends.
 */
export const createSerialRunner = () => {
  let currentRun = Promise.resolve();
  let queuedRun = null;
  return task => {
    const startTask = () => {
      queuedRun = null;
      return task();
    };
    if (!queuedRun) {
      queuedRun = currentRun.then(startTask, startTask);
      currentRun = queuedRun;
    }
    return queuedRun;
  };
};
