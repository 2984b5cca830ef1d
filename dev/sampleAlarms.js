import { PRESET_CATEGORIES } from '../src/constants/categories';
import { addDays } from '../src/domain/calendar';
import { getLocalDate } from '../src/domain/localTime';
import { DAILY_RULE, createAlarm, createUuid } from '../test/createAlarm';

const [WAKE_UP, WORK, EXERCISE, MEDICATION, REST] = PRESET_CATEGORIES.map(
  category => category.id,
);

export const createSampleAlarms = (now, timeZone) => {
  const tomorrow = addDays(getLocalDate(now, timeZone), 1);
  return [
    {
      label: 'Wake up',
      hour: 7,
      minute: 30,
      categoryId: WAKE_UP,
      pinned: true,
      pinOrder: 0,
      rule: { mode: 'weekly', weekdays: [1, 2, 3, 4, 5] },
    },
    {
      label: 'Power nap',
      hour: 13,
      categoryId: REST,
      soundId: 'dewdrops',
      pinned: true,
      pinOrder: 1,
      rule: DAILY_RULE,
    },
    {
      label: 'Morning run',
      hour: 6,
      minute: 45,
      categoryId: EXERCISE,
      soundId: 'lark',
      rule: { mode: 'interval', unit: 'day', every: 2, startDate: tomorrow },
    },
    {
      label: 'Vitamin D',
      hour: 21,
      categoryId: MEDICATION,
      rule: { mode: 'weekly', weekdays: [7] },
    },
    {
      label: 'Payroll',
      hour: 9,
      minute: 15,
      categoryId: WORK,
      enabled: false,
      rule: { mode: 'monthly', monthlyKind: 'nthWeekday', nth: 2, weekday: 5 },
    },
    {
      label: 'Bins out',
      hour: 19,
      rule: {
        mode: 'interval',
        unit: 'week',
        every: 2,
        startDate: tomorrow,
        weekdays: [7],
      },
    },
  ].map((fields, index) =>
    createAlarm({ id: createUuid(index + 1), ...fields }),
  );
};
