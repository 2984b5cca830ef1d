const MIN_OUTPUT_RATE = 8000;
const MAX_OUTPUT_RATE = 48000;

/** Replaces each `factor` frames with their mean, which is also a low-pass filter. */
const averageFrames = (samples, channelCount, factor) => {
  const groupLength = channelCount * factor;
  const outputLength = Math.floor(samples.length / groupLength) * channelCount;
  const output = new Int16Array(outputLength);
  for (let channel = 0; channel < channelCount; channel++) {
    let inputIndex = channel;
    for (let index = channel; index < outputLength; index += channelCount) {
      const groupEnd = inputIndex + groupLength;
      let sum = 0;
      for (; inputIndex < groupEnd; inputIndex += channelCount) {
        sum += samples[inputIndex];
      }
      output[index] = sum / factor;
    }
  }
  return output;
};

/** Replaces each frame with `factor` frames, by linear interpolation. */
const interpolateFrames = (samples, channelCount, factor) => {
  const output = new Int16Array(samples.length * factor);
  for (let index = 0; index < samples.length; index++) {
    const channel = index % channelCount;
    const firstIndex = (index - channel) * factor + channel;
    const sample = samples[index];
    const slope = ((samples[index + channelCount] ?? sample) - sample) / factor;
    for (let step = 0; step < factor; step++) {
      output[firstIndex + step * channelCount] = sample + slope * step;
    }
  }
  return output;
};

/**
 * Converts to mono or stereo at 8 to 48 kHz. More than two channels become mono.
 * The rate changes by an integer factor, so blocks convert independently when
 * their frame count is a multiple of `downFactor`.
 */
export const createResampler = input => {
  const channelCount = input.channelCount === 2 ? 2 : 1;
  const downFactor = Math.ceil(input.sampleRate / MAX_OUTPUT_RATE);
  const upFactor = Math.ceil(MIN_OUTPUT_RATE / input.sampleRate);
  // Read as mono, the channels of one frame are consecutive frames to average.
  const averageFactor = (downFactor * input.channelCount) / channelCount;
  return {
    channelCount,
    sampleRate: Math.round((input.sampleRate * upFactor) / downFactor),
    downFactor,
    upFactor,
    resample: samples => {
      const averaged =
        averageFactor > 1
          ? averageFrames(samples, channelCount, averageFactor)
          : samples;
      return upFactor > 1
        ? interpolateFrames(averaged, channelCount, upFactor)
        : averaged;
    },
  };
};
