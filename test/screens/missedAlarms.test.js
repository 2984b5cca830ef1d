import { screen } from '@testing-library/react-native';
import { createAlarm } from '../createAlarm';
import {
  advanceTimeTo,
  closeApp,
  launchApp,
  press,
  renderApp,
  restartApp,
} from '../renderApp';

const ALARM = createAlarm({ label: 'Tea' });

const scheduleAndClose = async () => {
  const services = await renderApp({ alarms: [ALARM] });
  closeApp();
  return services;
};

const launchAfterTimeout = async () => {
  const services = await scheduleAndClose();
  await advanceTimeTo(services, '2024-05-14T07:40:00+02:00');
  services.alarmScheduler.timeOut(ALARM.id);
  return launchApp(services);
};

test('a ring that timed out is reported with its label and time', async () => {
  await launchAfterTimeout();

  expect(screen.getByText('Tea · Today, 07:00 Not answered')).toBeOnTheScreen();
});

test('a ring while the phone was off is reported', async () => {
  const services = await scheduleAndClose();
  services.alarmScheduler.setPoweredOn(false);
  await advanceTimeTo(services, '2024-05-14T10:00:00+02:00');
  services.alarmScheduler.setPoweredOn(true);

  await launchApp(services);

  expect(
    screen.getByText(/^Tea · Today, 07:00 Phone was off/),
  ).toBeOnTheScreen();
});

test('a ring that left no event is not reported as missed', async () => {
  const services = await scheduleAndClose();
  await advanceTimeTo(services, '2024-05-14T07:01:00+02:00');
  services.alarmScheduler.stop(ALARM.id);
  services.alarmScheduler.system.state.events = [];

  await launchApp(services);

  expect(screen.getByText('Rings in 23 h 59 min')).toBeOnTheScreen();
  expect(screen.queryByText('Missed alarm')).toBeNull();
});

test('the notice stays across a restart until it is dismissed', async () => {
  const services = await launchAfterTimeout();
  await restartApp(services);

  await press('Dismiss: Missed alarm');
  await restartApp(services);

  expect(screen.queryByText('Missed alarm')).toBeNull();
});
