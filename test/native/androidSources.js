/** Reads the Android project as text, because it cannot be compiled without the SDK. */
import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export const MAIN_DIRECTORY = 'android/app/src/main';
export const APP_DIRECTORY = `${MAIN_DIRECTORY}/java/app/larkbell`;
export const CORE_DIRECTORY = 'android/core/src/main/kotlin/app/larkbell/core';

export const hasFile = file =>
  fs.existsSync(path.resolve(ROOT_DIRECTORY, file));

export const readFile = file =>
  fs.readFileSync(path.resolve(ROOT_DIRECTORY, file), 'utf8');

export const listFiles = (directory, pattern) =>
  fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .map(file => `${directory}/${file.replaceAll(path.sep, '/')}`)
    .filter(file => pattern.test(file));

export const readFiles = (directory, pattern) =>
  listFiles(directory, pattern).map(readFile).join('\n');

/** The matches of `pattern`. It throws when there is none, so a stale pattern cannot pass a test. */
export const listMatches = (text, pattern) => {
  const matches = [...text.matchAll(pattern)];
  if (matches.length === 0) {
    throw new Error(`No match for ${pattern}`);
  }
  return matches;
};

/** The sorted, distinct values of the first group of `pattern`. */
export const listCaptures = (text, pattern) =>
  [...new Set(listMatches(text, pattern).map(match => match[1]))].sort();
