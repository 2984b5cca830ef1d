import { Pressable, View } from 'react-native';
import { getDayOfMonth, toEpochDay } from '../../domain/calendar';
import { useStatus } from '../../hooks/useStatus';
import { useCategoryColor } from '../../hooks/useTheme';
import { formatLongDate } from '../../localization/formatDate';
import AppText from '../AppText';

const MAX_DOT_COUNT = 4;

const Dot = ({ colorHex }) => (
  <View
    className="h-[5px] w-[5px] rounded-full"
    style={{ backgroundColor: useCategoryColor(colorHex) }}
  />
);

const CalendarDay = ({
  date,
  selectedDate,
  minDate = '',
  getDayMarks,
  onSelectDate,
}) => {
  const today = useStatus('today');
  const epochDay = toEpochDay(date);
  const isSelected = date === selectedDate;
  const isToday = epochDay === today;
  const isDisabled = date < minDate;
  const marks = getDayMarks?.(date);
  const unselectedTone = isToday ? 'primary' : 'ink';
  const unselectedClass = isToday ? 'bg-control' : '';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatLongDate(epochDay, today), marks?.description]
        .filter(Boolean)
        .join(', ')}
      disabled={isDisabled}
      className={`min-h-11 w-full items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-30' : ''}`}
      onPress={() => onSelectDate(date)}
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : unselectedClass}`}
      >
        <AppText
          size={17}
          weight={isSelected || isToday ? 'bold' : 'regular'}
          tone={isSelected ? 'on-primary' : unselectedTone}
        >
          {getDayOfMonth(epochDay)}
        </AppText>
      </View>
      {getDayMarks && (
        <View className="h-3 flex-row gap-0.5 pt-0.5">
          {marks?.colorHexes.slice(0, MAX_DOT_COUNT).map(colorHex => (
            <Dot key={colorHex} colorHex={colorHex} />
          ))}
        </View>
      )}
    </Pressable>
  );
};

export default CalendarDay;
