import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';
import StatusLine from '../../../components/StatusLine';
import { getLocalEpochDay, getLocalTime } from '../../../domain/localTime';
import { useStatus } from '../../../hooks/useStatus';
import { formatDate } from '../../../localization/formatDate';
import { formatDuration, formatTime } from '../../../localization/formatTime';
import { preventLineBreaks } from '../../../localization/preventLineBreaks';

const LINE_CLASS = 'justify-center pb-3 pt-1';

const NextRingLine = ({ preview: { occurrences, now, timeZone } }) => {
  const { t } = useTranslation();
  const today = useStatus('today');
  const is24HourClock = useStatus('is24HourClock');
  if (occurrences.length === 0) {
    return (
      <StatusLine
        className={LINE_CLASS}
        icon={faBellSlash}
        tone="muted"
        text={t('editor.noRing')}
      />
    );
  }
  const { fireAt } = occurrences[0];
  return (
    <StatusLine
      className={LINE_CLASS}
      icon={faBell}
      tone="primary"
      text={t('editor.nextRing', {
        date: formatDate(getLocalEpochDay(fireAt, timeZone), today),
        time: formatTime(getLocalTime(fireAt, timeZone), is24HourClock),
        duration: preventLineBreaks(formatDuration(fireAt - now)),
      })}
    />
  );
};

export default NextRingLine;
