/** The calendar days that a repeat rule selects, before time of day applies. */
import {
  floorMod,
  getFirstDayOfMonth,
  getMondayOfWeek,
  getMonthIndex,
  getWeekday,
  toEpochDay,
} from './calendar';

export const LAST_WEEK_OF_MONTH = -1;

/** The values of a monthly rule's `nth`. */
export const MONTH_WEEK_NUMBERS = [1, 2, 3, 4, LAST_WEEK_OF_MONTH];

// 1970-01-05, a Monday that precedes any date a device clock can show.
const WEEKLY_ANCHOR_MONDAY = 4;

/**
 * Describes a weekly or interval `rule` as `anchorDays` plus non-negative
 * multiples of `periodDays`, none earlier than `firstAllowedDay`.
 */
export const getPeriodicPattern = rule => {
  if (rule.mode === 'weekly') {
    return {
      anchorDays: rule.weekdays.map(day => WEEKLY_ANCHOR_MONDAY + day - 1),
      periodDays: 7,
      firstAllowedDay: WEEKLY_ANCHOR_MONDAY,
    };
  }
  const startDay = toEpochDay(rule.startDate);
  if (rule.unit === 'day') {
    return {
      anchorDays: [startDay],
      periodDays: rule.every,
      firstAllowedDay: startDay,
    };
  }
  const monday = getMondayOfWeek(startDay);
  return {
    anchorDays: rule.weekdays.map(day => monday + day - 1),
    periodDays: 7 * rule.every,
    firstAllowedDay: startDay,
  };
};

/** The one epoch day that a monthly `rule` selects in `monthIndex`. */
export const getMonthlyDay = (rule, monthIndex) => {
  const firstDay = getFirstDayOfMonth(monthIndex);
  const lastDay = getFirstDayOfMonth(monthIndex + 1) - 1;
  if (rule.monthlyKind === 'dayOfMonth') {
    return Math.min(firstDay + rule.dayOfMonth - 1, lastDay);
  }
  if (rule.nth === LAST_WEEK_OF_MONTH) {
    return lastDay - floorMod(getWeekday(lastDay) - rule.weekday, 7);
  }
  const firstMatch =
    firstDay + floorMod(rule.weekday - getWeekday(firstDay), 7);
  return firstMatch + 7 * (rule.nth - 1);
};

/**
 * Returns a function from `fromDay` to the first epoch day on or after it that
 * `rule` selects, or to `Infinity` when there is none.
 */
export const createDayFinder = rule => {
  if (rule.mode === 'once') {
    const day = toEpochDay(rule.date);
    return fromDay => (day >= fromDay ? day : Infinity);
  }
  if (rule.mode === 'monthly') {
    return fromDay => {
      const monthIndex = getMonthIndex(fromDay);
      const day = getMonthlyDay(rule, monthIndex);
      return day >= fromDay ? day : getMonthlyDay(rule, monthIndex + 1);
    };
  }
  const { anchorDays, periodDays, firstAllowedDay } = getPeriodicPattern(rule);
  return fromDay => {
    const startDay = Math.max(fromDay, firstAllowedDay);
    let dayOffset = Infinity;
    for (const anchorDay of anchorDays) {
      dayOffset = Math.min(
        dayOffset,
        floorMod(anchorDay - startDay, periodDays),
      );
    }
    return startDay + dayOffset;
  };
};
