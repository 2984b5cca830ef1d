import { screen } from '@testing-library/react-native';
import { createAlarm, createUuid } from '../createAlarm';
import { advanceTimeTo, press, renderApp } from '../renderApp';

const openUpcoming = async (fieldSets, options) => {
  const alarms = fieldSets.map((fields, index) =>
    createAlarm({ id: createUuid(index + 1), ...fields }),
  );
  const services = await renderApp({ alarms, ...options });
  await press('Upcoming');
  return services;
};

const getDay = name => screen.getByRole('radio', { name });

test('each day says how many rings it has', async () => {
  await openUpcoming([
    {},
    { rule: { mode: 'weekly', weekdays: [5] } },
    { enabled: false },
  ]);

  expect(getDay(/^Monday 13 May/)).toHaveAccessibleName(/No rings$/);
  expect(getDay(/^Tuesday 14 May/)).toHaveAccessibleName(/1 ring$/);
  expect(getDay(/^Friday 17 May/)).toHaveAccessibleName(/2 rings$/);
});

test('it opens on the day of the next ring, with its rings in time order', async () => {
  await openUpcoming([
    { label: 'Late', hour: 9 },
    { label: 'Early', hour: 6 },
  ]);

  expect(getDay(/^Tuesday 14 May/)).toBeChecked();
  expect(
    screen
      .getAllByRole('button', { name: /^\d\d:00/ })
      .map(row => row.props.accessibilityLabel),
  ).toEqual(['06:00, Early', '09:00, Late']);
});

test('the next month shows a day-31 alarm on its last day', async () => {
  await openUpcoming([
    { rule: { mode: 'monthly', monthlyKind: 'dayOfMonth', dayOfMonth: 31 } },
  ]);

  await press('Next month');

  expect(screen.getAllByRole('radio', { name: /1 ring$/ })).toEqual([
    getDay(/^Sunday 30 June/),
  ]);
});

test('at midnight the chosen day moves on, also into a new month', async () => {
  const services = await openUpcoming([], { now: '2024-05-31T23:58:00+02:00' });

  await advanceTimeTo(services, '2024-06-01T00:01:00+02:00');

  expect(getDay(/^Saturday 1 June/)).toBeChecked();
});

test('the week starts on the locale’s first day', async () => {
  await openUpcoming([{}], { device: { firstWeekday: 7 } });

  const [firstHeading] = screen.getAllByText(/^(Mon|Sun)$/, {
    includeHiddenElements: true,
  });

  expect(firstHeading).toHaveTextContent('Sun');
});

test('a skipped ring is marked and not counted', async () => {
  await openUpcoming([
    {
      excludedRanges: [
        { kind: 'skip', startDate: '2024-05-14', endDate: '2024-05-14' },
      ],
    },
  ]);

  await press('Tuesday 14 May, No rings', 'radio');

  expect(
    screen.getByRole('button', { name: '07:00, Alarm, Skipped' }),
  ).toBeOnTheScreen();
});

test('a ring moved by daylight saving says so', async () => {
  await openUpcoming([{ hour: 2, minute: 30 }], {
    now: '2027-03-27T22:00:00+01:00',
  });

  expect(
    screen.getByRole('button', {
      name: '03:00, Alarm, Moved from 02:30 by daylight saving',
    }),
  ).toBeOnTheScreen();
});

test('a tap on a ring opens its alarm', async () => {
  await openUpcoming([{ label: 'Tea' }]);

  await press('07:00, Tea');

  expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
});

test('with no alarm it says what to do', async () => {
  await openUpcoming([]);

  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});
