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
import { collectionsSynced } from './crossSliceActions';
import { schedulesSettled } from './slices/alarms';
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
  const appliedEventIds = new Set(state.appliedEventIds);
  const newEvents = events.filter(event => !appliedEventIds.has(event.id));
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

/** Stores the results in one action, since each action writes all alarms. */
const scheduleAlarms = async ({ call, dispatch }, requests) => {
  const resultsByAlarmId = {};
  try {
    return await runCalls(
      requests.map(({ alarmId, fireAt, soundUri }) => async () => {
        const result = { fireAt, systemAlarmId: null };
        resultsByAlarmId[alarmId] = result;
        result.systemAlarmId = await call(
          'schedule',
          alarmId,
          fireAt,
          soundUri,
        );
      }),
    );
  } finally {
    if (requests.length > 0) {
      dispatch(schedulesSettled(resultsByAlarmId));
    }
  }
};

/** Makes the system match the store, and returns whether every call succeeded. */
const updateScheduler = async (context, scheduledAlarms) => {
  const { call, getState } = context;
  const state = getState();
  const { alarms, appliedEventIds, ringEvents, status } = state;
  const snapshot = selectSnapshot(state);
  const { cancellations, requests } = diffSchedule(
    alarms,
    snapshot,
    scheduledAlarms,
  );
  const callEach = (methodName, values) =>
    runCalls(values.map(value => () => call(methodName, value)));
  const stoppedAlarmIds = ringEvents
    .filter(ring => ring.state === 'stopped')
    .map(ring => ring.alarmId);

  // Stopping and cancelling need no snapshot, so they work on a full disk too.
  const areRingsStopped = await callEach('stopAlarm', stoppedAlarmIds);
  const isSnapshotWritten = await callEach('writeSnapshot', [snapshot]);
  const areEntriesCancelled = await callEach('cancel', cancellations);
  if (!isSnapshotWritten) {
    return false;
  }
  const areAlarmsScheduled = await scheduleAlarms(
    context,
    status.permission === 'granted' ? requests : [],
  );
  // An event stays in the log until its effect is in storage and the snapshot.
  if (appliedEventIds.length > 0 && !status.hasStorageError) {
    await call('acknowledgeEvents', appliedEventIds);
  }
  return areRingsStopped && areEntriesCancelled && areAlarmsScheduled;
};

/** Returns whether the system now matches the store. */
const reconcile = async context => {
  const { call, dispatch, getState } = context;
  if (getState().status.isNativeClearPending) {
    await call('clearData');
    dispatch(statusChanged({ isNativeClearPending: false }));
  }
  dispatch(statusChanged({ permission: await call('getPermissionStatus') }));
  // The list must be no older than the events: a one-time alarm with a `fired`
  // event and no listed ring would be cancelled while it sounds.
  const events = await call('readEvents');
  const scheduledAlarms = await call('listScheduledAlarms');
  if (getState().status.isNativeClearPending) {
    // All data was deleted during these calls, and another sync is queued.
    return true;
  }
  applySchedulerState(context, events, scheduledAlarms);
  dispatch(statusChanged({ hasSynced: true }));
  const isSuccessful = await updateScheduler(context, scheduledAlarms);
  dispatch(statusChanged({ ringWarnings: await call('getRingWarnings') }));
  return isSuccessful;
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
