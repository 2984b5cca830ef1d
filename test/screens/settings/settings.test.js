import { screen } from '@testing-library/react-native';
import packageManifest from '../../../package.json';
import { press, renderApp, restartApp } from '../../renderApp';

const openSettings = async (platform = 'ios') => {
  const services = await renderApp({ device: { platform } });
  await press('Settings');
  return services;
};

const getButton = name => screen.getByRole('button', { name });

test('the default sound is chosen in the Sound Picker', async () => {
  await openSettings();

  await press('Default sound, First Light');
  await press(/^Pulse/, 'radio');
  await press('Back');

  expect(getButton('Default sound, Pulse')).toBeOnTheScreen();
});

test('a new alarm gets the default snooze length, also after a restart', async () => {
  const services = await openSettings();
  await press('Default snooze, 9 min');
  await press('15 minutes', 'radio');

  await restartApp(services);
  await press('New alarm');

  expect(getButton('Snooze length, 15 min')).toBeOnTheScreen();
});

test('with haptics off a control no longer vibrates', async () => {
  const services = await openSettings('android');
  await press(/^Haptics/, 'switch');
  const playHaptic = jest.spyOn(services.haptics, 'play');

  await press(/^Gradual volume/, 'switch');

  expect(playHaptic).not.toHaveBeenCalled();
});

test('gradual volume reaches the scheduler on Android', async () => {
  const { alarmScheduler } = await openSettings('android');

  await press(/^Gradual volume/, 'switch');

  expect(alarmScheduler.system.state.snapshot.gradualVolume).toBe(true);
});

test('iOS has no gradual volume setting', async () => {
  await openSettings('ios');

  expect(screen.queryByText('Gradual volume')).toBeNull();
});

test('the version is shown', async () => {
  await openSettings();

  expect(screen.getByText(packageManifest.version)).toBeOnTheScreen();
});

test.each([
  ['ios', /Siri, set an alarm in Larkbell/, /Tap Widgets and find/],
  ['android', /Tap Widgets and find/, /Siri|Lock Screen/],
])(
  'the widgets page on %s describes only that platform',
  async (platform, expectedText, absentText) => {
    await openSettings(platform);

    await press('Widgets and voice');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(absentText)).toBeNull();
  },
);

test('the widget picture follows the chosen size', async () => {
  await openSettings();
  await press('Widgets and voice');
  expect(screen.queryByText('Bins out')).toBeNull();

  await press('Large', 'radio');

  expect(screen.getByText('Bins out')).toBeOnTheScreen();
});
