/** Occurrence expansion as native code does it: from the snapshot alone. */
import { toEpochDay, toIsoDate } from '../../src/domain/calendar';
import { getLocalEpochDay, resolveLocalTime } from '../../src/domain/localTime';
import { getOccurrenceKey } from '../../src/domain/recurrence';

const findPatternDay = ({ anchorDates, periodDays }, fromDay) =>
  Math.min(
    ...anchorDates.map(toEpochDay).map(anchorDay => {
      if (anchorDay >= fromDay) {
        return anchorDay;
      }
      return periodDays
        ? anchorDay + Math.ceil((fromDay - anchorDay) / periodDays) * periodDays
        : Infinity;
    }),
  );

const isAllowedDate = ({ firstAllowedDate, excludedRanges }, date) =>
  date >= (firstAllowedDate ?? '') &&
  !excludedRanges.some(
    range => range.startDate <= date && date <= range.endDate,
  );

/** The first `{ occurrenceKey, fireAt }` later than `now`, or `null`. */
export const findSnapshotOccurrence = (alarm, now, timeZone) => {
  let day = findPatternDay(alarm, getLocalEpochDay(now, timeZone) - 1);
  for (; day !== Infinity; day = findPatternDay(alarm, day + 1)) {
    const fireAt = resolveLocalTime(day, alarm, timeZone);
    const occurrenceKey = getOccurrenceKey(day, alarm);
    if (
      fireAt > now &&
      occurrenceKey !== alarm.lastFiredKey &&
      isAllowedDate(alarm, toIsoDate(day))
    ) {
      return { occurrenceKey, fireAt };
    }
  }
  return null;
};
