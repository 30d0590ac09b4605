import type { FileStore } from '../device/FileStore';
import { queueEntrySchema, type QueueEntry } from '../domain/queuedAction';
import { parseJson } from './parseJson';

const SEQUENCE_DIGIT_COUNT = 9;

export interface QueueContent {
  entries: QueueEntry[];
  /** Files that failed to read or parse. They stay on disk until acknowledged. */
  unreadableFileNames: string[];
}

export type NewQueueEntry = Omit<QueueEntry, 'formatVersion' | 'sequence'>;

/** Escapes without `%`, which native file APIs may decode. */
function escapeFileName(text: string): string {
  return text.replace(
    /[^a-z0-9.-]/g,
    character => `_${character.charCodeAt(0)}_`,
  );
}

/** Names sort in recording order, whatever the device's clock does. */
function getFileName({ sequence, action }: QueueEntry): string {
  const prefix = String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
  return `${prefix}-${action.actionId}.json`;
}

/** The unsent actions and conflicts of one user on one server, a file each. */
export class QueueStore {
  private readonly fileStore: FileStore;
  private readonly directory: string;

  constructor(fileStore: FileStore, serverUrl: string, userId: string) {
    this.fileStore = fileStore;
    this.directory = `queue/${escapeFileName(serverUrl)}/${escapeFileName(userId)}`;
  }

  async readEntries(): Promise<QueueContent> {
    const content: QueueContent = { entries: [], unreadableFileNames: [] };
    for (const fileName of await this.fileStore.list(this.directory)) {
      const text = await this.fileStore
        .read(`${this.directory}/${fileName}`)
        .catch(() => undefined);
      const entry = parseJson(text, queueEntrySchema);
      if (entry) {
        content.entries.push(entry);
      } else {
        content.unreadableFileNames.push(fileName);
      }
    }
    return content;
  }

  /** Resolves once the entry is on disk. */
  async appendEntry(newEntry: NewQueueEntry): Promise<QueueEntry> {
    const fileNames = await this.fileStore.list(this.directory);
    const sequences = fileNames.map(name => Number.parseInt(name, 10) || 0);
    const entry = queueEntrySchema.parse({
      ...newEntry,
      formatVersion: 1,
      sequence: Math.max(0, ...sequences) + 1,
    });
    await this.writeEntry(entry);
    return entry;
  }

  writeEntry(entry: QueueEntry): Promise<void> {
    return this.fileStore.write(
      `${this.directory}/${getFileName(entry)}`,
      JSON.stringify(entry),
    );
  }

  removeEntry(entry: QueueEntry): Promise<void> {
    return this.removeFile(getFileName(entry));
  }

  removeFile(fileName: string): Promise<void> {
    return this.fileStore.remove(`${this.directory}/${fileName}`);
  }
}
