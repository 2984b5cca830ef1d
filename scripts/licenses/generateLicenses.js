/** Writes the Licenses screen's data and THIRD_PARTY_NOTICES.md. Run it from the project root. */
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');
const { formatNotices } = require('./formatNotices');
const { listBundledPackages } = require('./listBundledPackages');

/** Joins hard-wrapped lines and drops separator lines, so that paragraphs fit a phone. */
const readParagraphs = filePath =>
  fs
    .readFileSync(filePath, 'utf8')
    .replace(/^\s*[-=]{3,}\s*$/gm, '\n')
    .replace(/^#+ /gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

/** A package with no license file gets its author and the standard text of its license. */
const readLicenseText = (directory, { author, license }) => {
  const fileName = fs
    .readdirSync(directory)
    .find(name => /^licen[sc]e/i.test(name));
  if (fileName) {
    return readParagraphs(path.join(directory, fileName));
  }
  const authorName = (author?.name ?? author)?.replace(/\s*[<(].*/, '');
  // Of "(MIT OR GPL-2.0)" the app takes the first.
  const [licenseId] = license.match(/[\w.-]+/);
  const text = readParagraphs(path.join(__dirname, `${licenseId}.txt`));
  return authorName ? `Copyright (c) ${authorName}\n\n${text}` : text;
};

const readLibrary = directory => {
  const manifest = require(path.resolve(directory, 'package.json'));
  return {
    name: manifest.name,
    license: manifest.license.replace(/[()]/g, ''),
    text: readLicenseText(directory, manifest),
  };
};

const listLibraries = () => {
  const libraries = [
    ...listBundledPackages(),
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ].map(readLibrary);
  const librariesByName = new Map(libraries.map(item => [item.name, item]));
  return [...librariesByName.keys()]
    .sort()
    .map(name => librariesByName.get(name));
};

const licenses = {
  assets: [
    {
      name: 'Reddit Sans',
      license: 'SIL Open Font License 1.1',
      text: readParagraphs('assets/fonts/OFL.txt'),
    },
    {
      name: 'Font Awesome Free',
      license: 'CC BY 4.0',
      text: readParagraphs(
        'node_modules/@fortawesome/free-solid-svg-icons/LICENSE.txt',
      ),
    },
  ],
  libraries: listLibraries(),
};

fs.writeFileSync(
  'src/screens/settings/licenses.json',
  `${JSON.stringify(licenses, null, 2)}\n`,
);
fs.writeFileSync('THIRD_PARTY_NOTICES.md', formatNotices(licenses));
