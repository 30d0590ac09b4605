import { z } from 'zod';
import type { FileStore } from '../device/FileStore';
import type { TokenStorage } from '../device/TokenStorage';
import type { Session } from './api';
import { parseJson } from './parseJson';

const SETTINGS_PATH = 'settings.json';

/** The tokens are stored with their server, and are sent to no other. */
export interface StoredSession {
  serverUrl: string;
  session: Session;
}

const storedSessionSchema = z.object({
  formatVersion: z.literal(1),
  serverUrl: z.string(),
  session: z.looseObject({
    accessToken: z.string(),
    refreshToken: z.string(),
    permissions: z.array(z.string()),
    user: z.looseObject({ id: z.string(), name: z.string() }),
  }),
});

const settingsSchema = z.object({
  formatVersion: z.literal(1),
  serverUrl: z.string(),
});

export async function readSession(
  tokenStorage: TokenStorage,
): Promise<StoredSession | undefined> {
  const text = await tokenStorage.read();
  return parseJson(text, storedSessionSchema) as StoredSession | undefined;
}

export function writeSession(
  tokenStorage: TokenStorage,
  storedSession: StoredSession,
): Promise<void> {
  return tokenStorage.write(
    JSON.stringify({ formatVersion: 1, ...storedSession }),
  );
}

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
