import { buzzer, steelBell, synthLead } from './instruments';
import { addPattern, addVoice, createRandom } from './track';

const STRIKE_INTERVAL_SEC = 0.052;

/** A wind-up clock: four bursts of a hammer that alternates between two bells. */
const writeTwinBell = track => {
  const getRandom = createRandom(1876);
  const bells = [steelBell(1245), steelBell(1480)];
  for (const startSec of [0, 4, 8, 12]) {
    for (let strike = 0; strike < 60; strike++) {
      const timeSec =
        startSec + strike * STRIKE_INTERVAL_SEC + 0.004 * getRandom();
      addVoice(track, bells[strike % 2], timeSec, 0.75 + 0.25 * getRandom());
    }
  }
};

/** A bedside clock whose groups of beeps get longer and higher. */
const writeDigital = track =>
  addPattern(track, {
    instrument: buzzer,
    stepSec: 0.125,
    bars: [
      ...Array(4).fill('B6 B6 B6 B6 . . . .'),
      ...Array(2).fill('B6 B6 B6 B6 . . . . B6 B6 E7 E7 . . . .'),
      ...Array(4).fill('B6 E7 B6 E7 B6 E7 . .'),
      ...Array(2).fill('G#6 B6 E7 G#6 B6 E7 G#6 B6 E7 E7 E7 E7 . . . .'),
    ],
  });

/** A driving synthesizer riff in A minor. */
const writePulse = track => {
  const riff = [
    'A5 A5 E6 A5 . A5 E6 . A5 A5 E6 A5 A6 . E6 .',
    'F5 F5 C6 F5 . F5 C6 . F5 F5 C6 F5 F6 . C6 .',
    'C6 C6 G6 C6 . C6 G6 . C6 C6 G6 C6 E6 . G6 .',
  ];
  addPattern(track, {
    instrument: synthLead,
    stepSec: 0.125,
    bars: [
      ...riff,
      'G5 G5 D6 G5 . G5 D6 . G5 B5 D6 G6 B6 . . .',
      ...riff,
      'G5 B5 D6 G6 B5 D6 G6 B6 A6+E6 . A6+E6 . A6+E6 . . .',
    ],
  });
  addPattern(track, {
    instrument: synthLead,
    stepSec: 0.5,
    gain: 0.5,
    bars: Array(2).fill('E5 C5 E5 C5 C5 A4 C5 A4 E5 G5 E5 G5 D5 B4 D5 .'),
  });
};

export const LOUD_SCORES = {
  twin_bell: writeTwinBell,
  digital: writeDigital,
  pulse: writePulse,
};
