import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../../../constants/time';
import {
  getFirstDayOfMonth,
  getMonthIndex,
  toEpochDay,
} from '../../../domain/calendar';
import { getLocalEpochDay } from '../../../domain/localTime';
import { listMonthRings } from '../../../domain/upcoming';
import { useStatus } from '../../../hooks/useStatus';
import { useNow, useTimeZone } from '../../../hooks/useTime';
import { selectAlarms, selectCategories } from '../../../store/selectors';

/** Today if an alarm still rings today, else the day of the next ring. */
const getInitialDay = (alarms, now, timeZone) => {
  const fireTimes = alarms
    .filter(alarm => alarm.nextFireAt !== null)
    .map(alarm => Date.parse(alarm.nextFireAt));
  return getLocalEpochDay(
    fireTimes.length > 0 ? Math.min(...fireTimes) : now,
    timeZone,
  );
};

/** The chosen day, its rings, and the dots of its month. */
export const useUpcomingRings = () => {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = useTimeZone();
  const today = useStatus('today');
  const alarms = useSelector(selectAlarms);
  const categories = useSelector(selectCategories);
  const [chosenDay, setChosenDay] = useState(() =>
    getInitialDay(alarms, now, timeZone),
  );
  // The chosen day can pass while the screen is open.
  const selectedDay = Math.max(today, chosenDay);
  const monthIndex = getMonthIndex(selectedDay);
  const minuteStart = now - (now % MINUTE_MS);
  const ringsByDay = useMemo(
    () => listMonthRings(alarms, monthIndex, { now: minuteStart, timeZone }),
    [alarms, minuteStart, monthIndex, timeZone],
  );

  const getDayMarks = date => {
    const rings = (ringsByDay.get(toEpochDay(date)) ?? []).filter(
      ring => !ring.excludedRange,
    );
    const categoryIds = [...new Set(rings.map(ring => ring.alarm.categoryId))];
    return {
      colorHexes: [
        ...new Set(
          categoryIds.map(
            id => categories.find(item => item.id === id)?.colorHex ?? null,
          ),
        ),
      ],
      description: t('upcoming.ringCount', { count: rings.length }),
    };
  };

  return {
    selectedDay,
    selectedRings: ringsByDay.get(selectedDay) ?? [],
    getDayMarks,
    selectDate: date => setChosenDay(toEpochDay(date)),
    showMonth: index => setChosenDay(getFirstDayOfMonth(index)),
  };
};
