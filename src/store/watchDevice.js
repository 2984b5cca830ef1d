import { ALARM_EVENT_TYPES } from '../constants/scheduler';
import { OVERDUE_LIMIT_MS } from '../constants/time';
import { MIDNIGHT } from '../constants/time';
import { resolveLocalTime } from '../domain/localTime';
import { readTime } from './readTime';
import { statusChanged } from './slices/status';
import { syncAlarms } from './syncAlarms';

// Lets the scheduler's own event arrive first.
const RING_SYNC_DELAY_MS = 1000;

// A late ring may bring no event, so the list is polled until it starts.
const OVERDUE_POLL_MS = 5000;

const getRingSyncAt = (ringAt, now) =>
  ringAt + RING_SYNC_DELAY_MS > now
    ? ringAt + RING_SYNC_DELAY_MS
    : now + OVERDUE_POLL_MS;

/** The next midnight, ring or end of a snooze, whichever is first. */
const getNextSyncAt = ({ alarms, ringEvents, status }, { now, timeZone }) =>
  Math.min(
    resolveLocalTime(status.today + 1, MIDNIGHT, timeZone),
    ...[
      ...alarms.map(alarm => alarm.nextFireAt),
      ...ringEvents.map(ring => ring.snoozeUntil),
    ]
      .map(isoInstant => Date.parse(isoInstant))
      .filter(ringAt => now - ringAt < OVERDUE_LIMIT_MS)
      .map(ringAt => getRingSyncAt(ringAt, now)),
  );

/**
 * Syncs when the store's times go stale while the app is open, since no event
 * may come: iOS can log none, and an unscheduled alarm never fires.
 */
const watchTime = (store, clock) => {
  let cancelTimer = () => {};
  let previousInputs = [];
  const restartTimer = () => {
    cancelTimer();
    const state = store.getState();
    if (state.status.isAppActive) {
      const time = readTime(clock);
      cancelTimer = clock.startTimer(
        () => {
          store.dispatch(syncAlarms());
          restartTimer();
        },
        Math.max(getNextSyncAt(state, time) - time.now, RING_SYNC_DELAY_MS),
      );
    }
  };
  const handleStoreChange = () => {
    const { alarms, ringEvents, status } = store.getState();
    const inputs = [alarms, ringEvents, status];
    if (inputs.some((input, index) => input !== previousInputs[index])) {
      previousInputs = inputs;
      restartTimer();
    }
  };
  const removers = [
    store.subscribe(handleStoreChange),
    clock.addChangeListener(restartTimer),
  ];
  return () => {
    removers.forEach(remove => remove());
    cancelTimer();
  };
};

/** Keeps `store` in step with the device. Returns a function that stops it. */
export const watchDevice = (store, services) => {
  const { alarmScheduler, appLifecycle, clock, deviceSettings } = services;
  const startSync = () => store.dispatch(syncAlarms());
  const readSettings = async () => {
    store.dispatch(statusChanged(deviceSettings.getDisplaySettings()));
    store.dispatch(
      statusChanged(await deviceSettings.getAccessibilitySettings()),
    );
  };
  const handleActiveChange = isAppActive => {
    store.dispatch(statusChanged({ isAppActive }));
    if (isAppActive) {
      readSettings();
      startSync();
    }
  };
  const removers = [
    ...ALARM_EVENT_TYPES.map(type =>
      alarmScheduler.addListener(type, startSync),
    ),
    clock.addChangeListener(startSync),
    deviceSettings.addChangeListener(readSettings),
    appLifecycle.addActiveListener(handleActiveChange),
    watchTime(store, clock),
  ];
  handleActiveChange(true);
  return () => removers.forEach(remove => remove());
};
