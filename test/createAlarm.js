import { ALL_WEEKDAYS } from '../src/constants/time';
import { DEFAULT_SOUND_ID } from '../src/constants/sounds';

export const DAILY_RULE = { mode: 'weekly', weekdays: ALL_WEEKDAYS };

export const createUuid = index =>
  `a0000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** A stored alarm, daily at 07:00 unless `overrides` says otherwise. */
export const createAlarm = (overrides = {}) => ({
  id: createUuid(1),
  hour: 7,
  minute: 0,
  label: '',
  categoryId: null,
  soundId: DEFAULT_SOUND_ID,
  enabled: true,
  pinned: false,
  pinOrder: null,
  snoozeEnabled: true,
  snoozeMinutes: 9,
  rule: DAILY_RULE,
  excludedRanges: [],
  scheduleRevision: 0,
  lastFiredKey: null,
  isExpired: false,
  nextFireAt: null,
  systemAlarmId: null,
  createdAt: '2024-01-01T00:00:00.000Z',
  updatedAt: '2024-01-01T00:00:00.000Z',
  ...overrides,
});
