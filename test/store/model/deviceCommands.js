/** What happens to the phone: time, clock changes, restarts and failures. */
import { SCHEDULER_TIMEOUT_MS } from '../../../src/constants/scheduler';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { settlePromises } from '../../fakes/settlePromises';
import { stopAlarm } from './userCommands';

const TIME_ZONE_IDS = [
  'Europe/Berlin',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Nuuk',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];
const SYNC_METHOD_NAMES = [
  'getPermissionStatus',
  'readEvents',
  'listScheduledAlarms',
  'writeSnapshot',
  'schedule',
  'schedule',
  'cancel',
  'stopAlarm',
  'acknowledgeEvents',
];
// With no `fired` event, the open app takes this long to see a ring.
const RING_DETECTION_MS = 5000;

/** Continues after `durationMs` until the open app can have seen every ring. */
const advanceBy = async (simulation, durationMs) => {
  await simulation.advanceBy(durationMs);
  await simulation.advanceBy(RING_DETECTION_MS);
  const endAt = simulation.clock.getNow();
  const isRingRecent = ({ ring }) =>
    ring?.at <= endAt && ring.at > endAt - RING_DETECTION_MS;
  if (simulation.alarms.some(isRingRecent)) {
    await advanceBy(simulation, 0);
  }
};

const getDelayToNextRing = ({ alarms, clock }) =>
  Math.min(
    ...alarms.flatMap(alarm => [
      alarm.findNext()?.fireAt ?? Infinity,
      alarm.ring?.snoozeUntil ?? Infinity,
    ]),
    clock.getNow() + 30 * DAY_MS,
  ) - clock.getNow();

const changeClock = async (simulation, change) => {
  await simulation.changeClock(change);
  await advanceBy(simulation, 0);
};

const setClock = async (simulation, now) => {
  // What a snooze does when the clock is set is each system's own choice.
  for (const alarm of simulation.alarms.filter(
    ({ ring }) => ring?.snoozeUntil,
  )) {
    await stopAlarm(simulation, alarm);
  }
  await changeClock(simulation, () => simulation.clock.setTime(now));
};

/** An instant up to a day after the next change of offset, if one is within a year. */
const findNextTransition = clock => {
  const { getUtcOffsetMinutes } = clock.getTimeZone();
  const now = clock.getNow();
  return Array.from({ length: 365 }, (_, index) => now + index * DAY_MS).find(
    instant => getUtcOffsetMinutes(instant) !== getUtcOffsetMinutes(now),
  );
};

/** These need a working scheduler. */
export const TIME_COMMANDS = {
  waitForRing: simulation =>
    advanceBy(simulation, getDelayToNextRing(simulation)),
  waitHours: simulation =>
    advanceBy(simulation, simulation.random.pickInteger(0, 30 * HOUR_MS)),
  closeAppForWeeks: simulation => {
    simulation.closeApp();
    return advanceBy(simulation, simulation.random.pickInteger(0, 45 * DAY_MS));
  },
  changeTimeZone: simulation =>
    changeClock(simulation, () =>
      simulation.clock.setTimeZone(simulation.random.pickItem(TIME_ZONE_IDS)),
    ),
  setClock: simulation => {
    const { clock, random } = simulation;
    const shiftMs = random.pickItem([
      getDelayToNextRing(simulation) + random.pickInteger(0, 20 * MINUTE_MS),
      random.pickInteger(-2 * HOUR_MS, 2 * HOUR_MS),
      random.pickInteger(-60 * DAY_MS, 60 * DAY_MS),
    ]);
    return setClock(simulation, clock.getNow() + shiftMs);
  },
  correctClockWithAppClosed: async simulation => {
    const now = simulation.clock.getNow();
    await setClock(simulation, now + 100 * DAY_MS);
    await simulation.openApp();
    simulation.closeApp();
    await setClock(simulation, now);
  },
  crossDstTransition: async simulation => {
    const transitionAt = findNextTransition(simulation.clock);
    if (transitionAt) {
      await setClock(simulation, transitionAt - 2 * DAY_MS);
      simulation.closeApp();
      await advanceBy(simulation, 3 * DAY_MS);
    }
  },
  changePermission: async simulation => {
    simulation.hasPermission = simulation.random.pickBoolean(0.8);
    simulation.scheduler.setPermission(
      simulation.hasPermission ? 'granted' : 'denied',
    );
    simulation.services.appLifecycle.setActive(true);
    await settlePromises();
  },
};

export const PROCESS_COMMANDS = {
  closeApp: simulation => simulation.closeApp(),
  restartApp: simulation => {
    simulation.closeApp();
    return simulation.openApp();
  },
};

/** Runs `inject` once the open app has read the event log. */
const withFailure = inject => async simulation => {
  await simulation.openApp();
  simulation.isSchedulerFaulty = true;
  inject(simulation, simulation.random.pickItem(SYNC_METHOD_NAMES));
};

export const FAILURE_COMMANDS = {
  refuseCall: withFailure(({ scheduler }, methodName) =>
    scheduler.failNextCall(methodName),
  ),
  holdCall: withFailure(({ scheduler, resumeCallbacks }, methodName) =>
    resumeCallbacks.push(scheduler.delayNextCall(methodName)),
  ),
  disconnectScheduler: withFailure(({ scheduler }) => {
    scheduler.isUnreachable = true;
  }),
  awaitTimeout: async simulation => {
    if (simulation.canAwaitTimeout()) {
      await simulation.advanceBy(SCHEDULER_TIMEOUT_MS);
    }
  },
};
