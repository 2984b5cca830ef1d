/**
 * An alarm's occurrences in time. `now` and every `fireAt` are epoch
 * milliseconds.
 */
import { padTwoDigits, toEpochDay, toIsoDate } from './calendar';
import { getLocalEpochDay, resolveLocalTime } from './localTime';
import { createDayFinder } from './repeatRule';

/** The local date and time that identify an occurrence: `2027-03-28T07:00`. */
export const getOccurrenceKey = (epochDay, { hour, minute }) =>
  `${toIsoDate(epochDay)}T${padTwoDigits(hour)}:${padTwoDigits(minute)}`;

export const parseOccurrenceKey = occurrenceKey => ({
  epochDay: toEpochDay(occurrenceKey),
  hour: Number(occurrenceKey.slice(11, 13)),
  minute: Number(occurrenceKey.slice(14, 16)),
});

/** The epoch day of `occurrenceKey`, or `null` unless it has `alarm`'s time. */
export const getOccurrenceDay = (alarm, occurrenceKey) => {
  if (!occurrenceKey) {
    return null;
  }
  const { epochDay, hour, minute } = parseOccurrenceKey(occurrenceKey);
  return hour === alarm.hour && minute === alarm.minute ? epochDay : null;
};

/** The skip or pause of `alarm` that contains `epochDay`, if any. */
export const findExcludedRange = (alarm, epochDay) =>
  alarm.excludedRanges?.find(
    range =>
      toEpochDay(range.startDate) <= epochDay &&
      epochDay <= toEpochDay(range.endDate),
  );

/**
 * Returns `{ epochDay, fireAt }` for the first occurrence strictly later than
 * `now` that is neither excluded nor `alarm.lastFiredKey`, or `null`.
 */
export const getNextOccurrence = (alarm, now, timeZone) => {
  const findDay = createDayFinder(alarm.rule);
  const lastFiredDay = getOccurrenceDay(alarm, alarm.lastFiredKey);
  // A DST gap that ends at midnight moves yesterday's ring into today.
  let epochDay = findDay(getLocalEpochDay(now, timeZone) - 1);
  while (epochDay !== Infinity) {
    const excludedRange = findExcludedRange(alarm, epochDay);
    if (excludedRange) {
      epochDay = findDay(toEpochDay(excludedRange.endDate) + 1);
      continue;
    }
    const fireAt = resolveLocalTime(epochDay, alarm, timeZone);
    if (fireAt > now && epochDay !== lastFiredDay) {
      return { epochDay, fireAt };
    }
    epochDay = findDay(epochDay + 1);
  }
  return null;
};

export const getNextFireAt = (alarm, now, timeZone) =>
  getNextOccurrence(alarm, now, timeZone)?.fireAt ?? null;

/** The next occurrences after `now`, `maxCount` at most. */
export const listNextOccurrences = (alarm, now, timeZone, maxCount) => {
  const occurrences = [];
  let previousFireAt = now;
  while (occurrences.length < maxCount) {
    const occurrence = getNextOccurrence(alarm, previousFireAt, timeZone);
    if (!occurrence) {
      break;
    }
    occurrences.push(occurrence);
    previousFireAt = occurrence.fireAt;
  }
  return occurrences;
};

/** The local date on which the clock next shows `hour` and `minute`. */
export const getNextDateAtTime = (time, now, timeZone) => {
  const today = getLocalEpochDay(now, timeZone);
  const isLaterToday = resolveLocalTime(today, time, timeZone) > now;
  return toIsoDate(isLaterToday ? today : today + 1);
};
