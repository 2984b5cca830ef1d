import { formatTime } from './formatTime';
import i18n from './i18n';

export const formatLabel = ({ label }) => label || i18n.t('common.alarm');

/** "07:30, Wake up": tells one alarm from another in dialogs and to screen readers. */
export const formatAlarmName = (alarm, is24HourClock) =>
  `${formatTime(alarm, is24HourClock)}, ${formatLabel(alarm)}`;
