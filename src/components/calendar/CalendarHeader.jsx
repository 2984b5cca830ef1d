import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getMonthIndex,
  listWeekdaysFrom,
  toEpochDay,
} from '../../domain/calendar';
import { useStatus } from '../../hooks/useStatus';
import { formatMonth, formatWeekday } from '../../localization/formatDate';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** `month` (an XDate) and `addMonth` come from react-native-calendars. */
const CalendarHeader = ({ month, addMonth, minDate }) => {
  const { t } = useTranslation();
  const firstWeekday = useStatus('firstWeekday');
  const monthIndex = getMonthIndex(toEpochDay(month.toString('yyyy-MM-dd')));
  return (
    <View>
      <View className="flex-row items-center pl-3">
        <AppText weight="semibold" className="flex-1">
          {formatMonth(monthIndex)}
        </AppText>
        <IconButton
          icon={faChevronLeft}
          size={14}
          tone="primary"
          label={t('calendar.previousMonth')}
          disabled={
            Boolean(minDate) && monthIndex <= getMonthIndex(toEpochDay(minDate))
          }
          onPress={() => addMonth(-1)}
        />
        <IconButton
          icon={faChevronRight}
          size={14}
          tone="primary"
          label={t('calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {listWeekdaysFrom(firstWeekday).map(weekday => (
          <AppText
            key={weekday}
            size={13}
            weight="medium"
            tone="muted"
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'shortWeekdays')}
          </AppText>
        ))}
      </View>
    </View>
  );
};

export default CalendarHeader;
