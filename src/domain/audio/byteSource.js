/**
 * A byte source is `{ sizeBytes, read(offset, length) }`. `read` resolves to a
 * Uint8Array of at most `length` bytes.
 */
import { createUnreadableError } from './soundError';

const MAX_MEASURED_SIZE_BYTES = 2 ** 31 - 1;

export const createMemorySource = bytes => ({
  sizeBytes: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** Reads exactly `length` bytes, or throws `unreadableFile`. */
export const readBytes = async (source, offset, length) => {
  if (offset + length > source.sizeBytes) {
    throw createUnreadableError(
      `Cannot read ${length} bytes at offset ${offset}: sizeBytes is ${source.sizeBytes}`,
    );
  }
  const bytes = new Uint8Array(length);
  let filledLength = 0;
  // A content provider may return fewer bytes than requested.
  while (filledLength < length) {
    const position = offset + filledLength;
    const part = await source
      .read(position, length - filledLength)
      .catch(cause => {
        throw createUnreadableError(`Read failed at offset ${position}`, cause);
      });
    if (part.length === 0) {
      throw createUnreadableError(`Unexpected end of file at ${position}`);
    }
    bytes.set(part, filledLength);
    filledLength += part.length;
  }
  return bytes;
};

export const readView = async (source, offset, length) =>
  new DataView((await readBytes(source, offset, length)).buffer);

export const getFourCc = (view, offset) =>
  String.fromCharCode(...new Uint8Array(view.buffer, offset, 4));

/** Exact up to 2^53. */
export const getUint64 = (view, offset, isLittleEndian = false) => {
  const first = view.getUint32(offset, isLittleEndian);
  const second = view.getUint32(offset + 4, isLittleEndian);
  return isLittleEndian ? second * 2 ** 32 + first : first * 2 ** 32 + second;
};

/**
 * Finds the size of a file whose provider reports none, by binary search with
 * one-byte reads. Android rejects a read past the end.
 */
export const measureSize = async read => {
  let minSize = 0;
  let maxSize = MAX_MEASURED_SIZE_BYTES;
  while (minSize < maxSize) {
    const size = Math.ceil((minSize + maxSize) / 2);
    const lastByte = await read(size - 1, 1).catch(() => []);
    if (lastByte.length > 0) {
      minSize = size;
    } else {
      maxSize = size - 1;
    }
  }
  return minSize;
};
