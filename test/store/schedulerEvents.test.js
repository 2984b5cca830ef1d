import { alarmDeleted } from '../../src/store/slices/alarms';
import { missedRingsDismissed } from '../../src/store/slices/missedRings';
import { syncAlarms } from '../../src/store/syncAlarms';
import { saveAlarm } from '../../src/store/thunks/alarms';
import { createAlarm, createUuid } from '../createAlarm';
import { settlePromises } from '../fakes/settlePromises';
import { createFields, createPhone } from '../launchStore';

const ALARM_ID = createUuid(1);
const FIRST_RING = '2024-05-14T05:00:00.000Z';
const VOICE_FIELDS = { hour: 18, minute: 5, label: 'Oven', date: '2024-05-13' };

/** A phone that has synced once, and whose app is now closed. */
const createClosedPhone = async options => {
  const phone = await createPhone(options);
  phone.kill();
  return phone;
};

const restartWithoutAcknowledging = phone => {
  phone.alarmScheduler.failNextCall('acknowledgeEvents');
  return phone.restart();
};

describe('an event that is read twice', () => {
  test('changes nothing the second time', async () => {
    const phone = await createClosedPhone({ alarms: [createAlarm()] });
    phone.alarmScheduler.createByVoice(VOICE_FIELDS);
    await phone.advanceTo(FIRST_RING);
    phone.alarmScheduler.snooze(ALARM_ID);
    await restartWithoutAcknowledging(phone);
    const storedValues = new Map(phone.storage.values);
    expect(await phone.alarmScheduler.readEvents()).toHaveLength(4);

    await phone.restart();

    expect(phone.storage.values).toEqual(storedValues);
    expect(await phone.alarmScheduler.readEvents()).toEqual([]);
  });

  test('does not restore a deleted voice alarm', async () => {
    const phone = await createClosedPhone();
    const alarmId = phone.alarmScheduler.createByVoice(VOICE_FIELDS);
    await restartWithoutAcknowledging(phone);

    await phone.run(alarmDeleted(alarmId));
    await phone.restart();

    expect(phone.getState().alarms).toEqual([]);
    expect(phone.alarmScheduler.getScheduledTimes()).toEqual({});
  });

  test('does not restore a dismissed missed ring', async () => {
    const phone = await createClosedPhone({ alarms: [createAlarm()] });
    await phone.advanceTo(FIRST_RING);
    phone.alarmScheduler.timeOut(ALARM_ID);
    await restartWithoutAcknowledging(phone);
    expect(phone.getState().missedRings).toHaveLength(1);

    await phone.run(missedRingsDismissed());
    await phone.restart();

    expect(phone.getState().missedRings).toEqual([]);
  });
});

test('an event from before an edit leaves the alarm alone', async () => {
  const rule = { mode: 'once', date: '2024-05-14' };
  const phone = await createPhone({ alarms: [createAlarm({ rule })] });
  phone.alarmScheduler.isUnreachable = true;
  await phone.advanceTo(FIRST_RING);
  await phone.run(saveAlarm(ALARM_ID, createFields({ hour: 8, rule })));

  phone.alarmScheduler.isUnreachable = false;
  await phone.restart();

  expect(phone.getState().alarms).toMatchObject([
    { enabled: true, nextFireAt: '2024-05-14T06:00:00.000Z' },
  ]);
});

test('a stop of the old time that carries the new revision loses no ring', async () => {
  const rule = { mode: 'once', date: '2024-05-14' };
  const phone = await createPhone({
    now: FIRST_RING,
    alarms: [createAlarm({ minute: 30, rule, scheduleRevision: 1 })],
  });

  phone.alarmScheduler.system.logEvent('stopped', {
    alarmId: ALARM_ID,
    scheduleRevision: 1,
    occurrenceKey: '2024-05-14T07:00',
  });
  await settlePromises();

  expect(phone.alarmScheduler.getScheduledTimes()).toEqual({
    [ALARM_ID]: '2024-05-14T05:30:00.000Z',
  });
});

describe('a voice alarm', () => {
  test('becomes an enabled one-time alarm with the default sound and snooze', async () => {
    const settings = {
      defaultSoundId: 'lark',
      defaultSnoozeMinutes: 5,
      haptics: true,
      gradualVolume: false,
    };
    const phone = await createClosedPhone({ settings });
    const id = phone.alarmScheduler.createByVoice(VOICE_FIELDS);

    await phone.restart();

    expect(phone.getState().alarms).toMatchObject([
      {
        id,
        label: 'Oven',
        enabled: true,
        soundId: 'lark',
        snoozeMinutes: 5,
        rule: { mode: 'once', date: '2024-05-13' },
        systemAlarmId: id,
      },
    ]);
  });

  test('with weekdays and a long label is still valid after a restart', async () => {
    const phone = await createClosedPhone();
    const label = `${'x'.repeat(39)}😴 and more`;
    phone.alarmScheduler.createByVoice({
      hour: 6,
      minute: 0,
      label,
      weekdays: [7, 1],
    });

    await phone.restart();
    await phone.restart();

    expect(phone.getState().alarms).toMatchObject([
      { label: 'x'.repeat(39), rule: { mode: 'weekly', weekdays: [1, 7] } },
    ]);
  });

  test('that rang before the app opened is listed as off', async () => {
    const phone = await createClosedPhone();
    const alarmId = phone.alarmScheduler.createByVoice(VOICE_FIELDS);
    await phone.advanceTo('2024-05-13T18:05:00+02:00');
    phone.alarmScheduler.stop(alarmId);

    await phone.restart();

    expect(phone.getState().alarms).toMatchObject([{ enabled: false }]);
  });

  test('created in the middle of a sync stays scheduled', async () => {
    const phone = await createPhone();
    const resumeCall = phone.alarmScheduler.delayNextCall(
      'listScheduledAlarms',
    );
    phone.store.dispatch(syncAlarms());
    await settlePromises();

    const alarmId = phone.alarmScheduler.createByVoice(VOICE_FIELDS);
    resumeCall();
    await settlePromises();

    expect(phone.alarmScheduler.getScheduledTimes()).toEqual({
      [alarmId]: '2024-05-13T16:05:00.000Z',
    });
  });

  test('with no date and no weekdays does not block other alarms', async () => {
    const phone = await createClosedPhone();
    phone.alarmScheduler.system.logEvent('created', {
      alarmId: createUuid(2),
      alarm: { hour: 6, minute: 0 },
    });
    await phone.restart();

    await phone.run(saveAlarm(ALARM_ID, createFields()));

    expect(phone.alarmScheduler.getScheduledTimes()).toEqual({
      [ALARM_ID]: FIRST_RING,
    });
  });
});
