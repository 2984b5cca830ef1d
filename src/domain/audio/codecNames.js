/** Display names of common codecs that have no decoder here. */

const WAV_CODEC_NAMES = {
  0x0002: 'Microsoft ADPCM',
  0x0011: 'IMA ADPCM',
  0x0031: 'GSM',
  0x0050: 'MP2',
  0x0055: 'MP3',
  0x00ff: 'AAC',
  0x2000: 'AC-3',
  0xf1ac: 'FLAC',
};

const APPLE_CODEC_NAMES = {
  '.mp2': 'MP2',
  '.mp3': 'MP3',
  'aac ': 'AAC',
  aach: 'HE-AAC',
  alac: 'Apple Lossless',
  ilbc: 'iLBC',
  mac3: 'MACE',
  mac6: 'MACE',
  opus: 'Opus',
  samr: 'AMR',
};

export const getWavCodecName = formatTag =>
  WAV_CODEC_NAMES[formatTag] ?? `0x${formatTag.toString(16).padStart(4, '0')}`;

/** `codecId` is the lower-case four-character code of an AIFC or CAF file. */
export const getAppleCodecName = codecId =>
  APPLE_CODEC_NAMES[codecId] ??
  codecId
    .replace(/[^ -~]/g, '?')
    .trim()
    .toUpperCase();
