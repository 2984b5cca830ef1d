/**
 * Builds audio files in memory. CommonJS, so that Jest, Playwright and plain
 * Node scripts can all load it. Each builder returns a Uint8Array and takes:
 * - `durationSec`, `sampleRate`, `channelCount`, `sampleSize` (in bytes)
 * - `getSample(frame, channel)`: -1..1; a 440 Hz tone by default
 * - `data`: encoded audio, in place of the generated samples
 * - `leadingChunks`: bytes to put before the audio chunk
 */

const TONE_HZ = 440;

const encodeText = text => Buffer.from(text, 'latin1');

const encodeUint = (value, size, isLittleEndian = false) => {
  const bytes = Buffer.from(
    BigInt(value)
      .toString(16)
      .padStart(size * 2, '0'),
    'hex',
  );
  return isLittleEndian ? bytes.reverse() : bytes;
};

const encodeFloat64 = value =>
  Buffer.from(Float64Array.of(value).buffer).reverse();

const encodeFloat80 = value => {
  const exponent = Math.floor(Math.log2(value));
  return Buffer.concat([
    encodeUint(16383 + exponent, 2),
    encodeUint(value * 2 ** (63 - exponent), 8),
  ]);
};

const createSampleWriter = (data, { sampleSize, isFloat, isUnsigned }) => {
  if (isFloat) {
    return (value, offset) =>
      sampleSize === 4
        ? data.writeFloatBE(value, offset)
        : data.writeDoubleBE(value, offset);
  }
  const scale = 2 ** (sampleSize * 8 - 1);
  return (value, offset) =>
    isUnsigned
      ? data.writeUInt8(Math.round(value * scale) + scale, offset)
      : data.writeIntBE(Math.round(value * scale), offset, sampleSize);
};

const encodeSamples = options => {
  const { durationSec, sampleRate, channelCount, sampleSize } = options;
  const {
    getSample = frame =>
      Math.sin((2 * Math.PI * TONE_HZ * frame) / sampleRate) / 2,
  } = options;
  const sampleCount = Math.round(durationSec * sampleRate) * channelCount;
  const data = Buffer.alloc(sampleCount * sampleSize);
  const writeSample = createSampleWriter(data, options);
  // Little-endian data is written last sample first, then reversed as a whole.
  for (let index = 0; index < sampleCount; index++) {
    writeSample(
      getSample(Math.floor(index / channelCount), index % channelCount),
      (options.isLittleEndian ? sampleCount - 1 - index : index) * sampleSize,
    );
  }
  return options.isLittleEndian ? data.reverse() : data;
};

const applyDefaults = options => {
  const settings = {
    durationSec: 1,
    sampleRate: 8000,
    channelCount: 1,
    sampleSize: 2,
    leadingChunks: [],
    ...options,
  };
  return { ...settings, data: settings.data ?? encodeSamples(settings) };
};

/** A RIFF or IFF chunk, with its pad byte. */
const createChunk = (id, parts, isLittleEndian) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([
    encodeText(id),
    encodeUint(body.length, 4, isLittleEndian),
    body,
    Buffer.alloc(body.length % 2),
  ]);
};

/** Also takes `isFloat`, `formatTag`, `isExtensible` and `isLittleEndian`. */
const createWavBytes = (options = {}) => {
  const { isFloat, formatTag = isFloat ? 3 : 1, isExtensible } = options;
  const {
    sampleRate,
    channelCount,
    sampleSize,
    isLittleEndian,
    data,
    leadingChunks,
  } = applyDefaults({
    isLittleEndian: true,
    isUnsigned: options.sampleSize === 1,
    ...options,
  });
  const encode = (value, size) => encodeUint(value, size, isLittleEndian);
  const fields = [
    encode(isExtensible ? 0xfffe : formatTag, 2),
    encode(channelCount, 2),
    encode(sampleRate, 4),
    encode(sampleRate * channelCount * sampleSize, 4),
    encode(channelCount * sampleSize, 2),
    encode(sampleSize * 8, 2),
  ];
  const extension = [
    encode(22, 2),
    encode(sampleSize * 8, 2),
    encode(0, 4),
    encode(formatTag, 2),
    Buffer.from('000000001000800000aa00389b71', 'hex'),
  ];
  const parts = [
    encodeText('WAVE'),
    createChunk(
      'fmt ',
      isExtensible ? [...fields, ...extension] : fields,
      isLittleEndian,
    ),
    ...leadingChunks,
    createChunk('data', [data], isLittleEndian),
  ];
  return new Uint8Array(
    createChunk(isLittleEndian ? 'RIFF' : 'RIFX', parts, isLittleEndian),
  );
};

/** With `codecId` the file is AIFC; `isFloat` and `isLittleEndian` must agree with it. */
const createAiffBytes = (options = {}) => {
  const { sampleRate, channelCount, sampleSize, codecId, data, leadingChunks } =
    applyDefaults(options);
  const packetSize = channelCount * (codecId === 'ima4' ? 34 : sampleSize);
  const fields = [
    encodeUint(channelCount, 2),
    encodeUint(Math.floor(data.length / packetSize), 4),
    encodeUint(sampleSize * 8, 2),
    encodeFloat80(sampleRate),
    encodeText(codecId ? `${codecId}\0\0` : ''),
  ];
  return new Uint8Array(
    createChunk('FORM', [
      encodeText(codecId ? 'AIFC' : 'AIFF'),
      createChunk('COMM', fields),
      ...leadingChunks,
      createChunk('SSND', [Buffer.alloc(8), data]),
    ]),
  );
};

/** Also takes `codecId`, `isFloat` and `isLittleEndian`. */
const createCafBytes = (options = {}) => {
  const { codecId = 'lpcm', isFloat, isLittleEndian } = options;
  const { sampleRate, channelCount, sampleSize, data, leadingChunks } =
    applyDefaults(options);
  const isIma4 = codecId === 'ima4';
  return new Uint8Array(
    Buffer.concat([
      encodeText('caff\0\x01\0\0desc'),
      encodeUint(32, 8),
      encodeFloat64(sampleRate),
      encodeText(codecId),
      encodeUint((isFloat ? 1 : 0) + (isLittleEndian ? 2 : 0), 4),
      encodeUint(channelCount * (isIma4 ? 34 : sampleSize), 4),
      encodeUint(isIma4 ? 64 : 1, 4),
      encodeUint(channelCount, 4),
      encodeUint(isIma4 ? 0 : sampleSize * 8, 4),
      ...leadingChunks,
      encodeText('data'),
      encodeUint(data.length + 4, 8),
      Buffer.alloc(4),
      data,
    ]),
  );
};

module.exports = {
  createAiffBytes,
  createCafBytes,
  createChunk,
  createWavBytes,
};
