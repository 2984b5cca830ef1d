import {
  appendFile,
  DocumentDirectoryPath,
  read,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { decodeBase64, encodeBase64 } from '../domain/audio/base64';
import { createImportPipeline } from '../domain/audio/createImportPipeline';
import { createUnreadableError } from '../domain/audio/soundError';
import { getSourcePath, isInsideDirectory } from '../domain/audio/sourcePath';
import { nativeModule } from './nativeModule';

const PICKER_TYPES = Platform.select({
  ios: [
    'com.apple.coreaudio-format',
    'com.microsoft.waveform-audio',
    'public.aiff-audio',
    'public.aifc-audio',
  ],
  // Android has no reliable MIME type for CAF or AIFF; a filter would hide them.
  android: [types.allFiles],
});

// iOS copies a picked file to the first and an opened file to the second.
// Android passes the user's original.
const TEMPORARY_COPY_DIRECTORIES = Platform.select({
  ios: [TemporaryDirectoryPath, `${DocumentDirectoryPath}/Inbox`],
  android: [],
});

const getSoundPath = fileName =>
  `${nativeModule.getSoundsDirectory()}/${fileName}`;

const fileAccess = {
  readSource: async (uri, offset, length) =>
    decodeBase64(await read(getSourcePath(uri), length, offset, 'base64')),
  releaseSource: async uri => {
    const path = getSourcePath(uri);
    if (
      TEMPORARY_COPY_DIRECTORIES.some(directory =>
        isInsideDirectory(path, directory),
      )
    ) {
      await unlink(path);
    }
  },
  appendFile: (fileName, bytes) =>
    appendFile(getSoundPath(fileName), encodeBase64(bytes), 'base64'),
  deleteFile: fileName => unlink(getSoundPath(fileName)),
  listFileNames: () => readdir(nativeModule.getSoundsDirectory()),
};

export const soundImporter = {
  /** Resolves to `{ uri, name, sizeBytes }`, or `null` when the user cancels. */
  pickFile: async () => {
    try {
      const [{ uri, name, size }] = await pick({ type: PICKER_TYPES });
      return { uri, name: name ?? '', sizeBytes: size };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw createUnreadableError('The document picker failed', error);
    }
  },

  /** `uri` is a `file:` or `content:` URL that another app opened. */
  getFile: async uri => {
    try {
      return { uri, ...JSON.parse(await nativeModule.getFileInfo(uri)) };
    } catch (error) {
      throw createUnreadableError(`getFileInfo failed for ${uri}`, error);
    }
  },

  ...createImportPipeline(fileAccess, { needsRingCopy: Platform.OS === 'ios' }),
};
