// Builds the release bundles as Gradle and Xcode do, without either.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e)\//;
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

function runCommand(command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const developmentSources = sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development sources: ${developmentSources.join(', ')}`,
    );
  }
}

function buildBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runCommand(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  );
  assertNoDevelopmentSources(`${bundlePath}.map`);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  );
  console.log(`Compiled ${bundlePath}.hbc`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
