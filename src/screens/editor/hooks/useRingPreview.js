import { editAlarm } from '../../../domain/alarm';
import { toAlarmFields, validateFormValues } from '../../../domain/alarmForm';
import { listNextOccurrences } from '../../../domain/recurrence';
import { useNow, useTimeZone } from '../../../hooks/useTime';

const OCCURRENCE_COUNT = 4;

/**
 * What saving `values` over `alarm` would do right now: the `rule`, its next
 * `occurrences`, whether it `isRescheduled`, and the `errors` that would block it.
 */
export const useRingPreview = (values, alarm) => {
  const time = { now: useNow(), timeZone: useTimeZone() };
  const errors = validateFormValues(values, time);
  const fields = toAlarmFields(values, time);
  const hasRule = !errors.weekdays && !errors.every;
  const savedAlarm = alarm && hasRule ? editAlarm(alarm, fields, time) : fields;
  const occurrences = hasRule
    ? listNextOccurrences(savedAlarm, time.now, time.timeZone, OCCURRENCE_COUNT)
    : [];
  return {
    ...time,
    errors,
    rule: fields.rule,
    occurrences,
    isRescheduled: savedAlarm.scheduleRevision !== alarm?.scheduleRevision,
  };
};
