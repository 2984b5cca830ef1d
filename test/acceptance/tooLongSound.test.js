import { screen } from '@testing-library/react-native';
import { createWavBytes } from '../createAudioBytes';
import {
  importFile,
  listImportedNames,
  openSoundLibrary,
} from '../screens/sounds/soundSteps';

test('check 6: a 45 s WAV is rejected with the length message, and nothing is added', async () => {
  const services = await openSoundLibrary();

  await importFile(services, 'Song.wav', createWavBytes({ durationSec: 45 }));

  expect(
    screen.getByText('Sound must be 30 seconds or less'),
  ).toBeOnTheScreen();
  expect(listImportedNames()).toEqual([]);
  expect(services.soundImporter.getFileNames()).toEqual([]);
});
