/** Applies the native event log. Applying an event twice changes nothing. */
import { MAX_LABEL_LENGTH } from '../constants/limits';
import { normalizeText, truncateText } from '../utils/text';
import { createAlarm } from './alarm';

const MAX_MISSED_RING_COUNT = 20;
const RING_EVENT_TYPES = ['fired', 'snoozed', 'stopped'];

const createVoiceAlarm = (event, settings, time) => {
  const { hour, minute, label, date, weekdays } = event.alarm;
  const fields = {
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
      : { mode: 'weekly', weekdays: [...weekdays].sort() },
  };
  return createAlarm(event.alarmId, fields, time);
};

/** A snooze can outlive the next ring, so only `fired` replaces a known key. */
const isLatestRing = (event, alarm) =>
  RING_EVENT_TYPES.includes(event.type) &&
  event.scheduleRevision === alarm.scheduleRevision &&
  (event.type === 'fired' || event.occurrenceKey > (alarm.lastFiredKey ?? ''));

export const applyEventsToAlarms = (alarms, events, settings, time) => {
  const alarmsById = new Map(alarms.map(alarm => [alarm.id, alarm]));
  for (const event of events) {
    const alarm = alarmsById.get(event.alarmId);
    if (event.type === 'created' && !alarm) {
      alarmsById.set(event.alarmId, createVoiceAlarm(event, settings, time));
    } else if (alarm && isLatestRing(event, alarm)) {
      alarmsById.set(alarm.id, { ...alarm, lastFiredKey: event.occurrenceKey });
    }
  }
  return [...alarmsById.values()];
};

/** Returns `missedRings`, oldest first, with those that `events` report. */
export const appendMissedRings = (missedRings, events, alarms) => {
  const newMissedRings = events
    .filter(event => event.type === 'missed')
    .filter(event => !missedRings.some(({ id }) => id === event.id))
    .flatMap(({ id, alarmId, occurrenceKey, reason }) => {
      const alarm = alarms.find(item => item.id === alarmId);
      return alarm ? [{ id, label: alarm.label, occurrenceKey, reason }] : [];
    });
  return [...missedRings, ...newMissedRings].slice(-MAX_MISSED_RING_COUNT);
};
