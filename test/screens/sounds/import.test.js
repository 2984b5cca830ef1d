import { screen } from '@testing-library/react-native';
import { createUnreadableError } from '../../../src/domain/audio/soundError';
import {
  createAiffBytes,
  createCafBytes,
  createWavBytes,
} from '../../createAudioBytes';
import { createFakeServices } from '../../fakes/createFakeServices';
import {
  launchApp,
  press,
  renderApp,
  restartApp,
  runAndSettle,
  typeText,
} from '../../renderApp';
import { createSound } from './createSound';
import {
  getCheckedSound,
  importFile,
  listImportedNames,
  openSoundLibrary,
} from './soundSteps';

const OPENED_URI = 'file:///Inbox/Gong.wav';

const registerOpenedFile = ({ soundImporter }) =>
  soundImporter.registerFile(OPENED_URI, {
    name: 'Gong.wav',
    bytes: createWavBytes(),
  });

/** Holds the next import at `progress` until the returned function is called. */
const delayNextImport = ({ soundImporter }, progress) => {
  let resumeImport;
  const resumed = new Promise(resolve => (resumeImport = resolve));
  jest
    .spyOn(soundImporter, 'importFile')
    .mockImplementationOnce(async (file, soundId, onProgress) => {
      onProgress(progress);
      await resumed;
      return soundImporter.pipeline.importFile(file, soundId, onProgress);
    });
  return resumeImport;
};

test('an imported sound shows its format and length, also after a restart', async () => {
  const services = await openSoundLibrary();
  await importFile(services, 'Gong.AIF', createAiffBytes({ durationSec: 3 }));

  await restartApp(services);
  await press('Sounds');

  expect(
    screen.getByRole('radio', { name: 'Gong, AIFF, 3 seconds' }),
  ).toBeOnTheScreen();
  expect(services.soundImporter.getFileNames()).toHaveLength(1);
});

test('an import into the library leaves the default sound alone', async () => {
  const services = await openSoundLibrary();

  await importFile(services, 'Gong.wav');

  expect(getCheckedSound()).toHaveAccessibleName(/^First Light/);
});

test.each([
  [
    'numbers duplicates',
    ['Gong.wav', 'gong.wav', 'Gong.wav'],
    ['Gong', 'gong (2)', 'Gong (3)'],
  ],
  ['avoids a built-in name', ['Lark.wav'], ['Lark (2)']],
  [
    'fits a number in 40 characters',
    [`${'a'.repeat(50)}.wav`, `${'a'.repeat(50)}.wav`],
    ['a'.repeat(40), `${'a'.repeat(36)} (2)`],
  ],
  [
    'matches a decomposed accent',
    ['Réveil.wav', 'Re\u0301veil.wav'],
    ['Réveil', 'Réveil (2)'],
  ],
  ['replaces a blank file name', [' .wav'], ['Imported sound']],
  [
    'keeps markup as text',
    ['{{name}} $t(sounds.import) <b>.wav'],
    ['{{name}} $t(sounds.import) <b>'],
  ],
])('the name of an import %s', async (_, fileNames, expectedNames) => {
  const services = await openSoundLibrary();

  for (const fileName of fileNames) {
    await importFile(services, fileName);
  }

  expect(listImportedNames()).toEqual(expectedNames);
});

test.each([
  ['Song.mp3', new Uint8Array(64), 'Unsupported format'],
  ['Memo.caf', createCafBytes({ codecId: 'alac' }), /uses Apple Lossless/],
  ['Cut.wav', createWavBytes().subarray(0, 24), 'File could not be read'],
])('%s is refused with its cause', async (fileName, bytes, expectedText) => {
  const services = await openSoundLibrary();

  await importFile(services, fileName, bytes);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(listImportedNames()).toEqual([]);
});

test.each([
  ['file', ({ soundImporter }) => soundImporter.setFreeSpace(100)],
  ['record', ({ storage }) => (storage.isFull = true)],
])('no space for the %s leaves no file and no record', async (_, fillDisk) => {
  const services = await openSoundLibrary();
  fillDisk(services);

  await importFile(services, 'Gong.wav');

  expect(screen.getByText('Sound could not be saved')).toBeOnTheScreen();
  expect(listImportedNames()).toEqual([]);
  expect(services.soundImporter.getFileNames()).toEqual([]);
});

test('a cancelled picker is no error', async () => {
  await openSoundLibrary();

  await press(/^Import from Files/);

  expect(screen.queryByRole('button', { name: /^Dismiss/ })).toBeNull();
});

test('a failed picker shows an error until the next import', async () => {
  const services = await openSoundLibrary();
  jest
    .spyOn(services.soundImporter, 'pickFile')
    .mockRejectedValueOnce(createUnreadableError('The picker failed'));

  await press(/^Import from Files/);
  expect(screen.getByText('File could not be read')).toBeOnTheScreen();
  await importFile(services, 'Gong.wav');

  expect(screen.queryByText('File could not be read')).toBeNull();
});

test('a running import shows its progress', async () => {
  const services = await openSoundLibrary();
  const resumeImport = delayNextImport(services, 0.4);

  await importFile(services, 'Gong.wav');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  await runAndSettle(resumeImport);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('an import that fails after the user left the screen shows a toast', async () => {
  const services = await openSoundLibrary();
  const resumeImport = delayNextImport(services, 0);
  await importFile(services, 'Song.mp3', new Uint8Array(64));
  await press('Back');

  await runAndSettle(resumeImport);

  expect(screen.getByText('Unsupported format')).toBeOnTheScreen();
});

describe('a file opened from the system', () => {
  test('is imported when it launches the app', async () => {
    const services = createFakeServices();
    services.links.initialUrl = registerOpenedFile(services).uri;

    await launchApp(services);

    expect(listImportedNames()).toEqual(['Gong']);
    expect(services.soundImporter.getFileNames()).toHaveLength(1);
  });

  test('is imported once each time it is opened', async () => {
    const services = await openSoundLibrary();
    registerOpenedFile(services);

    await runAndSettle(() => services.links.open(OPENED_URI));
    await runAndSettle(() => services.links.open(OPENED_URI));

    expect(listImportedNames()).toEqual(['Gong', 'Gong (2)']);
  });

  test('keeps the values of an open editor', async () => {
    const services = await renderApp();
    registerOpenedFile(services);
    await press('New alarm');
    await typeText('Label', 'Ferry');

    await runAndSettle(() => services.links.open(OPENED_URI));
    await press('Back');

    expect(screen.getByDisplayValue('Ferry')).toBeOnTheScreen();
  });

  test('shows an error when it is gone', async () => {
    const services = await renderApp();

    await runAndSettle(() => services.links.open(OPENED_URI));

    expect(screen.getByText('File could not be read')).toBeOnTheScreen();
  });
});

describe('at launch', () => {
  const createServicesWithFiles = () => {
    const services = createFakeServices({ sounds: [createSound()] });
    services.soundImporter.files.set('harbour.wav', createWavBytes());
    services.soundImporter.files.set('killed.wav', createWavBytes());
    return services;
  };

  test('the file of a killed import is deleted', async () => {
    const services = await launchApp(createServicesWithFiles());

    expect(services.soundImporter.getFileNames()).toEqual(['harbour.wav']);
  });

  test('damaged data keeps every file', async () => {
    const services = createServicesWithFiles();
    services.storage.set('sounds', '{');

    await launchApp(services);

    expect(services.soundImporter.getFileNames()).toHaveLength(2);
  });
});
