/* global document */
import { createImportPipeline } from '../src/domain/audio/createImportPipeline';
import { createUnreadableError } from '../src/domain/audio/soundError';
import { appendFile, deleteFile, listFileNames } from './browserSoundFiles';

const sources = new Map();
let nextSourceId = 1;

/** Gives a DOM `File` a `file:` URI that `getFile` and `importFile` accept. */
const registerFile = file => {
  const uri = `file:///browser/${nextSourceId++}`;
  sources.set(uri, file);
  return uri;
};

const getFile = async uri => {
  if (!sources.has(uri)) {
    throw createUnreadableError(`No file is registered for ${uri}`);
  }
  const { name, size } = sources.get(uri);
  return { uri, name, sizeBytes: size };
};

const pickFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.caf,.wav,.wave,.aif,.aiff,.aifc';
    input.onchange = () => {
      const [file] = input.files;
      resolve(file ? getFile(registerFile(file)) : null);
    };
    input.oncancel = () => resolve(null);
    input.click();
  });

const fileAccess = {
  readSource: async (uri, offset, length) =>
    new Uint8Array(
      await sources
        .get(uri)
        .slice(offset, offset + length)
        .arrayBuffer(),
    ),
  releaseSource: async uri => sources.delete(uri),
  appendFile,
  deleteFile,
  listFileNames,
};

export const browserSoundImporter = {
  pickFile,
  getFile,
  registerFile,
  ...createImportPipeline(fileAccess, { needsRingCopy: false }),
};
