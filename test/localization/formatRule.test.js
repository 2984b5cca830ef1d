import { toEpochDay } from '../../src/domain/calendar';
import { formatRule } from '../../src/localization/formatRule';
import { createDayOfMonthRule, createNthWeekdayRule } from '../createRule';

const today = toEpochDay('2024-05-13');
const createOnceRule = date => ({ mode: 'once', date });
const createWeeklyRule = (...weekdays) => ({ mode: 'weekly', weekdays });
const createIntervalRule = (unit, every, weekdays) => ({
  mode: 'interval',
  unit,
  every,
  weekdays,
});

test.each([
  ['Yesterday', createOnceRule('2024-05-12')],
  ['Today', createOnceRule('2024-05-13')],
  ['Tomorrow', createOnceRule('2024-05-14')],
  ['Wed 15 May', createOnceRule('2024-05-15')],
  ['Wed 1 Jan 2025', createOnceRule('2025-01-01')],
  ['Every day', createWeeklyRule(1, 2, 3, 4, 5, 6, 7)],
  ['Weekdays', createWeeklyRule(1, 2, 3, 4, 5)],
  ['Weekends', createWeeklyRule(6, 7)],
  ['Every Wed', createWeeklyRule(3)],
  ['Mon, Wed, Sun', createWeeklyRule(1, 3, 7)],
  ['Every day', createIntervalRule('day', 1)],
  ['Every 2 days', createIntervalRule('day', 2)],
  ['Every week on Fri', createIntervalRule('week', 1, [5])],
  ['Every 3 weeks on Tue, Thu', createIntervalRule('week', 3, [2, 4])],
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
  ].map(day => [`${day} monthly`, createDayOfMonthRule(parseInt(day, 10))]),
  ['2nd Fri monthly', createNthWeekdayRule(2, 5)],
  ['Last Sun monthly', createNthWeekdayRule(-1, 7)],
])('%s', (expectedText, rule) => {
  expect(formatRule(rule, { today, firstWeekday: 1 })).toBe(expectedText);
});

test("weekdays follow the locale's week order", () => {
  expect(
    formatRule(createWeeklyRule(1, 3, 7), { today, firstWeekday: 7 }),
  ).toBe('Sun, Mon, Wed');
});
