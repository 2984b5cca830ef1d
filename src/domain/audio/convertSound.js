import { createMemorySource, readBytes } from './byteSource';
import { createDecoder } from './createDecoder';
import { createResampler } from './createResampler';
import { parseSound } from './parseSound';
import { createSoundError, createUnreadableError } from './soundError';
import { createWavFile } from './wavFile';

const MAX_SOUND_DURATION_SEC = 30;
export const MAX_SOUND_SIZE_BYTES = 10 * 1024 * 1024;

// IMA4 pads a 30 s export to a whole packet, which adds up to 8 ms.
const DURATION_TOLERANCE_SEC = 0.01;
// iOS plays its default sound in place of a file of 30 s or more.
const MAX_OUTPUT_DURATION_SEC = 29.9;
// Small enough that decoding one block does not hold up the UI.
const SAMPLES_PER_BLOCK = 32768;

const assertWithinLimits = (durationSec, sizeBytes) => {
  if (durationSec > MAX_SOUND_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    throw createSoundError(
      'tooLong',
      `durationSec ${durationSec} exceeds ${MAX_SOUND_DURATION_SEC}`,
    );
  }
  if (sizeBytes > MAX_SOUND_SIZE_BYTES) {
    throw createSoundError(
      'tooLarge',
      `sizeBytes ${sizeBytes} exceeds ${MAX_SOUND_SIZE_BYTES}`,
    );
  }
};

const decodeToWav = async (
  source,
  stream,
  decoder,
  packetCount,
  onProgress,
) => {
  const { packetSize, framesPerPacket, decode } = decoder;
  const { sampleRate, channelCount, downFactor, upFactor, resample } =
    createResampler(stream);
  const frameCount = Math.min(
    Math.ceil((packetCount * framesPerPacket * upFactor) / downFactor),
    Math.floor(MAX_OUTPUT_DURATION_SEC * sampleRate),
  );
  const { bytes, samples } = createWavFile({
    sampleRate,
    channelCount,
    frameCount,
  });
  const samplesPerPacket = framesPerPacket * stream.channelCount * upFactor;
  const packetsPerBlock =
    downFactor * Math.ceil(SAMPLES_PER_BLOCK / samplesPerPacket / downFactor);

  let sampleCount = 0;
  for (let start = 0; start < packetCount; start += packetsPerBlock) {
    const end = Math.min(start + packetsPerBlock, packetCount);
    const block = await readBytes(
      source,
      stream.dataOffset + start * packetSize,
      (end - start) * packetSize,
    );
    const output = resample(decode(block)).subarray(
      0,
      samples.length - sampleCount,
    );
    samples.set(output, sampleCount);
    sampleCount += output.length;
    onProgress(end / packetCount);
  }
  return bytes;
};

/**
 * Like `convertSound`, for a byte source. It checks the limits from the header,
 * then reads the audio block by block. `onProgress` gets 0..1.
 */
export const convertSource = async (
  source,
  fileName,
  onProgress = () => {},
) => {
  const stream = await parseSound(source, fileName);
  const decoder = createDecoder(stream);
  const packetCount = Math.min(
    Math.floor(stream.dataSize / decoder.packetSize),
    stream.maxPacketCount ?? Infinity,
  );
  if (packetCount < 1) {
    throw createUnreadableError(`dataSize ${stream.dataSize} holds no audio`);
  }
  const durationSec =
    (packetCount * decoder.framesPerPacket) / stream.sampleRate;
  assertWithinLimits(durationSec, source.sizeBytes);
  return {
    format: stream.format,
    durationSec: Math.min(durationSec, MAX_SOUND_DURATION_SEC),
    wavBytes: await decodeToWav(
      source,
      stream,
      decoder,
      packetCount,
      onProgress,
    ),
  };
};

/**
 * Converts a CAF, WAV or AIFF file to 16-bit PCM WAV. Resolves to `{ format,
 * durationSec, wavBytes }`, or throws an error whose `code` is
 * `unsupportedFormat`, `unreadableFile`, `tooLong` or `tooLarge`.
 */
export const convertSound = (bytes, fileName) =>
  convertSource(createMemorySource(bytes), fileName);
