import { getFourCc, getUint64 } from './byteSource';
import { findChunks, readChunk } from './chunks';
import { getAppleCodecName } from './codecNames';
import { createCodecError } from './soundError';

const FLOAT_FLAG = 1;
const LITTLE_ENDIAN_FLAG = 2;
const EDIT_COUNT_SIZE = 4;
const CODECS_BY_ID = {
  lpcm: 'signed',
  ulaw: 'muLaw',
  alaw: 'aLaw',
  ima4: 'ima4',
};

const LAYOUT = {
  firstOffset: 8,
  headerSize: 12,
  // Read as unsigned, the "unknown" size of -1 extends to the end of the file.
  getBodySize: header => getUint64(header, 4),
  isPadded: false,
};

export const parseCaf = async source => {
  const [descriptionChunk, dataChunk] = await findChunks(
    source,
    ['desc', 'data'],
    LAYOUT,
  );
  const fields = await readChunk(source, descriptionChunk, 32);
  const codecId = getFourCc(fields, 8).toLowerCase();
  if (!CODECS_BY_ID[codecId]) {
    throw createCodecError(getAppleCodecName(codecId));
  }

  const flags = fields.getUint32(12);
  const isFloat = codecId === 'lpcm' && (flags & FLOAT_FLAG) !== 0;
  const channelCount = fields.getUint32(24);
  return {
    codec: isFloat ? 'float' : CODECS_BY_ID[codecId],
    sampleSize: fields.getUint32(16) / channelCount,
    isLittleEndian: (flags & LITTLE_ENDIAN_FLAG) !== 0,
    channelCount,
    sampleRate: fields.getFloat64(0),
    dataOffset: dataChunk.offset + EDIT_COUNT_SIZE,
    dataSize: dataChunk.size - EDIT_COUNT_SIZE,
  };
};
