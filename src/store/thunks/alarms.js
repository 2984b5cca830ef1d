import { v4 as createUuid } from 'uuid';
import { DEFAULT_SOUND_ID } from '../../constants/sounds';
import {
  createAlarm,
  editAlarm,
  enableAlarm,
  hasRingChange,
  updateAlarm,
} from '../../domain/alarm';
import { readTime } from '../readTime';
import {
  selectAlarm,
  selectCategory,
  selectIsAlarmLimitReached,
  selectSound,
} from '../selectors';
import { alarmsSaved } from '../slices/alarms';
import { ringStopped } from '../slices/ringEvents';

/** The editor's sound or category can be deleted while the editor is open. */
const replaceDeletedReferences = (state, fields) => ({
  ...fields,
  categoryId: selectCategory(state, fields.categoryId)?.id ?? null,
  soundId: selectSound(state, fields.soundId)?.id ?? DEFAULT_SOUND_ID,
});

/**
 * Updates the alarm `alarmId`, or creates it if it is new. Returns the
 * saved alarm, or `null` at the alarm limit.
 */
export const saveAlarm =
  (alarmId, editedFields) =>
  (dispatch, getState, { clock }) => {
    const fields = replaceDeletedReferences(getState(), editedFields);
    const alarm = selectAlarm(getState(), alarmId);
    if (!alarm && selectIsAlarmLimitReached(getState())) {
      return null;
    }
    if (alarm && hasRingChange(alarm, fields)) {
      dispatch(ringStopped(alarm.id));
    }
    const savedAlarm = alarm
      ? editAlarm(alarm, fields, readTime(clock))
      : createAlarm(alarmId, fields, readTime(clock));
    dispatch(alarmsSaved([savedAlarm]));
    return savedAlarm;
  };

/** Returns the saved alarm. */
export const setAlarmEnabled =
  (alarmId, enabled) =>
  (dispatch, getState, { clock }) => {
    const alarm = selectAlarm(getState(), alarmId);
    if (!enabled) {
      dispatch(ringStopped(alarmId));
    }
    const savedAlarm = enabled
      ? enableAlarm(alarm, readTime(clock))
      : updateAlarm(alarm, { enabled }, readTime(clock));
    dispatch(alarmsSaved([savedAlarm]));
    return savedAlarm;
  };

/** Returns the copy, or `null` at the alarm limit. */
export const duplicateAlarm =
  alarmId =>
  (dispatch, getState, { clock }) => {
    if (selectIsAlarmLimitReached(getState())) {
      return null;
    }
    const fields = { ...selectAlarm(getState(), alarmId), pinned: false };
    const copy = createAlarm(createUuid(), fields, readTime(clock));
    dispatch(alarmsSaved([copy]));
    return copy;
  };
