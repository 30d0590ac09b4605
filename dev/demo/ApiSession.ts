import type { Session, User } from '../../src/services/api';

/** A signed-in user of the public API, for the demo plant and for arranging tests. */
export interface ApiSession {
  serverUrl: string;
  user: User;
  accessToken: string;
  get<Result>(path: string): Promise<Result>;
  post<Result>(path: string, body?: object): Promise<Result>;
  put<Result>(path: string, body: object): Promise<Result>;
  delete<Result>(path: string): Promise<Result>;
}

export interface ListPage<Item> {
  items: Item[];
}

export async function createApiSession(
  serverUrl: string,
  { email, password }: { email: string; password: string },
): Promise<ApiSession> {
  const headers: Record<string, string> = { 'X-Device-Id': `api-${email}` };

  async function sendRequest<Result>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Result> {
    const content =
      body instanceof FormData
        ? { headers, body }
        : {
            headers: { ...headers, 'Content-Type': 'application/json' },
            body: JSON.stringify(body),
          };
    const response = await fetch(serverUrl + path, { method, ...content });
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return (
      response.status === 204 ? undefined : await response.json()
    ) as Result;
  }

  const { user, accessToken } = await sendRequest<Session>(
    'POST',
    '/auth/login',
    { email, password },
  );
  headers.Authorization = `Bearer ${accessToken}`;
  return {
    serverUrl,
    user,
    accessToken,
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}
