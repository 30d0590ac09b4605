import type { Session, User } from '../../src/services/api';

/** A signed-in user of the public API, for the demo plant and for arranging tests. */
export interface ApiSession {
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
  const headers = new Headers({
    'Content-Type': 'application/json',
    'X-Device-Id': `api-${email}`,
  });

  async function sendRequest<Result>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await fetch(serverUrl + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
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
  headers.set('Authorization', `Bearer ${accessToken}`);
  return {
    user,
    accessToken,
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}
