import { createState, scrollToText, tapRadio, typeText } from './createState';
import { LONGEST_TEXT, SAMPLES } from './samplePhones';

const ANDROID = { device: { platform: 'android' } };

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

export const SETTINGS_STATES = {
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
