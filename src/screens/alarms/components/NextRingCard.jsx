import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import ClockTime from '../../../components/ClockTime';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';
import ProgressRing from '../../../components/ProgressRing';
import SkyFill from '../../../components/SkyFill';
import { getCategoryIcon } from '../../../constants/categoryIcons';
import { SHADOWS } from '../../../constants/theme';
import { DAY_MS, MINUTE_MS } from '../../../constants/time';
import { getLocalEpochDay, getLocalTime } from '../../../domain/localTime';
import { useNarrowScreen } from '../../../hooks/useNarrowScreen';
import { useLargeText, useStatus } from '../../../hooks/useStatus';
import { useNow, useTimeZone } from '../../../hooks/useTime';
import { formatLabel } from '../../../localization/formatAlarm';
import { formatRelativeDate } from '../../../localization/formatDate';
import {
  formatCountdown,
  formatDuration,
  formatTime,
} from '../../../localization/formatTime';
import { selectCategory } from '../../../store/selectors';
import { useIsFlagged } from '../hooks/useIsFlagged';

const NextRingCard = ({ alarm, fireAt, isSnooze }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingMs = fireAt - useNow();
  const timeZone = useTimeZone();
  const today = useStatus('today');
  const is24HourClock = useStatus('is24HourClock');
  const isTextLarge = useLargeText();
  const isNarrow = useNarrowScreen();
  const isFlagged = useIsFlagged(alarm) && !isSnooze;
  const category = useSelector(state =>
    selectCategory(state, alarm.categoryId),
  );

  const time = getLocalTime(fireAt, timeZone);
  const day = isSnooze
    ? t('list.snoozed')
    : formatRelativeDate(getLocalEpochDay(fireAt, timeZone), today);
  const statusText = isFlagged
    ? t('list.cannotRing')
    : formatCountdown(remainingMs);
  // The ring closes over the last day, or over the length of a snooze.
  const ringSpanMs = isSnooze ? alarm.snoozeMinutes * MINUTE_MS : DAY_MS;

  return (
    <PressableScale
      pressedScale={0.98}
      accessibilityHint={t('list.nextRingHint', {
        duration: formatDuration(remainingMs, 'spoken'),
      })}
      aria-label={[
        day,
        formatLabel(alarm),
        formatTime(time, is24HourClock),
        statusText,
      ].join(', ')}
      className="min-h-[134px] flex-row items-center gap-2 overflow-hidden rounded-banner px-5 py-4"
      style={SHADOWS.floating}
      onPress={() => navigation.navigate('AlarmEditor', { alarmId: alarm.id })}
    >
      <SkyFill hour={time.hour} />
      <View className="flex-1">
        <AppText
          size="secondary"
          weight="medium"
          tone="on-sky"
          numberOfLines={isTextLarge ? 3 : 1}
        >
          {`${day} · ${formatLabel(alarm)}`}
        </AppText>
        <ClockTime
          time={time}
          size={isNarrow ? 46 : 54}
          maxSize={64}
          tone="on-sky"
        />
        <AppText weight="semibold" tone="on-sky">
          {statusText}
        </AppText>
      </View>
      {!isTextLarge && (
        <ProgressRing
          size={isNarrow ? 60 : 82}
          thickness={6}
          progress={Math.min(1, Math.max(0.02, 1 - remainingMs / ringSpanMs))}
          tone="on-sky"
          trackTone="sky-fill"
        >
          <Icon
            icon={getCategoryIcon(category)}
            size={isNarrow ? 22 : 30}
            tone="on-sky"
          />
        </ProgressRing>
      )}
    </PressableScale>
  );
};

export default NextRingCard;
