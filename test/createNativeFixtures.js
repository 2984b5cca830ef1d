/** The data in test/fixtures/native/, which the Swift and Kotlin tests read. */
import { PRESET_CATEGORIES } from '../src/constants/categories';
import { BUILT_IN_SOUNDS } from '../src/constants/sounds';
import { getLocalEpochDay } from '../src/domain/localTime';
import {
  getOccurrenceKey,
  listNextOccurrences,
} from '../src/domain/recurrence';
import { createSnapshot } from '../src/domain/snapshot';
import { DAILY_RULE, createAlarm, createUuid } from './createAlarm';
import { getTimeZone } from './fakes/getTimeZone';

const SNAPSHOT_NOW = Date.parse('2027-03-26T12:00:00Z');
const OCCURRENCE_COUNT = 4;

const ALARMS = [
  {
    label: 'Wake up',
    categoryId: PRESET_CATEGORIES[0].id,
    rule: { mode: 'weekly', weekdays: [1, 2, 3, 4, 5] },
  },
  { label: 'Berlin gap', hour: 2, minute: 30, snoozeEnabled: false },
  { label: 'Midnight', hour: 0, soundId: 'imported_sound' },
  {
    label: 'Café "Zürich" ☕',
    hour: 12,
    rule: { mode: 'once', date: '2027-03-28' },
  },
  {
    label: 'Every 2 days',
    hour: 23,
    minute: 30,
    rule: { mode: 'interval', unit: 'day', every: 2, startDate: '2027-03-01' },
  },
  {
    label: 'Every 2 weeks',
    hour: 2,
    minute: 15,
    rule: {
      mode: 'interval',
      unit: 'week',
      every: 2,
      startDate: '2027-03-31',
      weekdays: [2, 4, 7],
    },
  },
  {
    label: 'Month end',
    hour: 9,
    rule: { mode: 'monthly', monthlyKind: 'dayOfMonth', dayOfMonth: 31 },
  },
  {
    label: 'Last Sunday',
    hour: 2,
    minute: 30,
    rule: { mode: 'monthly', monthlyKind: 'nthWeekday', nth: -1, weekday: 7 },
  },
  {
    label: 'Skipped',
    excludedRanges: [
      { kind: 'skip', startDate: '2027-03-28', endDate: '2027-03-28' },
    ],
  },
  {
    label: 'Paused',
    excludedRanges: [
      { kind: 'pause', startDate: '2027-03-27', endDate: '2027-04-06' },
    ],
    rule: { mode: 'interval', unit: 'day', every: 3, startDate: '2027-03-01' },
  },
  {
    label: 'Fired',
    rule: DAILY_RULE,
    scheduleRevision: 3,
    lastFiredKey: '2027-03-27T07:00',
  },
  {
    label: '',
    enabled: false,
    rule: { mode: 'once', date: '2027-03-26' },
    lastFiredKey: '2027-03-26T07:00',
  },
].map((fields, index) => createAlarm({ id: createUuid(index + 1), ...fields }));

// Each instant is close to a DST transition or a month end in its zone.
const QUERIES = [
  ['Europe/Berlin', '2027-03-26T12:00:00Z'],
  ['Europe/Berlin', '2027-10-30T12:00:00Z'],
  ['Europe/Berlin', '2027-10-31T01:10:00Z'],
  ['America/Los_Angeles', '2028-03-11T20:00:00Z'],
  ['America/Santiago', '2027-09-04T12:00:00Z'],
  ['America/Nuuk', '2027-03-28T00:59:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T00:00:00Z'],
  ['Asia/Kathmandu', '2028-02-27T00:00:00Z'],
];

const createSnapshotFixture = () =>
  createSnapshot({
    alarms: ALARMS,
    categories: PRESET_CATEGORIES,
    sounds: [
      ...BUILT_IN_SOUNDS,
      { id: 'imported_sound', fileUri: `imported:${createUuid(99)}.wav` },
    ],
    settings: {
      defaultSoundId: 'lark',
      defaultSnoozeMinutes: 9,
      haptics: true,
      gradualVolume: false,
    },
    activeAlarmIds: new Set([ALARMS.at(-1).id]),
    today: getLocalEpochDay(SNAPSHOT_NOW, getTimeZone('UTC')),
  });

const createOccurrenceCases = () =>
  QUERIES.flatMap(([timeZoneId, nowIso]) =>
    ALARMS.filter(alarm => alarm.enabled).map(alarm => {
      const now = Date.parse(nowIso);
      const occurrences = listNextOccurrences(
        alarm,
        now,
        getTimeZone(timeZoneId),
        OCCURRENCE_COUNT,
      );
      return {
        alarmId: alarm.id,
        timeZoneId,
        now,
        maxCount: OCCURRENCE_COUNT,
        expected: occurrences.map(({ epochDay, fireAt }) => ({
          occurrenceKey: getOccurrenceKey(epochDay, alarm),
          fireAt,
        })),
      };
    }),
  );

const FIRED_AT = Date.parse('2027-03-26T06:00:00Z');
const FIRED_KEY = '2027-03-26T07:00';

const createEvents = () =>
  [
    { type: 'fired' },
    { type: 'snoozed' },
    { type: 'stopped' },
    { type: 'missed', alarmId: createUuid(9), reason: 'deviceOff' },
    {
      type: 'created',
      alarmId: createUuid(21),
      occurrenceKey: null,
      alarm: {
        hour: 18,
        minute: 5,
        label: 'Oven',
        date: '2027-03-26',
        weekdays: null,
      },
    },
    {
      type: 'created',
      alarmId: createUuid(22),
      occurrenceKey: null,
      alarm: { hour: 6, minute: 0, label: '', date: null, weekdays: [1, 7] },
    },
  ].map((fields, index) => ({
    id: createUuid(101 + index),
    alarmId: createUuid(1),
    scheduleRevision: 0,
    occurrenceKey: FIRED_KEY,
    timestamp: FIRED_AT + index * 1000,
    ...fields,
  }));

const createScheduledAlarms = ([wakeUpAlarm]) => [
  {
    alarmId: wakeUpAlarm.id,
    systemAlarmId: wakeUpAlarm.id,
    scheduleRevision: 0,
    configurationKey: wakeUpAlarm.configurationKey,
    fireAt: Date.parse('2027-03-29T05:00:00Z'),
    occurrenceKey: '2027-03-29T07:00',
    lastFiredKey: FIRED_KEY,
    ring: {
      state: 'snoozed',
      occurrenceKey: FIRED_KEY,
      firedAt: FIRED_AT,
      snoozeCount: 1,
      snoozeUntil: Date.parse('2027-03-26T06:09:01Z'),
    },
  },
];

export const createNativeFixtures = () => {
  const snapshot = createSnapshotFixture();
  return {
    snapshot,
    occurrences: createOccurrenceCases(),
    events: createEvents(),
    scheduledAlarms: createScheduledAlarms(snapshot.alarms),
  };
};
