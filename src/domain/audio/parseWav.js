import { getFourCc, getUint64, readView } from './byteSource';
import { findChunks, readChunk } from './chunks';
import { getWavCodecName } from './codecNames';
import { createCodecError } from './soundError';

const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const CODECS_BY_FORMAT_TAG = { 1: 'signed', 3: 'float', 6: 'aLaw', 7: 'muLaw' };

const readDataSize = async (source, fileHeader, dataChunk, layout) => {
  if (['RF64', 'BW64'].includes(getFourCc(fileHeader, 0))) {
    const [sizesChunk] = await findChunks(source, ['ds64'], layout);
    const sizes = await readChunk(source, sizesChunk, 16);
    return Math.min(getUint64(sizes, 8, true) || Infinity, dataChunk.size);
  }
  // An interrupted recorder leaves both the RIFF and the data size unwritten.
  const isFinalized = layout.getBodySize(fileHeader) + 8 === source.sizeBytes;
  return dataChunk.size === 0 && !isFinalized
    ? source.sizeBytes - dataChunk.offset
    : dataChunk.size;
};

/** Parses RIFF, its big-endian form RIFX, and its 64-bit forms RF64 and BW64. */
export const parseWav = async source => {
  const fileHeader = await readView(source, 0, 8);
  const isLittleEndian = getFourCc(fileHeader, 0) !== 'RIFX';
  const layout = {
    firstOffset: 12,
    headerSize: 8,
    getBodySize: header => header.getUint32(4, isLittleEndian),
    isPadded: true,
  };
  const [formatChunk, dataChunk] = await findChunks(
    source,
    ['fmt ', 'data'],
    layout,
  );
  const fields = await readChunk(source, formatChunk, 16);

  let formatTag = fields.getUint16(0, isLittleEndian);
  if (formatTag === EXTENSIBLE_FORMAT_TAG) {
    const extendedFields = await readChunk(source, formatChunk, 26);
    formatTag = extendedFields.getUint16(24, isLittleEndian);
  }
  const codec = CODECS_BY_FORMAT_TAG[formatTag];
  if (!codec) {
    throw createCodecError(getWavCodecName(formatTag));
  }

  const channelCount = fields.getUint16(2, isLittleEndian);
  // The frame size includes padding, as with 24 bits stored in 4 bytes.
  const sampleSize = Math.max(
    fields.getUint16(12, isLittleEndian) / channelCount,
    Math.ceil(fields.getUint16(14, isLittleEndian) / 8),
  );
  return {
    codec: codec === 'signed' && sampleSize === 1 ? 'unsigned' : codec,
    sampleSize,
    isLittleEndian,
    channelCount,
    sampleRate: fields.getUint32(4, isLittleEndian),
    dataOffset: dataChunk.offset,
    dataSize: await readDataSize(source, fileHeader, dataChunk, layout),
  };
};
