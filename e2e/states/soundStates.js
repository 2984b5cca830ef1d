import { createCafBytes, createWavBytes } from '../../test/createAudioBytes';
import { importFile } from '../support/importFile';
import { createState, typeText } from './createState';
import { LONGEST_TEXT, SAMPLES } from './samplePhones';

const createImportErrorState = (name, createBytes, title) =>
  createState({}, 'Sounds', async page => {
    await importFile(page, name, createBytes());
    await page.getByText(title).waitFor();
  });

const stallNextImport = page =>
  page.evaluate(() => {
    globalThis.preview.services.soundImporter.importFile = (
      file,
      soundId,
      onProgress,
    ) => new Promise(() => onProgress(0.62));
  });

const fillStorage = page =>
  page.evaluate(() => {
    globalThis.preview.services.storage.isFull = true;
  });

const importShortFile = page =>
  importFile(page, 'Rooster.wav', createWavBytes({ durationSec: 4 }));

export const SOUND_STATES = {
  sounds: createState(SAMPLES, 'Sounds'),
  'sounds-empty': createState({}, 'Sounds'),
  'sounds-longest-text': createState(LONGEST_TEXT, 'Sounds'),
  'sounds-playing': createState(
    SAMPLES,
    'New alarm',
    /^Sound,/,
    'Play First Light',
    page =>
      page.evaluate(() => globalThis.preview.services.clock.advanceBy(8000)),
  ),
  'sounds-play-failed': createState(SAMPLES, 'Sounds', 'Play Guitar riff'),
  'sounds-importing': createState(
    SAMPLES,
    'Sounds',
    stallNextImport,
    importShortFile,
  ),
  'sounds-imported': createState({}, 'Sounds', importShortFile, page =>
    page.getByRole('radio', { name: /^Rooster/ }).waitFor(),
  ),
  'sounds-error-too-long': createImportErrorState(
    'Song.wav',
    () => createWavBytes({ durationSec: 45 }),
    'Sound must be 30 seconds or less',
  ),
  'sounds-error-too-large': createImportErrorState(
    'Studio.wav',
    () =>
      createWavBytes({
        sampleRate: 192000,
        channelCount: 2,
        data: Buffer.alloc(11 * 2 ** 20),
      }),
    'Sound must be 10 MB or less',
  ),
  'sounds-error-format': createImportErrorState(
    'Song.mp3',
    () => Buffer.alloc(64),
    'Unsupported format',
  ),
  'sounds-error-codec': createImportErrorState(
    'Memo.caf',
    () => createCafBytes({ codecId: 'alac' }),
    'Unsupported format',
  ),
  'sounds-error-unreadable': createImportErrorState(
    'Cut.wav',
    () => createWavBytes().subarray(0, 24),
    'File could not be read',
  ),
  'sounds-error-full': createState(
    {},
    'Sounds',
    fillStorage,
    importShortFile,
    page => page.getByText('Sound could not be saved').waitFor(),
  ),
  'sounds-actions': createState(SAMPLES, 'Sounds', /^Options for Harbour/),
  'sounds-rename': createState(LONGEST_TEXT, 'Sounds', /^Options/, 'Rename'),
  'sounds-rename-error': createState(
    SAMPLES,
    'Sounds',
    /^Options/,
    'Rename',
    typeText('lark'),
    'Save',
  ),
  'sounds-delete': createState(
    SAMPLES,
    'Sounds',
    /^Options for Harbour/,
    'Delete',
  ),
  'sounds-delete-longest-text': createState(
    LONGEST_TEXT,
    'Sounds',
    /^Options/,
    'Delete',
  ),
};
