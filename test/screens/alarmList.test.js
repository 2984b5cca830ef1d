import { fireEvent, screen } from '@testing-library/react-native';
import { PRESET_CATEGORIES } from '../../src/constants/categories';
import { MAX_ALARM_COUNT } from '../../src/constants/limits';
import { MINUTE_MS } from '../../src/constants/time';
import { createAlarm, createUuid } from '../createAlarm';
import {
  advanceTime,
  advanceTimeTo,
  getRow,
  listRowLabels,
  press,
  renderApp,
  runAccessibilityAction,
  runAndSettle,
} from '../renderApp';

const WORK = PRESET_CATEGORIES[1];

const createAlarms = (...fieldSets) =>
  fieldSets.map((fields, index) =>
    createAlarm({ id: createUuid(index + 1), ...fields }),
  );

const createMaxAlarms = () =>
  createAlarms(
    ...Array.from({ length: MAX_ALARM_COUNT }, (_, index) => ({
      label: `No ${index}`,
      enabled: false,
    })),
  );

describe('banner', () => {
  test('counts down once a minute', async () => {
    const services = await renderApp({
      alarms: createAlarms({ hour: 17, minute: 12 }),
    });
    expect(screen.getByText('Rings in 7 h 12 min')).toBeOnTheScreen();

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText('Rings in 7 h 11 min')).toBeOnTheScreen();
  });

  test('says so when every alarm is off', async () => {
    await renderApp({ alarms: createAlarms({ enabled: false }) });

    expect(screen.getByText('All alarms are off')).toBeOnTheScreen();
  });
});

describe('order and filters', () => {
  const alarms = createAlarms(
    { label: 'Off', hour: 11, enabled: false },
    { label: 'Tomorrow', hour: 6, categoryId: WORK.id },
    { label: 'Noon', hour: 12 },
    { label: 'Top', hour: 9, pinned: true, pinOrder: 0 },
  );

  test('pinned alarms come first, then the others by next ring', async () => {
    await renderApp({ alarms });

    expect(listRowLabels()).toEqual(['Top', 'Noon', 'Tomorrow', 'Off']);
  });

  test.each([
    ['Work', ['Tomorrow']],
    ['Pinned', ['Top']],
    ['Uncategorised', ['Top', 'Noon', 'Off']],
  ])('the %s chip filters the list', async (chipName, expectedLabels) => {
    await renderApp({ alarms });

    await press(chipName, 'radio');

    expect(listRowLabels()).toEqual(expectedLabels);
  });

  test('a filter whose chip went away does not hide a new alarm', async () => {
    await renderApp({
      alarms: createAlarms({ label: 'Tea', categoryId: WORK.id }),
    });
    await press('Work', 'radio');
    await runAccessibilityAction(getRow('Tea'), 'delete');
    await press('Delete');

    await press('Create');
    await press('Save');

    expect(listRowLabels()).toEqual(['Alarm']);
  });

  test('an alarm created from an empty category belongs to it', async () => {
    await renderApp({ alarms });
    await press('Rest', 'radio');
    expect(screen.getByText('No alarms in this category')).toBeOnTheScreen();

    await press('Create');
    await press('Save');

    expect(listRowLabels()).toEqual(['Alarm']);
  });
});

describe('switch', () => {
  test('switching off cancels the system alarm', async () => {
    const { alarmScheduler } = await renderApp({ alarms: createAlarms({}) });

    await press('07:00, Alarm', 'switch');

    expect(alarmScheduler.getScheduledTimes()).toEqual({});
  });

  test('switching on shows the time until the ring', async () => {
    await renderApp({ alarms: createAlarms({ enabled: false }) });

    await press('07:00, Alarm', 'switch');

    expect(screen.getByTestId('toast')).toHaveTextContent('Rings in 21 h');
  });

  test('switching on a past one-time alarm moves it to the next 07:00', async () => {
    const { alarmScheduler } = await renderApp({
      alarms: createAlarms({
        enabled: false,
        rule: { mode: 'once', date: '2024-01-01' },
      }),
    });

    await press('07:00, Alarm', 'switch');

    expect(alarmScheduler.getScheduledTimes()).toEqual({
      [createUuid(1)]: '2024-05-14T05:00:00.000Z',
    });
  });
});

describe('row actions', () => {
  test('pinning moves the row to the top', async () => {
    await renderApp({
      alarms: createAlarms(
        { label: 'Early', hour: 11 },
        { label: 'Late', hour: 20 },
      ),
    });

    await runAccessibilityAction(getRow('Late'), 'pin');

    expect(listRowLabels()).toEqual(['Late', 'Early']);
  });

  test('a long press offers Duplicate, which schedules a copy', async () => {
    const { alarmScheduler } = await renderApp({
      alarms: createAlarms({ label: 'Tea' }),
    });

    await runAndSettle(() => {
      fireEvent(getRow('Tea'), 'longPress');
    });
    await press('Duplicate');

    expect(listRowLabels()).toEqual(['Tea', 'Tea']);
    expect(Object.keys(alarmScheduler.getScheduledTimes())).toHaveLength(2);
  });

  test.each([
    ['Delete', []],
    ['Cancel', ['Tea']],
  ])(
    'deleting asks first, and %s leaves %j',
    async (answer, expectedLabels) => {
      await renderApp({ alarms: createAlarms({ label: 'Tea' }) });

      await runAccessibilityAction(getRow('Tea'), 'delete');
      await press(answer);

      expect(listRowLabels()).toEqual(expectedLabels);
    },
  );
});

describe('at 100 alarms', () => {
  test('New alarm names the limit and opens no editor', async () => {
    await renderApp({ alarms: createMaxAlarms() });

    await press('New alarm');

    expect(screen.getByText(/^You have 100 alarms/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('Duplicate adds nothing', async () => {
    const { alarmScheduler } = await renderApp({ alarms: createMaxAlarms() });

    await runAccessibilityAction(getRow('No 0'), 'duplicate');

    expect(screen.getByText(/^You have 100 alarms/)).toBeOnTheScreen();
    expect(alarmScheduler.system.state.snapshot.alarmCount).toBe(
      MAX_ALARM_COUNT,
    );
  });
});

describe('a snoozed alarm', () => {
  const renderSnoozed = async () => {
    const services = await renderApp({
      alarms: createAlarms({ label: 'Tea' }),
    });
    await advanceTimeTo(services, '2024-05-14T07:00:00+02:00');
    await press('Snooze 9 min');
    return services;
  };

  test('can be stopped early from its row', async () => {
    const { alarmScheduler } = await renderSnoozed();
    expect(screen.getByText('Snoozed until 07:09')).toBeOnTheScreen();

    await press('Stop snooze');

    expect(alarmScheduler.listAlarmIds('snoozed')).toEqual([]);
    expect(screen.queryByText('Snoozed until 07:09')).toBeNull();
  });

  test('stays snoozed when pinned', async () => {
    const { alarmScheduler } = await renderSnoozed();

    await runAccessibilityAction(getRow('Tea'), 'pin');

    expect(alarmScheduler.listAlarmIds('snoozed')).toEqual([createUuid(1)]);
  });
});
