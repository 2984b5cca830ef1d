import { screen } from '@testing-library/react-native';
import { createWavBytes } from '../../createAudioBytes';
import { press, renderApp } from '../../renderApp';

/** Launches with `options` and opens the Sound Picker from the toolbar. */
export const openSoundLibrary = async options => {
  const services = await renderApp(options);
  await press('Sounds');
  return services;
};

export const importFile = (services, name, bytes = createWavBytes()) => {
  services.soundImporter.setNextFile({ name, bytes });
  return press(/^Import from Files/);
};

export const deleteSound = async name => {
  await press(`Options for ${name}`);
  await press('Delete');
  await press('Delete');
};

/** The names in the Imported section, in order. */
export const listImportedNames = () =>
  screen
    .queryAllByLabelText(/^Options for /)
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));

export const getCheckedSound = () =>
  screen.getByRole('radio', { checked: true });

/** The sound that the system holds for each scheduled alarm. */
export const listScheduledSoundUris = ({ alarmScheduler }) =>
  Object.values(alarmScheduler.system.state.entries).map(
    entry => entry.alarm.soundUri,
  );
