/**
 * Calendar arithmetic with no time zone.
 *
 * An `epochDay` counts days since 1970-01-01, a `monthIndex` is
 * `year * 12 + zeroBasedMonth`, and a `weekday` runs from 1 (Monday) to 7.
 */
import { ALL_WEEKDAYS, DAY_MS } from '../constants/time';

/** Remainder in `[0, divisor)`, also for a negative `dividend`. */
export const floorMod = (dividend, divisor) =>
  ((dividend % divisor) + divisor) % divisor;

export const padTwoDigits = value => (value < 10 ? `0${value}` : `${value}`);

export const toEpochDay = isoDate =>
  Date.UTC(
    Number(isoDate.slice(0, 4)),
    Number(isoDate.slice(5, 7)) - 1,
    Number(isoDate.slice(8, 10)),
  ) / DAY_MS;

export const toIsoDate = epochDay =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10);

export const isIsoDate = value =>
  typeof value === 'string' &&
  /^\d{4}-\d{2}-\d{2}$/.test(value) &&
  toIsoDate(toEpochDay(value)) === value;

export const addDays = (isoDate, dayCount) =>
  toIsoDate(toEpochDay(isoDate) + dayCount);

// 1970-01-01 was a Thursday.
export const getWeekday = epochDay => floorMod(epochDay + 3, 7) + 1;

export const getMondayOfWeek = epochDay => epochDay - getWeekday(epochDay) + 1;

export const getMonthIndex = epochDay => {
  const date = new Date(epochDay * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
};

export const getFirstDayOfMonth = monthIndex =>
  Date.UTC(Math.floor(monthIndex / 12), monthIndex % 12, 1) / DAY_MS;

export const getDayOfMonth = epochDay =>
  new Date(epochDay * DAY_MS).getUTCDate();

/** The seven weekdays in display order, starting at `firstWeekday`. */
export const listWeekdaysFrom = firstWeekday =>
  ALL_WEEKDAYS.map(weekday => ((weekday + firstWeekday - 2) % 7) + 1);
