import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/constants/time';
import { createAlarm } from '../createAlarm';
import {
  advanceTime,
  advanceTimeTo,
  closeApp,
  getRow,
  launchApp,
  openAlarm,
  press,
  renderApp,
  restartApp,
  runAndSettle,
  setTime,
} from '../renderApp';
import {
  getBanner,
  getSwitch,
  listRingTimes,
  listScheduledTimes,
  queryStopButton,
} from './queries';

const LATE_NIGHT_ALARM = createAlarm({ hour: 2, minute: 30 });

test('DST gap: 02:30 rings at 03:00', async () => {
  const services = await renderApp({
    now: '2027-03-28T01:50:00+01:00',
    alarms: [LATE_NIGHT_ALARM],
  });
  expect(getBanner()).toHaveTextContent(/03:00/);

  await advanceTimeTo(services, '2027-03-28T03:00:00+02:00');

  expect(queryStopButton()).toBeOnTheScreen();
  expect(listRingTimes(services)).toEqual(['2027-03-28T01:00Z']);
});

test('DST overlap: 02:30 rings once, also after a reopen in the repeated hour', async () => {
  const services = await renderApp({
    now: '2027-10-31T00:25:00Z',
    alarms: [LATE_NIGHT_ALARM],
  });
  await advanceTimeTo(services, '2027-10-31T00:30:00Z');
  await press('Stop');
  closeApp();
  await advanceTimeTo(services, '2027-10-31T01:10:00Z');

  await launchApp(services);
  await advanceTime(services, HOUR_MS);

  expect(listRingTimes(services)).toEqual(['2027-10-31T00:30Z']);
  expect(listScheduledTimes(services)).toEqual(['2027-11-01T01:30Z']);
});

test('countdown: the lost hour of a DST night is not counted', async () => {
  await renderApp({
    now: '2027-03-27T22:00:00+01:00',
    alarms: [createAlarm({ hour: 6 })],
  });

  expect(screen.getByText('Rings in 7 h')).toBeOnTheScreen();
});

describe('travel from Berlin to London', () => {
  const travel = services =>
    runAndSettle(() => services.clock.setTimeZone('Europe/London'));

  test('with the app open moves the ring and the countdown', async () => {
    const services = await renderApp({ alarms: [createAlarm()] });

    await travel(services);

    expect(getBanner()).toHaveTextContent(/07:00.*Rings in 22 h/);
    expect(listScheduledTimes(services)).toEqual(['2024-05-14T06:00Z']);
  });

  test('with the app closed rings at 07:00 London time', async () => {
    const services = await renderApp({ alarms: [createAlarm()] });
    closeApp();

    await travel(services);
    await advanceTimeTo(services, '2024-05-14T12:00:00Z');

    expect(listRingTimes(services)).toEqual(['2024-05-14T06:00Z']);
  });

  test('after a ring brings no second ring', async () => {
    const services = await renderApp({
      now: '2024-05-14T06:59:00+02:00',
      alarms: [createAlarm()],
    });
    await advanceTimeTo(services, '2024-05-14T07:00:00+02:00');
    await press('Stop');

    await travel(services);
    await advanceTime(services, 2 * HOUR_MS);

    expect(listRingTimes(services)).toEqual(['2024-05-14T05:00Z']);
    expect(getBanner()).toHaveTextContent(/Tomorrow/);
  });
});

describe('clock set forward a year, app opened and closed, clock set back', () => {
  const setClockAndReturn = async rule => {
    const services = await renderApp({
      alarms: [createAlarm({ label: 'Wake', rule })],
    });
    const now = services.clock.getNow();
    closeApp();
    services.clock.setTime(Date.parse('2025-05-13T10:00:00+02:00'));
    await launchApp(services);
    closeApp();
    services.clock.setTime(now);
    return services;
  };

  test.each([
    { mode: 'once', date: '2024-05-14' },
    { mode: 'weekly', weekdays: [2] },
    { mode: 'interval', unit: 'day', every: 10, startDate: '2024-05-04' },
    { mode: 'monthly', monthlyKind: 'dayOfMonth', dayOfMonth: 14 },
  ])(
    'mode $mode is scheduled for its right date, app closed or open',
    async rule => {
      const services = await setClockAndReturn(rule);
      expect(listScheduledTimes(services)).toEqual(['2024-05-14T05:00Z']);

      await launchApp(services);

      expect(listScheduledTimes(services)).toEqual(['2024-05-14T05:00Z']);
      expect(getSwitch('Wake')).toBeChecked();
    },
  );
});

test('stored dates: 15 January saved in Los Angeles is 15 January in Auckland', async () => {
  const services = await renderApp({
    now: '2027-01-10T20:00:00-08:00',
    timeZoneId: 'America/Los_Angeles',
    alarms: [
      createAlarm({
        label: 'Flight',
        rule: { mode: 'once', date: '2027-01-15' },
      }),
    ],
  });
  await openAlarm('Flight');
  await setTime('23:30');
  await press('Save');

  services.clock.timeZoneId = 'Pacific/Auckland';
  await restartApp(services);

  expect(getRow('Flight')).toHaveTextContent(/23:30.*Fri 15 Jan/);
  expect(listScheduledTimes(services)).toEqual(['2027-01-15T10:30Z']);
});

test.each([
  ['00:00', true, '2024-05-14T00:00:00+02:00'],
  ['12:00', true, '2024-05-13T12:00:00+02:00'],
  ['12:00 AM', false, '2024-05-14T00:00:00+02:00'],
  ['12:00 PM', false, '2024-05-13T12:00:00+02:00'],
])(
  'midnight and noon: %s is right in the editor, row, banner and ring',
  async (text, is24HourClock, ringAt) => {
    const textPattern = new RegExp(text.replace(' ', '\\s?'));
    const services = await renderApp({
      device: { is24HourClock, firstWeekday: 7 },
      alarms: [createAlarm({ label: 'Wake' })],
    });
    await openAlarm('Wake');
    await setTime(text);
    expect(screen.getByText(/^Next ring: /)).toHaveTextContent(textPattern);

    await press('Save');
    expect(getRow('Wake')).toHaveTextContent(textPattern);
    expect(getBanner()).toHaveTextContent(textPattern);

    await advanceTimeTo(services, ringAt);
    // The Ringing Screen hides the list from queries.
    expect(queryStopButton()).toBeOnTheScreen();
    expect(screen.getByText(text.slice(0, 5))).toBeOnTheScreen();
    expect(screen.queryByText(/^[AP]M$/)?.props.children).toBe(
      text.split(' ')[1],
    );
  },
);
