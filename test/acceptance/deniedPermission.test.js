import { screen } from '@testing-library/react-native';
import { press, renderApp, restartApp } from '../renderApp';

test('check 12: with permission denied, an alarm is saved as not scheduled', async () => {
  const services = await renderApp({ permission: 'denied' });

  await press('Create');
  await press('Save');
  await restartApp(services);

  expect(screen.getByText('Not scheduled')).toBeOnTheScreen();
  expect(screen.getByText('Allow alarms in system settings')).toBeOnTheScreen();
  expect(services.alarmScheduler.getScheduledTimes()).toEqual({});
});
