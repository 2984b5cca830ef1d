import { PRESET_CATEGORIES } from '../../src/constants/categories';
import { createAlarm, createUuid } from '../../test/createAlarm';
import { SAMPLE_ALARMS, getRow, tapButton } from '../support/phone';

const WORK = PRESET_CATEGORIES[1];
const SKIP = { kind: 'skip', startDate: '2024-05-14', endDate: '2024-05-14' };
const PAUSE = { kind: 'pause', startDate: '2024-05-20', endDate: '2024-05-27' };

const EXCLUDED_ALARMS = [
  { ...SAMPLE_ALARMS[0], excludedRanges: [SKIP, PAUSE] },
  ...SAMPLE_ALARMS.slice(1),
];

const WORK_ALARMS = [
  createAlarm({ label: 'Stand-up', hour: 9, minute: 25, categoryId: WORK.id }),
  createAlarm({
    id: createUuid(2),
    label: 'Send invoice',
    hour: 16,
    categoryId: WORK.id,
    rule: { mode: 'once', date: '2024-05-17' },
  }),
];

const openUpcoming = page => tapButton(page, 'Upcoming');

export const UPCOMING_STATES = {
  upcoming: { phone: { alarms: EXCLUDED_ALARMS }, open: openUpcoming },
  'upcoming-empty': { open: openUpcoming },
  'upcoming-daylight-saving': {
    phone: {
      now: '2027-03-27T22:00:00+01:00',
      alarms: [createAlarm({ label: 'Night feed', hour: 2, minute: 30 })],
    },
    open: openUpcoming,
  },
  'list-skipped-and-paused': { phone: { alarms: EXCLUDED_ALARMS } },
  'list-missed': {
    phone: {
      alarms: SAMPLE_ALARMS,
      missedRings: [
        {
          id: createUuid(9),
          label: 'Wake up',
          occurrenceKey: '2024-05-13T07:30',
          reason: 'unanswered',
        },
      ],
    },
  },
  'editor-skipped-and-paused': {
    phone: { alarms: EXCLUDED_ALARMS },
    open: async page => {
      await getRow(page, 'Wake up').click();
      await page
        .getByRole('button', { name: 'Delete alarm' })
        .scrollIntoViewIfNeeded();
    },
  },
  'pause-category': {
    phone: { alarms: WORK_ALARMS },
    open: async page => {
      await page.getByRole('radio', { name: WORK.name }).click();
      await tapButton(page, 'Pause Work alarms');
    },
  },
};
