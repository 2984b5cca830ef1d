import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useTranslation } from 'react-i18next';
import { getLocalTime } from '../../../domain/localTime';
import { RANGE_ICONS, useCurrentRanges } from '../../../hooks/useExclusions';
import { useStatus } from '../../../hooks/useStatus';
import { useTimeZone } from '../../../hooks/useTime';
import { formatRange } from '../../../localization/formatRange';
import { formatTime } from '../../../localization/formatTime';
import { useIsFlagged } from './useIsFlagged';

/** The lines beneath a row's summary: `{ icon, tone, text }` each. */
export const useRowStatuses = (alarm, snooze) => {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const is24HourClock = useStatus('is24HourClock');
  const isFlagged = useIsFlagged(alarm);
  const today = useStatus('today');
  const ranges = useCurrentRanges(alarm);
  return [
    isFlagged && {
      icon: faBellSlash,
      tone: 'danger',
      text: t('list.notScheduled'),
    },
    snooze && {
      icon: faClockRotateLeft,
      tone: 'primary',
      text: t('list.snoozedUntil', {
        time: formatTime(
          getLocalTime(Date.parse(snooze.snoozeUntil), timeZone),
          is24HourClock,
        ),
      }),
    },
    ...ranges.map(range => ({
      icon: RANGE_ICONS[range.kind],
      tone: 'warning',
      text: formatRange(range, today),
    })),
  ].filter(Boolean);
};
