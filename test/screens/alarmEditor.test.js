import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, TextInput } from 'react-native';
import { createAlarm } from '../createAlarm';
import WheelPicker from '../fakes/WheelPicker';
import {
  advanceTimeTo,
  getRow,
  listRowLabels,
  openAlarm,
  press,
  renderApp,
  restartApp,
  runAccessibilityAction,
  runAndSettle,
  setTime,
  typeText,
} from '../renderApp';

const openNewAlarm = async options => {
  const services = await renderApp(options);
  await press('New alarm');
  return services;
};

const getWheel = name => screen.getByRole('adjustable', { name });
const getNextRingLine = () => screen.getByText(/^Next ring:/);

describe('time', () => {
  test('wheels that report between two renders all keep their values', async () => {
    await openNewAlarm({ device: { is24HourClock: false } });
    const [hourPicker, minutePicker, periodPicker] =
      screen.UNSAFE_getAllByType(WheelPicker);
    const reportValue = (picker, value) =>
      picker.props.onValueChanging({ item: { value } });

    await runAndSettle(() => {
      reportValue(minutePicker, 45);
      reportValue(periodPicker, 12);
      reportValue(hourPicker, 9);
    });

    expect(getNextRingLine()).toHaveTextContent(/9:45\sPM/);
  });

  test('the time field takes focus once its dialog has appeared', async () => {
    await openNewAlarm();
    TextInput.prototype.focus.mockClear();

    await press('Type the time');

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  test('a new alarm’s date follows its time', async () => {
    await openNewAlarm();
    expect(getNextRingLine()).toHaveTextContent(/Tue 14 May, 07:00/);

    await setTime('1830');

    expect(getNextRingLine()).toHaveTextContent(
      'Next ring: Mon 13 May, 18:30 (in 8 h 30 min)',
    );
  });

  test('a picked date stays when the time changes', async () => {
    await openNewAlarm();
    await press(/^Date/);
    await press('Friday 17 May', 'radio');

    await setTime('1830');

    expect(getNextRingLine()).toHaveTextContent(/Fri 17 May, 18:30/);
  });

  test('a time in the past blocks Save', async () => {
    const { storage } = await openNewAlarm();
    await press(/^Date/);
    await press('Monday 13 May', 'radio');

    await press('Save');

    expect(
      screen.getByText('Choose a date and time in the future'),
    ).toBeOnTheScreen();
    expect(storage.getString('alarms')).toBeUndefined();
  });

  test('typing something that is no time names an example', async () => {
    await openNewAlarm();

    await setTime('25:00');

    expect(screen.getByText('Enter a time such as 07:30')).toBeOnTheScreen();
  });

  test.each([
    ['Hour', 'increment', /8:00\sAM/],
    ['Minute', 'decrement', /7:59\sAM/],
    ['AM or PM', 'increment', /7:00\sPM/],
  ])(
    'a screen reader turns the %s wheel with %s',
    async (name, actionName, expectedTime) => {
      await openNewAlarm({ device: { is24HourClock: false } });

      await runAccessibilityAction(getWheel(name), actionName);

      expect(getNextRingLine()).toHaveTextContent(expectedTime);
    },
  );
});

describe('rule panels', () => {
  test('weekdays follow the locale’s week order', async () => {
    await openNewAlarm({ device: { firstWeekday: 7 } });

    await press('Weekly', 'radio');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(
      'Sunday, off',
    );
  });

  test('an interval in weeks shows the following three dates', async () => {
    await openNewAlarm();
    await press('Interval', 'radio');
    await press('Weeks', 'radio');

    await press('Tuesday, off', 'checkbox');
    await press('Thursday, off', 'checkbox');

    expect(
      screen.getByText('Then Thu 16 May · Tue 28 May · Thu 30 May'),
    ).toBeOnTheScreen();
  });

  test.each(['', '0', '366', '1.5', 'x'])(
    'an interval of "%s" blocks Save',
    async text => {
      const { storage } = await openNewAlarm();
      await press('Interval', 'radio');

      await typeText('Interval length', text);
      await press('Save');

      expect(
        screen.getByText('Enter a number from 1 to 365'),
      ).toBeOnTheScreen();
      expect(storage.getString('alarms')).toBeUndefined();
    },
  );
});

describe('saving', () => {
  test('every option is kept across a restart', async () => {
    const services = await openNewAlarm();
    await typeText('Label', '  Morning run ');
    await press(/^Category/);
    await press('Exercise', 'radio');
    await press(/^Snooze length/);
    await press('20 minutes', 'radio');
    await press('Pinned', 'switch');
    await press('Save');

    await restartApp(services);
    await openAlarm('Morning run');

    expect(screen.getByDisplayValue('Morning run')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Category, Exercise' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Snooze length, 20 min' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Pinned' })).toBeChecked();
  });

  test('a label that looks like markup stays text', async () => {
    const label = '{{date}} $t(list.all) <b>&';
    await openNewAlarm();

    await typeText('Label', label);
    await press('Save');

    expect(screen.getByText(`Tomorrow · ${label}`)).toBeOnTheScreen();
  });

  test('a double tap on Save makes one alarm', async () => {
    await openNewAlarm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listRowLabels()).toEqual(['Alarm']);
  });

  test('an edit cancels a pending snooze', async () => {
    const services = await renderApp({
      alarms: [createAlarm({ label: 'Tea' })],
    });
    await advanceTimeTo(services, '2024-05-14T07:00:00+02:00');
    await press('Snooze 9 min');

    await openAlarm('Tea');
    await typeText('Label', 'Coffee');
    await press('Save');

    expect(services.alarmScheduler.listAlarmIds('snoozed')).toEqual([]);
  });
});

describe('leaving', () => {
  test('a double tap on Cancel asks once', async () => {
    await openNewAlarm();
    await typeText('Label', 'Tea');
    const cancelButton = screen.getByRole('button', { name: 'Cancel' });
    await runAndSettle(() => {
      fireEvent.press(cancelButton);
      fireEvent.press(cancelButton);
    });

    await press('Keep editing');

    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  test('VoiceOver’s escape gesture closes a dialog', async () => {
    await openNewAlarm();
    await press('Type the time');

    await runAndSettle(() =>
      fireEvent(
        screen.getByRole('button', { name: 'Done' }),
        'accessibilityEscape',
      ),
    );

    expect(
      screen.queryByRole('button', { name: 'Done' }),
    ).not.toBeOnTheScreen();
  });

  test('Cancel with no change asks nothing', async () => {
    await openNewAlarm();

    await press('Cancel');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });

  test('Keep editing keeps the typed text', async () => {
    await openNewAlarm();
    await typeText('Label', 'Tea');

    await press('Cancel');
    await press('Keep editing');

    expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
  });

  test('hardware back asks before it discards a change', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ alarms: [createAlarm({ label: 'Tea' })] });
    await openAlarm('Tea');
    await typeText('Label', 'Coffee');
    const [, handleBackPress] = addListener.mock.calls.at(-1);

    await runAndSettle(handleBackPress);
    await press('Discard');

    expect(getRow('Tea')).toBeOnTheScreen();
  });

  test('Delete removes the alarm without asking about unsaved changes', async () => {
    const { alarmScheduler } = await renderApp({
      alarms: [createAlarm({ label: 'Tea' })],
    });
    await openAlarm('Tea');
    await typeText('Label', 'Coffee');

    await press('Delete alarm');
    await press('Delete');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
    expect(alarmScheduler.getScheduledTimes()).toEqual({});
  });
});
