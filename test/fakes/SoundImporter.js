import { createImportPipeline } from '../../src/domain/audio/createImportPipeline';
import {
  createSoundError,
  createUnreadableError,
} from '../../src/domain/audio/soundError';

const concatBytes = (first, second) => {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
};

/** The real import pipeline over in-memory files. */
export class SoundImporter {
  /** The sounds directory: file name to bytes. */
  files = new Map();
  /** URIs whose temporary copy the pipeline has released. */
  releasedUris = [];
  readSizeBytes = 0;

  sources = new Map();
  nextFile = null;
  nextError = null;
  capacityBytes = Infinity;

  constructor({ needsRingCopy = false } = {}) {
    const fileAccess = {
      readSource: async (uri, offset, length) => {
        const { bytes, sizeBytes } = this.sources.get(uri);
        const end = Math.min(offset + length, sizeBytes);
        const part = new Uint8Array(Math.max(0, end - offset));
        part.set(bytes.subarray(offset, end));
        this.readSizeBytes += part.length;
        return part;
      },
      releaseSource: async uri => {
        this.releasedUris.push(uri);
      },
      appendFile: async (fileName, bytes) => {
        if (this.getUsedBytes() + bytes.length > this.capacityBytes) {
          throw new Error('ENOSPC: no space left on device');
        }
        this.files.set(
          fileName,
          concatBytes(this.files.get(fileName) ?? [], bytes),
        );
      },
      deleteFile: async fileName => {
        this.files.delete(fileName);
      },
      listFileNames: async () => this.getFileNames(),
    };
    this.pipeline = createImportPipeline(fileAccess, { needsRingCopy });
  }

  /** Without a preceding `setNextFile`, the user cancels. */
  async pickFile() {
    const file = this.nextFile;
    this.nextFile = null;
    return file;
  }

  async getFile(uri) {
    if (!this.sources.has(uri)) {
      throw createUnreadableError(`No file is registered for ${uri}`);
    }
    const { name, sizeBytes } = this.sources.get(uri);
    return { uri, name, sizeBytes };
  }

  async importFile(file, soundId, onProgress) {
    const error = this.nextError;
    this.nextError = null;
    if (error) {
      throw error;
    }
    return this.pipeline.importFile(file, soundId, onProgress);
  }

  deleteFilesExcept(fileUris) {
    return this.pipeline.deleteFilesExcept(fileUris);
  }

  /** Makes `uri` readable. A `sizeBytes` above `bytes.length` pads with zeros. */
  registerFile(uri, { name, bytes, sizeBytes = bytes.length }) {
    this.sources.set(uri, { name, bytes, sizeBytes });
    return { uri, name, sizeBytes };
  }

  setNextFile(file) {
    this.nextFile = this.registerFile(
      `file:///picked/${this.sources.size}`,
      file,
    );
  }

  cancelNextPick() {
    this.nextFile = null;
  }

  /** The next pick returns a file whose import fails with `code`. */
  setNextError(code, details) {
    this.setNextFile({ name: 'Sound.wav', bytes: new Uint8Array(0) });
    this.nextError = createSoundError(code, `Canned ${code} error`, details);
  }

  /** 0 is a full disk; `Infinity` removes the limit. */
  setFreeSpace(freeBytes) {
    this.capacityBytes = this.getUsedBytes() + freeBytes;
  }

  getFileNames() {
    return [...this.files.keys()];
  }

  getUsedBytes() {
    return [...this.files.values()].reduce(
      (sum, bytes) => sum + bytes.length,
      0,
    );
  }
}
