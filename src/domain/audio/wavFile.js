/** The 16-bit PCM WAV files that the app stores and plays. */

const HEADER_SIZE = 44;
const SAMPLE_SIZE = 2;
const PCM_FORMAT_TAG = 1;

const setText = (bytes, offset, text) =>
  bytes.set(
    Array.from(text, character => character.charCodeAt(0)),
    offset,
  );

/** Returns a silent file. `samples` is a view of its data, for the caller to fill. */
export const createWavFile = ({ sampleRate, channelCount, frameCount }) => {
  const frameSize = channelCount * SAMPLE_SIZE;
  const dataSize = frameCount * frameSize;
  const bytes = new Uint8Array(HEADER_SIZE + dataSize);
  const header = new DataView(bytes.buffer);
  setText(bytes, 0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  setText(bytes, 8, 'WAVEfmt ');
  header.setUint32(16, 16, true);
  header.setUint16(20, PCM_FORMAT_TAG, true);
  header.setUint16(22, channelCount, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * frameSize, true);
  header.setUint16(32, frameSize, true);
  header.setUint16(34, SAMPLE_SIZE * 8, true);
  setText(bytes, 36, 'data');
  header.setUint32(40, dataSize, true);
  return { bytes, samples: new Int16Array(bytes.buffer, HEADER_SIZE) };
};

/** `wavBytes` must come from `createWavFile`. */
export const readWavFile = wavBytes => {
  const header = new DataView(wavBytes.buffer, wavBytes.byteOffset);
  return {
    channelCount: header.getUint16(22, true),
    sampleRate: header.getUint32(24, true),
    samples: new Int16Array(
      wavBytes.buffer,
      wavBytes.byteOffset + HEADER_SIZE,
      header.getUint32(40, true) / SAMPLE_SIZE,
    ),
  };
};

/** Returns a file of `durationSec` that repeats the audio of `wavBytes`. */
export const repeatWavFile = (wavBytes, durationSec) => {
  const { sampleRate, channelCount, samples: clip } = readWavFile(wavBytes);
  const { bytes, samples } = createWavFile({
    sampleRate,
    channelCount,
    frameCount: durationSec * sampleRate,
  });
  samples.set(clip);
  // Doubling the filled part keeps the copy count low for a very short clip.
  for (let length = clip.length; length < samples.length; length *= 2) {
    samples.set(
      samples.subarray(0, Math.min(length, samples.length - length)),
      length,
    );
  }
  return bytes;
};
