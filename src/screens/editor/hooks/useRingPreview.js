import { editAlarm } from '../../../domain/alarm';
import { toAlarmFields, validateFormValues } from '../../../domain/alarmForm';
import { listNextOccurrences } from '../../../domain/recurrence';
import { useNow, useTimeZone } from '../../../hooks/useTime';

const OCCURRENCE_COUNT = 4;

/**
 * What saving `values` over `alarm` would do right now: the `rule`, its next
 * `occurrences`, and the `errors` that would block it.
 */
export const useRingPreview = (values, alarm) => {
  const time = { now: useNow(), timeZone: useTimeZone() };
  const errors = validateFormValues(values, time);
  const fields = toAlarmFields(values, time);
  const hasRule = !errors.weekdays && !errors.every;
  const occurrences = hasRule
    ? listNextOccurrences(
        alarm ? editAlarm(alarm, fields, time) : fields,
        time.now,
        time.timeZone,
        OCCURRENCE_COUNT,
      )
    : [];
  return { ...time, errors, rule: fields.rule, occurrences };
};
