import { getFourCc, readView } from './byteSource';
import { parseAiff } from './parseAiff';
import { parseCaf } from './parseCaf';
import { parseWav } from './parseWav';
import { createSoundError, createUnreadableError } from './soundError';

const MIN_SAMPLE_RATE = 1000;
const MAX_SAMPLE_RATE = 768000;
const MAX_CHANNEL_COUNT = 64;

/** `signature` matches bytes 0 to 3 followed by bytes 8 to 11. */
const CONTAINERS = [
  {
    format: 'wav',
    extension: /\.wave?$/i,
    signature: /^(RIFF|RIFX|RF64|BW64)WAVE/,
    parse: parseWav,
  },
  {
    format: 'aiff',
    extension: /\.aif[fc]?$/i,
    signature: /^FORMAIF[FC]/,
    parse: parseAiff,
  },
  { format: 'caf', extension: /\.caf$/i, signature: /^caff/, parse: parseCaf },
];

const findContainer = async (source, fileName) => {
  const container = CONTAINERS.find(({ extension }) =>
    extension.test(fileName),
  );
  if (!container) {
    throw createSoundError(
      'unsupportedFormat',
      `fileName "${fileName}" has no CAF, WAV or AIFF extension`,
    );
  }
  const header = await readView(source, 0, 12);
  if (!container.signature.test(getFourCc(header, 0) + getFourCc(header, 8))) {
    throw createSoundError(
      'unsupportedFormat',
      `The header of "${fileName}" is not ${container.format}`,
    );
  }
  return container;
};

const assertInRange = (name, value, min, max) => {
  // Negated so that NaN fails too.
  if (!(value >= min && value <= max)) {
    throw createUnreadableError(`${name} ${value} is outside ${min}..${max}`);
  }
};

/**
 * Describes the audio stream without reading it: `{ format, codec, sampleSize,
 * isLittleEndian, channelCount, sampleRate, dataOffset, dataSize }`, and
 * `maxPacketCount` where the container states one. Sizes are in bytes.
 */
export const parseSound = async (source, fileName) => {
  const { format, parse } = await findContainer(source, fileName);
  const stream = await parse(source);
  assertInRange('channelCount', stream.channelCount, 1, MAX_CHANNEL_COUNT);
  assertInRange(
    'sampleRate',
    stream.sampleRate,
    MIN_SAMPLE_RATE,
    MAX_SAMPLE_RATE,
  );
  return { format, ...stream };
};
