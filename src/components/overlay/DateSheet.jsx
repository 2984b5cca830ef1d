import MonthCalendar from '../calendar/MonthCalendar';
import Sheet from './Sheet';

/** Closes with the ISO date that the user taps. */
const DateSheet = ({ title, date, minDate, onClose }) => (
  <Sheet title={title}>
    <MonthCalendar
      selectedDate={date}
      minDate={minDate}
      onSelectDate={onClose}
    />
  </Sheet>
);

export default DateSheet;
