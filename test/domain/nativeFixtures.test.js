import { createAlarm, createUuid } from '../createAlarm';
import { createNativeFixtures } from '../createNativeFixtures';
import events from '../fixtures/native/events.json';
import occurrences from '../fixtures/native/occurrences.json';
import scheduledAlarms from '../fixtures/native/scheduledAlarms.json';
import snapshot from '../fixtures/native/snapshot.json';
import { createPhone } from '../launchStore';

/** The type of each field. The contract treats `null` and a missing key alike. */
const getShape = value =>
  typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value)
          .filter(([, field]) => field !== null)
          .map(([name, field]) => [name, getShape(field)]),
      )
    : typeof value;

const ALARM_ID = createUuid(1);

const createSnoozedPhone = async () => {
  const phone = await createPhone({ alarms: [createAlarm()] });
  phone.kill();
  await phone.advanceTo('2024-05-14T07:00:00+02:00');
  phone.alarmScheduler.snooze(ALARM_ID);
  return phone;
};

test('the files that Swift and Kotlin read are current; `npm run fixtures` rewrites them', () => {
  expect({ snapshot, occurrences, events, scheduledAlarms }).toEqual(
    createNativeFixtures(),
  );
});

test("the fake's list has the fixture's shape", async () => {
  const { alarmScheduler } = await createSnoozedPhone();

  const list = await alarmScheduler.listScheduledAlarms();

  expect(list.map(getShape)).toEqual(scheduledAlarms.map(getShape));
});

test("the fake's events have the fixture's shapes", async () => {
  const { alarmScheduler, clock } = await createSnoozedPhone();
  const time = { hour: 6, minute: 0, label: '' };
  alarmScheduler.stop(ALARM_ID);
  clock.setTime(Date.parse('2024-05-15T12:00:00+02:00'));
  alarmScheduler.createByVoice({ ...time, date: '2024-05-20' });
  alarmScheduler.createByVoice({ ...time, weekdays: [1] });

  const loggedEvents = await alarmScheduler.readEvents();

  const describeEvent = event => [event.type, getShape(event)];
  expect(loggedEvents.map(describeEvent)).toEqual(events.map(describeEvent));
});
