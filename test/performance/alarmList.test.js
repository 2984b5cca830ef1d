import { recordRenders } from './recordRenders';
import { MINUTE_MS } from '../../src/constants/time';
import { createAlarm, createUuid } from '../createAlarm';
import { advanceTime, renderApp, restartApp, runAndSettle } from '../renderApp';
import { toggleAlarm } from '../scenarios/queries';

const PINNED_COUNT = 2;

/** "Alarm 0" rings first, at 06:00, and each other one a minute later. */
const createAlarms = alarmCount =>
  Array.from({ length: alarmCount }, (_, index) =>
    createAlarm({
      id: createUuid(index),
      label: `Alarm ${index}`,
      hour: 6 + Math.floor(index / 60),
      minute: index % 60,
      pinned: index < PINNED_COUNT,
      pinOrder: index < PINNED_COUNT ? index : null,
    }),
  );

const listUnique = values => [...new Set(values)].sort();

const listOrigins = renders =>
  listUnique(renders.filter(render => render.isOrigin).map(({ name }) => name));

/** The rows that rendered again. A row that scrolls into view is left out. */
const listUpdatedRows = renders =>
  listUnique(
    renders
      .filter(({ name, isUpdate }) => name === 'AlarmCard' && isUpdate)
      .map(({ props }) => props.alarm.label),
  );

const countCallsDuring = async ({ alarmScheduler }, action) => {
  alarmScheduler.calls = [];
  await action();
  return {
    schedule: alarmScheduler.countCalls('schedule'),
    cancel: alarmScheduler.countCalls('cancel'),
  };
};

describe.each([1, 100])('with %i alarms', alarmCount => {
  const renderList = () => renderApp({ alarms: createAlarms(alarmCount) });

  test('a launch with nothing changed makes no schedule or cancel call', async () => {
    const services = await renderList();

    const callCounts = await countCallsDuring(services, () =>
      restartApp(services),
    );

    expect(callCounts).toEqual({ schedule: 0, cancel: 0 });
    expect(services.alarmScheduler.countCalls('listScheduledAlarms')).toBe(1);
  });

  test('each toggle makes one schedule or cancel call', async () => {
    const services = await renderList();
    const countToggleCalls = () =>
      countCallsDuring(services, () => toggleAlarm('Alarm 0'));

    expect(await countToggleCalls()).toEqual({ schedule: 0, cancel: 1 });
    expect(await countToggleCalls()).toEqual({ schedule: 1, cancel: 0 });
  });

  test('the idle list updates once a minute, and only the countdown', async () => {
    const services = await renderList();

    for (let minute = 0; minute < 3; minute++) {
      const earlyCommits = await recordRenders(() =>
        advanceTime(services, MINUTE_MS - 1),
      );
      const commits = await recordRenders(() => advanceTime(services, 1));

      expect(earlyCommits).toHaveLength(0);
      expect(commits.map(listOrigins)).toEqual([['NextRingCard']]);
    }
  });
});

test('toggling a pinned alarm renders only its row and the banner', async () => {
  await renderApp({ alarms: createAlarms(100) });

  const renders = (await recordRenders(() => toggleAlarm('Alarm 0'))).flat();

  expect(listUpdatedRows(renders)).toEqual(['Alarm 0']);
  expect(listOrigins(renders)).toEqual(['AlarmRow', 'NextRingBanner']);
});

test('a toggle that moves its row renders no other row or section', async () => {
  await renderApp({ alarms: createAlarms(6) });

  const renders = (await recordRenders(() => toggleAlarm('Alarm 2'))).flat();

  const names = renders.map(({ name }) => name);
  expect(listUpdatedRows(renders)).toEqual(['Alarm 2']);
  expect(
    ['AlarmListHeader', 'FilterChips', 'PinnedSection'].filter(name =>
      names.includes(name),
    ),
  ).toEqual([]);
});

test('no timer runs in the background', async () => {
  const { appLifecycle, alarmScheduler, clock } = await renderApp({
    alarms: createAlarms(100),
  });
  // The fake system's timer stands for native code.
  alarmScheduler.system.cancelTimer();
  expect(clock.timers.size).toBeGreaterThan(0);

  await runAndSettle(() => appLifecycle.setActive(false));

  expect(clock.timers.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
