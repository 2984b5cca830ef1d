import { createContext, useContext } from 'react';
// The package index adds moment, all of lodash and a list library to the bundle.
import Calendar from 'react-native-calendars/src/calendar';
import { useStatus } from '../../hooks/useStatus';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';

const THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {} },
};

// The library memoizes its days, so what they show reaches them by context.
const DayPropsContext = createContext(null);

const Day = ({ date }) => (
  <CalendarDay date={date.dateString} {...useContext(DayPropsContext)} />
);

const Header = ({ month, addMonth }) => (
  <CalendarHeader
    month={month}
    addMonth={addMonth}
    minDate={useContext(DayPropsContext).minDate}
  />
);

/**
 * A month in the locale's week order; all dates are ISO dates.
 * `getDayMarks(date)` may return `{ colorHexes, description }` for a day's dots.
 * `onMonthChange` receives a month index.
 */
const MonthCalendar = ({ onMonthChange, ...dayProps }) => {
  const firstWeekday = useStatus('firstWeekday');
  return (
    <DayPropsContext value={dayProps}>
      <Calendar
        current={dayProps.selectedDate}
        firstDay={firstWeekday % 7}
        hideExtraDays
        theme={THEME}
        customHeader={Header}
        dayComponent={Day}
        onMonthChange={({ year, month }) =>
          onMonthChange?.(year * 12 + month - 1)
        }
      />
    </DayPropsContext>
  );
};

export default MonthCalendar;
