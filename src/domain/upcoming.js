/** The rings still to come, by calendar day. `time` is `{ now, timeZone }`. */
import { getFirstDayOfMonth } from './calendar';
import {
  compareTimesOfDay,
  getLocalEpochDay,
  getLocalTime,
  resolveLocalTime,
} from './localTime';
import { findExcludedRange, getOccurrenceDay } from './recurrence';
import { createDayFinder } from './repeatRule';

/**
 * A Map from each epoch day of `monthIndex` to its `{ alarm, excludedRange }`
 * items in time order. Only today's need an instant, which keeps a month cheap.
 */
export const listMonthRings = (alarms, monthIndex, { now, timeZone }) => {
  const today = getLocalEpochDay(now, timeZone);
  const startDay = Math.max(today, getFirstDayOfMonth(monthIndex));
  const endDay = getFirstDayOfMonth(monthIndex + 1);
  const ringsByDay = new Map();
  for (let day = startDay; day < endDay; day++) {
    ringsByDay.set(day, []);
  }
  const enabledAlarms = alarms
    .filter(alarm => alarm.enabled)
    .sort(compareTimesOfDay);
  for (const alarm of enabledAlarms) {
    const findDay = createDayFinder(alarm.rule);
    const lastFiredDay = getOccurrenceDay(alarm, alarm.lastFiredKey);
    const isPastToday = resolveLocalTime(today, alarm, timeZone) <= now;
    for (let day = findDay(startDay); day < endDay; day = findDay(day + 1)) {
      if (day !== lastFiredDay && !(day === today && isPastToday)) {
        ringsByDay
          .get(day)
          .push({ alarm, excludedRange: findExcludedRange(alarm, day) });
      }
    }
  }
  return ringsByDay;
};

/** When `alarm` really rings on `epochDay`; `isMoved` if a DST gap has its time. */
export const getRingTime = (alarm, epochDay, timeZone) => {
  const { hour, minute } = getLocalTime(
    resolveLocalTime(epochDay, alarm, timeZone),
    timeZone,
  );
  return {
    hour,
    minute,
    isMoved: hour !== alarm.hour || minute !== alarm.minute,
  };
};
