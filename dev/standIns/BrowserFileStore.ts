import { del, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../src/device/FileStore';

/** Stores each file as an IndexedDB entry keyed by its path. */
export class BrowserFileStore implements FileStore {
  isWriteFailing = false;

  read(path: string): Promise<string | undefined> {
    return get(path);
  }

  async write(path: string, content: string): Promise<void> {
    if (this.isWriteFailing) {
      throw new Error(`ENOSPC: cannot write ${path}`);
    }
    await set(path, content);
  }

  async list(directory: string): Promise<string[]> {
    const paths = await listPaths(directory);
    return paths
      .map(path => path.slice(directory.length + 1))
      .filter(name => !name.includes('/'));
  }

  remove(path: string): Promise<void> {
    return del(path);
  }

  async removeDirectory(directory: string): Promise<void> {
    await delMany(await listPaths(directory));
  }
}

async function listPaths(directory: string): Promise<string[]> {
  const paths = await keys<string>();
  return paths.filter(path => path.startsWith(`${directory}/`));
}
