import { z } from 'zod';
import type { TokenStorage } from '../device/TokenStorage';
import type { Session } from './api';
import { parseJson } from './parseJson';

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
