import { MINUTE_MS } from '../constants/time';
import { padTwoDigits } from '../domain/calendar';
import i18n from './i18n';

const MINUTES_PER_DAY = 24 * 60;

/** `{ digits, period }`; `period` is null on a 24-hour clock. */
export const formatTimeParts = ({ hour, minute }, is24HourClock) =>
  is24HourClock
    ? { digits: `${padTwoDigits(hour)}:${padTwoDigits(minute)}`, period: null }
    : {
        digits: `${hour % 12 || 12}:${padTwoDigits(minute)}`,
        period: i18n.t(hour < 12 ? 'calendar.am' : 'calendar.pm'),
      };

/** "07:30" or "7:30 AM", with a space that does not break. */
export const formatTime = (time, is24HourClock) => {
  const { digits, period } = formatTimeParts(time, is24HourClock);
  return period ? `${digits}\u00A0${period}` : digits;
};

/**
 * "7 h 12 min" or "2 d 3 h", rounded up to a minute. The `spoken` style spells
 * the units out for screen readers.
 */
export const formatDuration = (durationMs, style = 'short') => {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / 60);
  const counts =
    days > 0 ? { days, hours } : { hours, minutes: totalMinutes % 60 };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => i18n.t(`duration.${style}.${unit}`, { count }))
    .join(' ');
};

/** "Rings in 7 h 12 min" */
export const formatCountdown = durationMs =>
  durationMs > 0
    ? i18n.t('list.ringsIn', { duration: formatDuration(durationMs) })
    : i18n.t('list.ringsNow');
