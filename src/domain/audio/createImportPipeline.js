import { measureSize } from './byteSource';
import { convertSource } from './convertSound';
import { createSoundError } from './soundError';
import { getFileNames, getImportedUri } from './soundUri';
import { repeatWavFile } from './wavFile';

// iOS may play an alarm sound only once, so a short clip rings from a long copy.
const MIN_RING_DURATION_SEC = 15;
const RING_COPY_DURATION_SEC = 29;
const WRITE_BLOCK_SIZE = 256 * 1024;
const CONVERSION_PROGRESS_SHARE = 0.8;

const openSource = async (fileAccess, file) => {
  const read = (offset, length) =>
    fileAccess.readSource(file.uri, offset, length);
  return { read, sizeBytes: file.sizeBytes || (await measureSize(read)) };
};

const writeFiles = async (fileAccess, fileNames, contents, onProgress) => {
  const totalSize = contents.reduce((sum, bytes) => sum + bytes.length, 0);
  let writtenSize = 0;
  for (const [index, bytes] of contents.entries()) {
    for (let offset = 0; offset < bytes.length; offset += WRITE_BLOCK_SIZE) {
      const block = bytes.subarray(offset, offset + WRITE_BLOCK_SIZE);
      await fileAccess.appendFile(fileNames[index], block);
      writtenSize += block.length;
      onProgress(writtenSize / totalSize);
    }
  }
};

// A failed cleanup must not replace the import's result. `deleteFilesExcept`
// later removes a sound file that remains, and a missing file needs no cleanup.
const ignoreFailure = promise => promise.catch(() => {});

/**
 * The platform-independent part of a sound importer. Every method of
 * `fileAccess` returns a promise:
 * - `readSource(uri, offset, length)`: a Uint8Array from the chosen file
 * - `releaseSource(uri)`: deletes the chosen file if it is a temporary copy
 * - `appendFile(fileName, bytes)`, `deleteFile(fileName)`, `listFileNames()`:
 *   in the sounds directory
 */
export const createImportPipeline = (fileAccess, { needsRingCopy }) => {
  const pendingUris = new Set();

  const storeSound = async (fileUri, { durationSec, wavBytes }, onProgress) => {
    const fileNames = getFileNames(fileUri);
    const contents =
      needsRingCopy && durationSec < MIN_RING_DURATION_SEC
        ? [wavBytes, repeatWavFile(wavBytes, RING_COPY_DURATION_SEC)]
        : [wavBytes];
    try {
      await writeFiles(fileAccess, fileNames, contents, onProgress);
    } catch (cause) {
      await Promise.all(
        fileNames.map(name => ignoreFailure(fileAccess.deleteFile(name))),
      );
      throw createSoundError('writeFailed', `Cannot write ${fileUri}`, {
        cause,
      });
    }
  };

  /** `soundId` must be new. `sizeBytes` in the result is that of the chosen file. */
  const importFile = async (file, soundId, onProgress = () => {}) => {
    const fileUri = getImportedUri(soundId);
    pendingUris.add(fileUri);
    try {
      const source = await openSource(fileAccess, file);
      const sound = await convertSource(source, file.name, progress =>
        onProgress(progress * CONVERSION_PROGRESS_SHARE),
      );
      await storeSound(fileUri, sound, progress =>
        onProgress(
          CONVERSION_PROGRESS_SHARE +
            progress * (1 - CONVERSION_PROGRESS_SHARE),
        ),
      );
      const { format, durationSec } = sound;
      return { fileUri, format, durationSec, sizeBytes: source.sizeBytes };
    } finally {
      await ignoreFailure(fileAccess.releaseSource(file.uri));
      pendingUris.delete(fileUri);
    }
  };

  /** Also keeps the files of a running import, which has no record yet. */
  const deleteFilesExcept = async fileUris => {
    const keptUris = [...fileUris, ...pendingUris];
    const fileNames = await fileAccess.listFileNames();
    const keptNames = [...keptUris, ...pendingUris].flatMap(getFileNames);
    await Promise.all(
      fileNames
        .filter(name => !keptNames.includes(name))
        .map(name => fileAccess.deleteFile(name)),
    );
  };

  return { importFile, deleteFilesExcept };
};
