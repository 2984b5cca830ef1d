const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser in CHROMIUM_PATH, or else the first one on PATH. */
exports.findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
};
