/** Writes assets/sounds/<id>.wav for every built-in sound. The output is deterministic. */
require('@babel/register');
const fs = require('node:fs');
const path = require('node:path');
const { BUILT_IN_SOUNDS } = require('../../src/constants/sounds');
const { createWavFile } = require('../../src/domain/audio/wavFile');
const { BRIGHT_SCORES } = require('./brightScores');
const { GENTLE_SCORES } = require('./gentleScores');
const { LOUD_SCORES } = require('./loudScores');
const { masterTrack } = require('./masterTrack');
const { SAMPLE_RATE, toFrameCount } = require('./track');

const SCORES = { ...GENTLE_SCORES, ...BRIGHT_SCORES, ...LOUD_SCORES };
const outputDirectory = path.join(__dirname, '../../assets/sounds');

for (const { id, style, durationSec } of BUILT_IN_SOUNDS) {
  const frameCount = toFrameCount(durationSec);
  const track = new Float64Array(frameCount);
  SCORES[id](track);
  const { bytes, samples } = createWavFile({
    sampleRate: SAMPLE_RATE,
    channelCount: 1,
    frameCount,
  });
  samples.set(
    masterTrack(track, style).map(sample => Math.round(sample * 32767)),
  );
  fs.writeFileSync(path.join(outputDirectory, `${id}.wav`), bytes);
}
