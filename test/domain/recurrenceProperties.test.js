import fc from 'fast-check';
import { ALL_WEEKDAYS, DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { getLocalEpochDay } from '../../src/domain/localTime';
import { getNextFireAt } from '../../src/domain/recurrence';
import { createSnapshotAlarm } from '../../src/domain/snapshot';
import { createAlarm } from '../createAlarm';
import { findSnapshotOccurrence } from '../fakes/expandSnapshotAlarm';
import { getTimeZone } from '../fakes/getTimeZone';
import {
  findExpectedOccurrence,
  readLocalDate,
  shiftDate,
} from '../recurrenceOracle';

const RUN_OPTIONS = { seed: 2027, numRuns: 600 };
const OCCURRENCE_COUNT = 3;

// DST transitions, and month ends in zones with unusual offsets.
const BOUNDARIES = [
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  ['America/Los_Angeles', '2028-03-12T10:00Z'],
  ['America/Los_Angeles', '2027-11-07T09:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['America/Nuuk', '2027-03-28T01:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['Asia/Kathmandu', '2028-02-28T18:15Z'],
  ['Pacific/Kiritimati', '2027-12-31T10:00Z'],
  ['Pacific/Pago_Pago', '2027-05-01T11:00Z'],
];

const integer = (min, max) => fc.integer({ min, max });

const createAlarmArbitrary = today => {
  const date = (min, max) =>
    integer(min, max).map(dayCount => shiftDate(today, dayCount));
  const weekdays = fc.subarray(ALL_WEEKDAYS, { minLength: 1 });
  const startDate = fc.oneof(date(-3000, 0), date(-7, 30));
  const rule = (fixedFields, fields) =>
    fc.record(fields).map(values => ({ ...fixedFields, ...values }));
  const range = fc
    .tuple(date(-5, 20), integer(0, 40))
    .map(([firstDate, dayCount]) => ({
      kind: 'pause',
      startDate: firstDate,
      endDate: shiftDate(firstDate, dayCount),
    }));
  return fc
    .record({
      hour: fc.oneof(fc.constantFrom(0, 1, 2, 23), integer(0, 23)),
      minute: integer(0, 59),
      excludedRanges: fc.oneof(
        fc.constant([]),
        fc.array(range, { maxLength: 3 }),
      ),
      rule: fc.oneof(
        rule({ mode: 'once' }, { date: date(-2, 3) }),
        rule({ mode: 'weekly' }, { weekdays }),
        rule(
          { mode: 'interval', unit: 'day' },
          { every: fc.oneof(integer(1, 3), integer(1, 365)), startDate },
        ),
        rule(
          { mode: 'interval', unit: 'week' },
          { every: integer(1, 20), startDate, weekdays },
        ),
        rule(
          { mode: 'monthly', monthlyKind: 'dayOfMonth' },
          { dayOfMonth: integer(1, 31) },
        ),
        rule(
          { mode: 'monthly', monthlyKind: 'nthWeekday' },
          { nth: fc.constantFrom(1, 2, 3, 4, -1), weekday: integer(1, 7) },
        ),
      ),
    })
    .map(createAlarm);
};

const queryArbitrary = fc
  .tuple(
    fc.constantFrom(...BOUNDARIES),
    fc.oneof(
      integer(-2880, 120).map(minuteCount => minuteCount * MINUTE_MS),
      integer(-400 * DAY_MS, 400 * DAY_MS),
    ),
  )
  .chain(([[timeZoneId, boundary], offsetMs]) => {
    const now = Date.parse(boundary) + offsetMs;
    return createAlarmArbitrary(readLocalDate(now, timeZoneId)).map(alarm => ({
      alarm,
      now,
      timeZoneId,
    }));
  });

/** Calls `check` for several occurrences in a row, so `now` also equals a ring. */
const assertForOccurrences = check =>
  fc.assert(
    fc.property(queryArbitrary, ({ alarm, now: firstNow, timeZoneId }) => {
      const timeZone = getTimeZone(timeZoneId);
      let now = firstNow;
      for (let index = 0; index < OCCURRENCE_COUNT && now !== null; index++) {
        const fireAt = getNextFireAt(alarm, now, timeZone);
        check({ alarm, firstNow, now, timeZone, fireAt });
        now = fireAt;
      }
    }),
    RUN_OPTIONS,
  );

test('the result is strictly later than now', () => {
  assertForOccurrences(({ now, fireAt }) => {
    expect(fireAt ?? Infinity).toBeGreaterThan(now);
  });
});

test('no occurrence of the day-by-day oracle is skipped', () => {
  assertForOccurrences(({ alarm, now, timeZone, fireAt }) => {
    const expected = findExpectedOccurrence(alarm, now, timeZone.id);
    expect(fireAt).toBe(expected?.fireAt ?? null);
  });
});

test('the result equals the expansion of a snapshot written earlier', () => {
  assertForOccurrences(({ alarm, firstNow, now, timeZone, fireAt }) => {
    const snapshotAlarm = createSnapshotAlarm(alarm, {
      today: getLocalEpochDay(firstNow, timeZone),
    });
    const expected = findSnapshotOccurrence(snapshotAlarm, now, timeZone);
    expect(fireAt).toBe(expected?.fireAt ?? null);
  });
});
