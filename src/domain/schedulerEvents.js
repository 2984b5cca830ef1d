/** Applies the native event log. Applying an event twice changes nothing. */
import { MAX_LABEL_LENGTH } from '../constants/limits';
import { normalizeText, truncateText } from '../utils/text';
import { createAlarm } from './alarm';
import { getOccurrenceDay } from './recurrence';
import { alarmFieldsSchema, isValid } from './schemas';

const MAX_MISSED_RING_COUNT = 20;
const RING_EVENT_TYPES = ['fired', 'snoozed', 'stopped'];

const toVoiceAlarmFields = (event, settings) => {
  const { hour, minute, label, date, weekdays } = event.alarm ?? {};
  return {
    hour,
    minute,
    label: truncateText(normalizeText(label ?? ''), MAX_LABEL_LENGTH),
    categoryId: null,
    soundId: settings.defaultSoundId,
    snoozeEnabled: true,
    snoozeMinutes: settings.defaultSnoozeMinutes,
    pinned: false,
    rule: date
      ? { mode: 'once', date }
      : { mode: 'weekly', weekdays: [...(weekdays ?? [])].sort() },
  };
};

/**
 * A snooze can outlive an edit of the time and the next ring, so the key must
 * have the alarm's time, and only `fired` replaces a later key.
 */
const isLatestRing = (event, alarm) =>
  RING_EVENT_TYPES.includes(event.type) &&
  event.scheduleRevision === alarm.scheduleRevision &&
  getOccurrenceDay(alarm, event.occurrenceKey) !== null &&
  (event.type === 'fired' || event.occurrenceKey > (alarm.lastFiredKey ?? ''));

export const applyEventsToAlarms = (alarms, events, settings, time) => {
  const alarmsById = new Map(alarms.map(alarm => [alarm.id, alarm]));
  for (const event of events) {
    const alarm = alarmsById.get(event.alarmId);
    if (event.type === 'created' && !alarm) {
      const fields = toVoiceAlarmFields(event, settings);
      // An event that threw here would stay in the log and fail every sync.
      if (isValid(alarmFieldsSchema, fields)) {
        alarmsById.set(event.alarmId, createAlarm(event.alarmId, fields, time));
      }
    } else if (alarm && isLatestRing(event, alarm)) {
      alarmsById.set(alarm.id, { ...alarm, lastFiredKey: event.occurrenceKey });
    }
  }
  return [...alarmsById.values()];
};

/** Returns `missedRings`, oldest first, with those that `events` report. */
export const appendMissedRings = (missedRings, events, alarms) => {
  const alarmsById = new Map(alarms.map(alarm => [alarm.id, alarm]));
  const newMissedRings = events
    .filter(event => event.type === 'missed')
    .filter(event => !missedRings.some(({ id }) => id === event.id))
    .flatMap(({ id, alarmId, occurrenceKey, reason }) => {
      const alarm = alarmsById.get(alarmId);
      return alarm ? [{ id, label: alarm.label, occurrenceKey, reason }] : [];
    });
  return [...missedRings, ...newMissedRings].slice(-MAX_MISSED_RING_COUNT);
};
