import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import type { FileStore } from '../device/FileStore';
import { parseJson } from './parseJson';

const DIRECTORY = 'cache';

/** Increment when a cached record's shape changes; the app then downloads again. */
const FORMAT_VERSION = 1;

/** A change rewrites one shard, and loading yields between shards. */
const shardCounts: Record<string, number> = {
  permits: 8,
  pointSets: 16,
  equipment: 4,
  energyPoints: 16,
  testPoints: 16,
};

type Table = Record<string, object>;

const fileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  content: z.custom<object>(
    value => typeof value === 'object' && value !== null,
  ),
});

function getShardCount(tableName: string): number {
  return shardCounts[tableName] ?? 1;
}

/** Splits by the last hexadecimal digit of each UUID, which is random. */
function splitTable(table: Table, shardCount: number): Table[] {
  const shards = Array.from({ length: shardCount }, (): Table => ({}));
  for (const [id, record] of Object.entries(table)) {
    shards[(Number.parseInt(id.slice(-1), 16) || 0) % shardCount]![id] = record;
  }
  return shards;
}

/** Versioned files that hold tables of immutable records by id. */
export class CacheStore {
  private readonly fileStore: FileStore;
  /** The tables as they are on disk. */
  private readonly storedTables = new Map<string, Table>();

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  /** Returns undefined if the file is absent, unreadable or of another version. */
  async readFile(name: string): Promise<object | undefined> {
    const text = await this.fileStore
      .read(`${DIRECTORY}/${name}.json`)
      .catch(() => undefined);
    return parseJson(text, fileSchema)?.content;
  }

  writeFile(name: string, content: object): Promise<void> {
    return this.fileStore.write(
      `${DIRECTORY}/${name}.json`,
      JSON.stringify({ formatVersion: FORMAT_VERSION, content }),
    );
  }

  /** Returns undefined unless every shard of every table is readable. */
  async readTables<Tables>(
    names: readonly (keyof Tables & string)[],
  ): Promise<Tables | undefined> {
    const tables = new Map<string, Table>();
    for (const name of names) {
      const table: Table = {};
      for (let index = 0; index < getShardCount(name); index += 1) {
        const shard = await this.readFile(`${name}-${index}`);
        if (!shard) {
          return undefined;
        }
        Object.assign(table, shard);
      }
      tables.set(name, table);
    }
    tables.forEach((table, name) => this.storedTables.set(name, table));
    return Object.fromEntries(tables) as Tables;
  }

  /** Writes the shards that differ from those on disk. */
  async writeTable(name: string, table: Table): Promise<void> {
    const storedTable = this.storedTables.get(name);
    if (storedTable === table) {
      return;
    }
    const shardCount = getShardCount(name);
    const storedShards = storedTable ? splitTable(storedTable, shardCount) : [];
    // If a write fails, the table on disk matches neither version.
    this.storedTables.delete(name);
    for (const [index, shard] of splitTable(table, shardCount).entries()) {
      if (!shallowEqual(shard, storedShards[index])) {
        await this.writeFile(`${name}-${index}`, shard);
      }
    }
    this.storedTables.set(name, table);
  }

  clear(): Promise<void> {
    this.storedTables.clear();
    return this.fileStore.removeDirectory(DIRECTORY);
  }
}
