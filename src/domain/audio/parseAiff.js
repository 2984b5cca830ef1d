import { getFourCc, getUint64, readView } from './byteSource';
import { findChunks, readChunk } from './chunks';
import { getAppleCodecName } from './codecNames';
import { createCodecError } from './soundError';

const SOUND_HEADER_SIZE = 8;

const LAYOUT = {
  firstOffset: 12,
  headerSize: 8,
  getBodySize: header => header.getUint32(4),
  isPadded: true,
};

/** An entry without `sampleSize` takes it from the COMM chunk. */
const ENCODINGS = {
  none: { codec: 'signed' },
  twos: { codec: 'signed' },
  sowt: { codec: 'signed', isLittleEndian: true },
  'raw ': { codec: 'unsigned' },
  in24: { codec: 'signed', sampleSize: 3 },
  in32: { codec: 'signed', sampleSize: 4 },
  '42ni': { codec: 'signed', sampleSize: 3, isLittleEndian: true },
  '23ni': { codec: 'signed', sampleSize: 4, isLittleEndian: true },
  fl32: { codec: 'float', sampleSize: 4 },
  fl64: { codec: 'float', sampleSize: 8 },
  ulaw: { codec: 'muLaw', sampleSize: 1 },
  alaw: { codec: 'aLaw', sampleSize: 1 },
  ima4: { codec: 'ima4' },
};

/** An 80-bit float: sign, 15-bit exponent and 64-bit mantissa. */
const getFloat80 = (view, offset) =>
  getUint64(view, offset + 2) * 2 ** (view.getInt16(offset) - 16383 - 63);

/** Parses AIFF and AIFC. */
export const parseAiff = async source => {
  const isAifc = getFourCc(await readView(source, 8, 4), 0) === 'AIFC';
  const [commonChunk, soundChunk] = await findChunks(
    source,
    ['COMM', 'SSND'],
    LAYOUT,
  );
  const fields = await readChunk(source, commonChunk, isAifc ? 22 : 18);
  const codecId = isAifc ? getFourCc(fields, 18).toLowerCase() : 'none';
  if (!ENCODINGS[codecId]) {
    throw createCodecError(getAppleCodecName(codecId));
  }

  const soundHeader = await readView(
    source,
    soundChunk.offset,
    SOUND_HEADER_SIZE,
  );
  const dataOffset =
    soundChunk.offset + SOUND_HEADER_SIZE + soundHeader.getUint32(0);
  // A recorder that streams its output leaves the size and packet count at 0.
  const dataEnd =
    soundChunk.size === 0
      ? source.sizeBytes
      : soundChunk.offset + soundChunk.size;
  return {
    sampleSize: Math.ceil(fields.getUint16(6) / 8),
    isLittleEndian: false,
    ...ENCODINGS[codecId],
    channelCount: fields.getUint16(0),
    sampleRate: getFloat80(fields, 8),
    dataOffset,
    dataSize: dataEnd - dataOffset,
    maxPacketCount: fields.getUint32(2) || Infinity,
  };
};
