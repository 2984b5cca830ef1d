import { screen } from '@testing-library/react-native';
import { createAlarm, createUuid } from '../createAlarm';
import { openAlarm, press } from '../renderApp';
import { createSound } from '../screens/sounds/createSound';
import {
  listScheduledSoundUris,
  openSoundLibrary,
} from '../screens/sounds/soundSteps';

const LABELS = ['Ferry', 'Tide'];

test('check 10: both alarms of a deleted sound use the default sound', async () => {
  const sound = createSound();
  const services = await openSoundLibrary({
    sounds: [sound],
    alarms: LABELS.map((label, index) =>
      createAlarm({ id: createUuid(index), label, soundId: sound.id }),
    ),
  });
  expect(listScheduledSoundUris(services)).toEqual([
    sound.fileUri,
    sound.fileUri,
  ]);

  await press('Options for Harbour bells');
  await press('Delete');
  expect(screen.getByText(/^2 alarms use it/)).toBeOnTheScreen();
  await press('Delete');
  await press('Back');

  expect(listScheduledSoundUris(services)).toEqual([
    'builtin:first_light.wav',
    'builtin:first_light.wav',
  ]);
  for (const label of LABELS) {
    await openAlarm(label);
    expect(
      screen.getByRole('button', { name: 'Sound, First Light' }),
    ).toBeOnTheScreen();
    await press('Cancel');
  }
});
