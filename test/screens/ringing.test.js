import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MINUTE_MS } from '../../src/constants/time';
import { createAlarm, createUuid } from '../createAlarm';
import {
  advanceTime,
  advanceTimeTo,
  press,
  renderApp,
  runAndSettle,
  typeText,
} from '../renderApp';

const RING_AT = '2024-05-14T07:00:00+02:00';

const renderRinging = async fields => {
  const services = await renderApp({ alarms: [createAlarm(fields)] });
  await advanceTimeTo(services, RING_AT);
  return services;
};

test('Stop ends the ring and schedules the next one', async () => {
  const { alarmScheduler } = await renderRinging();

  await press('Stop');

  expect(alarmScheduler.listAlarmIds('ringing')).toEqual([]);
  expect(screen.getByText('Rings in 1 d')).toBeOnTheScreen();
});

test('a double tap on Stop leaves a second alarm ringing', async () => {
  const alarms = [1, 2].map(index => createAlarm({ id: createUuid(index) }));
  const services = await renderApp({ alarms });
  await advanceTimeTo(services, RING_AT);
  const tapStop = () =>
    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

  await act(async () => tapStop());
  await runAndSettle(tapStop);

  expect(services.alarmScheduler.listAlarmIds('ringing')).toHaveLength(1);
});

test('there is no Snooze button when snooze is off', async () => {
  await renderRinging({ snoozeEnabled: false });

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Stop' }),
  ]);
});

test('the snooze count grows with each snooze', async () => {
  const services = await renderRinging();

  for (const expectedText of [
    /Snoozed once/,
    /Snoozed twice/,
    /Snoozed 3 times/,
  ]) {
    await press('Snooze 9 min');
    await advanceTime(services, 9 * MINUTE_MS);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('a refused snooze keeps ringing and says so', async () => {
  const { alarmScheduler } = await renderRinging();
  alarmScheduler.failNextCall('snoozeAlarm');

  await press('Snooze 9 min');

  expect(
    screen.getByRole('button', { name: 'Couldn’t snooze. Try again.' }),
  ).toBeOnTheScreen();
});

test('screen-reader focus starts on Stop', async () => {
  await renderRinging();

  const [view, eventType] =
    AccessibilityInfo.sendAccessibilityEvent.mock.calls.at(-1);

  expect(eventType).toBe('focus');
  expect(view.props.accessibilityLabel).toBe('Stop');
});

test('a ring over an open dialog keeps what was typed in it', async () => {
  const services = await renderApp({ alarms: [createAlarm()] });
  await press('New alarm');
  await press('Type the time');
  await typeText('Time', '184');

  await advanceTimeTo(services, RING_AT);
  await press('Stop');

  expect(screen.getByDisplayValue('184')).toBeOnTheScreen();
});
