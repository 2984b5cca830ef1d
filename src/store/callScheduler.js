import { SCHEDULER_TIMEOUT_MS } from '../constants/scheduler';

export const TIMEOUT_CODE = 'timeout';

/**
 * Returns `call(methodName, ...args)`, which rejects with TIMEOUT_CODE when the
 * scheduler does not answer. `onLateResult` runs if it answers afterwards.
 */
export const createSchedulerCaller =
  ({ alarmScheduler, clock }, onLateResult) =>
  (methodName, ...args) =>
    new Promise((resolve, reject) => {
      const result = alarmScheduler[methodName](...args);
      const cancelTimer = clock.startTimer(() => {
        result.then(onLateResult, () => {});
        const message = `${methodName} exceeded ${SCHEDULER_TIMEOUT_MS} ms`;
        reject(Object.assign(new Error(message), { code: TIMEOUT_CODE }));
      }, SCHEDULER_TIMEOUT_MS);
      result.then(resolve, reject).then(cancelTimer);
    });
