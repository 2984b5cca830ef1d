/**
 * `code` is `unsupportedFormat`, `unreadableFile`, `tooLong`, `tooLarge` or
 * `writeFailed`. `details` become properties of the error.
 */
export const createSoundError = (code, message, details) =>
  Object.assign(new Error(message), { code }, details);

export const createUnreadableError = (message, cause) =>
  createSoundError('unreadableFile', message, { cause });

/** `codecName` is shown to the user. */
export const createCodecError = codecName =>
  createSoundError('unsupportedFormat', `No decoder for codec ${codecName}`, {
    codecName,
  });
