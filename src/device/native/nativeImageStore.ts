import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { ImageStore } from '../ImageStore';

// The system may empty the caches directory while a worker is offline.
const DIRECTORY = `${DocumentDirectoryPath}/images`;

export const nativeImageStore: ImageStore = {
  async findUri(fileName) {
    const path = `${DIRECTORY}/${fileName}`;
    return (await exists(path)) ? `file://${path}` : undefined;
  },
  async write(fileName, base64Content) {
    const path = `${DIRECTORY}/${fileName}`;
    const temporaryPath = `${path}.tmp`;
    await mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await writeFile(temporaryPath, base64Content, 'base64');
    await moveFile(temporaryPath, path);
    return `file://${path}`;
  },
  read: fileName => readFile(`${DIRECTORY}/${fileName}`, 'base64'),
  async clear() {
    if (await exists(DIRECTORY)) {
      await unlink(DIRECTORY);
    }
  },
};
