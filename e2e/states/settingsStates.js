import { createAlarm } from '../../test/createAlarm';
import { createCafBytes, createWavBytes } from '../../test/createAudioBytes';
import {
  GARDEN_ID,
  createCategories,
  createNumberedCategories,
} from '../../test/screens/categories/createCategories';
import { createSound } from '../../test/screens/sounds/createSound';
import { importFile } from '../support/importFile';
import { SAMPLE_ALARMS, tapButton } from '../support/phone';

const SAMPLES = {
  alarms: SAMPLE_ALARMS.map((alarm, index) =>
    index < 4 ? alarm : { ...alarm, soundId: 'harbour', categoryId: GARDEN_ID },
  ),
  categories: createCategories(),
  sounds: [
    createSound(),
    createSound({
      id: 'guitar',
      name: 'Guitar riff',
      format: 'wav',
      durationSec: 12,
    }),
  ],
};
const LONGEST_TEXT = {
  alarms: [createAlarm({ soundId: 'harbour', categoryId: GARDEN_ID })],
  categories: createCategories(['Wednesday women’s rowing']),
  sounds: [createSound({ name: 'Harbour_bells_Kristiansund_FINAL_mix (2)' })],
  settings: {
    defaultSoundId: 'harbour',
    defaultSnoozeMinutes: 30,
    haptics: true,
    gradualVolume: true,
  },
};
const CATEGORY_LIMIT = { categories: createNumberedCategories() };
const ANDROID = { device: { platform: 'android' } };

/** Each of `steps` is the name of a button to tap, or a function of `page`. */
const createState = (phone, ...steps) => ({
  phone,
  open: async page => {
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : tapButton(page, step));
    }
  },
});

const typeText = text => page => page.getByRole('textbox').last().fill(text);
const tapRadio = name => page => page.getByRole('radio', { name }).click();
const scrollToText = text => page =>
  page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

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

/** `controlName` is the fake scheduler's `delayNextCall` or `failNextCall`. */
const createDeletionState = controlName =>
  createState(
    SAMPLES,
    'Settings',
    page =>
      page.evaluate(name => {
        globalThis.preview.services.alarmScheduler[name]('clearData');
      }, controlName),
    'Delete all data',
    typeText('DELETE'),
    'Delete all',
    scrollToText(/uploads nothing/),
  );

const SOUND_STATES = {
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

const CATEGORY_STATES = {
  categories: createState(SAMPLES, 'Categories'),
  'categories-empty': createState({}, 'Categories'),
  'categories-longest-text': createState(
    LONGEST_TEXT,
    'Categories',
    scrollToText('New category'),
  ),
  'categories-limit': createState(
    CATEGORY_LIMIT,
    'Categories',
    scrollToText('New category'),
  ),
  'categories-sheet-limit': createState(
    CATEGORY_LIMIT,
    'New alarm',
    /^Category,/,
    scrollToText('New category'),
  ),
  'category-new': createState({}, 'Categories', /^New category/),
  'category-edit': createState(SAMPLES, 'Categories', /^Garden/),
  'category-preset': createState(SAMPLES, 'Categories', /^Work/),
  'category-longest-text': createState(
    LONGEST_TEXT,
    'Categories',
    /^Wednesday/,
  ),
  'category-error': createState(
    {},
    'Categories',
    /^New category/,
    typeText(' work'),
    'Save',
  ),
  'category-delete': createState(
    SAMPLES,
    'Categories',
    /^Garden/,
    'Delete category',
  ),
  'category-discard': createState(
    {},
    'Categories',
    /^New category/,
    tapRadio('Paw'),
    'Cancel',
  ),
};

export const SETTINGS_STATES = {
  ...SOUND_STATES,
  ...CATEGORY_STATES,
  settings: createState({}, 'Settings'),
  'settings-android': createState({ ...LONGEST_TEXT, ...ANDROID }, 'Settings'),
  'settings-snooze': createState({}, 'Settings', /^Default snooze/),
  'settings-delete': createState(SAMPLES, 'Settings', 'Delete all data'),
  'settings-delete-error': createState(
    SAMPLES,
    'Settings',
    'Delete all data',
    typeText('yes'),
    'Delete all',
  ),
  'settings-delete-busy': createDeletionState('delayNextCall'),
  'settings-delete-failed': createDeletionState('failNextCall'),
  'settings-licenses': createState({}, 'Settings', 'Licenses'),
  'settings-license-text': createState(
    {},
    'Settings',
    'Licenses',
    /^Font Awesome Free/,
  ),
  widgets: createState({}, 'Settings', 'Widgets and voice'),
  'widgets-small': createState(
    ANDROID,
    'Settings',
    'Widgets and voice',
    tapRadio('Small'),
  ),
  'widgets-large': createState(
    {},
    'Settings',
    'Widgets and voice',
    tapRadio('Large'),
  ),
  'widgets-lock-screen': createState(
    {},
    'Settings',
    'Widgets and voice',
    scrollToText(/^Your next alarm, in three styles/),
  ),
  'widgets-voice': createState(
    {},
    'Settings',
    'Widgets and voice',
    scrollToText(/^Siri asks/),
  ),
  'widgets-voice-android': createState(
    ANDROID,
    'Settings',
    'Widgets and voice',
    scrollToText(/^Say this/),
  ),
};
