/** An instrument takes a frequency in Hz and returns a voice. */
import { renderVoice, SAMPLE_RATE } from './track';

const MAX_PARTIAL_HZ = SAMPLE_RATE * 0.45;

const getSine = (frequency, time) => Math.sin(2 * Math.PI * frequency * time);

const getRamp = position =>
  Math.sin((Math.PI / 2) * Math.min(1, position)) ** 2;

/**
 * Additive synthesis. A partial is `[frequency ratio, amplitude, decay time
 * constant in seconds]`. Two close ratios beat, which gives a note its shimmer.
 */
const createInstrument =
  ({ durationSec, attackSec, releaseSec = 0.2, partials }) =>
  frequency => {
    const audiblePartials = partials.filter(
      ([ratio]) => ratio * frequency < MAX_PARTIAL_HZ,
    );
    return renderVoice(
      durationSec,
      time =>
        getRamp(time / attackSec) *
        getRamp((durationSec - time) / releaseSec) *
        audiblePartials.reduce(
          (sum, [ratio, amplitude, decaySec]) =>
            sum +
            amplitude *
              Math.exp(-time / decaySec) *
              getSine(ratio * frequency, time),
          0,
        ),
    );
  };

export const electricPiano = createInstrument({
  durationSec: 3.5,
  attackSec: 0.008,
  partials: [
    [1, 0.8, 0.9],
    [1.003, 0.2, 1.1],
    [2, 0.35, 0.55],
    [3, 0.12, 0.3],
    [4, 0.08, 0.16],
    [7, 0.03, 0.05],
  ],
});

export const pad = createInstrument({
  durationSec: 4,
  attackSec: 1,
  releaseSec: 1.8,
  partials: [
    [1, 0.6, 9],
    [1.004, 0.25, 9],
    [2, 0.3, 6],
    [1.996, 0.15, 6],
    [3, 0.1, 4],
  ],
});

export const harp = createInstrument({
  durationSec: 3,
  attackSec: 0.004,
  partials: [
    [1, 1, 0.7],
    [2.001, 0.55, 0.42],
    [3.003, 0.28, 0.26],
    [4.006, 0.12, 0.16],
    [5.01, 0.07, 0.1],
    [6.02, 0.04, 0.06],
  ],
});

export const kalimba = createInstrument({
  durationSec: 2,
  attackSec: 0.003,
  partials: [
    [1, 1, 0.38],
    [2, 0.14, 0.2],
    [3.01, 0.06, 0.1],
    [5.9, 0.16, 0.03],
  ],
});

export const marimba = createInstrument({
  durationSec: 1.1,
  attackSec: 0.002,
  partials: [
    [1, 1, 0.2],
    [2, 0.06, 0.08],
    [3.98, 0.4, 0.055],
    [9.2, 0.1, 0.015],
  ],
});

export const glassBell = createInstrument({
  durationSec: 4,
  attackSec: 0.002,
  partials: [
    [1, 0.75, 0.95],
    [1.004, 0.3, 1.1],
    [2.01, 0.25, 0.6],
    [2.76, 0.2, 0.35],
    [4.07, 0.08, 0.2],
    [5.4, 0.07, 0.1],
  ],
});

export const musicBox = createInstrument({
  durationSec: 2.2,
  attackSec: 0.001,
  partials: [
    [1, 0.8, 0.5],
    [1.002, 0.25, 0.6],
    [2, 0.16, 0.3],
    [3, 0.08, 0.15],
    [6.27, 0.2, 0.06],
  ],
});

export const steelBell = createInstrument({
  durationSec: 1,
  attackSec: 0.001,
  partials: [
    [1, 1, 0.2],
    [1.51, 0.5, 0.13],
    [2.09, 0.7, 0.11],
    [2.71, 0.35, 0.07],
    [3.93, 0.25, 0.04],
    [5.4, 0.15, 0.015],
  ],
});

export const buzzer = createInstrument({
  durationSec: 0.085,
  attackSec: 0.004,
  releaseSec: 0.012,
  partials: [
    [0.5, 0.3, 0.4],
    [1, 1, 0.5],
    [1.5, 0.25, 0.3],
    [2, 0.12, 0.3],
    [3, 0.18, 0.2],
  ],
});

export const synthLead = createInstrument({
  durationSec: 0.2,
  attackSec: 0.004,
  releaseSec: 0.06,
  partials: [
    [1, 0.8, 0.4],
    [1.007, 0.35, 0.4],
    [2, 0.55, 0.22],
    [3, 0.4, 0.14],
    [4, 0.25, 0.09],
    [5, 0.18, 0.06],
    [6, 0.1, 0.04],
  ],
});

/** A water drop: its pitch rises quickly to `frequency`. */
export const waterDrop = frequency =>
  renderVoice(0.4, time => {
    const warpedTime = time + 0.006 * (Math.exp(-time / 0.015) - 1);
    return (
      getRamp(time / 0.003) *
      Math.exp(-time / 0.05) *
      getSine(frequency, warpedTime)
    );
  });

/** One syllable of birdsong: a glide with an optional warble of `warbleHz` depth. */
export const renderChirp = ({ startHz, endHz, durationSec, warbleHz = 0 }) => {
  let phase = 0;
  return renderVoice(durationSec, time => {
    const position = time / durationSec;
    const frequency =
      startHz +
      (endHz - startHz) * getRamp(position) +
      warbleHz * getSine(42, time);
    phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    return (
      Math.sin(Math.PI * position) ** 1.5 *
      (Math.sin(phase) + 0.08 * Math.sin(2 * phase))
    );
  });
};
