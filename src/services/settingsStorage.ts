import { z } from 'zod';
import type { FileStore } from '../device/FileStore';
import { parseJson } from './parseJson';

const SETTINGS_PATH = 'settings.json';

const settingsSchema = z.object({
  formatVersion: z.literal(1),
  serverUrl: z.string(),
});

export async function readServerUrl(
  fileStore: FileStore,
): Promise<string | undefined> {
  const text = await fileStore.read(SETTINGS_PATH);
  return parseJson(text, settingsSchema)?.serverUrl;
}

export function writeServerUrl(
  fileStore: FileStore,
  serverUrl: string,
): Promise<void> {
  return fileStore.write(
    SETTINGS_PATH,
    JSON.stringify({ formatVersion: 1, serverUrl }),
  );
}
