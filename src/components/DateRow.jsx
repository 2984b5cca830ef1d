import { useOverlay } from '../context/OverlayContext';
import { toEpochDay } from '../domain/calendar';
import { useStatus } from '../hooks/useStatus';
import { formatRelativeDate } from '../localization/formatDate';
import ListRow from './ListRow';
import DateSheet from './overlay/DateSheet';

/** A row that shows the ISO `date` and opens a calendar to change it. */
const DateRow = ({ title, date, minDate, onChange }) => {
  const openOverlay = useOverlay();
  const today = useStatus('today');

  const openDateSheet = async () => {
    const chosenDate = await openOverlay(DateSheet, { title, date, minDate });
    if (chosenDate) {
      onChange(chosenDate);
    }
  };

  return (
    <ListRow
      title={title}
      value={formatRelativeDate(toEpochDay(date), today)}
      onPress={openDateSheet}
    />
  );
};

export default DateRow;
