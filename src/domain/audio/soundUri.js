/** A sound's `fileUri` is `builtin:<fileName>` or `imported:<fileName>`. */

export const getImportedUri = soundId => `imported:${soundId}.wav`;

export const parseSoundUri = fileUri => {
  const [scheme, fileName] = fileUri.split(':');
  return { isBuiltIn: scheme === 'builtin', fileName };
};

/** The names of a sound's file and of its iOS ring copy. */
export const getFileNames = fileUri => {
  const { fileName } = parseSoundUri(fileUri);
  return [fileName, fileName.replace(/\.wav$/, '_ring.wav')];
};
