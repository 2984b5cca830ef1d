import { createMemorySource } from '../../../src/domain/audio/byteSource';
import { convertSound } from '../../../src/domain/audio/convertSound';
import { parseSound } from '../../../src/domain/audio/parseSound';
import {
  createAiffBytes,
  createCafBytes,
  createChunk,
  createWavBytes,
} from '../../createAudioBytes';

const parse = (bytes, fileName) =>
  parseSound(createMemorySource(bytes), fileName);

/** Overwrites bytes at each offset with the given hexadecimal text. */
const patchBytes = (bytes, patches) => {
  Object.entries(patches).forEach(([offset, hex]) =>
    bytes.set(Buffer.from(hex, 'hex'), Number(offset)),
  );
  return bytes;
};

test.each(['a.aif', 'a.AIFF', 'Réveil 2.0.Aifc'])(
  'accepts the name %s',
  async fileName => {
    expect(await parse(createAiffBytes(), fileName)).toMatchObject({
      format: 'aiff',
    });
  },
);

test.each(['a.mp3', 'a.caf', 'a.wav.txt', 'wav'])(
  'rejects a WAV header named %s',
  async fileName => {
    await expect(parse(createWavBytes(), fileName)).rejects.toMatchObject({
      code: 'unsupportedFormat',
    });
  },
);

test.each([
  ['no bytes', new Uint8Array(0)],
  ['a truncated header', createWavBytes().subarray(0, 30)],
  ['no audio', createWavBytes({ durationSec: 0 })],
  ['zero channels', patchBytes(createWavBytes(), { 22: '0000' })],
  ['a sample rate of 0', patchBytes(createWavBytes(), { 24: '00000000' })],
  ['a sample rate of 4 GHz', patchBytes(createWavBytes(), { 24: 'ffffffff' })],
  ['a 7-byte sample', patchBytes(createWavBytes(), { 32: '0700' })],
  [
    'only empty chunks',
    createWavBytes({ leadingChunks: [Buffer.alloc(100000)] }),
  ],
])('a file with %s is unreadable', async (_, bytes) => {
  await expect(convertSound(bytes, 'a.wav')).rejects.toMatchObject({
    code: 'unreadableFile',
  });
});

describe('gives the same result as a clean file', () => {
  const BUILDERS = {
    wav: createWavBytes,
    aiff: createAiffBytes,
    caf: createCafBytes,
  };
  const oddChunk = createChunk('LIST', [Buffer.from('abc')], true);
  const rf64Sizes = patchBytes(Buffer.alloc(28), { 8: '803e' });
  const rf64 = patchBytes(
    createWavBytes({ leadingChunks: [createChunk('ds64', [rf64Sizes], true)] }),
    {
      0: '52463634ffffffff',
      76: 'ffffffff',
    },
  );

  test.each([
    [
      'wav',
      'an odd-sized chunk',
      createWavBytes({ leadingChunks: [oddChunk] }),
    ],
    [
      'wav',
      'a missing pad byte',
      createWavBytes({ leadingChunks: [oddChunk.subarray(0, -1)] }),
    ],
    [
      'wav',
      'tags after the audio',
      Buffer.concat([createWavBytes(), oddChunk]),
    ],
    [
      'wav',
      'sizes of 0',
      patchBytes(createWavBytes(), { 4: '00000000', 40: '00000000' }),
    ],
    [
      'wav',
      'sizes of -1',
      patchBytes(createWavBytes(), { 4: 'ffffffff', 40: 'ffffffff' }),
    ],
    ['wav', '64-bit sizes and tags', Buffer.concat([rf64, oddChunk])],
    [
      'aiff',
      'cover art',
      createAiffBytes({
        leadingChunks: [createChunk('ID3 ', [Buffer.alloc(200001)])],
      }),
    ],
    [
      'aiff',
      'sizes of 0',
      patchBytes(createAiffBytes(), {
        4: '00000000',
        22: '00000000',
        42: '00000000',
      }),
    ],
    [
      'caf',
      'a size of -1',
      patchBytes(createCafBytes(), { 56: 'ffffffffffffffff' }),
    ],
  ])('%s with %s', async (format, _, bytes) => {
    const expected = await convertSound(BUILDERS[format](), `a.${format}`);
    const actual = await convertSound(bytes, `a.${format}`);
    expect(Buffer.compare(actual.wavBytes, expected.wavBytes)).toBe(0);
  });
});
