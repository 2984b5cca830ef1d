import { screen } from '@testing-library/react-native';
import { press, typeText } from '../../renderApp';
import {
  deleteSound,
  getCheckedSound,
  importFile,
  listImportedNames,
  openSoundLibrary,
} from './soundSteps';

let services;

const renameSound = async name => {
  await press('Options for Gong');
  await press('Rename');
  await typeText('Sound name', name);
  await press('Save');
};

beforeEach(async () => {
  services = await openSoundLibrary();
  await importFile(services, 'Gong.wav');
});

test.each([
  ['  Temple \n gong ', 'Temple gong'],
  ['GONG', 'GONG'],
])('renaming to %j gives %j', async (typedName, expectedName) => {
  await renameSound(typedName);

  expect(listImportedNames()).toEqual([expectedName]);
});

test.each([
  ['   ', 'Enter a name'],
  ['lark ', 'Another sound has this name'],
  ['a'.repeat(41), 'Use a shorter name'],
])('the name %j is refused and stays typed', async (typedName, message) => {
  await renameSound(typedName);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sound name').props.value).toBe(typedName);
});

test('deleting a sound removes its file and no other', async () => {
  await importFile(services, 'Horn.wav');
  const [, hornFileName] = services.soundImporter.getFileNames();

  await deleteSound('Gong');

  expect(listImportedNames()).toEqual(['Horn']);
  expect(services.soundImporter.getFileNames()).toEqual([hornFileName]);
});

test('a cancelled delete keeps the sound', async () => {
  await press('Options for Gong');
  await press('Delete');
  await press('Cancel');

  expect(listImportedNames()).toEqual(['Gong']);
});

test('deleting the default sound restores the built-in default', async () => {
  await press(/^Gong/, 'radio');

  await deleteSound('Gong');

  expect(getCheckedSound()).toHaveAccessibleName(/^First Light/);
});

test('a delete that cannot be stored keeps the file', async () => {
  services.storage.isFull = true;

  await deleteSound('Gong');

  expect(services.soundImporter.getFileNames()).toHaveLength(1);
});
