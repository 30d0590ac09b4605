import type { ImageStore } from '../../src/device/ImageStore';

export class FakeImageStore implements ImageStore {
  readonly files = new Map<string, string>();
  isWriteFailing = false;

  async findUri(fileName: string) {
    return this.files.has(fileName) ? `file:///${fileName}` : undefined;
  }

  async write(fileName: string, base64Content: string) {
    if (this.isWriteFailing) {
      throw new Error(`ENOSPC: cannot write ${fileName}`);
    }
    this.files.set(fileName, base64Content);
    return `file:///${fileName}`;
  }

  async read(fileName: string) {
    return this.files.get(fileName);
  }

  async clear() {
    this.files.clear();
  }
}
