import { MINUTE_MS } from '../../src/constants/time';
import { selectIsRinging } from '../../src/store/selectors';
import { syncAlarms } from '../../src/store/syncAlarms';
import { skipNextRing } from '../../src/store/thunks/exclusions';
import { createAlarm, createUuid } from '../createAlarm';
import { settlePromises } from '../fakes/settlePromises';
import { createPhone } from '../launchStore';

const ALARM_ID = createUuid(1);
const FIRST_RING = '2024-05-14T05:00:00.000Z';
const SECOND_RING = '2024-05-15T05:00:00.000Z';

describe('with no fired event', () => {
  const createPhoneAtRingTime = async ringDelayMs => {
    const phone = await createPhone({ alarms: [createAlarm()] });
    Object.assign(phone.alarmScheduler.system, {
      reportsFiredEvents: false,
      ringDelayMs,
    });
    await phone.run(syncAlarms());
    await phone.advanceTo(FIRST_RING);
    return phone;
  };

  test('the open app sees the ring within a second', async () => {
    const phone = await createPhoneAtRingTime(0);

    await phone.clock.advanceBy(1000);

    expect(selectIsRinging(phone.getState())).toBe(true);
    expect(phone.getState().alarms[0].nextFireAt).toBe(SECOND_RING);
  });

  test('the open app sees a ring that starts late', async () => {
    const phone = await createPhoneAtRingTime(MINUTE_MS);

    await phone.clock.advanceBy(MINUTE_MS + 5000);

    expect(selectIsRinging(phone.getState())).toBe(true);
  });

  test('the open app sees the end of a snooze', async () => {
    const phone = await createPhoneAtRingTime(0);
    phone.alarmScheduler.snooze(ALARM_ID);

    await phone.clock.advanceBy(9 * MINUTE_MS + 1000);

    expect(phone.getState().ringEvents).toMatchObject([
      { state: 'ringing', snoozeCount: 1 },
    ]);
  });
});

test('a ring that is skipped just before it is due is not awaited', async () => {
  const phone = await createPhone({
    now: '2024-05-14T06:59:58+02:00',
    alarms: [createAlarm()],
  });
  phone.alarmScheduler.system.ringDelayMs = MINUTE_MS;
  const resumeCall = phone.alarmScheduler.delayNextCall('getPermissionStatus');
  phone.alarmScheduler.system.restartTimer();
  await phone.run(skipNextRing(ALARM_ID));

  await phone.clock.advanceBy(3000);
  resumeCall();
  await settlePromises();

  expect(phone.getState().alarms[0].nextFireAt).toBe(SECOND_RING);
});
