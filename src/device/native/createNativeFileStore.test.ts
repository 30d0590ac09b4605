import {
  mockFiles,
  mockMoveFile,
  mockWriteFile,
  moveFileLikeIos,
} from '../../../test/device/mockNativeFileSystem';
import { createNativeFileStore } from './createNativeFileStore';

async function interruptWriteBetweenMoves(fileStore, path) {
  mockMoveFile
    .mockImplementationOnce(moveFileLikeIos)
    .mockRejectedValueOnce(new Error('EIO'));
  await expect(fileStore.write(path, 'interrupted')).rejects.toThrow('EIO');
}

async function buildStoreWithFile(path, content) {
  const fileStore = createNativeFileStore();
  await fileStore.write(path, content);
  return fileStore;
}

it('reads back non-ASCII content', async () => {
  const fileStore = await buildStoreWithFile('queue/1', 'Válvula 40 °C 🔒');

  expect(await fileStore.read('queue/1')).toBe('Válvula 40 °C 🔒');
});

it('reads a missing file as undefined', async () => {
  expect(await createNativeFileStore().read('queue/1')).toBeUndefined();
});

it('lists a missing directory as empty', async () => {
  expect(await createNativeFileStore().list('queue')).toEqual([]);
});

it('applies concurrent overwrites in call order', async () => {
  const fileStore = await buildStoreWithFile('queue/1', 'first');

  await Promise.all([
    fileStore.write('queue/1', 'second'),
    fileStore.write('queue/1', 'third'),
  ]);

  expect(await fileStore.read('queue/1')).toBe('third');
});

it('keeps the old content when the disk fills during a write', async () => {
  const fileStore = await buildStoreWithFile('queue/1', 'old');
  mockWriteFile.mockImplementationOnce(async path => {
    mockFiles.set(path, '');
    throw new Error('ENOSPC');
  });

  await expect(fileStore.write('queue/1', 'new')).rejects.toThrow('ENOSPC');

  expect(await fileStore.read('queue/1')).toBe('old');
});

describe('after a write is interrupted between its two moves', () => {
  let fileStore;

  beforeEach(async () => {
    fileStore = await buildStoreWithFile('queue/1', 'old');
    await interruptWriteBetweenMoves(fileStore, 'queue/1');
  });

  it('reads the old content', async () => {
    expect(await fileStore.read('queue/1')).toBe('old');
  });

  it('lists the file once, under its own name', async () => {
    expect(await fileStore.list('queue')).toEqual(['1']);
  });

  it('accepts the next write', async () => {
    await fileStore.write('queue/1', 'new');

    expect(await fileStore.read('queue/1')).toBe('new');
  });

  it('removes the file', async () => {
    await fileStore.remove('queue/1');

    expect(await fileStore.read('queue/1')).toBeUndefined();
  });
});
