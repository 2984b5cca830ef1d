/** Dates as text. Each `epochDay` and `today` is a local calendar day. */
import { getDayOfMonth, getMonthIndex, getWeekday } from '../domain/calendar';
import i18n from './i18n';

const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const getYear = epochDay => Math.floor(getMonthIndex(epochDay) / 12);

/** `listName` is `weekdays`, `shortWeekdays` or `narrowWeekdays`. */
export const formatWeekday = (weekday, listName = 'weekdays') =>
  i18n.t(`calendar.${listName}.${weekday - 1}`);

/** "May 2024" */
export const formatMonth = monthIndex =>
  `${i18n.t(`calendar.months.${monthIndex % 12}`)} ${Math.floor(monthIndex / 12)}`;

const formatDayAndMonth = (epochDay, today, listName) => {
  const month = i18n.t(`calendar.${listName}.${getMonthIndex(epochDay) % 12}`);
  const year = getYear(epochDay);
  const text = `${getDayOfMonth(epochDay)} ${month}`;
  return year === getYear(today) ? text : `${text} ${year}`;
};

/** "14 May", with the year when it is not the current one. */
export const formatShortDate = (epochDay, today) =>
  formatDayAndMonth(epochDay, today, 'shortMonths');

/** "Tue 14 May" */
export const formatDate = (epochDay, today) =>
  `${formatWeekday(getWeekday(epochDay), 'shortWeekdays')} ${formatShortDate(epochDay, today)}`;

/** "Tuesday 14 May" */
export const formatLongDate = (epochDay, today) =>
  `${formatWeekday(getWeekday(epochDay))} ${formatDayAndMonth(epochDay, today, 'months')}`;

/** "Today", "Tomorrow" or "Thu 16 May" */
export const formatRelativeDate = (epochDay, today) => {
  const key = RELATIVE_DAY_KEYS[epochDay - today];
  return key ? i18n.t(`calendar.${key}`) : formatDate(epochDay, today);
};
