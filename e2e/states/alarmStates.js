import { PRESET_CATEGORIES } from '../../src/constants/categories';
import { MAX_ALARM_COUNT } from '../../src/constants/limits';
import { createAlarm, createUuid } from '../../test/createAlarm';
import {
  SAMPLE_ALARMS,
  dragBy,
  getRow,
  jumpToNextRing,
  tapButton,
} from '../support/phone';
import { createState, scrollToText, tapRadio } from './createState';

const SAMPLES = { alarms: SAMPLE_ALARMS };
const LONGEST_ALARM = createAlarm({
  hour: 12,
  minute: 59,
  label: 'Collect the prescription before it shuts',
  categoryId: PRESET_CATEGORIES[3].id,
  rule: {
    mode: 'interval',
    unit: 'week',
    every: 12,
    startDate: '2024-05-13',
    weekdays: [1, 2, 3, 4, 5, 6],
  },
});

const createEditorState = (...radioNames) =>
  createState({}, 'New alarm', ...radioNames.map(tapRadio));

const openEditorThen = buttonName => async page => {
  await getRow(page, 'Wake up').click();
  await tapButton(page, buttonName);
};

const snoozeNextRing = async page => {
  await jumpToNextRing(page);
  await tapButton(page, /^Snooze \d/);
  await page.getByText(/^Snoozed for/).waitFor();
};

const breakWheelPicker = page =>
  page.evaluate(() => {
    // React logs the error that this state is about.
    console.error = () => {};
    globalThis.preview.services.WheelPicker = () => {
      throw new Error('WheelPicker failed to render');
    };
  });

export const ALARM_STATES = {
  list: { phone: SAMPLES },
  'list-empty': {},
  'list-empty-category': {
    phone: { alarms: [createAlarm()] },
    open: tapRadio('Work'),
  },
  'list-all-off': {
    phone: {
      alarms: [createAlarm({ enabled: false })],
      device: { is24HourClock: true },
    },
  },
  'list-longest-text': { phone: { alarms: [LONGEST_ALARM] } },
  'list-denied': { phone: { ...SAMPLES, permission: 'denied' } },
  'list-damaged-data': { phone: { storedValues: { alarms: '{' } } },
  'list-limit': {
    phone: {
      alarms: Array.from({ length: MAX_ALARM_COUNT }, (_, index) =>
        createAlarm({
          id: createUuid(index),
          hour: 17 + (index % 4),
          minute: index % 60,
        }),
      ),
    },
    open: page => tapButton(page, 'New alarm'),
  },
  'list-swiped-left': {
    phone: { alarms: [SAMPLE_ALARMS[2]] },
    open: page => dragBy(page, getRow(page, 'Morning run'), -120, 0),
  },
  'list-swiped-right': {
    phone: { alarms: [SAMPLE_ALARMS[2]] },
    open: page => dragBy(page, getRow(page, 'Morning run'), 150, 0),
  },
  'list-actions': {
    phone: SAMPLES,
    open: page => getRow(page, 'Wake up').click({ delay: 900 }),
  },
  'list-snoozed': {
    phone: { alarms: [SAMPLE_ALARMS[2]] },
    open: snoozeNextRing,
  },
  'editor-once': createEditorState(),
  'editor-weekly-error': createState(
    {},
    'New alarm',
    tapRadio('Weekly'),
    'Save',
  ),
  'editor-interval': {
    phone: SAMPLES,
    open: page => getRow(page, 'Bins out').click(),
  },
  'editor-monthly-day': createEditorState('Monthly', 'Day 31'),
  'editor-monthly-weekday': createEditorState('Monthly', 'Nth weekday'),
  'editor-options': {
    phone: { alarms: [LONGEST_ALARM] },
    open: async page => {
      await getRow(page, LONGEST_ALARM.label).click();
      await page
        .getByRole('button', { name: 'Delete alarm' })
        .scrollIntoViewIfNeeded();
    },
  },
  'editor-date': createState({}, 'New alarm', /^Date/),
  'editor-type-time': { phone: SAMPLES, open: openEditorThen('Type the time') },
  'editor-category': { phone: SAMPLES, open: openEditorThen(/^Category/) },
  'editor-snooze-length': {
    phone: SAMPLES,
    open: openEditorThen(/^Snooze length/),
  },
  'editor-delete': { phone: SAMPLES, open: openEditorThen('Delete alarm') },
  'editor-discard': createState({}, 'New alarm', tapRadio('Weekly'), 'Cancel'),
  ringing: {
    phone: SAMPLES,
    open: async page => {
      await snoozeNextRing(page);
      await jumpToNextRing(page);
    },
  },
  'ringing-longest-text': {
    phone: { alarms: [LONGEST_ALARM, { ...LONGEST_ALARM, id: createUuid(2) }] },
    open: jumpToNextRing,
  },
  recovery: createState(
    {},
    breakWheelPicker,
    'New alarm',
    scrollToText('Something went wrong'),
  ),
  'permission-denied': {
    phone: { permission: 'denied' },
    open: page => tapButton(page, /^Alarms can’t ring/),
  },
  'permission-warnings': {
    phone: { device: { platform: 'android' } },
    open: async page => {
      await page.evaluate(() => {
        const { alarmScheduler, appLifecycle } = globalThis.preview.services;
        alarmScheduler.ringWarnings = [
          'fullScreenBlocked',
          'alarmVolumeMuted',
          'doNotDisturb',
        ];
        appLifecycle.setActive(true);
      });
      await tapButton(page, /^You could miss an alarm/);
    },
  },
};
