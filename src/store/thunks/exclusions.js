/**
 * Each thunk returns the ranges it replaced, as `{ [alarmId]: excludedRanges }`,
 * which `restoreExcludedRanges` takes to undo it.
 */
import { updateAlarm } from '../../domain/alarm';
import { addPause, addSkip, canExclude } from '../../domain/exclusions';
import { readTime } from '../readTime';
import { alarmsSaved } from '../slices/alarms';

const replaceRanges =
  (alarmIds, getRanges) =>
  (dispatch, getState, { clock }) => {
    const time = readTime(clock);
    const alarms = getState().alarms.filter(
      alarm => alarmIds.includes(alarm.id) && canExclude(alarm),
    );
    dispatch(
      alarmsSaved(
        alarms.map(alarm =>
          updateAlarm(alarm, { excludedRanges: getRanges(alarm, time) }, time),
        ),
      ),
    );
    return Object.fromEntries(
      alarms.map(alarm => [alarm.id, alarm.excludedRanges]),
    );
  };

export const skipNextRing = alarmId => replaceRanges([alarmId], addSkip);

/** `range` is `{ startDate, endDate }`. */
export const pauseAlarms = (alarmIds, range) =>
  replaceRanges(alarmIds, (alarm, time) => addPause(alarm, range, time));

export const removeExcludedRange = (alarmId, { kind, startDate }) =>
  replaceRanges([alarmId], alarm =>
    alarm.excludedRanges.filter(
      range => range.kind !== kind || range.startDate !== startDate,
    ),
  );

export const restoreExcludedRanges = rangesByAlarmId =>
  replaceRanges(
    Object.keys(rangesByAlarmId),
    alarm => rangesByAlarmId[alarm.id],
  );
