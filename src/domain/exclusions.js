/**
 * Skips and pauses: `alarm.excludedRanges`, each `{ kind, startDate, endDate }`
 * with inclusive local dates. `time` is `{ now, timeZone }`.
 */
import { MIDNIGHT } from '../constants/time';
import { addDays, toEpochDay, toIsoDate } from './calendar';
import { getLocalDate, resolveLocalTime } from './localTime';
import { getNextOccurrence } from './recurrence';

const compareStartDates = (first, second) =>
  toEpochDay(first.startDate) - toEpochDay(second.startDate);

/** A one-time alarm is switched off instead of skipped or paused. */
export const canExclude = alarm => alarm.enabled && alarm.rule.mode !== 'once';

/** The ranges that have not ended. A skip ends at the time of its ring. */
export const listCurrentRanges = (alarm, { now, timeZone }) =>
  alarm.excludedRanges.filter(({ kind, endDate }) =>
    kind === 'skip'
      ? resolveLocalTime(toEpochDay(endDate), alarm, timeZone) > now
      : endDate >= getLocalDate(now, timeZone),
  );

/** Today's ranges stay, since a change of zone can bring their ring back. */
const listRangesToKeep = (alarm, { now, timeZone }) => {
  const today = getLocalDate(now, timeZone);
  return alarm.excludedRanges.filter(range => range.endDate >= today);
};

/** The alarm's ranges with its next ring skipped. */
export const addSkip = (alarm, time) => {
  const date = toIsoDate(
    getNextOccurrence(alarm, time.now, time.timeZone).epochDay,
  );
  return [
    ...listRangesToKeep(alarm, time),
    { kind: 'skip', startDate: date, endDate: date },
  ].sort(compareStartDates);
};

/** The alarm's ranges with a pause added. Pauses that touch merge, so none gets shorter. */
export const addPause = (alarm, { startDate, endDate }, time) => {
  const ranges = listRangesToKeep(alarm, time);
  const isTouching = range =>
    range.kind === 'pause' &&
    range.startDate <= addDays(endDate, 1) &&
    range.endDate >= addDays(startDate, -1);
  const mergedDates = [{ startDate, endDate }, ...ranges.filter(isTouching)]
    .flatMap(range => [range.startDate, range.endDate])
    .sort();
  return [
    ...ranges.filter(range => !isTouching(range)),
    { kind: 'pause', startDate: mergedDates[0], endDate: mergedDates.at(-1) },
  ].sort(compareStartDates);
};

/** The enabled one-time alarms that ring within `range`. */
export const listOneTimeAlarmsInRange = (alarms, { startDate, endDate }) =>
  alarms.filter(
    ({ enabled, rule }) =>
      enabled &&
      rule.mode === 'once' &&
      startDate <= rule.date &&
      rule.date <= endDate,
  );

/** The epoch day on which the first of `alarms` would ring again after pausing for `range`. */
export const getFirstRingDayAfterPause = (alarms, range, time) => {
  const startAt = resolveLocalTime(
    toEpochDay(range.startDate),
    MIDNIGHT,
    time.timeZone,
  );
  return Math.min(
    ...alarms.filter(canExclude).map(alarm => {
      const pausedAlarm = {
        ...alarm,
        excludedRanges: addPause(alarm, range, time),
      };
      return getNextOccurrence(pausedAlarm, startAt, time.timeZone).epochDay;
    }),
  );
};
