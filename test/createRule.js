export const createDayOfMonthRule = dayOfMonth => ({
  mode: 'monthly',
  monthlyKind: 'dayOfMonth',
  dayOfMonth,
});

export const createNthWeekdayRule = (nth, weekday) => ({
  mode: 'monthly',
  monthlyKind: 'nthWeekday',
  nth,
  weekday,
});
