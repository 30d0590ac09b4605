import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_EXECUTABLE = path.join(ROOT_DIRECTORY, 'build/e2e/server');
export const PRODUCTION_EXECUTABLE = path.join(
  ROOT_DIRECTORY,
  'build/e2e/hasp',
);
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

async function runCommand(
  command: string,
  ...commandArguments: string[]
): Promise<void> {
  await promisify(execFile)(command, commandArguments, { cwd: ROOT_DIRECTORY });
}

function buildServer(packagePath: string, outputPath: string): Promise<void> {
  return runCommand(
    'go',
    '-C',
    'server',
    'build',
    '-buildvcs=false',
    '-o',
    outputPath,
    packagePath,
  );
}

export default async function buildArtifacts(): Promise<void> {
  await Promise.all([
    buildServer('./dev', SERVER_EXECUTABLE),
    buildServer('./cmd/hasp', PRODUCTION_EXECUTABLE),
    runCommand('npx', 'vite', 'build', 'dev'),
  ]);
}
