import { useSelector } from 'react-redux';

/** The number of alarms whose `fieldName` equals `value`. */
export const useAlarmCount = (fieldName, value) =>
  useSelector(
    state => state.alarms.filter(alarm => alarm[fieldName] === value).length,
  );
