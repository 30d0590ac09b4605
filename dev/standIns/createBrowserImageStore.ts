import type { FileStore } from '../../src/device/FileStore';
import type { ImageStore } from '../../src/device/ImageStore';

const DIRECTORY = 'images';
const URI_PREFIX = 'data:image/jpeg;base64,';

/** Keeps images as base64 text in `fileStore`, and displays them as data URIs. */
export function createBrowserImageStore(fileStore: FileStore): ImageStore {
  return {
    async findUri(fileName) {
      const content = await fileStore.read(`${DIRECTORY}/${fileName}`);
      return content && URI_PREFIX + content;
    },
    async write(fileName, base64Content) {
      await fileStore.write(`${DIRECTORY}/${fileName}`, base64Content);
      return URI_PREFIX + base64Content;
    },
    async read(fileName) {
      const content = await fileStore.read(`${DIRECTORY}/${fileName}`);
      if (!content) {
        throw new Error(`ENOENT: cannot read ${fileName}`);
      }
      return content;
    },
    clear: () => fileStore.removeDirectory(DIRECTORY),
  };
}
