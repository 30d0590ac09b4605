import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_EXECUTABLE = path.join(ROOT_DIRECTORY, 'build/e2e/server');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

async function runCommand(
  command: string,
  ...commandArguments: string[]
): Promise<void> {
  await promisify(execFile)(command, commandArguments, { cwd: ROOT_DIRECTORY });
}

export default async function buildArtifacts(): Promise<void> {
  await Promise.all([
    runCommand(
      'go',
      '-C',
      'server',
      'build',
      '-buildvcs=false',
      '-o',
      SERVER_EXECUTABLE,
      './dev',
    ),
    runCommand('npx', 'vite', 'build', 'dev'),
  ]);
}
