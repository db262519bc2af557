// Builds the release JavaScript bundles and compiles them to Hermes bytecode, as Gradle and Xcode
// do. It finds imports and syntax that only a browser accepts, and needs neither SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Gradle's default flags. Xcode passes the same ones when SOURCEMAP_FILE is set, as ios/.xcode.env
// does. -output-source-map moves the debug information from the bytecode into the source map.
const HERMESC_FLAGS = ['-w', '-emit-binary', '-O', '-output-source-map'];
const MAX_BYTECODE_MEGABYTES = 8;

const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;

// These bundles are not shipped, so a reserved domain serves when the setting is absent.
const env = { NANGAN_SERVER_URL: 'https://nangan.example', ...process.env };

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/bundle/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  const bundleArgs = [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ];
  execFileSync('react-native', bundleArgs, { env, stdio: 'inherit' });
  execFileSync(hermescPath, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB`);
  if (megabytes >= MAX_BYTECODE_MEGABYTES) {
    console.error(`${bytecodePath} must be smaller than ${MAX_BYTECODE_MEGABYTES} MB`);
    process.exitCode = 1;
  }
}
