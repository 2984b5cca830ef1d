/**
 * The editor's values hold the inputs of all four rule panels at once, so that
 * switching mode loses nothing. `time` is `{ now, timeZone }`.
 */
import { normalizeText } from '../utils/text';
import { getDayOfMonth, getWeekday, toIsoDate } from './calendar';
import { getLocalEpochDay } from './localTime';
import { getNextDateAtTime, getNextFireAt } from './recurrence';
import { LAST_WEEK_OF_MONTH } from './repeatRule';
import { alarmFieldsSchema, getFieldErrors } from './schemas';

const DEFAULT_HOUR = 7;

const getDefaultRuleValues = today => {
  const dayOfMonth = getDayOfMonth(today);
  return {
    mode: 'once',
    // While null, the date follows the time: today or tomorrow.
    date: null,
    weekdays: [],
    every: 2,
    unit: 'day',
    startDate: toIsoDate(today),
    monthlyKind: 'dayOfMonth',
    dayOfMonth,
    nth: dayOfMonth > 28 ? LAST_WEEK_OF_MONTH : Math.ceil(dayOfMonth / 7),
    weekday: getWeekday(today),
  };
};

export const createNewFormValues = (settings, time) => ({
  hour: DEFAULT_HOUR,
  minute: 0,
  label: '',
  categoryId: null,
  soundId: settings.defaultSoundId,
  snoozeEnabled: true,
  snoozeMinutes: settings.defaultSnoozeMinutes,
  pinned: false,
  ...getDefaultRuleValues(getLocalEpochDay(time.now, time.timeZone)),
});

const pickCommonFields = source => ({
  hour: source.hour,
  minute: source.minute,
  label: normalizeText(source.label),
  categoryId: source.categoryId,
  soundId: source.soundId,
  snoozeEnabled: source.snoozeEnabled,
  snoozeMinutes: source.snoozeMinutes,
  pinned: source.pinned,
});

export const toFormValues = (alarm, { now, timeZone }) => ({
  ...pickCommonFields(alarm),
  ...getDefaultRuleValues(getLocalEpochDay(now, timeZone)),
  ...alarm.rule,
  ...(getNextFireAt(alarm, now, timeZone) === null && { date: null }),
});

const toRule = (values, { now, timeZone }) => {
  const { mode, every, unit, startDate, monthlyKind } = values;
  const weekdays = [...values.weekdays].sort();
  switch (mode) {
    case 'once':
      return {
        mode,
        date: values.date ?? getNextDateAtTime(values, now, timeZone),
      };
    case 'weekly':
      return { mode, weekdays };
    case 'interval':
      return unit === 'day'
        ? { mode, unit, every, startDate }
        : { mode, unit, every, startDate, weekdays };
    default:
      return monthlyKind === 'dayOfMonth'
        ? { mode, monthlyKind, dayOfMonth: values.dayOfMonth }
        : { mode, monthlyKind, nth: values.nth, weekday: values.weekday };
  }
};

export const toAlarmFields = (values, time) => ({
  ...pickCommonFields(values),
  rule: toRule(values, time),
});

/** Returns `{ [fieldName]: messageKey }`, empty when `values` can be saved. */
export const validateFormValues = (values, time) => {
  const fields = toAlarmFields(values, time);
  const errors = getFieldErrors(alarmFieldsSchema, fields);
  const isPast =
    values.mode === 'once' &&
    getNextFireAt(fields, time.now, time.timeZone) === null;
  return isPast ? { ...errors, date: 'errors.pastTime' } : errors;
};
