import { ids } from '../../test/builders';
import { FakeFileStore } from '../../test/device/FakeFileStore';
import format1Files from '../../test/fixtures/queueFormat1.json';
import { QueueStore } from './QueueStore';

// Phones hold such files when the app is updated. Never edit a fixture; add one per format version.
describe('a queue in format 1', () => {
  function createFixture() {
    const fileStore = new FakeFileStore();
    for (const [path, content] of Object.entries(format1Files)) {
      fileStore.files.set(path, JSON.stringify(content));
    }
    const queueStore = new QueueStore(
      fileStore,
      'https://hasp.example.com',
      ids.user,
    );
    return { fileStore, queueStore };
  }

  it('opens with every entry and field, in order', async () => {
    const { queueStore } = createFixture();

    expect(await queueStore.readEntries()).toEqual({
      entries: Object.values(format1Files),
      unreadableFileNames: [],
    });
  });

  it('leaves no file once its entries are removed', async () => {
    const { fileStore, queueStore } = createFixture();
    const { entries } = await queueStore.readEntries();

    await Promise.all(entries.map(entry => queueStore.removeEntry(entry)));

    expect(fileStore.files.size).toBe(0);
  });
});
