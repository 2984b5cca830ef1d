/** A score writes one sound into a silent track. Keys are sound ids. */
import {
  electricPiano,
  harp,
  kalimba,
  pad,
  renderChirp,
  waterDrop,
} from './instruments';
import { addPattern, addVoice, createRandom } from './track';

/** A rising tune in G major, which gains a second voice halfway. */
const writeFirstLight = track => {
  addPattern(track, {
    instrument: electricPiano,
    stepSec: 0.375,
    bars: [
      'D5 . G5 A5 B5 . . .',
      'E5 . G5 A5 D6 . B5 .',
      'E5 . G5 B5 E6 . D6 B5',
      'A5 . . B5 A5 . . .',
      'D5 G5 B5 D6 G6+B5 . F#6 D6',
      'E6+G5 . D6 C6 B5+G5 . G5 .',
      'C6+E5 . B5 G5 A5+F#5 . D6 .',
      'G5+B5 . D6 G6 . . . .',
    ],
  });
  addPattern(track, {
    instrument: pad,
    stepSec: 3,
    gain: 0.16,
    bars: ['G4+D5 G4+E5 C5+E5 D5+F#5', 'B4+D5 C5+E5 A4+D5 G4+D5'],
  });
};

const SYLLABLES = {
  rise: { startHz: 2200, endHz: 3300, durationSec: 0.09 },
  fall: { startHz: 3500, endHz: 2400, durationSec: 0.11 },
  tick: { startHz: 3400, endHz: 2900, durationSec: 0.035 },
  whistle: { startHz: 2000, endHz: 2650, durationSec: 0.3 },
  warble: { startHz: 3000, endHz: 2500, durationSec: 0.34, warbleHz: 260 },
};

const SONG_PHRASES = [
  'whistle rise rise fall',
  'rise rise tick tick tick tick tick warble',
  'whistle fall fall rise warble',
  'tick tick tick tick tick tick tick tick rise fall whistle',
  'rise fall rise fall warble tick tick tick tick',
  'whistle whistle rise rise rise warble',
  'fall fall tick tick tick tick tick tick warble rise',
  'rise fall rise fall rise warble whistle',
];

const addSongPhrase = (track, phrase, { startSec, pitch, gain }, getRandom) => {
  let timeSec = startSec;
  for (const name of phrase.split(' ')) {
    const syllable = SYLLABLES[name];
    const ratio = pitch * (0.96 + 0.08 * getRandom());
    const chirp = renderChirp({
      ...syllable,
      startHz: syllable.startHz * ratio,
      endHz: syllable.endHz * ratio,
    });
    addVoice(track, chirp, timeSec, gain * (0.75 + 0.25 * getRandom()));
    timeSec += syllable.durationSec * 1.25 + 0.025;
  }
};

/** A near bird and a distant one that answers it, over soft chords. */
const writeLark = track => {
  const getRandom = createRandom(2024);
  SONG_PHRASES.forEach((phrase, index) => {
    const startSec = 0.03 + index * 2.45;
    addSongPhrase(
      track,
      phrase,
      { startSec, pitch: 0.92 + 0.14 * getRandom(), gain: 1 },
      getRandom,
    );
    addSongPhrase(
      track,
      index % 2 === 0 ? 'fall fall rise' : 'rise warble',
      { startSec: startSec + 1.65, pitch: 0.78, gain: 0.3 },
      getRandom,
    );
  });
  addPattern(track, {
    instrument: pad,
    stepSec: 2.7,
    gain: 0.13,
    bars: ['C5+G5 C5+E5 C5+A5 D5+G5', 'E5+G5 F5+A5 C5+G5'],
  });
};

/** Rolling arpeggios in F major. */
const writeMorningHarp = track =>
  addPattern(track, {
    instrument: harp,
    stepSec: 0.25,
    bars: [
      'F4 C5 F5 G5 A5 C6 F6 . C6 A5 G5 .',
      'E4 C5 E5 G5 C6 D6 E6 . C6 G5 E5 .',
      'D5 F5 A5 C6 D6 F6 A6 . F6 D6 A5 .',
      'Bb4 D5 F5 Bb5 C6 D6 F6 . D6 C6 Bb5 .',
      'A4 C5 F5 A5 C6 F6 A6 . G6 F6 C6 .',
      'Bb4 D5 G5 Bb5 D6 F6 G6 . F6 D6 Bb5 .',
      'C5 F5 G5 Bb5 C6 F6 E6 . D6 C6 G5 .',
      'F4 C5 F5 A5 C6 G6 F6+A5 . . . . .',
    ],
  });

/** A pentatonic kalimba tune in A major, with drops in its rests. */
const writeDewdrops = track => {
  addPattern(track, {
    instrument: kalimba,
    stepSec: 0.3125,
    bars: [
      'E5 . A5 C#6 . B5 . .',
      'F#5 . A5 E6 . C#6 . .',
      'E5 A5 B5 C#6 . E6 F#6 .',
      'E6+A5 . C#6 B5+E5 . . . .',
      'C#5 E5 A5 C#6 . E6 . .',
      'F#5 A5 C#6 F#6 . E6 C#6 .',
      'B5+E5 . C#6 E6 . B5 F#5 .',
      'A5+C#5 . E6 A5+E5 . . . .',
    ],
  });
  addPattern(track, {
    instrument: waterDrop,
    stepSec: 0.625,
    gain: 0.55,
    bars: [
      '. . . E6',
      '. . . A6',
      '. . B6 .',
      '. . E7 B6',
      '. . A6 C#7',
      '. . A6 .',
      '. . B6 .',
      '. . A6 .',
    ],
  });
};

export const GENTLE_SCORES = {
  first_light: writeFirstLight,
  lark: writeLark,
  morning_harp: writeMorningHarp,
  dewdrops: writeDewdrops,
};
