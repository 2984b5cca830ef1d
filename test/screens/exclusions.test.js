import { screen } from '@testing-library/react-native';
import { PRESET_CATEGORIES } from '../../src/constants/categories';
import { createAlarm, createUuid } from '../createAlarm';
import {
  advanceTimeTo,
  closeApp,
  getRow,
  launchApp,
  openAlarm,
  press,
  renderApp,
  restartApp,
  runAccessibilityAction,
  setTime,
  typeText,
} from '../renderApp';

const [, WORK, , MEDICATION] = PRESET_CATEGORIES;
const ALARM_ID = createUuid(1);

const renderAlarm = (fields, options) =>
  renderApp({ alarms: [createAlarm({ label: 'Tea', ...fields })], ...options });

const getScheduledTime = ({ alarmScheduler }, alarmId = ALARM_ID) =>
  alarmScheduler.getScheduledTimes()[alarmId];

const listRingKeys = ({ alarmScheduler }) =>
  alarmScheduler.system.ringHistory.map(ring => ring.occurrenceKey);

describe('skip', () => {
  test('moves the row, banner and system alarm to the following ring', async () => {
    const services = await renderAlarm();

    await runAccessibilityAction(getRow('Tea'), 'skip');

    expect(getRow('Tea')).toHaveTextContent(/Skipping Tue 14 May/);
    expect(screen.getByText('Rings in 1 d 21 h')).toBeOnTheScreen();
    expect(getScheduledTime(services)).toBe('2024-05-15T05:00:00.000Z');
  });

  test('is undone from its toast', async () => {
    const services = await renderAlarm();
    await runAccessibilityAction(getRow('Tea'), 'skip');

    await press('Undo');

    expect(getScheduledTime(services)).toBe('2024-05-14T05:00:00.000Z');
  });

  test('is set and undone in the editor', async () => {
    await renderAlarm();
    await openAlarm('Tea');

    await press('Skip next');
    expect(screen.getByText(/^Next ring: Wed 15 May/)).toBeOnTheScreen();
    await press(/Don’t skip$/);

    expect(screen.getByText(/^Next ring: Tue 14 May/)).toBeOnTheScreen();
  });

  test('ends by itself across a DST change with the app closed', async () => {
    const services = await renderAlarm(
      {},
      { now: '2027-03-27T12:00:00+01:00' },
    );
    await runAccessibilityAction(getRow('Tea'), 'skip');
    closeApp();

    await advanceTimeTo(services, '2027-03-29T07:00:00+02:00');
    services.alarmScheduler.stop(ALARM_ID);
    await launchApp(services);

    expect(listRingKeys(services)).toEqual(['2027-03-29T07:00']);
    expect(screen.queryByText(/Skipping/)).toBeNull();
  });

  test('of a month-end ring survives a restart', async () => {
    const services = await renderAlarm({
      rule: { mode: 'monthly', monthlyKind: 'dayOfMonth', dayOfMonth: 31 },
    });
    await runAccessibilityAction(getRow('Tea'), 'skip');

    await restartApp(services);

    expect(screen.getByText('Skipping Fri 31 May')).toBeOnTheScreen();
    expect(getScheduledTime(services)).toBe('2024-06-30T05:00:00.000Z');
  });

  test.each([
    [
      'a new time clears it',
      () => setTime('08:00'),
      '2024-05-14T06:00:00.000Z',
    ],
    [
      'a new label keeps it',
      () => typeText('Label', 'Coffee'),
      '2024-05-15T05:00:00.000Z',
    ],
  ])('%s', async (_, edit, expectedTime) => {
    const services = await renderAlarm();
    await runAccessibilityAction(getRow('Tea'), 'skip');

    await openAlarm('Tea');
    await edit();
    await press('Save');

    expect(getScheduledTime(services)).toBe(expectedTime);
  });
});

