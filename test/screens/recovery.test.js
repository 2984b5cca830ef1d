import { screen } from '@testing-library/react-native';
import { createAlarm } from '../createAlarm';
import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTimeTo, getRow, launchApp, press } from '../renderApp';

const FailingWheel = () => {
  throw new Error('WheelPicker failed to render');
};

const createFailingServices = () => ({
  ...createFakeServices({ alarms: [createAlarm({ label: 'Tea' })] }),
  WheelPicker: FailingWheel,
});

// React logs every error that a boundary catches.
const silenceConsoleError = () =>
  jest.spyOn(console, 'error').mockImplementation(() => {});

const renderAfterError = async () => {
  const consoleError = silenceConsoleError();
  const services = await launchApp(createFailingServices());
  await press('New alarm');
  consoleError.mockRestore();
  return services;
};

test('a render error shows a recovery screen that reopens the list', async () => {
  await renderAfterError();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Reopen Larkbell');

  expect(getRow('Tea')).toBeOnTheScreen();
});

test('after a render error an alarm still rings and can be stopped', async () => {
  const services = await renderAfterError();
  await advanceTimeTo(services, '2024-05-14T07:00:00+02:00');
  expect(services.alarmScheduler.listAlarmIds('ringing')).toHaveLength(1);

  await press('Stop');

  expect(services.alarmScheduler.listAlarmIds('ringing')).toEqual([]);
});

test('reopening does not repeat the link that led to the error', async () => {
  const consoleError = silenceConsoleError();
  const services = createFailingServices();
  services.links.initialUrl = 'larkbell://alarm/new';
  await launchApp(services);
  consoleError.mockRestore();

  await press('Reopen Larkbell');

  expect(getRow('Tea')).toBeOnTheScreen();
});
