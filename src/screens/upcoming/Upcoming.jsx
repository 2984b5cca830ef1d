import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import MonthCalendar from '../../components/calendar/MonthCalendar';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import { NIGHT_HOUR } from '../../constants/theme';
import { getMonthIndex, toIsoDate } from '../../domain/calendar';
import { useStatus } from '../../hooks/useStatus';
import { formatLongDate } from '../../localization/formatDate';
import { selectHasEnabledAlarm } from '../../store/selectors';
import UpcomingRow from './components/UpcomingRow';
import { useUpcomingRings } from './hooks/useUpcomingRings';

const BOTTOM_MARGIN = 16;
const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 16 };

const EmptyDay = () => {
  const { t } = useTranslation();
  const hasEnabledAlarm = useSelector(selectHasEnabledAlarm);
  const key = hasEnabledAlarm ? 'upcoming.emptyDay' : 'upcoming.empty';
  return (
    <EmptyState
      isCompact
      icon={hasEnabledAlarm ? faMoon : faCalendarDays}
      hour={NIGHT_HOUR}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
    />
  );
};

const Upcoming = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useStatus('today');
  const { selectedDay, selectedRings, selectDate, showMonth, getDayMarks } =
    useUpcomingRings();
  return (
    <Screen>
      <ScreenHeader title={t('upcoming.title')} />
      <FlatList
        data={selectedRings}
        keyExtractor={ring => ring.alarm.id}
        renderItem={({ item }) => (
          <UpcomingRow {...item} epochDay={selectedDay} />
        )}
        initialNumToRender={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          CONTENT_STYLE,
          { paddingBottom: insets.bottom + BOTTOM_MARGIN },
        ]}
        ListEmptyComponent={EmptyDay}
        ListHeaderComponent={
          <>
            <Card className="mt-1 px-1 py-1.5">
              <MonthCalendar
                // The calendar reads its month once; a new month can move the selected day.
                key={getMonthIndex(today)}
                selectedDate={toIsoDate(selectedDay)}
                minDate={toIsoDate(today)}
                getDayMarks={getDayMarks}
                onSelectDate={selectDate}
                onMonthChange={showMonth}
              />
            </Card>
            <SectionTitle>{formatLongDate(selectedDay, today)}</SectionTitle>
          </>
        }
      />
    </Screen>
  );
};

export default Upcoming;
