/** Reads the iOS sources as text, so that `npm test` needs no Swift. */
import fs from 'fs';
import path from 'path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const CORE_SOURCES = 'ios/LarkbellCore/Sources/LarkbellCore';

export const readBytes = filePath =>
  fs.readFileSync(path.join(PROJECT_ROOT, filePath));

export const readText = filePath => readBytes(filePath).toString();

/** Paths from the project root of the files below `directory`, sorted. */
export const listFiles = (directory, pattern) =>
  fs
    .readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => `${directory}/${name}`)
    .sort();

/** The first capture group of each match of the global `pattern`. */
export const listCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** The strings or the Boolean under `key`, as an array; empty if it is absent. */
export const readPlistValues = (filePath, key) => {
  const pattern = new RegExp(
    `<key>${key}</key>\\s*(?:<(true|false)/>|(<string>.*</string>|<array>[^]*?</array>))`,
  );
  const [, boolean, value = ''] = readText(filePath).match(pattern) ?? [];
  return boolean
    ? [boolean === 'true']
    : listCaptures(value, /<string>(.*?)<\/string>/g);
};
