import { toEpochDay } from '../domain/calendar';
import { formatDate, formatShortDate } from './formatDate';
import i18n from './i18n';

/** "Skipping Sun 19 May", "Paused until 27 May" or "Paused 20 May to 27 May" */
export const formatRange = (range, today) => {
  const startDay = toEpochDay(range.startDate);
  const endDay = toEpochDay(range.endDate);
  if (range.kind === 'skip' || startDay === endDay) {
    const key = range.kind === 'skip' ? 'skipping' : 'pausedOn';
    return i18n.t(`exclusions.${key}`, { date: formatDate(startDay, today) });
  }
  const endDate = formatShortDate(endDay, today);
  return startDay <= today
    ? i18n.t('exclusions.pausedUntil', { date: endDate })
    : i18n.t('exclusions.pausedBetween', {
        startDate: formatShortDate(startDay, today),
        endDate,
      });
};
