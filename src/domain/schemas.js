/**
 * The shape and limits of each record, for forms and stored data alike.
 * A message is a localization key.
 */
import { array, boolean, lazy, mixed, number, object, string } from 'yup';
import { CATEGORY_COLORS_BY_HEX } from '../constants/categories';
import { CATEGORY_ICONS } from '../constants/categoryIcons';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_INTERVAL,
  MAX_LABEL_LENGTH,
  MAX_SNOOZE_MINUTES,
  MAX_SOUND_NAME_LENGTH,
  MIN_SNOOZE_MINUTES,
} from '../constants/limits';
import { MISSED_REASONS } from '../constants/scheduler';
import { ALL_WEEKDAYS } from '../constants/time';
import { isIsoDate } from './calendar';
import { MONTH_WEEK_NUMBERS } from './repeatRule';

// `nullable` lets an emptied field fail with `message` instead of yup's own.
const createIntegerSchema = (min, max, message) =>
  mixed()
    .nullable()
    .test({
      message,
      test: value => Number.isInteger(value) && value >= min && value <= max,
    });

const createEnumSchema = values => mixed().required().oneOf(values);

const requiredString = string().required();
const nullableString = string().defined().nullable();
const requiredBoolean = boolean().required();
const isoDate = mixed().test({ test: isIsoDate });
const occurrenceKey = string().matches(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$/);
const weekdays = array(createEnumSchema(ALL_WEEKDAYS))
  .required()
  .min(1, 'errors.noWeekday');
const every = createIntegerSchema(1, MAX_INTERVAL, 'errors.interval');
const snoozeMinutes = createIntegerSchema(
  MIN_SNOOZE_MINUTES,
  MAX_SNOOZE_MINUTES,
  'errors.snoozeLength',
);

const RULE_SCHEMAS = {
  once: object({ date: isoDate }),
  weekly: object({ weekdays }),
  day: object({ every, startDate: isoDate }),
  week: object({ every, startDate: isoDate, weekdays }),
  dayOfMonth: object({ dayOfMonth: createIntegerSchema(1, 31) }),
  nthWeekday: object({
    nth: createEnumSchema(MONTH_WEEK_NUMBERS),
    weekday: createEnumSchema(ALL_WEEKDAYS),
  }),
};
const unknownRuleSchema = mixed().test({ test: () => false });

const ruleSchema = lazy(rule => {
  const kindsByMode = {
    once: 'once',
    weekly: 'weekly',
    interval: rule?.unit,
    monthly: rule?.monthlyKind,
  };
  return RULE_SCHEMAS[kindsByMode[rule?.mode]] ?? unknownRuleSchema;
});

/** The fields of an alarm that the user edits. */
export const alarmFieldsSchema = object({
  hour: createIntegerSchema(0, 23),
  minute: createIntegerSchema(0, 59),
  label: string().defined().max(MAX_LABEL_LENGTH, 'errors.labelLength'),
  categoryId: nullableString,
  soundId: requiredString,
  pinned: requiredBoolean,
  snoozeEnabled: requiredBoolean,
  snoozeMinutes,
  rule: ruleSchema,
});

export const alarmSchema = alarmFieldsSchema.shape({
  id: requiredString,
  enabled: requiredBoolean,
  pinOrder: number().defined().nullable(),
  excludedRanges: array(
    object({
      kind: createEnumSchema(['skip', 'pause']),
      startDate: isoDate,
      endDate: isoDate,
    }),
  ).required(),
  scheduleRevision: number().required(),
  lastFiredKey: occurrenceKey.defined().nullable(),
  nextFireAt: nullableString,
});

export const categorySchema = object({
  id: requiredString,
  name: string()
    .required('errors.nameRequired')
    .max(MAX_CATEGORY_NAME_LENGTH, 'errors.nameLength'),
  colorHex: createEnumSchema(Object.keys(CATEGORY_COLORS_BY_HEX)),
  icon: createEnumSchema(Object.keys(CATEGORY_ICONS)),
  preset: requiredBoolean,
  sortOrder: number().required(),
});

export const soundSchema = object({
  id: requiredString,
  name: string()
    .required('errors.nameRequired')
    .max(MAX_SOUND_NAME_LENGTH, 'errors.nameLength'),
  fileUri: requiredString,
  format: createEnumSchema(['caf', 'wav', 'aiff']),
  durationSec: number().required(),
});

export const settingsSchema = object({
  defaultSoundId: requiredString,
  defaultSnoozeMinutes: snoozeMinutes,
  haptics: requiredBoolean,
  gradualVolume: requiredBoolean,
}).required();

export const ringEventSchema = object({
  alarmId: requiredString,
  occurrenceKey: occurrenceKey.required(),
  snoozeCount: number().required(),
  state: createEnumSchema(['ringing', 'snoozed', 'stopped']),
});

export const missedRingSchema = object({
  id: requiredString,
  label: string().defined(),
  occurrenceKey: occurrenceKey.required(),
  reason: createEnumSchema(MISSED_REASONS),
});

export const eventIdSchema = requiredString;

export const isValid = (schema, value) =>
  schema.isValidSync(value, { strict: true });

/** Returns `{ [fieldName]: messageKey }`, empty when `value` fits `schema`. */
export const getFieldErrors = (schema, value) => {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false });
    return {};
  } catch (error) {
    return Object.fromEntries(
      error.inner.map(({ path, message }) => [path.split('.').pop(), message]),
    );
  }
};
