import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import { allDataDeleted } from '../../src/store/crossSliceActions';
import { alarmDeleted } from '../../src/store/slices/alarms';
import { saveAlarm, setAlarmEnabled } from '../../src/store/thunks/alarms';
import { DAILY_RULE, createAlarm, createUuid } from '../createAlarm';
import { createFields, createPhone } from '../launchStore';
import {
  advanceTime,
  advanceTimeTo,
  closeApp,
  launchApp,
  press,
  renderApp,
  restartApp,
  runAndSettle,
} from '../renderApp';
import {
  ALARM_ID,
  getSwitch,
  listRingTimes,
  listScheduledTimes,
  queryStopButton,
  toggleAlarm,
} from './queries';

const BEFORE_RING = '2024-05-14T06:59:00+02:00';
const RING_AT = '2024-05-14T07:00:00+02:00';
const SNOOZE_MS = 9 * MINUTE_MS;

const renderBeforeRing = (overrides = {}) =>
  renderApp({
    now: BEFORE_RING,
    alarms: [createAlarm({ label: 'Wake', ...overrides })],
  });

const setRingDelay = ({ alarmScheduler: { system } }, ringDelayMs) => {
  system.ringDelayMs = ringDelayMs;
  system.restartTimer();
};

test.each([DAILY_RULE, { mode: 'once', date: '2024-05-14' }])(
  'launch at ring time: a late $mode alarm still rings',
  async rule => {
    const services = await renderBeforeRing({ rule });
    closeApp();
    setRingDelay(services, 10 * 1000);
    await advanceTimeTo(services, '2024-05-14T07:00:05+02:00');

    await launchApp(services);
    expect(screen.getByText('Rings now')).toBeOnTheScreen();
    await advanceTime(services, 5000);

    expect(queryStopButton()).toBeOnTheScreen();
  },
);

test.each([
  [{ mode: 'once', date: '2024-05-14' }, []],
  [{ mode: 'weekly', weekdays: [2] }, ['2024-05-21T05:00Z']],
  [
    { mode: 'interval', unit: 'day', every: 2, startDate: '2024-05-12' },
    ['2024-05-16T05:00Z'],
  ],
  [
    { mode: 'monthly', monthlyKind: 'nthWeekday', nth: 2, weekday: 2 },
    ['2024-06-11T05:00Z'],
  ],
])(
  'snooze persistence: a snooze of %j rings after a restart',
  async (rule, expectedTimes) => {
    const services = await renderBeforeRing({ rule });
    await advanceTimeTo(services, RING_AT);
    await press('Snooze 9 min');

    await restartApp(services);
    expect(screen.getByText('Snoozed until 07:09')).toBeOnTheScreen();
    await advanceTime(services, SNOOZE_MS);

    expect(queryStopButton()).toBeOnTheScreen();
    expect(listScheduledTimes(services)).toEqual(expectedTimes);
  },
);

test('stale snooze: disabling after three snoozes leaves nothing scheduled', async () => {
  const services = await renderBeforeRing();
  for (const time of ['07:00', '07:09', '07:18']) {
    await advanceTimeTo(services, `2024-05-14T${time}:00+02:00`);
    await press('Snooze 9 min');
  }

  await toggleAlarm('Wake');

  expect(services.alarmScheduler.system.getNextRingAt()).toBe(Infinity);
  expect(screen.queryByText(/Snoozed until/)).toBeNull();
});

// The Ringing Screen covers these controls, so the test dispatches their actions.
test.each([
  ['deleting', alarmDeleted(ALARM_ID)],
  ['disabling', setAlarmEnabled(ALARM_ID, false)],
  ['editing', saveAlarm(ALARM_ID, createFields({ hour: 8 }))],
  ['deleting all data', allDataDeleted()],
])('change while ringing: %s stops the sound', async (title, action) => {
  const phone = await createPhone({ alarms: [createAlarm()] });
  await phone.advanceTo(RING_AT);
  expect(phone.alarmScheduler.listAlarmIds('ringing')).toEqual([ALARM_ID]);

  await phone.run(action);

  expect(phone.alarmScheduler.listAlarmIds('ringing')).toEqual([]);
});

test('overlap: each of three alarms is shown, stopped and rescheduled', async () => {
  const alarms = [0, 0, 1].map((minute, index) =>
    createAlarm({ id: createUuid(index), label: `Dose ${index}`, minute }),
  );
  const services = await renderApp({ now: BEFORE_RING, alarms });
  await advanceTime(services, 2 * MINUTE_MS);
  expect(screen.getByText('2 more alarms are ringing')).toBeOnTheScreen();

  for (const { label } of alarms) {
    expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
    await press('Stop');
  }

  expect(services.alarmScheduler.listAlarmIds('ringing')).toEqual([]);
  expect(listScheduledTimes(services)).toEqual([
    '2024-05-15T05:00Z',
    '2024-05-15T05:00Z',
    '2024-05-15T05:01Z',
  ]);
});

describe('instant stop', () => {
  test.each([
    ['in the firing second', 0],
    ['of a ring 200 ms early', -200],
  ])('%s brings no second ring', async (title, ringDelayMs) => {
    const services = await renderBeforeRing();
    setRingDelay(services, ringDelayMs);
    await advanceTime(services, MINUTE_MS + ringDelayMs);

    await press('Stop');
    await advanceTime(services, SNOOZE_MS);

    expect(listRingTimes(services)).toHaveLength(1);
    expect(listScheduledTimes(services)).toEqual(['2024-05-15T05:00Z']);
  });

  test('followed by a second fired event brings no second ring', async () => {
    const services = await renderBeforeRing();
    await advanceTimeTo(services, RING_AT);
    await press('Stop');

    await runAndSettle(() =>
      services.alarmScheduler.system.logEvent('fired', {
        alarmId: ALARM_ID,
        scheduleRevision: 0,
        occurrenceKey: '2024-05-14T07:00',
      }),
    );

    expect(queryStopButton()).toBeNull();
    expect(listScheduledTimes(services)).toEqual(['2024-05-15T05:00Z']);
  });
});

describe('one-time alarm', () => {
  const ringWhileClosed = async reportsFiredEvents => {
    const services = await renderBeforeRing({
      rule: { mode: 'once', date: '2024-05-14' },
    });
    closeApp();
    services.alarmScheduler.system.reportsFiredEvents = reportsFiredEvents;
    await advanceTimeTo(services, RING_AT);
    return services;
  };

  test('stopped from the lock screen is off at the next launch', async () => {
    const services = await ringWhileClosed(true);
    services.alarmScheduler.stop(ALARM_ID);

    await launchApp(services);

    expect(getSwitch('Wake')).not.toBeChecked();
  });

  test('ignored with no event logged is off at the next launch', async () => {
    const services = await ringWhileClosed(false);
    await advanceTime(services, 30 * MINUTE_MS);
    // iOS drops an alarm that has ended from its list, and logs nothing.
    services.alarmScheduler.system.state.entries = {};

    await launchApp(services);

    expect(getSwitch('Wake')).not.toBeChecked();
  });
});

test.each([true, false])(
  'no Stop control: opening the app during a ring shows Stop (fired event: %s)',
  async reportsFiredEvents => {
    const services = await renderBeforeRing();
    closeApp();
    services.alarmScheduler.system.reportsFiredEvents = reportsFiredEvents;
    await advanceTime(services, 3 * MINUTE_MS);

    await launchApp(services);
    await press('Stop');

    expect(services.alarmScheduler.listAlarmIds('ringing')).toEqual([]);
  },
);
