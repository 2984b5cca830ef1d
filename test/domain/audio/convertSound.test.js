import {
  convertSound,
  MAX_SOUND_SIZE_BYTES,
} from '../../../src/domain/audio/convertSound';
import { readWavFile } from '../../../src/domain/audio/wavFile';
import {
  createAiffBytes,
  createCafBytes,
  createWavBytes,
} from '../../createAudioBytes';

const BUILDERS = {
  wav: createWavBytes,
  aiff: createAiffBytes,
  caf: createCafBytes,
};

const convert = (format, options) =>
  convertSound(BUILDERS[format](options), `sound.${format}`);

const getOutput = async (format, options) =>
  readWavFile((await convert(format, options)).wavBytes);

const getSamples = async (format, options) => [
  ...(await getOutput(format, options)).samples,
];

describe('encodings', () => {
  const VALUES = [0, 0.5, -0.25, -1];
  const STEREO = {
    durationSec: 2 / 8000,
    channelCount: 2,
    getSample: (frame, channel) => VALUES[frame * 2 + channel],
  };

  test.each([
    ['wav', { sampleSize: 1 }],
    ['wav', { sampleSize: 2 }],
    ['wav', { sampleSize: 3 }],
    ['wav', { sampleSize: 4 }],
    ['wav', { sampleSize: 2, isLittleEndian: false }],
    ['wav', { sampleSize: 3, isExtensible: true }],
    ['wav', { sampleSize: 4, isFloat: true, isExtensible: true }],
    ['wav', { sampleSize: 8, isFloat: true }],
    ['aiff', { sampleSize: 1 }],
    ['aiff', { sampleSize: 2 }],
    ['aiff', { sampleSize: 3 }],
    ['aiff', { codecId: 'sowt', isLittleEndian: true }],
    ['aiff', { codecId: 'FL32', sampleSize: 4, isFloat: true }],
    ['aiff', { codecId: 'fl64', sampleSize: 8, isFloat: true }],
    ['caf', { sampleSize: 3 }],
    ['caf', { sampleSize: 2, isLittleEndian: true }],
    ['caf', { sampleSize: 4, isFloat: true }],
  ])('decodes %s with %j', async (format, options) => {
    expect(await getSamples(format, { ...STEREO, ...options })).toEqual([
      0, 16384, -8192, -32768,
    ]);
  });

  test('clips float samples and silences NaN', async () => {
    const data = Buffer.from(Float32Array.of(1, 7, -7, NaN).buffer);
    expect(
      await getSamples('wav', { sampleSize: 4, isFloat: true, data }),
    ).toEqual([32767, 32767, -32768, 0]);
  });

  test.each([
    ['ulaw', [0xff, 0x80, 0x00], [0, 32124, -32124]],
    ['alaw', [0xd5, 0xaa, 0x2a], [8, 32256, -32256]],
  ])('decodes the G.711 extremes of %s', async (codecId, codes, expected) => {
    expect(
      await getSamples('caf', {
        codecId,
        sampleSize: 1,
        data: Buffer.from(codes),
      }),
    ).toEqual(expected);
  });

  test('decodes and interleaves IMA4 packets', async () => {
    const data = Buffer.alloc(68);
    data.set([0x01, 0x00, 0x77], 0);
    data.set([0xff, 0x00, 0xff], 34);
    const samples = await getSamples('aiff', {
      codecId: 'ima4',
      channelCount: 2,
      data,
    });
    expect(samples.slice(0, 4)).toEqual([267, -267, 297, -297]);
  });

  test.each([
    ['wav', { formatTag: 0x55 }, 'MP3'],
    ['aiff', { codecId: 'QDM2' }, 'QDM2'],
    ['caf', { codecId: 'aac ' }, 'AAC'],
  ])(
    'names the unsupported codec of %s with %j',
    async (format, options, codecName) => {
      await expect(convert(format, options)).rejects.toMatchObject({
        code: 'unsupportedFormat',
        codecName,
      });
    },
  );
});

describe('output', () => {
  test('a 16-bit WAV of several blocks is unchanged', async () => {
    const bytes = createWavBytes({ durationSec: 10, channelCount: 2 });
    const { wavBytes } = await convertSound(bytes, 'sound.wav');
    expect(Buffer.compare(wavBytes, bytes)).toBe(0);
  });

  test.each([
    [44100, 44100],
    [88200, 44100],
    [192000, 48000],
    [22254.5, 22255],
    [5512.5, 11025],
  ])(
    '%d Hz becomes %d Hz with the same duration',
    async (sampleRate, expectedRate) => {
      const output = await getOutput('caf', { sampleRate });
      expect(output.sampleRate).toBe(expectedRate);
      expect(output.samples.length / expectedRate).toBeCloseTo(1, 3);
    },
  );

  test.each([4000, 96000])(
    'resampling from %d Hz keeps the channels apart',
    async sampleRate => {
      const getSample = (frame, channel) => [0.5, -0.25][channel];
      const samples = await getSamples('wav', {
        sampleRate,
        channelCount: 2,
        getSample,
      });
      expect(
        samples.findIndex(
          (sample, index) => sample !== [16384, -8192][index % 2],
        ),
      ).toBe(-1);
    },
  );

  test('more than two channels are mixed to mono', async () => {
    const getSample = (frame, channel) => (channel === 2 ? 0.75 : 0);
    const { channelCount, samples } = await getOutput('wav', {
      channelCount: 6,
      getSample,
    });
    expect([channelCount, samples[0], samples.length]).toEqual([1, 4096, 8000]);
  });
});

describe('limits', () => {
  test.each(Object.keys(BUILDERS))('accepts a 30 s %s', async format => {
    expect(await convert(format, { durationSec: 30 })).toMatchObject({
      format,
      durationSec: 30,
    });
  });

  test.each(Object.keys(BUILDERS))('rejects a 30.1 s %s', async format => {
    await expect(convert(format, { durationSec: 30.1 })).rejects.toMatchObject({
      code: 'tooLong',
    });
  });

  test('trims 30 s to 29.9 s', async () => {
    const { samples } = await getOutput('wav', { durationSec: 30 });
    expect(samples.length / 8000).toBeCloseTo(29.9, 3);
  });

  test('accepts 30 s of IMA4 padded to a whole packet', async () => {
    const data = Buffer.alloc(Math.ceil((30 * 11025) / 64) * 34);
    expect(
      await convert('caf', { codecId: 'ima4', sampleRate: 11025, data }),
    ).toMatchObject({ durationSec: 30 });
  });

  test.each([
    [192000, 'tooLarge'],
    [44100, 'tooLong'],
  ])('over 10 MB at %d Hz is %s', async (sampleRate, code) => {
    const data = Buffer.alloc(MAX_SOUND_SIZE_BYTES);
    await expect(convert('wav', { sampleRate, data })).rejects.toMatchObject({
      code,
    });
  });
});
