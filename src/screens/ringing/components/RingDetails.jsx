import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import ClockTime from '../../../components/ClockTime';
import Icon from '../../../components/Icon';
import { getCategoryIcon } from '../../../constants/categoryIcons';
import { getLocalTime } from '../../../domain/localTime';
import { useStatus } from '../../../hooks/useStatus';
import { useNow, useTimeZone } from '../../../hooks/useTime';
import { formatLabel } from '../../../localization/formatAlarm';
import { formatLongDate } from '../../../localization/formatDate';
import { selectCategory } from '../../../store/selectors';

const MAX_TIME_SIZE = 96;
// "12:59 PM" is about 3.4 font sizes wide; the rest is the page margin.
const TIME_SIZE_PER_WIDTH = 0.24;

const RingDetails = ({ alarm, ring: { snoozeCount }, otherRingCount }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const today = useStatus('today');
  const currentTime = getLocalTime(useNow(), useTimeZone());
  const category = useSelector(state =>
    selectCategory(state, alarm.categoryId),
  );
  const snoozeText =
    snoozeCount > 0 &&
    t(snoozeCount === 2 ? 'ringing.snoozedTwice' : 'ringing.snoozeCount', {
      count: snoozeCount,
    });
  return (
    <View className="grow items-center justify-end pt-4">
      {category && (
        <View className="mb-2 max-w-full flex-row items-center gap-2 rounded-full border border-sky-border bg-sky-fill px-4 py-2">
          <Icon icon={getCategoryIcon(category)} size={14} tone="on-sky" />
          <AppText
            size="secondary"
            weight="semibold"
            tone="on-sky"
            className="shrink"
          >
            {category.name}
          </AppText>
        </View>
      )}
      <ClockTime
        time={currentTime}
        size={Math.min(MAX_TIME_SIZE, width * TIME_SIZE_PER_WIDTH)}
        tone="on-sky"
      />
      <AppText
        role="heading"
        size="heading"
        weight="medium"
        tone="on-sky"
        className="text-center"
      >
        {formatLabel(alarm)}
      </AppText>
      <AppText tone="on-sky" className="mt-1 text-center">
        {[formatLongDate(today, today), snoozeText].filter(Boolean).join(' · ')}
      </AppText>
      {otherRingCount > 0 && (
        <View className="mt-3 rounded-field bg-sky-shade px-3 py-1">
          <AppText
            size="secondary"
            weight="medium"
            tone="on-sky"
            className="text-center"
          >
            {t('ringing.more', { count: otherRingCount })}
          </AppText>
        </View>
      )}
    </View>
  );
};

export default RingDetails;
