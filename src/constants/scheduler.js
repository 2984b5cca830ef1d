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
