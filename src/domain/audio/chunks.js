import { getFourCc, readView } from './byteSource';
import { createUnreadableError } from './soundError';

const MAX_CHUNK_COUNT = 1000;

const hasChunkAt = async (source, offset, ids) =>
  offset + 4 <= source.sizeBytes &&
  ids.includes(getFourCc(await readView(source, offset, 4), 0));

/**
 * Returns `{ offset, size }` of the body of each chunk in `ids`, reading chunk
 * headers only. A size is cut to the end of the file, because a recorder that
 * streams its output cannot go back to write the real one.
 */
export const findChunks = async (source, ids, layout) => {
  const { firstOffset, headerSize, getBodySize, isPadded } = layout;
  const chunks = {};
  let headerOffset = firstOffset;
  for (let index = 0; index < MAX_CHUNK_COUNT; index++) {
    const header = await readView(source, headerOffset, headerSize);
    const offset = headerOffset + headerSize;
    const size = Math.min(getBodySize(header), source.sizeBytes - offset);
    chunks[getFourCc(header, 0)] ??= { offset, size };
    if (ids.every(id => chunks[id])) {
      return ids.map(id => chunks[id]);
    }
    headerOffset = offset + size;
    // Some tag editors omit the pad byte that follows an odd-sized chunk.
    if (
      isPadded &&
      size % 2 === 1 &&
      !(await hasChunkAt(source, headerOffset, ids))
    ) {
      headerOffset += 1;
    }
  }
  throw createUnreadableError(
    `Chunks ${ids} are not among the first ${MAX_CHUNK_COUNT}`,
  );
};

/** Reads the first `length` bytes of the body of `chunk`. */
export const readChunk = (source, chunk, length) => {
  if (chunk.size < length) {
    throw createUnreadableError(
      `Chunk at offset ${chunk.offset} has ${chunk.size} bytes, expected ${length}`,
    );
  }
  return readView(source, chunk.offset, length);
};
