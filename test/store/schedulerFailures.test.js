import { SCHEDULER_TIMEOUT_MS } from '../../src/constants/scheduler';
import { isUnscheduled } from '../../src/domain/alarm';
import { allDataDeleted } from '../../src/store/crossSliceActions';
import { alarmDeleted } from '../../src/store/slices/alarms';
import { saveAlarm, setAlarmEnabled } from '../../src/store/thunks/alarms';
import { snoozeRing, stopRing } from '../../src/store/thunks/rings';
import { createAlarm, createUuid } from '../createAlarm';
import { settlePromises } from '../fakes/settlePromises';
import { createFields, createPhone } from '../launchStore';

const ALARM_ID = createUuid(1);
const OTHER_ID = createUuid(2);
const FIRST_RING = '2024-05-14T05:00:00.000Z';

const listFlaggedIds = phone =>
  phone
    .getState()
    .alarms.filter(isUnscheduled)
    .map(({ id }) => id);

const saveDailyAlarm = phone => phone.run(saveAlarm(ALARM_ID, createFields()));

const expectScheduled = phone => {
  expect(phone.alarmScheduler.getScheduledTimes()).toEqual({
    [ALARM_ID]: FIRST_RING,
  });
  expect(listFlaggedIds(phone)).toEqual([]);
  expect(phone.getState().status.hasSchedulerError).toBe(false);
};

const createRingingPhone = async () => {
  const phone = await createPhone({ alarms: [createAlarm()] });
  await phone.advanceTo(FIRST_RING);
  expect(phone.alarmScheduler.listAlarmIds('ringing')).toEqual([ALARM_ID]);
  return phone;
};

describe('a refused call', () => {
  test.each([
    'getPermissionStatus',
    'readEvents',
    'listScheduledAlarms',
    'writeSnapshot',
    'schedule',
  ])('%s flags the saved alarm until the next foreground', async methodName => {
    const phone = await createPhone();
    phone.alarmScheduler.failNextCall(methodName);

    await saveDailyAlarm(phone);
    expect(listFlaggedIds(phone)).toEqual([ALARM_ID]);
    expect(phone.getState().status.hasSchedulerError).toBe(true);

    phone.appLifecycle.setActive(true);
    await settlePromises();
    expectScheduled(phone);
  });

  test('schedule does not keep the other alarms from being scheduled', async () => {
    const phone = await createPhone();
    phone.alarmScheduler.failNextCall('schedule', 'limitReached');

    phone.store.dispatch(saveAlarm(OTHER_ID, createFields({ hour: 8 })));
    await saveDailyAlarm(phone);

    // The nearest ring is requested first, so it takes the refusal.
    expect(listFlaggedIds(phone)).toEqual([ALARM_ID]);
  });

  test('writeSnapshot does not keep a deleted alarm sounding', async () => {
    const phone = await createRingingPhone();
    phone.alarmScheduler.failNextCall('writeSnapshot');

    await phone.run(alarmDeleted(ALARM_ID));

    expect(phone.alarmScheduler.listAlarmIds('ringing')).toEqual([]);
  });

  test('stopAlarm is repeated', async () => {
    const phone = await createRingingPhone();
    phone.alarmScheduler.failNextCall('stopAlarm');

    await phone.run(stopRing(ALARM_ID));

    expect(phone.alarmScheduler.listAlarmIds('ringing')).toEqual([]);
  });

  test('snoozeAlarm is reported, and the alarm keeps ringing', async () => {
    const phone = await createRingingPhone();
    phone.alarmScheduler.failNextCall('snoozeAlarm');

    expect(await phone.run(snoozeRing(ALARM_ID))).toBe(false);
    expect(phone.getState().ringEvents[0].state).toBe('ringing');
  });

  test('clearData is repeated by the next sync', async () => {
    const phone = await createRingingPhone();
    phone.alarmScheduler.failNextCall('clearData');
    await phone.run(allDataDeleted());

    phone.appLifecycle.setActive(true);
    await settlePromises();

    expect(phone.alarmScheduler.countCalls('clearData')).toBe(2);
    expect(phone.alarmScheduler.system.state.entries).toEqual({});
  });
});

describe('a slow schedule call', () => {
  test('flags the saved alarm until it resolves', async () => {
    const phone = await createPhone();
    const resumeCall = phone.alarmScheduler.delayNextCall('schedule');

    await saveDailyAlarm(phone);
    expect(listFlaggedIds(phone)).toEqual([ALARM_ID]);

    resumeCall();
    await settlePromises();
    expectScheduled(phone);
  });

  test('loses no ring that falls due meanwhile', async () => {
    const phone = await createPhone({ now: '2024-05-14T06:59:58+02:00' });
    const resumeCall = phone.alarmScheduler.delayNextCall('schedule');
    await saveDailyAlarm(phone);

    await phone.clock.advanceBy(5000);
    resumeCall();
    await phone.clock.advanceBy(0);

    expect(phone.alarmScheduler.listAlarmIds('ringing')).toEqual([ALARM_ID]);
  });

  test('does not delay Stop', async () => {
    const phone = await createRingingPhone();
    phone.alarmScheduler.delayNextCall('schedule');
    await phone.run(saveAlarm(OTHER_ID, createFields()));

    await phone.run(stopRing(ALARM_ID));

    expect(phone.alarmScheduler.listAlarmIds('ringing')).toEqual([]);
  });
});

describe('a hung call', () => {
  test('times out, and later syncs run', async () => {
    const phone = await createPhone();
    phone.alarmScheduler.delayNextCall('writeSnapshot');
    await saveDailyAlarm(phone);

    await phone.clock.advanceBy(SCHEDULER_TIMEOUT_MS);
    expect(phone.getState().status.hasSchedulerError).toBe(true);

    phone.appLifecycle.setActive(true);
    await settlePromises();
    expectScheduled(phone);
  });

  test('that cancels after its timeout is corrected', async () => {
    const phone = await createPhone({ alarms: [createAlarm()] });
    const resumeCall = phone.alarmScheduler.delayNextCall('cancel');
    await phone.run(setAlarmEnabled(ALARM_ID, false));
    await phone.clock.advanceBy(SCHEDULER_TIMEOUT_MS);
    await phone.run(setAlarmEnabled(ALARM_ID, true));

    resumeCall();
    await settlePromises();

    expectScheduled(phone);
  });
});

describe('an unreachable scheduler', () => {
  test('leaves the alarm saved and flagged, and the next launch schedules it', async () => {
    const phone = await createPhone();
    phone.alarmScheduler.isUnreachable = true;
    await saveDailyAlarm(phone);
    await phone.restart();
    expect(listFlaggedIds(phone)).toEqual([ALARM_ID]);

    phone.alarmScheduler.isUnreachable = false;
    await phone.restart();

    expectScheduled(phone);
  });

  test('flags an alarm only once its known ring has passed', async () => {
    const phone = await createPhone({ alarms: [createAlarm()] });
    phone.alarmScheduler.isUnreachable = true;
    await phone.restart();
    expect(listFlaggedIds(phone)).toEqual([]);

    await phone.advanceTo('2024-05-14T07:11:00+02:00');

    expect(listFlaggedIds(phone)).toEqual([ALARM_ID]);
  });
});
