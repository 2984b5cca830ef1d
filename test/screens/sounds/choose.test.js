import { screen } from '@testing-library/react-native';
import { createAlarm, createUuid } from '../../createAlarm';
import {
  openAlarm,
  press,
  renderApp,
  runAndSettle,
  typeText,
} from '../../renderApp';
import { createSound } from './createSound';
import {
  deleteSound,
  getCheckedSound,
  importFile,
  listScheduledSoundUris,
  openSoundLibrary,
} from './soundSteps';

const openPickerFromEditor = async () => {
  const services = await renderApp({
    sounds: [createSound()],
    alarms: [createAlarm({ label: 'Ferry' })],
  });
  await openAlarm('Ferry');
  await typeText('Label', 'Early ferry');
  await press(/^Sound,/);
  return services;
};

test('the sound chosen in the library is the default for new alarms', async () => {
  await openSoundLibrary();

  await press(/^Lark/, 'radio');
  expect(getCheckedSound()).toHaveAccessibleName(/^Lark, Default/);
  await press('Back');
  await press('New alarm');

  expect(screen.getByRole('button', { name: 'Sound, Lark' })).toBeOnTheScreen();
});

describe('from the editor', () => {
  test('the chosen sound is saved with the other edits', async () => {
    const services = await openPickerFromEditor();

    await press(/^Lark/, 'radio');
    await press('Back');
    expect(screen.getByDisplayValue('Early ferry')).toBeOnTheScreen();
    await press('Save');

    expect(listScheduledSoundUris(services)).toEqual(['builtin:lark.wav']);
  });

  test('a choice leaves the default sound alone', async () => {
    await openPickerFromEditor();

    await press(/^Lark/, 'radio');
    await press('Back');
    await press('Save');
    await press('Sounds');

    expect(getCheckedSound()).toHaveAccessibleName(/^First Light/);
  });

  test('an import becomes the alarm’s sound', async () => {
    const services = await openPickerFromEditor();

    await importFile(services, 'Gong.wav');
    await press('Back');

    expect(
      screen.getByRole('button', { name: 'Sound, Gong' }),
    ).toBeOnTheScreen();
  });

  test('a widget tap on the same alarm closes the picker', async () => {
    const { links } = await openPickerFromEditor();

    await runAndSettle(() => links.open(`larkbell://alarm/${createUuid(1)}`));
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Alarms' })).toBeOnTheScreen();
  });

  test('a chosen sound that is then deleted falls back', async () => {
    const services = await openPickerFromEditor();
    await press(/^Harbour bells/, 'radio');

    await deleteSound('Harbour bells');
    expect(getCheckedSound()).toHaveAccessibleName(/^First Light/);
    await press('Back');
    await press('Save');

    expect(listScheduledSoundUris(services)).toEqual([
      'builtin:first_light.wav',
    ]);
  });
});
