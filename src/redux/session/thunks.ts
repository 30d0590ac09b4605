import {
  api,
  type Credentials,
  type PasswordReset,
  type Session,
} from '../../services/api';
import { toApiError, type ApiError } from '../../services/apiError';
import {
  readSession,
  writeSession,
  type StoredSession,
} from '../../services/sessionStorage';
import { readServerUrl, writeServerUrl } from '../../services/settingsStorage';
import { loadPermitCache, saveCache } from '../cache/thunks';
import { loadQueue } from '../queue/thunks';
import { syncNow } from '../sync/thunks';
import type { AppThunk } from '../types';
import { selectServerUrl } from './selectors';
import {
  serverUrlChanged,
  signedIn,
  signedOut,
  type SignOutCause,
} from './slice';

/** Rejects if the queue cannot be listed: hiding it could hide a failed test. */
function beginSession({
  serverUrl,
  session,
}: StoredSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    const { user, permissions } = session;
    await dispatch(loadQueue(serverUrl, user.id));
    const account = await dispatch(loadPermitCache(user.id));
    apiClient.configure(serverUrl, session);
    dispatch(serverUrlChanged(serverUrl));
    dispatch(
      signedIn(account ?? { user, permissions, eligibility: [], notices: [] }),
    );
    // Offline, this only loads the cached catalogue.
    void dispatch(syncNow());
  };
}

/** Clears the tokens and the cache. The queue stays on disk for the user's return. */
export function endSession(cause?: SignOutCause): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient, tokenStorage }) => {
    apiClient.configure(selectServerUrl(getState()));
    dispatch(signedOut(cause));
    dispatch(api.util.resetApiState());
    await tokenStorage.clear().catch(console.warn);
    await dispatch(saveCache());
  };
}

/** Opens the stored session, if any, without using the network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    const { apiClient, config, fileStore, tokenStorage } = extra;
    let serverUrl = config.defaultServerUrl;
    try {
      serverUrl = (await readServerUrl(fileStore)) ?? serverUrl;
      const storedSession = await readSession(tokenStorage);
      if (storedSession) {
        return await dispatch(beginSession(storedSession));
      }
    } catch (error) {
      console.warn('session restore failed', error);
    }
    apiClient.configure(serverUrl);
    dispatch(serverUrlChanged(serverUrl));
    dispatch(signedOut());
  };
}

/** Sets the server for the next sign-in. `serverUrl` has no trailing slash. */
export function saveServerUrl(serverUrl: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, fileStore }) => {
    apiClient.configure(serverUrl);
    dispatch(serverUrlChanged(serverUrl));
    await writeServerUrl(fileStore, serverUrl).catch(console.warn);
  };
}

/** Resolves to the error, or to undefined once signed in. */
function completeSignIn(
  request: Promise<{ data?: Session; error?: unknown }>,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState, { cacheStore, tokenStorage }) => {
    const serverUrl = selectServerUrl(getState());
    const { data: session, error } = await request;
    if (!session || !serverUrl) {
      return toApiError(error);
    }
    try {
      await cacheStore.clear();
      await writeSession(tokenStorage, { serverUrl, session });
      await dispatch(beginSession({ serverUrl, session }));
      return undefined;
    } catch {
      return { code: 'storage_failed' };
    }
  };
}

export function signIn(
  credentials: Credentials,
): AppThunk<Promise<ApiError | undefined>> {
  const action = api.endpoints.createSession.initiate(
    { credentials },
    { track: false },
  );
  return dispatch => dispatch(completeSignIn(dispatch(action)));
}

/** Sets the password with an invitation or reset code, and signs in. */
export function signInWithCode(
  passwordReset: PasswordReset,
): AppThunk<Promise<ApiError | undefined>> {
  const action = api.endpoints.setPassword.initiate(
    { passwordReset },
    { track: false },
  );
  return dispatch => dispatch(completeSignIn(dispatch(action)));
}

/** Works offline: revoking the refresh token is attempted but not awaited. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    const refreshToken = apiClient.getSession()?.refreshToken;
    await dispatch(endSession());
    if (refreshToken) {
      void dispatch(
        api.endpoints.deleteSession.initiate(
          { refreshTokenInput: { refreshToken } },
          { track: false },
        ),
      );
    }
  };
}
