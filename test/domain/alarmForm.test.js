import {
  createNewFormValues,
  toAlarmFields,
  toFormValues,
  validateFormValues,
} from '../../src/domain/alarmForm';
import i18n from '../../src/localization/i18n';
import { DEFAULT_SETTINGS } from '../../src/store/slices/settings';
import { createAlarm } from '../createAlarm';
import { getTimeZone } from '../fakes/getTimeZone';

const TIME = {
  now: Date.parse('2024-05-13T10:00:00+02:00'),
  timeZone: getTimeZone('Europe/Berlin'),
};

const createValues = overrides => ({
  ...createNewFormValues(DEFAULT_SETTINGS, TIME),
  ...overrides,
});

test.each([
  {},
  { label: 'x'.repeat(40) },
  { label: `  ${'x'.repeat(40)}  ` },
  { snoozeMinutes: 1 },
  { snoozeMinutes: 30 },
  { mode: 'interval', every: 1 },
  { mode: 'interval', every: 365 },
  { date: '2024-05-13', hour: 10, minute: 1 },
  { mode: 'monthly', every: 0, weekdays: [], date: '2020-01-01' },
])('accepts %j', overrides => {
  expect(validateFormValues(createValues(overrides), TIME)).toEqual({});
});

test.each([
  [{ mode: 'weekly' }, 'weekdays', 'Choose at least one day'],
  [{ mode: 'interval', unit: 'week' }, 'weekdays', 'Choose at least one day'],
  ...[0, 366, 1.5, null, NaN].map(every => [
    { mode: 'interval', every },
    'every',
    'Enter a number from 1 to 365',
  ]),
  ...[0, 31, null].map(snoozeMinutes => [
    { snoozeMinutes },
    'snoozeMinutes',
    'Enter 1 to 30 minutes',
  ]),
  [{ label: 'x'.repeat(41) }, 'label', 'Use 40 characters or fewer'],
  [
    { date: '2024-05-13', hour: 10 },
    'date',
    'Choose a date and time in the future',
  ],
])('rejects %j', (overrides, fieldName, expectedMessage) => {
  const errors = validateFormValues(createValues(overrides), TIME);
  expect(Object.keys(errors)).toEqual([fieldName]);
  expect(i18n.t(errors[fieldName])).toBe(expectedMessage);
});

test.each([
  [11, '2024-05-13'],
  [10, '2024-05-14'],
])('with no date picked, hour %i falls on %s', (hour, date) => {
  expect(toAlarmFields(createValues({ hour }), TIME).rule).toEqual({
    mode: 'once',
    date,
  });
});

test('a pasted label is trimmed and joined into one line', () => {
  const values = createValues({ label: ' Take\n  pills ' });
  expect(toAlarmFields(values, TIME).label).toBe('Take pills');
});

test('weekdays are stored in order', () => {
  const values = createValues({ mode: 'weekly', weekdays: [7, 1, 3] });
  expect(toAlarmFields(values, TIME).rule.weekdays).toEqual([1, 3, 7]);
});

test.each([
  { mode: 'once', date: '2024-06-01' },
  { mode: 'weekly', weekdays: [2, 4] },
  { mode: 'interval', unit: 'day', every: 3, startDate: '2020-01-01' },
  {
    mode: 'interval',
    unit: 'week',
    every: 2,
    startDate: '2020-01-01',
    weekdays: [5],
  },
  { mode: 'monthly', monthlyKind: 'dayOfMonth', dayOfMonth: 31 },
  { mode: 'monthly', monthlyKind: 'nthWeekday', nth: -1, weekday: 7 },
])('opening and saving keeps the rule %j', rule => {
  const values = toFormValues(createAlarm({ rule }), TIME);
  expect(toAlarmFields(values, TIME).rule).toEqual(rule);
});

test('a past one-time alarm opens on its next possible date', () => {
  const alarm = createAlarm({ rule: { mode: 'once', date: '2024-01-01' } });
  expect(toAlarmFields(toFormValues(alarm, TIME), TIME).rule.date).toBe(
    '2024-05-14',
  );
});
