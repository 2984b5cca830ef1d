import { glassBell, marimba, musicBox } from './instruments';
import { addPattern } from './track';

/** A syncopated tune in C major that climbs by steps. */
const writeMarimbaSteps = track => {
  addPattern(track, {
    instrument: marimba,
    stepSec: 0.125,
    bars: [
      'E5 . G5 . C6 . . G5 . . C6 . D6 . E6 .',
      'D6 . . B5 . . G5 . B5 . D6 . . . . .',
      'E5 . A5 . C6 . . A5 . . C6 . E6 . G6 .',
      'F6 . . C6 . . A5 . C6 . F6 . . . . .',
      'G5 A5 C6 . E6 . . C6 . . E6 . F6 . G6 .',
      'A6 . . F6 . . C6 . F6 . A6 . G6 F6 E6 .',
      'D6 . F6 . A5 . . D6 . . B5 . D6 . G6 .',
      'E6 . . C6 . . G5 . C6+E6 . . . . . . .',
    ],
  });
  addPattern(track, {
    instrument: marimba,
    stepSec: 0.5,
    gain: 0.5,
    bars: [
      'C5 G4 C5 E5',
      'G4 D5 B4 D5',
      'A4 E5 C5 E5',
      'F4 C5 A4 C5',
      'C5 G5 E5 G5',
      'F5 C5 A4 C5',
      'D5 F5 G4 D5',
      'C5 G4 C5 .',
    ],
  });
};

/** Falling peals in E major, each answered by a rising one. */
const writeGlassBells = track =>
  addPattern(track, {
    instrument: glassBell,
    stepSec: 0.34,
    bars: [
      'E6+E5 B5 G#6 F#6 E6 . B5 .',
      'C#6+A5 E6 A6 G#6 F#6+B5 . . .',
      'G#6+E5 E6 B6 G#6 F#6 . C#6 .',
      'B5+F#5 D#6 F#6 A6 G#6+E6 . . .',
      'B6+G#5 G#6 E6 B5 C#6+A5 E6 A6 .',
      'G#6+E5 E6 B5 G#5 F#5 B5 F#6 .',
      'A6+C#6 E6 C#6 A5 B5 D#6 F#6 B6',
      'E6+G#6+E5 . B5 E6 . . . .',
    ],
  });

/** A waltz in B flat major. */
const writeMusicBox = track => {
  addPattern(track, {
    instrument: musicBox,
    stepSec: 0.25,
    bars: [
      'D6 . F6 . Bb6 .',
      'A6 . G6 A6 F6 .',
      'G6 . Eb6 G6 Bb6 .',
      'F6 . . . D6 Eb6',
      'F6 . D6 F6 D7 .',
      'C7 . Bb6 A6 G6 .',
      'Eb6 G6 C7 . Bb6 .',
      'A6 . . . F6 G6',
      'Bb6 . F6 . D6 .',
      'Eb6 G6 Bb6 . G6 .',
      'F6 . C7 . A6 .',
      'Bb6 . . . . .',
    ],
  });
  addPattern(track, {
    instrument: musicBox,
    stepSec: 0.5,
    gain: 0.45,
    bars: [
      'Bb4 F5 Bb5',
      'C5 F5 A5',
      'Eb5 G5 Bb5',
      'D5 F5 Bb5',
      'Bb4 F5 Bb5',
      'Eb5 G5 Bb5',
      'C5 G5 C6',
      'F5 A5 C6',
      'D5 F5 Bb5',
      'Eb5 G5 Bb5',
      'F5 A5 Eb6',
      'Bb5+D6 . .',
    ],
  });
};

export const BRIGHT_SCORES = {
  marimba_steps: writeMarimbaSteps,
  glass_bells: writeGlassBells,
  music_box: writeMusicBox,
};
