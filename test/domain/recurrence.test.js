import {
  getNextDateAtTime,
  listNextOccurrences,
} from '../../src/domain/recurrence';
import { createAlarm } from '../createAlarm';
import { getTimeZone } from '../fakes/getTimeZone';
import { createDayOfMonthRule, createNthWeekdayRule } from '../createRule';

const listFireTimes = (overrides, now, count, timeZoneId = 'UTC') =>
  listNextOccurrences(
    createAlarm(overrides),
    Date.parse(now),
    getTimeZone(timeZoneId),
    count,
  ).map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));

const expectDates = (overrides, now, expectedDates) =>
  expect(listFireTimes(overrides, now, expectedDates.length)).toEqual(
    expectedDates.map(date => `${date}T07:00`),
  );

const createDayIntervalRule = (every, startDate) => ({
  mode: 'interval',
  unit: 'day',
  every,
  startDate,
});
const createWeekIntervalRule = (every, startDate, weekdays) => ({
  mode: 'interval',
  unit: 'week',
  every,
  startDate,
  weekdays,
});

describe('one-time', () => {
  const rule = { mode: 'once', date: '2027-01-15' };

  test('has one occurrence until the last millisecond before it', () => {
    expect(listFireTimes({ rule }, '2027-01-15T06:59:59.999Z', 3)).toEqual([
      '2027-01-15T07:00',
    ]);
  });

  test('has none from its own instant on', () => {
    expect(listFireTimes({ rule }, '2027-01-15T07:00:00Z', 3)).toEqual([]);
  });
});

test.each([
  [
    'weekly wraps over the new year',
    { mode: 'weekly', weekdays: [1, 7] },
    '2026-12-29',
    ['2027-01-03', '2027-01-04', '2027-01-10'],
  ],
  [
    'every 2 days counts from the start date',
    createDayIntervalRule(2, '2024-02-27'),
    '2024-02-28',
    ['2024-02-29', '2024-03-02'],
  ],
  [
    'an interval waits for a future start date',
    createDayIntervalRule(1, '2027-06-01'),
    '2027-01-01',
    ['2027-06-01', '2027-06-02'],
  ],
  [
    'every 365 days drifts in a leap year',
    createDayIntervalRule(365, '2027-03-01'),
    '2027-03-02',
    ['2028-02-29', '2029-02-28'],
  ],
  [
    'an old start date keeps its pattern',
    createDayIntervalRule(7, '1971-01-01'),
    '2027-01-02',
    ['2027-01-08'],
  ],
  [
    'every 2 weeks has no ring before the start date',
    createWeekIntervalRule(2, '2027-01-06', [1, 5]),
    '2027-01-01',
    ['2027-01-08', '2027-01-18', '2027-01-22'],
  ],
  [
    'a Sunday start date ends week 0',
    createWeekIntervalRule(2, '2027-01-10', [1, 7]),
    '2027-01-01',
    ['2027-01-10', '2027-01-18', '2027-01-24'],
  ],
  [
    'day 31 falls on the last day of a short month',
    createDayOfMonthRule(31),
    '2027-01-01',
    ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
  ],
  [
    'day 30 falls on 29 February in a leap year',
    createDayOfMonthRule(30),
    '2028-02-01',
    ['2028-02-29', '2028-03-30'],
  ],
  [
    '2100 is not a leap year',
    createDayOfMonthRule(29),
    '2100-02-01',
    ['2100-02-28'],
  ],
  [
    'the 2nd Friday',
    createNthWeekdayRule(2, 5),
    '2024-05-01',
    ['2024-05-10', '2024-06-14'],
  ],
  [
    'the 1st Friday can be day 1',
    createNthWeekdayRule(1, 5),
    '2026-12-20',
    ['2027-01-01'],
  ],
  [
    'the 4th Friday is not the 5th',
    createNthWeekdayRule(4, 5),
    '2027-01-01',
    ['2027-01-22', '2027-02-26'],
  ],
  [
    'the last Friday is the 5th or the 4th',
    createNthWeekdayRule(-1, 5),
    '2027-01-01',
    ['2027-01-29', '2027-02-26'],
  ],
])('%s', (title, rule, now, expectedDates) => {
  expectDates({ rule }, now, expectedDates);
});

describe('daylight saving', () => {
  test.each([
    [
      'a time in the gap rings at its end',
      'Europe/Berlin',
      2,
      30,
      '2027-03-27T12:00Z',
      ['2027-03-28T01:00', '2027-03-29T00:30'],
    ],
    [
      'a repeated time rings at its first occurrence',
      'Europe/Berlin',
      2,
      30,
      '2027-10-30T12:00Z',
      ['2027-10-31T00:30', '2027-11-01T01:30'],
    ],
    [
      'a gap of 30 minutes',
      'Australia/Lord_Howe',
      2,
      15,
      '2027-10-02T00:00Z',
      ['2027-10-02T15:30', '2027-10-03T15:15'],
    ],
    [
      'a gap that starts at midnight',
      'America/Santiago',
      0,
      0,
      '2027-09-04T12:00Z',
      ['2027-09-05T04:00', '2027-09-06T03:00'],
    ],
    [
      'a gap that ends at midnight',
      'America/Nuuk',
      23,
      30,
      '2027-03-28T00:59Z',
      ['2027-03-28T01:00', '2027-03-29T00:30'],
    ],
  ])('%s', (title, timeZoneId, hour, minute, now, expectedTimes) => {
    expect(listFireTimes({ hour, minute }, now, 2, timeZoneId)).toEqual(
      expectedTimes,
    );
  });
});

describe('excludedRanges', () => {
  const pause = (startDate, endDate) => ({ kind: 'pause', startDate, endDate });

  test('excludes both end dates', () => {
    const excludedRanges = [pause('2027-01-02', '2027-01-04')];
    expectDates({ excludedRanges }, '2027-01-01', ['2027-01-01', '2027-01-05']);
  });

  test('may overlap and come in any order', () => {
    const excludedRanges = [
      pause('2027-01-03', '2027-01-08'),
      pause('2027-01-01', '2027-01-04'),
    ];
    expectDates({ excludedRanges }, '2027-01-01', ['2027-01-09']);
  });

  test('does not move an interval pattern', () => {
    const excludedRanges = [pause('2027-01-02', '2027-01-05')];
    expectDates(
      { excludedRanges, rule: createDayIntervalRule(3, '2027-01-01') },
      '2027-01-02',
      ['2027-01-07'],
    );
  });
});

describe('lastFiredKey', () => {
  test('never rings again', () => {
    expectDates({ lastFiredKey: '2027-01-01T07:00' }, '2027-01-01', [
      '2027-01-02',
    ]);
  });

  test('does not silence earlier dates', () => {
    expectDates({ lastFiredKey: '2028-01-01T07:00' }, '2027-01-01', [
      '2027-01-01',
    ]);
  });

  test('does not silence another time on its date', () => {
    expectDates({ lastFiredKey: '2027-01-01T06:30' }, '2027-01-01', [
      '2027-01-01',
    ]);
  });
});

test.each([
  ['2027-01-15T06:59:59-08:00', '2027-01-15'],
  ['2027-01-15T07:00:00-08:00', '2027-01-16'],
  ['2027-01-15T23:59:00-08:00', '2027-01-16'],
])('getNextDateAtTime for 07:00 at %s is %s', (now, expectedDate) => {
  const timeZone = getTimeZone('America/Los_Angeles');
  expect(
    getNextDateAtTime({ hour: 7, minute: 0 }, Date.parse(now), timeZone),
  ).toBe(expectedDate);
});
