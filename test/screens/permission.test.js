import { screen } from '@testing-library/react-native';
import { createAlarm } from '../createAlarm';
import { press, renderApp, runAndSettle } from '../renderApp';

test('permission is first requested on Save', async () => {
  const { alarmScheduler } = await renderApp({ permission: 'undecided' });
  await press('Create');
  expect(alarmScheduler.countCalls('requestPermission')).toBe(0);

  await press('Save');

  expect(alarmScheduler.countCalls('requestPermission')).toBe(1);
  expect(Object.keys(alarmScheduler.getScheduledTimes())).toHaveLength(1);
});

test('refusing the prompt says that the saved alarm cannot ring', async () => {
  const { alarmScheduler } = await renderApp({ permission: 'undecided' });
  alarmScheduler.permissionAnswer = 'denied';

  await press('Create');
  await press('Save');

  expect(
    screen.getByText('Saved, but it can’t ring until you allow alarms'),
  ).toBeOnTheScreen();
});

test('Permission Help opens system settings and clears once permission is granted', async () => {
  const { alarmScheduler, appLifecycle, deviceSettings } = await renderApp({
    permission: 'denied',
    alarms: [createAlarm()],
  });
  await press(/^Alarms can’t ring/);
  await press('Open settings');
  expect(deviceSettings.openedTargets).toEqual(['permission']);

  alarmScheduler.setPermission('granted');
  await runAndSettle(() => appLifecycle.setActive(true));

  expect(screen.getByText('Rings in 21 h')).toBeOnTheScreen();
  expect(screen.queryByText(/Alarms can’t ring|Not scheduled/)).toBeNull();
});

test('Permission Help shows the prompt when it was never answered', async () => {
  const { alarmScheduler } = await renderApp({
    permission: 'undecided',
    alarms: [createAlarm()],
  });
  await press(/^Alarms can’t ring/);

  await press('Allow alarms');

  expect(Object.keys(alarmScheduler.getScheduledTimes())).toHaveLength(1);
});

test('Permission Help on iPhone warns about hiding the app', async () => {
  await renderApp({ permission: 'denied', device: { platform: 'ios' } });

  await press(/^Alarms can’t ring/);

  expect(screen.getByText(/hidden or requires Face ID/)).toBeOnTheScreen();
});

test.each([
  ['fullScreenBlocked', /^Allow full-screen alarms/],
  ['alarmVolumeMuted', /^Turn up the alarm volume/],
  ['doNotDisturb', /^Let alarms through Do Not Disturb/],
])('the %s warning opens its system screen', async (warning, buttonName) => {
  const { alarmScheduler, appLifecycle, deviceSettings } = await renderApp({
    device: { platform: 'android' },
  });
  alarmScheduler.ringWarnings = [warning];
  await runAndSettle(() => appLifecycle.setActive(true));

  await press(/^You could miss an alarm/);
  await press(buttonName);

  expect(deviceSettings.openedTargets).toEqual([warning]);
});
