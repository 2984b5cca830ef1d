import { toEpochDay } from '../../src/domain/calendar';
import { formatRule } from '../../src/localization/formatRule';

const today = toEpochDay('2024-05-13');
const once = date => ({ mode: 'once', date });
const weekly = (...weekdays) => ({ mode: 'weekly', weekdays });
const interval = (unit, every, weekdays) => ({
  mode: 'interval',
  unit,
  every,
  weekdays,
});
const onDay = dayOfMonth => ({
  mode: 'monthly',
  monthlyKind: 'dayOfMonth',
  dayOfMonth,
});
const onNth = (nth, weekday) => ({
  mode: 'monthly',
  monthlyKind: 'nthWeekday',
  nth,
  weekday,
});

test.each([
  ['Yesterday', once('2024-05-12')],
  ['Today', once('2024-05-13')],
  ['Tomorrow', once('2024-05-14')],
  ['Wed 15 May', once('2024-05-15')],
  ['Wed 1 Jan 2025', once('2025-01-01')],
  ['Every day', weekly(1, 2, 3, 4, 5, 6, 7)],
  ['Weekdays', weekly(1, 2, 3, 4, 5)],
  ['Weekends', weekly(6, 7)],
  ['Every Wed', weekly(3)],
  ['Mon, Wed, Sun', weekly(1, 3, 7)],
  ['Every day', interval('day', 1)],
  ['Every 2 days', interval('day', 2)],
  ['Every week on Fri', interval('week', 1, [5])],
  ['Every 3 weeks on Tue, Thu', interval('week', 3, [2, 4])],
  ...[
    '1st',
    '2nd',
    '3rd',
    '4th',
    '11th',
    '12th',
    '13th',
    '21st',
    '22nd',
    '31st',
  ].map(day => [`${day} monthly`, onDay(parseInt(day, 10))]),
  ['2nd Fri monthly', onNth(2, 5)],
  ['Last Sun monthly', onNth(-1, 7)],
])('%s', (expectedText, rule) => {
  expect(formatRule(rule, { today, firstWeekday: 1 })).toBe(expectedText);
});

test("weekdays follow the locale's week order", () => {
  expect(formatRule(weekly(1, 3, 7), { today, firstWeekday: 7 })).toBe(
    'Sun, Mon, Wed',
  );
});
