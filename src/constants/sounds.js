export const DEFAULT_SOUND_ID = 'first_light';

/** The files are assets/sounds/<id>.wav. */
export const BUILT_IN_SOUNDS = [
  ['first_light', 'First Light', 'gentle', 24],
  ['lark', 'Lark', 'gentle', 20],
  ['morning_harp', 'Morning Harp', 'gentle', 24],
  ['dewdrops', 'Dewdrops', 'gentle', 20],
  ['marimba_steps', 'Marimba Steps', 'bright', 16],
  ['glass_bells', 'Glass Bells', 'bright', 22],
  ['music_box', 'Music Box', 'bright', 18],
  ['twin_bell', 'Twin Bell', 'loud', 16],
  ['digital', 'Digital', 'loud', 16],
  ['pulse', 'Pulse', 'loud', 16],
].map(([id, name, style, durationSec]) => ({
  id,
  name,
  style,
  durationSec,
  builtIn: true,
  fileUri: `builtin:${id}.wav`,
  format: 'wav',
  importedAt: null,
}));
