// Runs autolinking and Codegen as Gradle and CocoaPods do, without either.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';

const CODEGEN_DIRECTORY = 'build/codegen';

type Platform = 'android' | 'ios';

/** The output of `react-native config`. */
interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Includes transitive dependencies, which autolinking omits. */
function listNativePackages(): string[] {
  const { packages } = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ) as { packages: Record<string, { dev?: boolean }> };
  return Object.entries(packages)
    .filter(
      ([directory, { dev }]) =>
        !dev && existsSync(`${directory}/android/src/main`),
    )
    .map(([directory]) => directory.replace(/^node_modules\//, ''));
}

function assertAutolinked(config: AutolinkingConfig, platform: Platform): void {
  if (!config.project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }
  const nativePackages = listNativePackages();
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `packages not autolinked for ${platform}: ${unlinkedPackages.join(', ')}`,
    );
  }
  console.log(`Autolinked ${nativePackages.length} packages for ${platform}`);
}

function runReactNative(...commandArguments: string[]): string {
  return execFileSync('react-native', commandArguments, { encoding: 'utf8' });
}

const config = JSON.parse(runReactNative('config')) as AutolinkingConfig;
assertAutolinked(config, 'android');
assertAutolinked(config, 'ios');

rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
runReactNative(
  'codegen',
  '--platform=all',
  `--outputPath=${CODEGEN_DIRECTORY}`,
);
console.log(`Generated the native interfaces in ${CODEGEN_DIRECTORY}`);
