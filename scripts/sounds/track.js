/** A track is a mono Float64Array. A voice is the samples of one note. */

export const SAMPLE_RATE = 24000;

const SEMITONES_FROM_A = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };

export const toFrameCount = durationSec =>
  Math.round(durationSec * SAMPLE_RATE);

/** `note` is in scientific pitch notation: `A4`, `F#5`, `Bb5`. */
export const getFrequency = note => {
  const [, letter, accidental, octave] = note.match(/^([A-G])([#b]?)(\d)$/);
  const semitones =
    SEMITONES_FROM_A[letter] + ({ '#': 1, b: -1 }[accidental] ?? 0);
  return 440 * 2 ** (octave - 4 + semitones / 12);
};

export const renderVoice = (durationSec, getSample) =>
  Float64Array.from({ length: toFrameCount(durationSec) }, (_, frame) =>
    getSample(frame / SAMPLE_RATE),
  );

export const addVoice = (track, voice, startSec, gain = 1) => {
  const startFrame = toFrameCount(startSec);
  voice
    .subarray(0, Math.max(0, track.length - startFrame))
    .forEach((sample, frame) => {
      track[startFrame + frame] += sample * gain;
    });
};

/**
 * Plays `bars`, strings with one word for each step of `stepSec`: a note, a
 * chord such as `C5+E5`, or `.` for a rest.
 */
export const addPattern = (track, { instrument, stepSec, gain = 1, bars }) =>
  bars
    .join(' ')
    .split(/\s+/)
    .forEach((step, index) => {
      const notes = step === '.' ? [] : step.split('+');
      // Off-beat steps are softer, as a player would strike them.
      const accent = index % 2 === 0 ? 1 : 0.82;
      notes.forEach(note =>
        addVoice(
          track,
          instrument(getFrequency(note)),
          index * stepSec,
          gain * accent,
        ),
      );
    });

/** Returns a seeded generator of numbers in 0..1 (Park-Miller). */
export const createRandom = seed => {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
};
