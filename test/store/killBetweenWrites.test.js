import { BUILT_IN_SOUNDS } from '../../src/constants/sounds';
import { allDataDeleted } from '../../src/store/crossSliceActions';
import { alarmDeleted } from '../../src/store/slices/alarms';
import { categoryDeleted } from '../../src/store/slices/categories';
import { soundDeleted } from '../../src/store/slices/sounds';
import { saveAlarm } from '../../src/store/thunks/alarms';
import { snoozeRing } from '../../src/store/thunks/rings';
import { createUuid } from '../createAlarm';
import { settlePromises } from '../fakes/settlePromises';
import version1 from '../fixtures/storage/version1.json';
import { createFields, createPhone } from '../launchStore';

const COLLECTIONS = Object.fromEntries(
  Object.entries(version1).map(([name, { data }]) => [name, data]),
);
const [{ id: ALARM_ID }] = COLLECTIONS.alarms;
const ALARM_COUNT = COLLECTIONS.alarms.length;
const RING_AT = '2024-05-15T09:55:00+02:00';

/** Kills the process in place of its write number `writeIndex`. */
const killAtWrite = (phone, writeIndex) => {
  const { storage } = phone;
  const setValue = storage.set.bind(storage);
  const progress = { writeCount: 0, isKilled: false };
  storage.set = (key, value) => {
    if (progress.writeCount++ === writeIndex) {
      progress.isKilled = true;
      phone.kill();
    } else {
      setValue(key, value);
    }
  };
  return progress;
};

const expectConsistentData = phone => {
  const { alarms, categories, sounds, settings, status } = phone.getState();
  const soundIds = [...BUILT_IN_SOUNDS, ...sounds].map(({ id }) => id);
  const categoryIds = [null, ...categories.map(({ id }) => id)];
  expect(status).toMatchObject({
    hasDamagedData: false,
    hasSchedulerError: false,
  });
  expect(soundIds).toContain(settings.defaultSoundId);
  for (const alarm of alarms) {
    expect(soundIds).toContain(alarm.soundId);
    expect(categoryIds).toContain(alarm.categoryId);
  }
  expect(phone.alarmScheduler.getScheduledTimes()).toEqual(
    Object.fromEntries(
      alarms
        .filter(alarm => alarm.enabled)
        .map(alarm => [alarm.id, alarm.nextFireAt]),
    ),
  );
};

const runWhileRinging = action => async phone => {
  await phone.advanceTo(RING_AT);
  await phone.run(action);
};

test.each([
  [
    'deleting a category',
    phone => phone.run(categoryDeleted(createUuid(50))),
    [ALARM_COUNT],
  ],
  [
    'deleting a sound',
    phone => phone.run(soundDeleted(createUuid(60))),
    [ALARM_COUNT],
  ],
  ['deleting all data', phone => phone.run(allDataDeleted()), [ALARM_COUNT, 0]],
  [
    'a ring and an edit',
    runWhileRinging(saveAlarm(ALARM_ID, createFields())),
    [ALARM_COUNT],
  ],
  [
    'a ring and a deletion',
    runWhileRinging(alarmDeleted(ALARM_ID)),
    [ALARM_COUNT, ALARM_COUNT - 1],
  ],
  [
    'a ring and a snooze',
    async phone => {
      await phone.advanceTo(RING_AT);
      // The thunk of a killed process never resolves.
      phone.store.dispatch(snoozeRing(ALARM_ID));
    },
    [ALARM_COUNT],
  ],
  [
    'applying a voice alarm',
    phone =>
      phone.alarmScheduler.createByVoice({ hour: 6, minute: 0, weekdays: [1] }),
    [ALARM_COUNT + 1],
  ],
])(
  'a kill at any write of %s leaves data that opens',
  async (title, act, allowedAlarmCounts) => {
    let writeIndex = 0;
    for (let isKilled = true; isKilled; writeIndex++) {
      const phone = await createPhone(COLLECTIONS);
      const progress = killAtWrite(phone, writeIndex);
      await act(phone);
      await settlePromises();
      isKilled = progress.isKilled;
      delete phone.storage.set;

      await phone.restart();

      expectConsistentData(phone);
      expect(allowedAlarmCounts).toContain(phone.getState().alarms.length);
    }
    expect(writeIndex).toBeGreaterThan(2);
  },
);
