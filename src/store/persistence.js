/** Stores each collection as one JSON value: `{ version, data }`. */
import { PRESET_CATEGORIES } from '../constants/categories';
import { BUILT_IN_SOUNDS, DEFAULT_SOUND_ID } from '../constants/sounds';
import {
  alarmSchema,
  categorySchema,
  eventIdSchema,
  isValid,
  missedRingSchema,
  ringEventSchema,
  settingsSchema,
  soundSchema,
} from '../domain/schemas';
import { DEFAULT_SETTINGS } from './slices/settings';

const SCHEMA_VERSION = 1;

// In write order: a kill between two writes must leave no record that refers
// to an unwritten one, and no event marked as applied before its effect.
const COLLECTIONS = {
  categories: { schema: categorySchema, defaultValue: PRESET_CATEGORIES },
  sounds: { schema: soundSchema, defaultValue: [] },
  settings: { schema: settingsSchema, defaultValue: DEFAULT_SETTINGS },
  ringEvents: { schema: ringEventSchema, defaultValue: [] },
  alarms: { schema: alarmSchema, defaultValue: [] },
  missedRings: { schema: missedRingSchema, defaultValue: [] },
  appliedEventIds: { schema: eventIdSchema, defaultValue: [] },
};

const parseStoredData = rawValue => {
  try {
    const { version, data } = JSON.parse(rawValue);
    return version === SCHEMA_VERSION ? data : undefined;
  } catch {
    return undefined;
  }
};

/** One invalid record of a list costs only that record. */
const parseCollection = (rawValue, { schema, defaultValue }) => {
  const data = parseStoredData(rawValue);
  const isList = Array.isArray(defaultValue);
  if (isList && Array.isArray(data)) {
    const records = data.filter(record => isValid(schema, record));
    return { value: records, isDamaged: records.length < data.length };
  }
  return !isList && isValid(schema, data)
    ? { value: data, isDamaged: false }
    : { value: defaultValue, isDamaged: true };
};

const repairReferences = collections => {
  const { alarms, categories, sounds, settings } = collections;
  const categoryIds = new Set(categories.map(({ id }) => id));
  const soundIds = new Set([...BUILT_IN_SOUNDS, ...sounds].map(({ id }) => id));
  const getSoundId = id => (soundIds.has(id) ? id : DEFAULT_SOUND_ID);
  const lostPresets = PRESET_CATEGORIES.filter(
    ({ id }) => !categoryIds.has(id),
  );
  lostPresets.forEach(({ id }) => categoryIds.add(id));
  return {
    ...collections,
    categories: [...categories, ...lostPresets].sort(
      (first, second) => first.sortOrder - second.sortOrder,
    ),
    settings: {
      ...settings,
      defaultSoundId: getSoundId(settings.defaultSoundId),
    },
    alarms: alarms.map(alarm => ({
      ...alarm,
      categoryId: categoryIds.has(alarm.categoryId) ? alarm.categoryId : null,
      soundId: getSoundId(alarm.soundId),
    })),
  };
};

/**
 * Reads the collections from `storage`. `writeChanges(state)` then stores
 * those that differ, and throws if `storage` does. A damaged value is copied to
 * `backup.<collection>.<now>` before it is replaced.
 */
export const openPersistence = (storage, now) => {
  const loadedCollections = {};
  const damagedRawValues = new Map();
  for (const [name, collection] of Object.entries(COLLECTIONS)) {
    const rawValue = storage.getString(name);
    const { value, isDamaged } =
      rawValue === undefined
        ? { value: collection.defaultValue, isDamaged: false }
        : parseCollection(rawValue, collection);
    loadedCollections[name] = value;
    if (isDamaged) {
      damagedRawValues.set(name, rawValue);
    }
  }
  const collections = repairReferences(loadedCollections);
  const writtenValues = { ...collections };

  const writeChanges = state => {
    for (const name of Object.keys(COLLECTIONS)) {
      if (damagedRawValues.has(name)) {
        storage.set(`backup.${name}.${now}`, damagedRawValues.get(name));
        damagedRawValues.delete(name);
        delete writtenValues[name];
      }
      if (state[name] !== writtenValues[name]) {
        const data = state[name];
        storage.set(name, JSON.stringify({ version: SCHEMA_VERSION, data }));
        writtenValues[name] = data;
      }
    }
  };

  return {
    collections,
    hasDamagedData: damagedRawValues.size > 0,
    writeChanges,
  };
};
