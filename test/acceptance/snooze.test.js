import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import { createAlarm } from '../createAlarm';
import { advanceTime, advanceTimeTo, press, renderApp } from '../renderApp';

test('check 8: a 5-minute snooze rings again 5 minutes later', async () => {
  const services = await renderApp({
    alarms: [createAlarm({ snoozeMinutes: 5 })],
  });
  await advanceTimeTo(services, '2024-05-14T07:00:00+02:00');

  await press('Snooze 5 min');
  await advanceTime(services, 5 * MINUTE_MS - 1);
  expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  await advanceTime(services, 1);

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  expect(screen.getByText(/Snoozed once/)).toBeOnTheScreen();
});