describe('pause', () => {
  test('over a DST change and a month end keeps the interval pattern', async () => {
    const services = await renderAlarm(
      {
        rule: {
          mode: 'interval',
          unit: 'day',
          every: 3,
          startDate: '2027-03-24',
        },
      },
      { now: '2027-03-26T12:00:00+01:00' },
    );
    await runAccessibilityAction(getRow('Tea'), 'pause');
    expect(
      screen.getByText('Silent for 7 days. Rings again Fri 2 Apr.'),
    ).toBeOnTheScreen();
    await press('Pause');
    await restartApp(services);
    expect(screen.getByText('Paused until 1 Apr')).toBeOnTheScreen();
    closeApp();

    await advanceTimeTo(services, '2027-04-05T07:00:00+02:00');

    expect(listRingKeys(services)).toEqual([
      '2027-04-02T07:00',
      '2027-04-05T07:00',
    ]);
  });

  test('booked for later in the editor leaves earlier rings alone', async () => {
    const services = await renderAlarm();
    await openAlarm('Tea');
    await press('Pause');
    await press(/^First day/);
    await press('Wednesday 15 May', 'radio');
    await press(/^Last day/);
    await press('Friday 17 May', 'radio');
    await press('Pause');
    closeApp();

    await advanceTimeTo(services, '2024-05-18T07:00:00+02:00');

    expect(listRingKeys(services)).toEqual([
      '2024-05-14T07:00',
      '2024-05-18T07:00',
    ]);
  });

  test('is ended early from the row', async () => {
    const services = await renderAlarm({
      excludedRanges: [
        { kind: 'pause', startDate: '2024-05-01', endDate: '2024-05-27' },
      ],
    });

    await runAccessibilityAction(getRow('Tea'), 'pause');

    expect(getScheduledTime(services)).toBe('2024-05-14T05:00:00.000Z');
  });
});

describe('pausing a category', () => {
  const alarms = [
    { label: 'Stand-up', categoryId: WORK.id },
    {
      label: 'Review',
      categoryId: WORK.id,
      excludedRanges: [
        { kind: 'pause', startDate: '2024-05-15', endDate: '2024-05-27' },
      ],
    },
    {
      label: 'Invoice',
      categoryId: WORK.id,
      rule: { mode: 'once', date: '2024-05-17' },
    },
    { label: 'Pills', categoryId: MEDICATION.id },
  ].map((fields, index) =>
    createAlarm({ id: createUuid(index + 1), ...fields }),
  );

  const openPauseSheet = async () => {
    const services = await renderApp({ alarms });
    await press('Work', 'radio');
    await press('Pause Work alarms');
    return services;
  };

  const listScheduledDates = services =>
    alarms.map(alarm => getScheduledTime(services, alarm.id).slice(0, 10));

  test('names the one-time alarm that will still ring', async () => {
    await openPauseSheet();

    expect(screen.getByText('Fri 17 May, 07:00, Invoice')).toBeOnTheScreen();
  });

  test('silences only its repeating alarms, and shortens no pause', async () => {
    const services = await openPauseSheet();

    await press('Pause');

    expect(listScheduledDates(services)).toEqual([
      '2024-05-20',
      '2024-05-28',
      '2024-05-17',
      '2024-05-14',
    ]);
  });

  test('is undone for all of them at once', async () => {
    const services = await openPauseSheet();
    await press('Pause');

    await press('Undo');

    expect(listScheduledDates(services)).toEqual([
      '2024-05-14',
      '2024-05-14',
      '2024-05-17',
      '2024-05-14',
    ]);
    expect(screen.getByText('Paused 15 May to 27 May')).toBeOnTheScreen();
  });
});

test('a pause sheet left open past midnight starts today', async () => {
  const services = await renderAlarm();
  await runAccessibilityAction(getRow('Tea'), 'pause');

  await advanceTimeTo(services, '2024-05-14T00:01:00+02:00');

  expect(
    screen.getByRole('button', { name: 'First day, Today' }),
  ).toBeOnTheScreen();
});
