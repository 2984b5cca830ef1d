/** Bundles both platforms for release, compiles them with hermesc and checks their sources. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_SIZE_BYTES = 5_000_000;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectRoot = path.dirname(__dirname);
const outputDirectory = path.join(projectRoot, '.build/release');
const hermescPath = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_PATHS[process.platform],
);

const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: projectRoot,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const buildBundle = platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const bytecodePath = `${bundlePath}.hbc`;
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // The flags of React Native's own release builds.
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return {
    platform,
    bytecodeSizeBytes: fs.statSync(bytecodePath).size,
    sourcePaths: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources.map(
      source => path.relative(projectRoot, source),
    ),
  };
};

const buildReleaseBundles = () => {
  fs.mkdirSync(outputDirectory, { recursive: true });
  // One after the other: NativeWind keeps one cache file for both platforms.
  return ['ios', 'android'].map(buildBundle);
};

const checkBundle = ({ platform, bytecodeSizeBytes, sourcePaths }) => {
  const developmentPaths = sourcePaths.filter(source =>
    /^(dev|test|e2e)[\\/]/.test(source),
  );
  if (!sourcePaths.includes('App.jsx')) {
    throw new Error(`The ${platform} source map does not list App.jsx`);
  }
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentPaths.join(', ')}`,
    );
  }
  if (bytecodeSizeBytes >= MAX_BYTECODE_SIZE_BYTES) {
    throw new Error(
      `The ${platform} bytecode is ${bytecodeSizeBytes} bytes; the limit is ${MAX_BYTECODE_SIZE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${bytecodeSizeBytes} bytes of bytecode from ${sourcePaths.length} modules`,
  );
};

if (require.main === module) {
  buildReleaseBundles().forEach(checkBundle);
}

module.exports = { buildReleaseBundles };
