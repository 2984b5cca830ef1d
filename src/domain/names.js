/** The names of sounds and categories. */
import { MAX_SOUND_NAME_LENGTH } from '../constants/limits';
import { normalizeText, truncateText } from '../utils/text';

/** Also composes accents, which iOS file names decompose, and drops zero-width spaces. */
export const normalizeName = name =>
  normalizeText(name.normalize('NFC').replace(/\u200B/g, ''));

export const isSameName = (first, second) =>
  normalizeName(first).toLowerCase() === normalizeName(second).toLowerCase();

const isNameTaken = (name, takenNames) =>
  takenNames.some(takenName => isSameName(name, takenName));

/** Returns `{ name: messageKey }`, or `{}` when `name` fits the `name` field of `schema` and is free. */
export const validateName = (name, schema, takenNames, takenMessageKey) => {
  try {
    schema.validateSyncAt('name', { name: normalizeName(name) });
  } catch (error) {
    return { name: error.message };
  }
  return isNameTaken(name, takenNames) ? { name: takenMessageKey } : {};
};

/** `fileName` without its extension, with " (2)", " (3)" and so on until it is free. */
export const createSoundName = (fileName, takenNames, fallbackName) => {
  const baseName =
    normalizeName(fileName.replace(/\.[^.]*$/, '')) || fallbackName;
  const appendSuffix = suffix =>
    truncateText(baseName, MAX_SOUND_NAME_LENGTH - suffix.length).trimEnd() +
    suffix;
  let name = appendSuffix('');
  for (let copyNumber = 2; isNameTaken(name, takenNames); copyNumber++) {
    name = appendSuffix(` (${copyNumber})`);
  }
  return name;
};
