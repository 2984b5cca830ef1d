import { screen } from '@testing-library/react-native';
import { createAlarm, createUuid } from '../../createAlarm';
import { press, runAndSettle } from '../../renderApp';
import { getCheckedSound, openSoundLibrary } from './soundSteps';

let services;

const listStopButtons = () =>
  screen.queryAllByRole('button', { name: /^Stop ./ });

beforeEach(async () => {
  services = await openSoundLibrary({ alarms: [createAlarm()] });
  await press('Play Lark');
});

test('a preview plays without choosing the sound', () => {
  expect(services.soundPlayer.playingUri).toBe('builtin:lark.wav');
  expect(getCheckedSound()).toHaveAccessibleName(/^First Light/);
});

test('a second preview replaces the first', async () => {
  await press('Play Pulse');

  expect(services.soundPlayer.playingUri).toBe('builtin:pulse.wav');
  expect(listStopButtons()).toHaveLength(1);
});

test('choosing a sound previews it', async () => {
  await press(/^Dewdrops/, 'radio');

  expect(services.soundPlayer.playingUri).toBe('builtin:dewdrops.wav');
});

test('the button returns to Play when the sound ends', async () => {
  await runAndSettle(() => services.soundPlayer.finishPlayback());

  expect(listStopButtons()).toEqual([]);
});

test('a sound that cannot be played says so', async () => {
  services.soundPlayer.failNextPlay();

  await press('Play Pulse');

  expect(screen.getByText('This sound couldn’t be played')).toBeOnTheScreen();
  expect(listStopButtons()).toEqual([]);
});

test.each([
  ['on Stop', () => press('Stop Lark')],
  ['on leaving the screen', () => press('Back')],
  [
    'when another screen opens',
    () => runAndSettle(() => services.links.open('larkbell://alarm/new')),
  ],
  [
    'on backgrounding',
    () => runAndSettle(() => services.appLifecycle.setActive(false)),
  ],
  [
    'when an alarm rings',
    () => runAndSettle(() => services.alarmScheduler.fire(createUuid(1))),
  ],
])('a preview stops %s', async (_, interrupt) => {
  await interrupt();

  expect(services.soundPlayer.playingUri).toBeNull();
});
