import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import type { FileStore } from '../FileStore';
import { decodeBase64Text, encodeBase64Text } from './base64Text';

const TEMPORARY_SUFFIX = '.tmp';
const BACKUP_SUFFIX = '.bak';

function resolvePath(relativePath: string): string {
  return `${DocumentDirectoryPath}/store/${relativePath}`;
}

async function removeIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/**
 * iOS refuses a move onto an existing file, so the old content moves to a
 * backup first. If the process ends between the two moves, only the backup
 * exists; readContent and listFileNames treat it as the file.
 */
async function writeContent(path: string, content: string): Promise<void> {
  const temporaryPath = path + TEMPORARY_SUFFIX;
  const backupPath = path + BACKUP_SUFFIX;

  // A queue restored from a cloud backup would replay on another phone.
  await mkdir(path.slice(0, path.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  // patches/ makes writeFile call fsync before it resolves.
  await writeFile(temporaryPath, encodeBase64Text(content), 'base64');
  if (await exists(path)) {
    await removeIfExists(backupPath);
    await moveFile(path, backupPath);
  }
  await moveFile(temporaryPath, path);
  await removeIfExists(backupPath);
}

async function readContent(path: string): Promise<string | undefined> {
  for (const candidatePath of [path, path + BACKUP_SUFFIX]) {
    if (await exists(candidatePath)) {
      return decodeBase64Text(await readFile(candidatePath, 'base64'));
    }
  }
  return undefined;
}

async function listFileNames(directory: string): Promise<string[]> {
  if (!(await exists(directory))) {
    return [];
  }
  const fileNames = (await readDir(directory))
    .filter(entry => entry.isFile() && !entry.name.endsWith(TEMPORARY_SUFFIX))
    .map(({ name }) =>
      name.endsWith(BACKUP_SUFFIX)
        ? name.slice(0, -BACKUP_SUFFIX.length)
        : name,
    );
  return [...new Set(fileNames)].sort();
}

async function removeFile(path: string): Promise<void> {
  // The backup goes first, so that an interruption cannot restore old content.
  await removeIfExists(path + BACKUP_SUFFIX);
  await removeIfExists(path);
}

export function createNativeFileStore(): FileStore {
  const runSerially = pLimit(1);

  return {
    read: path => runSerially(() => readContent(resolvePath(path))),
    write: (path, content) =>
      runSerially(() => writeContent(resolvePath(path), content)),
    list: directory => runSerially(() => listFileNames(resolvePath(directory))),
    remove: path => runSerially(() => removeFile(resolvePath(path))),
    removeDirectory: directory =>
      runSerially(() => removeIfExists(resolvePath(directory))),
  };
}
