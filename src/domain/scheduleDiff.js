/**
 * Compares the alarms with `scheduledAlarms`, the native side's list of what
 * the system holds. See docs/native-interface.md for its fields.
 */
import { OVERDUE_LIMIT_MS } from '../constants/time';
import { toIsoInstant } from './alarm';
import { getNextFireAt } from './recurrence';

const indexByAlarmId = items =>
  new Map(items.map(item => [item.alarmId, item]));

/** Whether `entry` is overdue, can still ring, and has not fired or been skipped. */
const isAwaitingLateRing = (alarm, entry, { now, timeZone }) =>
  Boolean(entry?.fireAt) &&
  entry.fireAt <= now &&
  now - entry.fireAt < OVERDUE_LIMIT_MS &&
  getNextFireAt(alarm, entry.fireAt - 1, timeZone) === entry.fireAt;

const refreshAlarm = (alarm, entry, time) => {
  if (!alarm.enabled && !alarm.isExpired) {
    return alarm;
  }
  const lastFiredKey = entry?.lastFiredKey ?? alarm.lastFiredKey;
  const firedAlarm =
    lastFiredKey === alarm.lastFiredKey ? alarm : { ...alarm, lastFiredKey };
  const fireAt = isAwaitingLateRing(firedAlarm, entry, time)
    ? entry.fireAt
    : getNextFireAt(firedAlarm, time.now, time.timeZone);
  const enabled = fireAt !== null;
  const changes = {
    enabled,
    // An alarm that elapsed with no ring is enabled again if the clock goes back.
    isExpired: !enabled && lastFiredKey === null,
    lastFiredKey,
    nextFireAt: toIsoInstant(fireAt),
    systemAlarmId:
      enabled && entry?.fireAt === fireAt ? entry.systemAlarmId : null,
  };
  const isChanged = Object.keys(changes).some(
    name => changes[name] !== alarm[name],
  );
  return isChanged ? { ...alarm, ...changes } : alarm;
};

/**
 * Recomputes every `nextFireAt` and disables elapsed one-time alarms. An
 * unchanged alarm keeps its identity, so its row does not render again.
 */
export const refreshAlarms = (alarms, scheduledAlarms, time) => {
  const entriesByAlarmId = indexByAlarmId(scheduledAlarms);
  return alarms.map(alarm => {
    const entry = entriesByAlarmId.get(alarm.id);
    const isCurrent = entry?.scheduleRevision === alarm.scheduleRevision;
    return refreshAlarm(alarm, isCurrent ? entry : undefined, time);
  });
};

/** What the system held at the last sync, for when it cannot be asked. */
export const listLastKnownScheduledAlarms = alarms =>
  alarms
    .filter(alarm => alarm.systemAlarmId !== null)
    .map(({ id, systemAlarmId, scheduleRevision, nextFireAt }) => ({
      alarmId: id,
      systemAlarmId,
      scheduleRevision,
      fireAt: Date.parse(nextFireAt),
    }));

/**
 * The system's rings and snoozes as RingEvents. One that the user has ended
 * stays `stopped` until the system drops it.
 */
export const mergeRingEvents = (ringEvents, scheduledAlarms, alarms) =>
  scheduledAlarms
    .filter(entry => entry.ring)
    .flatMap(({ alarmId, ring }) => {
      const alarm = alarms.find(item => item.id === alarmId);
      if (!alarm) {
        return [];
      }
      const knownRing = ringEvents.find(item => item.alarmId === alarmId);
      const isStopped =
        knownRing?.state === 'stopped' &&
        knownRing.occurrenceKey === ring.occurrenceKey;
      // Only a one-time alarm is disabled by its own ring.
      const isDisabledByUser = !alarm.enabled && alarm.rule.mode !== 'once';
      return {
        alarmId,
        occurrenceKey: ring.occurrenceKey,
        firedAt: toIsoInstant(ring.firedAt),
        snoozeCount: ring.snoozeCount,
        snoozeUntil: toIsoInstant(ring.snoozeUntil ?? null),
        state: isStopped || isDisabledByUser ? 'stopped' : ring.state,
      };
    });

/** The calls that make the system match `snapshot`, the nearest ring first. */
export const diffSchedule = (alarms, snapshot, scheduledAlarms) => {
  const entriesByAlarmId = indexByAlarmId(scheduledAlarms);
  const snapshotAlarmsById = new Map(
    snapshot.alarms.map(alarm => [alarm.id, alarm]),
  );
  const expiredAlarmIds = new Set(
    alarms.filter(alarm => alarm.isExpired).map(alarm => alarm.id),
  );
  const cancellations = scheduledAlarms
    .filter(
      ({ alarmId, ring }) =>
        !snapshotAlarmsById.has(alarmId) ||
        (expiredAlarmIds.has(alarmId) && !ring),
    )
    .map(entry => entry.systemAlarmId);
  const requests = alarms
    .filter(alarm => alarm.enabled)
    .filter(
      alarm =>
        alarm.systemAlarmId === null ||
        entriesByAlarmId.get(alarm.id).configurationKey !==
          snapshotAlarmsById.get(alarm.id).configurationKey,
    )
    .map(alarm => ({
      alarmId: alarm.id,
      fireAt: Date.parse(alarm.nextFireAt),
      soundUri: snapshotAlarmsById.get(alarm.id).soundUri,
    }))
    .sort((first, second) => first.fireAt - second.fireAt);
  return { cancellations, requests };
};
