import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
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
  runAccessibilityAction,
  runAndSettle,
  setTime,
  typeText,
} from '../renderApp';
import {
  ALARM_ID,
  getBanner,
  listRingTimes,
  listScheduledTimes,
  queryStopButton,
  toggleAlarm,
} from './queries';

const EVERY_2_DAYS = {
  mode: 'interval',
  unit: 'day',
  every: 2,
  startDate: '2024-05-12',
};

/** The app stays closed, so the screens do not render every minute. */
const reopenAt = async (services, isoInstant) => {
  closeApp();
  await advanceTimeTo(services, isoInstant);
  await launchApp(services);
};

test('interval anchor: snoozing, missing, renaming and toggling never move the pattern', async () => {
  const services = await renderApp({
    alarms: [createAlarm({ label: 'Pills', rule: EVERY_2_DAYS })],
  });
  const expectNextDate = date =>
    expect(listScheduledTimes(services)).toEqual([`${date}T05:00Z`]);

  await reopenAt(services, '2024-05-14T07:00:00+02:00');
  await press('Snooze 9 min');
  expectNextDate('2024-05-16');

  await reopenAt(services, '2024-05-17T12:00:00+02:00');
  await runAndSettle(() => services.alarmScheduler.timeOut(ALARM_ID));
  expectNextDate('2024-05-18');

  await openAlarm('Pills');
  await typeText('Label', 'Tablets');
  await press('Save');
  expectNextDate('2024-05-18');

  await toggleAlarm('Tablets');
  await reopenAt(services, '2024-05-21T06:00:00+02:00');
  await toggleAlarm('Tablets');
  expectNextDate('2024-05-22');
});

describe('slow scheduler', () => {
  const enableSlowly = async () => {
    const services = await renderApp({
      alarms: [createAlarm({ label: 'Wake', enabled: false })],
    });
    const resumeCall = services.alarmScheduler.delayNextCall('schedule');
    await toggleAlarm('Wake');
    await runAndSettle();
    expect(screen.getByText('Not scheduled')).toBeOnTheScreen();
    return { services, resumeCall };
  };

  test('a call that resolves after a deletion leaves nothing scheduled', async () => {
    const { services, resumeCall } = await enableSlowly();
    await runAccessibilityAction(getRow('Wake'), 'delete');
    await press('Delete');

    await runAndSettle(resumeCall);

    expect(listScheduledTimes(services)).toEqual([]);
  });

  test('a call that resolves after an edit leaves only the new time scheduled', async () => {
    const { services, resumeCall } = await enableSlowly();
    await openAlarm('Wake');
    await setTime('8:15');
    await press('Save');

    await runAndSettle(resumeCall);

    expect(listScheduledTimes(services)).toEqual(['2024-05-14T06:15Z']);
    expect(screen.queryByText('Not scheduled')).toBeNull();
  });
});

test('ignored alarm: every occurrence rings with the app closed for a month', async () => {
  const services = await renderApp({
    alarms: [createAlarm({ rule: EVERY_2_DAYS })],
  });
  closeApp();

  await advanceTime(services, 30 * DAY_MS);

  const firstRingAt = Date.parse('2024-05-14T05:00Z');
  expect(listRingTimes(services).map(time => Date.parse(time))).toEqual(
    Array.from({ length: 15 }, (_, index) => firstRingAt + index * 2 * DAY_MS),
  );
});

describe('a phone that is off', () => {
  const RING_AT = Date.parse('2024-05-14T07:00:00+02:00');

  const bootAt = async (bootTime, overrides) => {
    const services = await renderApp({
      alarms: [createAlarm({ label: 'Wake', ...overrides })],
    });
    closeApp();
    services.alarmScheduler.setPoweredOn(false);
    await advanceTime(services, bootTime - services.clock.getNow());
    services.alarmScheduler.setPoweredOn(true);
    await advanceTime(services, 0);
    return services;
  };

  test('reboot: the snapshot alone rings the alarm with its own sound', async () => {
    const services = await bootAt(RING_AT - 4 * HOUR_MS, { soundId: 'lark' });

    await advanceTime(services, 4 * HOUR_MS);

    expect(services.alarmScheduler.system.ringHistory).toMatchObject([
      { at: RING_AT, soundUri: 'builtin:lark.wav' },
    ]);
  });

  test('late boot: an alarm due 5 minutes ago rings', async () => {
    await launchApp(await bootAt(RING_AT + 5 * MINUTE_MS));

    expect(queryStopButton()).toBeOnTheScreen();
  });

  test('late boot: an alarm due 3 hours ago is shown as missed', async () => {
    const services = await launchApp(await bootAt(RING_AT + 3 * HOUR_MS));

    expect(listRingTimes(services)).toEqual([]);
    expect(
      screen.getByText(/Wake · Today, 07:00\sPhone was off/),
    ).toBeOnTheScreen();
    expect(getBanner()).toHaveTextContent(/Tomorrow/);
  });
});
