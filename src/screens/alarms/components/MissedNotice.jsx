import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import { parseOccurrenceKey } from '../../../domain/recurrence';
import { useStatus } from '../../../hooks/useStatus';
import { formatLabel } from '../../../localization/formatAlarm';
import { formatRelativeDate } from '../../../localization/formatDate';
import { formatTime } from '../../../localization/formatTime';
import { missedRingsDismissed } from '../../../store/slices/missedRings';

const MAX_LINE_COUNT = 3;

const MissedNotice = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useStatus('today');
  const is24HourClock = useStatus('is24HourClock');
  const missedRings = useSelector(state => state.missedRings);
  if (missedRings.length === 0) {
    return null;
  }

  const lines = missedRings
    .slice(-MAX_LINE_COUNT)
    .reverse()
    .map(ring => {
      const occurrence = parseOccurrenceKey(ring.occurrenceKey);
      return t('missed.line', {
        label: formatLabel(ring),
        date: formatRelativeDate(occurrence.epochDay, today),
        time: formatTime(occurrence, is24HourClock),
        reason: t(`missed.reasons.${ring.reason}`),
      });
    });
  const earlierCount = missedRings.length - lines.length;
  if (earlierCount > 0) {
    lines.push(t('missed.more', { count: earlierCount }));
  }

  return (
    <Notice
      icon={faBellSlash}
      tone="warning"
      title={t('missed.title', { count: missedRings.length })}
      message={lines.join('\n')}
      onDismiss={() => dispatch(missedRingsDismissed())}
    />
  );
};

export default MissedNotice;
