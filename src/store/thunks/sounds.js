import { toIsoInstant } from '../../domain/alarm';
import { createSoundError } from '../../domain/audio/soundError';
import { createSoundName } from '../../domain/names';
import { selectAllSounds } from '../selectors';
import { soundAdded, soundDeleted } from '../slices/sounds';

/** Deletes every sound file that has no record. The next launch retries a failure. */
const deleteOrphanedFiles =
  () =>
  (dispatch, getState, { soundImporter }) =>
    soundImporter
      .deleteFilesExcept(getState().sounds.map(sound => sound.fileUri))
      .catch(() => {});

/** Clears the files of a killed import. Damaged data may have lost a file's record. */
export const cleanUpSoundFiles = () => async (dispatch, getState) => {
  if (!getState().status.hasDamagedData) {
    await dispatch(deleteOrphanedFiles());
  }
};

/** Resolves with the new sound. A rejection leaves no file and no record. */
export const importSound =
  (file, { soundId, fallbackName, onProgress }) =>
  async (dispatch, getState, { clock, soundImporter }) => {
    const storedFile = await soundImporter.importFile(
      file,
      soundId,
      onProgress,
    );
    const takenNames = selectAllSounds(getState()).map(({ name }) => name);
    const sound = {
      ...storedFile,
      id: soundId,
      name: createSoundName(file.name, takenNames, fallbackName),
      builtIn: false,
      importedAt: toIsoInstant(clock.getNow()),
    };
    dispatch(soundAdded(sound));
    if (getState().status.hasStorageError) {
      dispatch(soundDeleted(soundId));
      await dispatch(deleteOrphanedFiles());
      throw createSoundError('writeFailed', `Cannot store sound ${soundId}`);
    }
    return sound;
  };

export const deleteSound = soundId => async (dispatch, getState) => {
  dispatch(soundDeleted(soundId));
  // After a failed write the stored record still needs its file.
  if (!getState().status.hasStorageError) {
    await dispatch(deleteOrphanedFiles());
  }
};
