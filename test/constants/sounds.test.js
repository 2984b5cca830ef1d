import fs from 'node:fs';
import path from 'node:path';
import { BUILT_IN_SOUNDS } from '../../src/constants/sounds';
import { readWavFile } from '../../src/domain/audio/wavFile';

const SOUNDS_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const FULL_SCALE = 32768;

const readSoundBytes = id =>
  new Uint8Array(fs.readFileSync(path.join(SOUNDS_DIRECTORY, `${id}.wav`)));

const getEnergy = samples =>
  samples.reduce((sum, sample) => sum + sample * sample, 0);

const getPeak = samples =>
  samples.reduce(
    (peak, sample) => (sample * sample > peak * peak ? sample : peak),
    0,
  );

const getLevelDb = samples =>
  10 * Math.log10(getEnergy(samples) / samples.length / FULL_SCALE ** 2);

/** The energy that passes a second-order Butterworth low-pass filter. */
const getEnergyBelow = (cutoffHz, { samples, sampleRate }) => {
  const k = Math.tan((Math.PI * cutoffHz) / sampleRate);
  const scale = 1 / (1 + Math.SQRT2 * k + k * k);
  const b0 = k * k * scale;
  const a1 = 2 * (k * k - 1) * scale;
  const a2 = (1 - Math.SQRT2 * k + k * k) * scale;
  let state1 = 0;
  let state2 = 0;
  return samples.reduce((energy, sample) => {
    const output = b0 * sample + state1;
    state1 = 2 * b0 * sample - a1 * output + state2;
    state2 = b0 * sample - a2 * output;
    return energy + output * output;
  }, 0);
};

test('assets/sounds holds exactly the built-in sounds', () => {
  expect(fs.readdirSync(SOUNDS_DIRECTORY).sort()).toEqual(
    BUILT_IN_SOUNDS.map(({ id }) => `${id}.wav`).sort(),
  );
});

test('the files total at most 12 MB', () => {
  const sizes = BUILT_IN_SOUNDS.map(({ id }) => readSoundBytes(id).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(12e6);
});

describe.each(BUILT_IN_SOUNDS)('$id', ({ id, style, durationSec }) => {
  const wav = readWavFile(readSoundBytes(id));
  const { samples, sampleRate, channelCount } = wav;

  test('lasts its listed duration of 15 to 29 s', () => {
    expect(samples.length / channelCount / sampleRate).toBe(durationSec);
    expect(durationSec).toBeGreaterThanOrEqual(15);
    expect(durationSec).toBeLessThanOrEqual(29);
  });

  test('does not clip', () => {
    expect(Math.abs(getPeak(samples))).toBeLessThan(0.9 * FULL_SCALE);
  });

  test('loops without a click', () => {
    const seam = [...samples.subarray(-24), ...samples.subarray(0, 2)];
    expect(Math.abs(getPeak(seam))).toBeLessThan(0.005 * FULL_SCALE);
  });

  test('is audible in its first second', () => {
    expect(getLevelDb(samples.subarray(0, sampleRate))).toBeGreaterThan(-20);
  });

  test('is loud enough for its style', () => {
    expect(getLevelDb(samples)).toBeGreaterThan(style === 'loud' ? -11 : -15);
  });

  test('has most of its energy between 500 Hz and 4 kHz', () => {
    const bandEnergy = getEnergyBelow(4000, wav) - getEnergyBelow(500, wav);
    expect(bandEnergy / getEnergy(samples)).toBeGreaterThan(0.75);
  });
});
