import { createSelector } from '@reduxjs/toolkit';
import { MAX_ALARM_COUNT } from '../constants/limits';
import { BUILT_IN_SOUNDS } from '../constants/sounds';
import { compareTimesOfDay } from '../domain/localTime';

export const ALL_FILTER = 'all';
export const PINNED_FILTER = 'pinned';
export const UNCATEGORISED_FILTER = 'uncategorised';

export const selectAlarms = state => state.alarms;
export const selectCategories = state => state.categories;
export const selectSettings = state => state.settings;

const selectAlarmsById = createSelector(
  selectAlarms,
  alarms => new Map(alarms.map(alarm => [alarm.id, alarm])),
);

export const selectAlarm = (state, alarmId) =>
  selectAlarmsById(state).get(alarmId);

export const selectCategory = (state, categoryId) =>
  state.categories.find(category => category.id === categoryId);

export const selectAllSounds = createSelector(
  state => state.sounds,
  importedSounds => [...BUILT_IN_SOUNDS, ...importedSounds],
);

export const selectSound = (state, soundId) =>
  selectAllSounds(state).find(sound => sound.id === soundId);

export const selectHasAlarms = state => state.alarms.length > 0;

export const selectHasEnabledAlarm = state =>
  state.alarms.some(alarm => alarm.enabled);

export const selectIsAlarmLimitReached = state =>
  state.alarms.length >= MAX_ALARM_COUNT;

/** Rings and snoozes that have not been stopped. */
export const selectActiveRings = createSelector(
  state => state.ringEvents,
  ringEvents => ringEvents.filter(ring => ring.state !== 'stopped'),
);

export const selectSnooze = (state, alarmId) =>
  state.ringEvents.find(
    ring => ring.alarmId === alarmId && ring.state === 'snoozed',
  );

/** Oldest first. Stored rings may be over, so none counts before the first sync. */
export const selectSoundingRings = createSelector(
  [selectActiveRings, selectAlarmsById, state => state.status.hasSynced],
  (rings, alarmsById, hasSynced) =>
    rings
      .filter(
        ring =>
          hasSynced && ring.state === 'ringing' && alarmsById.has(ring.alarmId),
      )
      .sort(
        (first, second) =>
          Date.parse(first.firedAt) - Date.parse(second.firedAt),
      ),
);

export const selectIsRinging = state => selectSoundingRings(state).length > 0;

/**
 * `{ alarm, fireAt, isSnooze }` for every alarm, by next ring. Alarms that are
 * off have `fireAt: Infinity` and follow by time of day.
 */
const selectSortedRings = createSelector(
  [selectAlarms, selectActiveRings],
  (alarms, rings) =>
    alarms
      .map(alarm => {
        const snooze = rings.find(
          ring => ring.alarmId === alarm.id && ring.state === 'snoozed',
        );
        const regularFireAt = Date.parse(alarm.nextFireAt) || Infinity;
        const snoozeUntil = Date.parse(snooze?.snoozeUntil) || Infinity;
        return {
          alarm,
          fireAt: Math.min(regularFireAt, snoozeUntil),
          isSnooze: snoozeUntil < regularFireAt,
        };
      })
      .sort(
        (first, second) =>
          first.fireAt - second.fireAt ||
          compareTimesOfDay(first.alarm, second.alarm),
      ),
);

export const selectNextRing = state => {
  const [ring] = selectSortedRings(state);
  return ring?.fireAt < Infinity ? ring : null;
};

/** `filter` is one of the three constants above or a category id. */
const matchesFilter = (alarm, filter) =>
  filter === ALL_FILTER ||
  (filter === PINNED_FILTER && alarm.pinned) ||
  filter === (alarm.categoryId ?? UNCATEGORISED_FILTER);

export const selectPinnedAlarmIds = (state, filter) =>
  state.alarms
    .filter(alarm => alarm.pinned && matchesFilter(alarm, filter))
    .sort((first, second) => first.pinOrder - second.pinOrder)
    .map(alarm => alarm.id);

export const selectUnpinnedAlarmIds = (state, filter) =>
  selectSortedRings(state)
    .filter(({ alarm }) => !alarm.pinned && matchesFilter(alarm, filter))
    .map(({ alarm }) => alarm.id);

/** The filters on offer, in chip order. With no alarm there is nothing to filter. */
export const selectFilters = ({ alarms, categories }) =>
  alarms.length === 0
    ? [ALL_FILTER]
    : [
        ALL_FILTER,
        ...categories.map(category => category.id),
        ...(alarms.some(alarm => alarm.categoryId === null)
          ? [UNCATEGORISED_FILTER]
          : []),
        PINNED_FILTER,
      ];
