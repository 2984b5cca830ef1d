export const ALARM_EVENT_TYPES = [
  'fired',
  'stopped',
  'snoozed',
  'missed',
  'created',
];

export const RING_WARNINGS = [
  'fullScreenBlocked',
  'alarmVolumeMuted',
  'doNotDisturb',
];

export const MISSED_REASONS = ['unanswered', 'deviceOff', 'clockChanged'];

/** A scheduler call that takes longer counts as unreachable. */
export const SCHEDULER_TIMEOUT_MS = 15 * 1000;
