/**
 * Apple IMA4. A packet holds one channel: a 9-bit predictor and 7-bit step
 * index, then 64 four-bit codes, low nibble first. Channels alternate by packet.
 */
export const IMA4_PACKET_SIZE = 34;
export const IMA4_FRAMES_PER_PACKET = 64;

const STEP_SIZES = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45,
  50, 55, 60, 66, 73, 80, 88, 97, 107, 118, 130, 143, 157, 173, 190, 209, 230,
  253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724, 796, 876, 963,
  1060, 1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327,
  3660, 4026, 4428, 4871, 5358, 5894, 6484, 7132, 7845, 8630, 9493, 10442,
  11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794,
  32767,
];
const STEP_INDEX_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const MAX_STEP_INDEX = STEP_SIZES.length - 1;

/** A table whose index is `stepIndex * 16 + code`. */
const createTable = getEntry =>
  Array.from({ length: STEP_SIZES.length * 16 }, (_, index) =>
    getEntry(index >> 4, index & 15),
  );

const getDifference = (stepIndex, code) => {
  const step = STEP_SIZES[stepIndex];
  const magnitude =
    (step >> 3) +
    (code & 1 ? step >> 2 : 0) +
    (code & 2 ? step >> 1 : 0) +
    (code & 4 ? step : 0);
  return code & 8 ? -magnitude : magnitude;
};

const getNextStepIndex = (stepIndex, code) =>
  Math.max(
    0,
    Math.min(MAX_STEP_INDEX, stepIndex + STEP_INDEX_CHANGES[code & 7]),
  );

/** The returned decoder keeps state, so it must get the packets in order. */
export const createIma4Decoder = ({ channelCount }) => {
  const differences = createTable(getDifference);
  const nextStepIndexes = createTable(getNextStepIndex);
  const lastSamples = new Int16Array(channelCount);

  const decodePacket = (bytes, offset, samples, firstIndex, channel) => {
    const header = ((bytes[offset] << 24) >> 16) | bytes[offset + 1];
    const predictor = header & ~0x7f;
    let stepIndex = Math.min(header & 0x7f, MAX_STEP_INDEX);
    // The header drops the predictor's low 7 bits; the last sample has them.
    let sample =
      Math.abs(lastSamples[channel] - predictor) <= 0x7f
        ? lastSamples[channel]
        : predictor;
    for (let frame = 0; frame < IMA4_FRAMES_PER_PACKET; frame++) {
      const byte = bytes[offset + 2 + (frame >> 1)];
      const tableIndex = stepIndex * 16 + (frame & 1 ? byte >> 4 : byte & 15);
      sample += differences[tableIndex];
      sample = sample > 32767 ? 32767 : sample < -32768 ? -32768 : sample;
      stepIndex = nextStepIndexes[tableIndex];
      samples[firstIndex + frame * channelCount] = sample;
    }
    lastSamples[channel] = sample;
  };

  return bytes => {
    const packetCount = bytes.length / IMA4_PACKET_SIZE;
    const samples = new Int16Array(packetCount * IMA4_FRAMES_PER_PACKET);
    for (let index = 0; index < packetCount; index++) {
      const channel = index % channelCount;
      const firstIndex = (index - channel) * IMA4_FRAMES_PER_PACKET + channel;
      decodePacket(
        bytes,
        index * IMA4_PACKET_SIZE,
        samples,
        firstIndex,
        channel,
      );
    }
    return samples;
  };
};
