import { toFrameCount } from './track';

const PEAK_LEVEL = 0.89;
const FADE_OUT_SEC = 0.35;
const COMB_DELAYS_SEC = [0.0297, 0.0331, 0.0371, 0.0411, 0.0437, 0.0479];
const ALL_PASS_DELAYS_SEC = [0.0126, 0.005, 0.0017];
const REVERB_DECAY_SEC = 1.5;
const LIMITER_LOOKAHEAD_SEC = 0.005;
const LIMITER_RELEASE_SEC = 0.12;

/** `boost` is the gain into the limiter: the higher, the louder the average. */
const SETTINGS_BY_STYLE = {
  gentle: { reverbGain: 0.07, boost: 1.3 },
  bright: { reverbGain: 0.05, boost: 1.7 },
  loud: { reverbGain: 0.015, boost: 4.5 },
};

const applyComb = (input, delaySec) => {
  const delay = toFrameCount(delaySec);
  const feedback = 0.001 ** (delaySec / REVERB_DECAY_SEC);
  const output = new Float64Array(input.length);
  let dampedSample = 0;
  for (let frame = delay; frame < input.length; frame++) {
    dampedSample += 0.75 * (output[frame - delay] - dampedSample);
    output[frame] = input[frame - delay] + feedback * dampedSample;
  }
  return output;
};

const applyAllPass = (input, delaySec) => {
  const delay = toFrameCount(delaySec);
  const output = new Float64Array(input.length);
  for (let frame = delay; frame < input.length; frame++) {
    output[frame] =
      input[frame - delay] + 0.6 * (output[frame - delay] - input[frame]);
  }
  return output;
};

/** A Schroeder reverberator: parallel comb filters into serial all-pass filters. */
const addReverb = (track, gain) => {
  const echoes = COMB_DELAYS_SEC.map(delaySec => applyComb(track, delaySec));
  const mix = track.map((_, frame) =>
    echoes.reduce((sum, echo) => sum + echo[frame], 0),
  );
  const reverb = ALL_PASS_DELAYS_SEC.reduce(applyAllPass, mix);
  return track.map((sample, frame) => sample + gain * reverb[frame]);
};

const normalizePeak = (track, level) => {
  const peak = track.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return track.map(sample => (sample * level) / peak);
};

/** Lowers the gain smoothly around each sample above 1, in place of clipping it. */
const limitPeaks = track => {
  const gains = track.map(sample => Math.min(1, 1 / Math.abs(sample)));
  const releaseStep = 1 / toFrameCount(LIMITER_RELEASE_SEC);
  const attackStep = 1 / toFrameCount(LIMITER_LOOKAHEAD_SEC);
  for (let frame = 1; frame < gains.length; frame++) {
    gains[frame] = Math.min(
      gains[frame],
      gains[frame - 1] + releaseStep * (1 - gains[frame - 1]),
    );
  }
  for (let frame = gains.length - 2; frame >= 0; frame--) {
    gains[frame] = Math.min(gains[frame], gains[frame + 1] + attackStep);
  }
  return track.map((sample, frame) => sample * gains[frame]);
};

/** Every voice starts at zero, so a track that ends at zero loops without a click. */
const fadeOut = track =>
  track.map(
    (sample, frame) =>
      sample *
      Math.min(1, (track.length - 1 - frame) / toFrameCount(FADE_OUT_SEC)),
  );

export const masterTrack = (track, style) => {
  const { reverbGain, boost } = SETTINGS_BY_STYLE[style];
  const boosted = normalizePeak(addReverb(track, reverbGain), boost);
  return normalizePeak(fadeOut(limitPeaks(boosted)), PEAK_LEVEL);
};
