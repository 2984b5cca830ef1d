import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../../constants/categoryIcons';
import { HOUR_MS, MINUTE_MS } from '../../../constants/time';
import { useStatus } from '../../../hooks/useStatus';
import { formatWeekday } from '../../../localization/formatDate';
import { formatDuration, formatTime } from '../../../localization/formatTime';

const REMAINING_MS = 7 * HOUR_MS + 12 * MINUTE_MS;

const EXAMPLE_RINGS = [
  { name: 'run', icon: 'person-running', weekday: 2, hour: 6, minute: 45 },
  { name: 'wakeUp', icon: 'cloud-sun', weekday: 2, hour: 7, minute: 30 },
  { name: 'nap', icon: 'moon', weekday: 2, hour: 13, minute: 0 },
  { name: 'vitamin', icon: 'pills', weekday: 2, hour: 21, minute: 0 },
  { name: 'wakeUp', icon: 'cloud-sun', weekday: 3, hour: 7, minute: 30 },
  { name: 'payroll', icon: 'briefcase', weekday: 5, hour: 9, minute: 15 },
  { name: 'bins', icon: 'house', weekday: 7, hour: 19, minute: 0 },
];

/** The rings that the widget pictures show, in the user's clock format. */
export const useExampleRings = () => {
  const { t } = useTranslation();
  const is24HourClock = useStatus('is24HourClock');
  const [nextRing, ...laterRings] = EXAMPLE_RINGS.map(
    ({ name, icon, weekday, ...time }) => ({
      label: t(`widgets.example.alarms.${name}`),
      icon: CATEGORY_ICONS[icon],
      time,
      timeText: formatTime(time, is24HourClock),
      dayText: formatWeekday(weekday, 'shortWeekdays'),
    }),
  );
  const remainingText = t('widgets.example.remaining', {
    duration: formatDuration(REMAINING_MS),
  });
  return { nextRing, laterRings, remainingText };
};
