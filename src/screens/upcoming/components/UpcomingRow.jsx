import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CategoryTile from '../../../components/CategoryTile';
import ClockTime from '../../../components/ClockTime';
import Icon from '../../../components/Icon';
import StatusLine from '../../../components/StatusLine';
import { getRingTime } from '../../../domain/upcoming';
import { RANGE_ICONS } from '../../../hooks/useExclusions';
import { useLargeText, useStatus } from '../../../hooks/useStatus';
import { useTimeZone } from '../../../hooks/useTime';
import {
  formatAlarmName,
  formatLabel,
} from '../../../localization/formatAlarm';
import { formatTime } from '../../../localization/formatTime';
import { selectCategory } from '../../../store/selectors';

const UpcomingRow = ({ alarm, excludedRange, epochDay }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useLargeText();
  const is24HourClock = useStatus('is24HourClock');
  const time = getRingTime(alarm, epochDay, useTimeZone());
  const category = useSelector(state =>
    selectCategory(state, alarm.categoryId),
  );
  const status = excludedRange
    ? {
        icon: RANGE_ICONS[excludedRange.kind],
        text: t(`upcoming.${excludedRange.kind}`),
      }
    : time.isMoved && {
        icon: faClock,
        text: t('upcoming.moved', { time: formatTime(alarm, is24HourClock) }),
      };
  const name = formatAlarmName({ ...alarm, ...time }, is24HourClock);
  return (
    <Card className="mb-2 overflow-hidden">
      <Pressable
        role="button"
        aria-label={status ? `${name}, ${status.text}` : name}
        className="flex-row items-center gap-3.5 px-4 py-2.5 active:bg-control"
        onPress={() =>
          navigation.navigate('AlarmEditor', { alarmId: alarm.id })
        }
      >
        {!isTextLarge && (
          <CategoryTile
            category={category}
            size={40}
            isDimmed={Boolean(excludedRange)}
          />
        )}
        <View className="flex-1">
          <ClockTime
            time={time}
            size={24}
            maxSize={48}
            tone={excludedRange ? 'muted' : 'ink'}
          />
          <AppText size="secondary" tone="muted">
            {formatLabel(alarm)}
          </AppText>
          {status && (
            <StatusLine className="mt-0.5" tone="warning" {...status} />
          )}
        </View>
        <Icon icon={faChevronRight} size={12} tone="muted" />
      </Pressable>
    </Card>
  );
};

export default memo(UpcomingRow);
