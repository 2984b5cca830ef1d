/** The only JavaScript that schedules or cancels. See docs/architecture.md. */
import { shallowEqual } from 'react-redux';
import { getLocalEpochDay } from '../domain/localTime';
import {
  diffSchedule,
  listLastKnownScheduledAlarms,
  mergeRingEvents,
  refreshAlarms,
} from '../domain/scheduleDiff';
import {
  appendMissedRings,
  applyEventsToAlarms,
} from '../domain/schedulerEvents';
import { createSnapshot } from '../domain/snapshot';
import { TIMEOUT_CODE, createSchedulerCaller } from './callScheduler';
import { readTime } from './readTime';
import { selectActiveRings, selectAllSounds } from './selectors';
import { collectionsSynced } from './sharedActions';
import { scheduleSettled } from './slices/alarms';
import { statusChanged } from './slices/status';

export const readCalendarStatus = clock => {
  const { now, timeZone } = readTime(clock);
  return { timeZoneId: timeZone.id, today: getLocalEpochDay(now, timeZone) };
};

const isSameList = (first, second) =>
  first.length === second.length &&
  first.every((item, index) => shallowEqual(item, second[index]));

const storeChangedCollections = ({ dispatch, getState }, collections) => {
  const changedEntries = Object.entries(collections).filter(
    ([name, value]) => !isSameList(value, getState()[name]),
  );
  if (changedEntries.length > 0) {
    dispatch(collectionsSynced(Object.fromEntries(changedEntries)));
  }
};

const applySchedulerState = (context, events, scheduledAlarms) => {
  const state = context.getState();
  const time = readTime(context.clock);
  const newEvents = events.filter(
    event => !state.appliedEventIds.includes(event.id),
  );
  const alarms = refreshAlarms(
    applyEventsToAlarms(state.alarms, newEvents, state.settings, time),
    scheduledAlarms,
    time,
  );
  storeChangedCollections(context, {
    alarms,
    ringEvents: mergeRingEvents(state.ringEvents, scheduledAlarms, alarms),
    missedRings: appendMissedRings(state.missedRings, newEvents, alarms),
    appliedEventIds: events.map(event => event.id),
  });
};

const selectSnapshot = state =>
  createSnapshot({
    alarms: state.alarms,
    categories: state.categories,
    sounds: selectAllSounds(state),
    settings: state.settings,
    activeAlarmIds: new Set(selectActiveRings(state).map(ring => ring.alarmId)),
    today: state.status.today,
  });

/** Makes every call even if some fail, and returns whether all succeeded. */
const runCalls = async calls => {
  let isSuccessful = true;
  for (const runCall of calls) {
    try {
      await runCall();
    } catch (error) {
      if (error.code === TIMEOUT_CODE) {
        throw error;
      }
      isSuccessful = false;
    }
  }
  return isSuccessful;
};

const scheduleAlarm = async ({ call, dispatch }, request) => {
  const { alarmId, fireAt, soundUri } = request;
  let systemAlarmId = null;
  try {
    systemAlarmId = await call('schedule', alarmId, fireAt, soundUri);
  } finally {
    dispatch(scheduleSettled({ alarmId, fireAt, systemAlarmId }));
  }
};

/** Returns whether the system now matches the store. */
const reconcile = async context => {
  const { call, dispatch, getState } = context;
  if (getState().status.isNativeClearPending) {
    await call('clearData');
    dispatch(statusChanged({ isNativeClearPending: false }));
  }
  const permission = await call('getPermissionStatus');
  dispatch(statusChanged({ permission }));
  const events = await call('readEvents');
  const scheduledAlarms = await call('listScheduledAlarms');
  if (getState().status.isNativeClearPending) {
    // All data was deleted during these calls, and another sync is queued.
    return true;
  }
  applySchedulerState(context, events, scheduledAlarms);
  dispatch(statusChanged({ hasSynced: true }));

  const state = getState();
  const snapshot = selectSnapshot(state);
  const { cancellations, requests } = diffSchedule(
    state.alarms,
    snapshot,
    scheduledAlarms,
  );
  const stoppedRings = state.ringEvents.filter(
    ring => ring.state === 'stopped',
  );
  // An event stays in the log until its effect is in storage and the snapshot.
  const canAcknowledge = events.length > 0 && !state.status.hasStorageError;
  await call('writeSnapshot', snapshot);
  return runCalls([
    ...stoppedRings.map(ring => () => call('stopAlarm', ring.alarmId)),
    ...cancellations.map(systemAlarmId => () => call('cancel', systemAlarmId)),
    ...(permission === 'granted' ? requests : []).map(
      request => () => scheduleAlarm(context, request),
    ),
    ...(canAcknowledge
      ? [() => call('acknowledgeEvents', state.appliedEventIds)]
      : []),
    async () =>
      dispatch(statusChanged({ ringWarnings: await call('getRingWarnings') })),
  ]);
};

const runSync = async context => {
  const { clock, dispatch, getState } = context;
  dispatch(statusChanged(readCalendarStatus(clock)));
  let isSuccessful = false;
  try {
    isSuccessful = await reconcile(context);
  } catch {
    // The scheduler is unreachable: any ring that is not known to be scheduled
    // is flagged, and the next sync retries.
    const { alarms } = getState();
    const scheduledAlarms = listLastKnownScheduledAlarms(alarms);
    storeChangedCollections(context, {
      alarms: refreshAlarms(alarms, scheduledAlarms, readTime(clock)),
    });
  }
  dispatch(
    statusChanged({ hasSynced: true, hasSchedulerError: !isSuccessful }),
  );
};

/** Resolves when a sync that started after this call has ended. Never rejects. */
export const syncAlarms = () => (dispatch, getState, services) => {
  const call = createSchedulerCaller(services, () => dispatch(syncAlarms()));
  return services.runSyncSerially(() =>
    runSync({ call, clock: services.clock, dispatch, getState }),
  );
};
