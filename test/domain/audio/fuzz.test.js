import fc from 'fast-check';
import { convertSource } from '../../../src/domain/audio/convertSound';
import { readWavFile } from '../../../src/domain/audio/wavFile';
import {
  createAiffBytes,
  createCafBytes,
  createWavBytes,
} from '../../createAudioBytes';

const SETTINGS = { seed: 20270111, numRuns: 1000 };
const ERROR_CODES = [
  'unsupportedFormat',
  'unreadableFile',
  'tooLong',
  'tooLarge',
];
const HEADER_SIZE = 72;
const MAX_READ_COUNT = 2100;
// IMA4 expands almost 4 times, and upsampling from 1 kHz 8 times more.
const MAX_EXPANSION = 32;

const SHORT = { durationSec: 0.02, channelCount: 2 };
const IMA4 = {
  codecId: 'ima4',
  channelCount: 2,
  data: Buffer.alloc(340, 0x5a),
};
const FILES = [
  ['pcm.wav', createWavBytes(SHORT)],
  [
    'float.wav',
    createWavBytes({
      ...SHORT,
      sampleSize: 4,
      isFloat: true,
      isExtensible: true,
    }),
  ],
  ['pcm.aiff', createAiffBytes({ ...SHORT, sampleSize: 3 })],
  ['ima4.aifc', createAiffBytes(IMA4)],
  ['pcm.caf', createCafBytes(SHORT)],
  ['ima4.caf', createCafBytes(IMA4)],
];

const fieldValue = fc.oneof(
  fc.constantFrom(
    [0, 0],
    [0, 0, 0, 0],
    [255, 255],
    [255, 255, 255, 255],
    [127, 255, 255, 255],
    [127, 248],
  ),
  fc.uint8Array({ minLength: 1, maxLength: 4 }),
);
const patches = fc.array(fc.tuple(fc.nat(HEADER_SIZE), fieldValue), {
  maxLength: 3,
});

const assertSafeConversion = async (bytes, fileName) => {
  const reads = [];
  const read = async (offset, length) => {
    reads.push({ offset, length });
    return bytes.subarray(offset, offset + length);
  };
  const { wavBytes, error } = await convertSource(
    { sizeBytes: bytes.length, read },
    fileName,
  ).catch(reason => ({ error: reason }));

  expect(reads.length).toBeLessThan(MAX_READ_COUNT);
  expect(
    reads.filter(
      ({ offset, length }) => offset < 0 || offset + length > bytes.length,
    ),
  ).toEqual([]);
  if (error) {
    expect(ERROR_CODES).toContain(error.code);
    return;
  }
  const { sampleRate, channelCount, samples } = readWavFile(wavBytes);
  expect(sampleRate).toBeGreaterThanOrEqual(8000);
  expect(sampleRate).toBeLessThanOrEqual(48000);
  expect([1, 2]).toContain(channelCount);
  expect(samples.length).toBeGreaterThan(0);
  expect(wavBytes.length).toBeLessThan(bytes.length * MAX_EXPANSION);
};

describe.each(FILES)(
  '%s ends in a valid result or a sound error',
  (fileName, original) => {
    test('when truncated at any length', async () => {
      for (let length = 0; length <= original.length; length++) {
        await assertSafeConversion(original.subarray(0, length), fileName);
      }
    });

    test('when header fields are corrupt', async () => {
      const property = fc.asyncProperty(
        patches,
        fc.option(fc.nat(original.length), { nil: undefined, freq: 2 }),
        (edits, length) => {
          const bytes = original.slice();
          edits.forEach(([offset, value]) => bytes.set(value, offset));
          return assertSafeConversion(bytes.subarray(0, length), fileName);
        },
      );
      await fc.assert(property, SETTINGS);
    });
  },
);
