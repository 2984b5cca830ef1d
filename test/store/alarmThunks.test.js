import { MAX_ALARM_COUNT } from '../../src/constants/limits';
import { DEFAULT_SOUND_ID } from '../../src/constants/sounds';
import { pinToggled } from '../../src/store/slices/alarms';
import {
  duplicateAlarm,
  saveAlarm,
  setAlarmEnabled,
} from '../../src/store/thunks/alarms';
import { snoozeRing } from '../../src/store/thunks/rings';
import { createAlarm, createUuid } from '../createAlarm';
import { createFields, createPhone } from '../launchStore';

const ALARM_ID = createUuid(1);

test('a sound and a category deleted while the editor was open fall back', async () => {
  const phone = await createPhone();
  const fields = createFields({ soundId: 'deleted', categoryId: 'deleted' });

  await phone.run(saveAlarm(ALARM_ID, fields));

  expect(phone.getState().alarms).toMatchObject([
    { soundId: DEFAULT_SOUND_ID, categoryId: null },
  ]);
});

test('a changed sound reaches the system', async () => {
  const phone = await createPhone({ alarms: [createAlarm()] });

  await phone.run(saveAlarm(ALARM_ID, createFields({ soundId: 'lark' })));

  expect(phone.alarmScheduler.calls).toContainEqual({
    methodName: 'schedule',
    args: [ALARM_ID, Date.parse('2024-05-14T05:00Z'), 'builtin:lark.wav'],
  });
});

test('an alarm saved for 07:00 at 07:03 waits for its next date', async () => {
  const phone = await createPhone({ now: '2024-05-14T07:03:00+02:00' });

  await phone.run(saveAlarm(ALARM_ID, createFields()));

  expect(phone.alarmScheduler.getScheduledTimes()).toEqual({
    [ALARM_ID]: '2024-05-15T05:00:00.000Z',
  });
});

test('enabling a past one-time alarm moves it to its next time', async () => {
  const rule = { mode: 'once', date: '2024-01-01' };
  const phone = await createPhone({
    alarms: [createAlarm({ rule, enabled: false })],
  });

  await phone.run(setAlarmEnabled(ALARM_ID, true));

  expect(phone.getState().alarms[0].rule.date).toBe('2024-05-14');
});

test.each([
  ['pinning keeps', pinToggled(ALARM_ID), [ALARM_ID]],
  [
    'pinning in the editor keeps',
    saveAlarm(ALARM_ID, createFields({ pinned: true })),
    [ALARM_ID],
  ],
  ['renaming ends', saveAlarm(ALARM_ID, createFields({ label: 'Gym' })), []],
])('%s a snooze', async (title, action, expectedIds) => {
  const phone = await createPhone({ alarms: [createAlarm()] });
  await phone.advanceTo('2024-05-14T07:00:00+02:00');
  await phone.run(snoozeRing(ALARM_ID));

  await phone.run(action);

  expect(phone.alarmScheduler.listAlarmIds('snoozed')).toEqual(expectedIds);
});

test('at the limit, alarms can be edited but not added', async () => {
  const alarms = Array.from({ length: MAX_ALARM_COUNT }, (_, index) =>
    createAlarm({ id: createUuid(index), enabled: false }),
  );
  const phone = await createPhone({ alarms });
  const fields = createFields({ hour: 8 });

  expect(await phone.run(saveAlarm(createUuid(500), fields))).toBeNull();
  expect(await phone.run(duplicateAlarm(ALARM_ID))).toBeNull();
  expect(await phone.run(saveAlarm(ALARM_ID, fields))).toMatchObject(fields);
  expect(phone.getState().alarms).toHaveLength(MAX_ALARM_COUNT);
});
