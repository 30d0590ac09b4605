import type { FileStore } from '../../src/device/FileStore';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, string>();
  isWriteFailing = false;

  async read(path: string) {
    return this.files.get(path);
  }

  async write(path: string, content: string) {
    if (this.isWriteFailing) {
      throw new Error(`ENOSPC: cannot write ${path}`);
    }
    this.files.set(path, content);
  }

  async list(directory: string) {
    return this.listPaths(directory)
      .map(path => path.slice(directory.length + 1))
      .filter(name => !name.includes('/'))
      .sort();
  }

  async remove(path: string) {
    this.files.delete(path);
  }

  async removeDirectory(directory: string) {
    this.listPaths(directory).forEach(path => this.files.delete(path));
  }

  private listPaths(directory: string) {
    return [...this.files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }
}
