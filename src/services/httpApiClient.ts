import type { TokenStorage } from '../device/TokenStorage';
import type { Session } from './api';
import type {
  ApiClient,
  ApiClientListener,
  ApiRequest,
  ApiResult,
} from './ApiClient';
import { isAuthenticationError, isRefusal } from './apiError';
import { createHttpTransport } from './httpTransport';
import { writeSession } from './sessionStorage';

interface HttpApiClientOptions {
  tokenStorage: TokenStorage;
  getDeviceId(): Promise<string>;
}

/** The state of one `configure` call. A request keeps the one it began with. */
interface Connection {
  serverUrl: string;
  session?: Session;
  pendingRefresh?: Promise<ApiResult>;
  abortController: AbortController;
}

const unconfiguredResult: ApiResult = { error: { code: 'unreachable' } };

export function createHttpApiClient({
  tokenStorage,
  getDeviceId,
}: HttpApiClientOptions): ApiClient {
  let listener: ApiClientListener | undefined;
  let currentConnection: Connection | undefined;
  const sendHttpRequest = createHttpTransport(isReachable =>
    listener?.onReachability(isReachable),
  );

  async function sendWithHeaders(
    { serverUrl, session, abortController }: Connection,
    request: ApiRequest,
  ): Promise<ApiResult> {
    return sendHttpRequest(request, {
      baseURL: serverUrl,
      headers: {
        Authorization: session && `Bearer ${session.accessToken}`,
        'X-Device-Id': await getDeviceId(),
      },
      signal: abortController.signal,
    });
  }

  async function rotateTokens(connection: Connection): Promise<ApiResult> {
    const result = await sendWithHeaders(
      { ...connection, session: undefined },
      {
        operationId: 'refreshSession',
        url: '/auth/refresh',
        method: 'POST',
        body: { refreshToken: connection.session?.refreshToken },
      },
    );
    if (connection !== currentConnection) {
      return { error: { code: 'cancelled' } };
    }
    if (!result.error) {
      const session = result.data as Session;
      connection.session = session;
      // If the write fails, the new tokens still work until the app restarts.
      await writeSession(tokenStorage, {
        serverUrl: connection.serverUrl,
        session,
      }).catch(console.warn);
    } else if (isAuthenticationError(result.error)) {
      listener?.onSessionRefused(result.error);
    }
    return result;
  }

  function refreshSession(connection: Connection): Promise<ApiResult> {
    connection.pendingRefresh ??= rotateTokens(connection).finally(() => {
      connection.pendingRefresh = undefined;
    });
    return connection.pendingRefresh;
  }

  async function sendWithRefresh(
    connection: Connection,
    request: ApiRequest,
  ): Promise<ApiResult> {
    const { session } = connection;
    const result = await sendWithHeaders(connection, request);
    if (!session || !result.error || !isAuthenticationError(result.error)) {
      return result;
    }
    // Another request may have refreshed the session in the meantime.
    if (connection.session === session) {
      const { error } = await refreshSession(connection);
      if (error) {
        // A refusal of the refresh must not be read as a refusal of `request`.
        return isRefusal(error) ? result : { error };
      }
    }
    // The first attempt failed authentication, so it had no effect.
    return sendWithHeaders(connection, request);
  }

  return {
    sendRequest: async request =>
      currentConnection
        ? sendWithRefresh(currentConnection, request)
        : unconfiguredResult,
    refreshSession: async () =>
      currentConnection?.session
        ? refreshSession(currentConnection)
        : unconfiguredResult,
    configure(serverUrl, session) {
      currentConnection?.abortController.abort();
      currentConnection = serverUrl
        ? { serverUrl, session, abortController: new AbortController() }
        : undefined;
    },
    getSession: () => currentConnection?.session,
    setListener(newListener) {
      listener = newListener;
    },
  };
}
