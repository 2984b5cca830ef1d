/** Pure changes to one alarm. `time` is `{ now, timeZone }`. */
import { getNextDateAtTime, getNextFireAt } from './recurrence';

const SCHEDULE_FIELD_NAMES = ['hour', 'minute', 'rule'];
const RING_FIELD_NAMES = [
  ...SCHEDULE_FIELD_NAMES,
  'label',
  'categoryId',
  'soundId',
  'snoozeEnabled',
  'snoozeMinutes',
];

export const toIsoInstant = epochMs =>
  epochMs === null ? null : new Date(epochMs).toISOString();

const hasChange = (alarm, fields, fieldNames) =>
  fieldNames.some(
    name => JSON.stringify(alarm[name]) !== JSON.stringify(fields[name]),
  );

/** Whether saving `fields` is an edit that ends a ring or snooze. Pinning is not. */
export const hasRingChange = (alarm, fields) =>
  hasChange(alarm, fields, RING_FIELD_NAMES);

/** Records a change by the user. A new `nextFireAt` is unscheduled until a sync. */
export const updateAlarm = (alarm, changes, { now, timeZone }) => {
  const updatedAlarm = { ...alarm, ...changes };
  const nextFireAt = updatedAlarm.enabled
    ? toIsoInstant(getNextFireAt(updatedAlarm, now, timeZone))
    : null;
  return {
    ...updatedAlarm,
    nextFireAt,
    systemAlarmId: nextFireAt === alarm.nextFireAt ? alarm.systemAlarmId : null,
    isExpired: false,
    updatedAt: toIsoInstant(now),
  };
};

/** A new revision forgets the fired and overdue occurrences of the old one. */
const getNewRevision = alarm => ({
  scheduleRevision: alarm.scheduleRevision + 1,
  lastFiredKey: null,
});

export const createAlarm = (id, fields, time) =>
  updateAlarm(
    {
      enabled: true,
      pinOrder: null,
      excludedRanges: [],
      ...fields,
      id,
      scheduleRevision: 0,
      lastFiredKey: null,
      nextFireAt: null,
      systemAlarmId: null,
      createdAt: toIsoInstant(time.now),
    },
    {},
    time,
  );

/** Applies the editor's `fields` and enables the alarm. */
export const editAlarm = (alarm, fields, time) => {
  const isRescheduled = hasChange(alarm, fields, SCHEDULE_FIELD_NAMES);
  const changes = { ...fields, enabled: true };
  if (isRescheduled) {
    // A skip names one ring of the old schedule; a pause outlives it.
    changes.excludedRanges = alarm.excludedRanges.filter(
      range => range.kind === 'pause' && fields.rule.mode !== 'once',
    );
  }
  const revision = (isRescheduled || !alarm.enabled) && getNewRevision(alarm);
  return updateAlarm(alarm, { ...changes, ...revision }, time);
};

/** A past one-time alarm moves to the next time the clock shows its time. */
export const enableAlarm = (alarm, time) => {
  const { now, timeZone } = time;
  const changes = { enabled: true, ...getNewRevision(alarm) };
  if (getNextFireAt({ ...alarm, ...changes }, now, timeZone) === null) {
    changes.rule = {
      mode: 'once',
      date: getNextDateAtTime(alarm, now, timeZone),
    };
  }
  return updateAlarm(alarm, changes, time);
};

export const isUnscheduled = alarm =>
  alarm.enabled && alarm.systemAlarmId === null;
