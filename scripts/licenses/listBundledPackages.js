const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const listBundleSources = (platform, outputDirectory) => {
  const sourceMapPath = path.join(outputDirectory, `${platform}.map`);
  execFileSync('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${path.join(outputDirectory, `${platform}.js`)}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
};

/** The directory of every package with a module in either release bundle. */
const listBundledPackages = () => {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'licenses-'));
  try {
    const directories = ['ios', 'android']
      .flatMap(platform => listBundleSources(platform, outputDirectory))
      .map(source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0]);
    return [...new Set(directories)].filter(Boolean);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
};

module.exports = { listBundledPackages };
