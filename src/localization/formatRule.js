import { listWeekdaysFrom, toEpochDay } from '../domain/calendar';
import { formatRelativeDate, formatWeekday } from './formatDate';
import i18n from './i18n';

const WEEKDAY_SET_KEYS = {
  1234567: 'rule.everyDay',
  12345: 'rule.weekdays',
  67: 'rule.weekends',
};

const formatWeekdayList = (weekdays, firstWeekday) =>
  listWeekdaysFrom(firstWeekday)
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatWeekday(weekday, 'shortWeekdays'))
    .join(', ');

const formatWeeklyRule = ({ weekdays }, firstWeekday) => {
  const setKey = WEEKDAY_SET_KEYS[weekdays.join('')];
  if (setKey) {
    return i18n.t(setKey);
  }
  const list = formatWeekdayList(weekdays, firstWeekday);
  return weekdays.length === 1
    ? i18n.t('rule.everyWeekday', { weekday: list })
    : list;
};

const formatIntervalRule = ({ unit, every, weekdays }, firstWeekday) =>
  unit === 'day'
    ? i18n.t('rule.everyDays', { count: every })
    : i18n.t('rule.everyWeeks', {
        count: every,
        weekdays: formatWeekdayList(weekdays, firstWeekday),
      });

const formatMonthlyRule = ({ monthlyKind, dayOfMonth, nth, weekday }) =>
  monthlyKind === 'dayOfMonth'
    ? i18n.t('rule.dayOfMonth', { count: dayOfMonth, ordinal: true })
    : i18n.t('rule.nthWeekday', {
        nth: i18n.t(`rule.nth.${nth}`),
        weekday: formatWeekday(weekday, 'shortWeekdays'),
      });

/** "Tomorrow", "Weekdays", "Every 2 days" or "2nd Fri monthly" */
export const formatRule = (rule, { today, firstWeekday }) => {
  switch (rule.mode) {
    case 'once':
      return formatRelativeDate(toEpochDay(rule.date), today);
    case 'weekly':
      return formatWeeklyRule(rule, firstWeekday);
    case 'interval':
      return formatIntervalRule(rule, firstWeekday);
    default:
      return formatMonthlyRule(rule);
  }
};
