import { useState, type ReactElement } from 'react';
import type { Dependencies } from '../../src/device/Dependencies';
import { restoreSession, signIn } from '../../src/redux/session/thunks';
import { createStore } from '../../src/redux/store';
import { getErrorMessage } from '../../src/services/errorMessages';
import { createHttpApiClient } from '../../src/services/httpApiClient';
import { createSocketRealtimeClient } from '../../src/services/socketRealtimeClient';
import { demoLogins, type DemoLogin } from '../demo/logins';

interface LoginPanelProps {
  dependencies: Dependencies;
}

export function LoginPanel({ dependencies }: LoginPanelProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();

  // App owns its store, so a temporary store saves the session and the reloaded app restores it.
  async function switchUser({ email, password }: DemoLogin): Promise<void> {
    // Separate clients keep the running app's queue from replaying as the new user.
    const apiClient = createHttpApiClient({
      tokenStorage: dependencies.tokenStorage,
      getDeviceId: dependencies.deviceInfo.getDeviceId,
    });
    const realtimeClient = createSocketRealtimeClient(apiClient);
    const store = createStore({ ...dependencies, apiClient, realtimeClient });
    await store.dispatch(restoreSession());
    const error = await store.dispatch(signIn({ email, password }));
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else {
      location.reload();
    }
  }

  return (
    <section>
      <h2>Test logins</h2>
      <div className="button-grid">
        {Object.values(demoLogins).map(login => (
          <button
            key={login.email}
            title={login.email}
            onClick={() => switchUser(login)}
          >
            {login.name}
            <small>{login.profileName}</small>
            {login.note && <small>{login.note}</small>}
          </button>
        ))}
      </div>
      <p>
        Or type {demoLogins.locker.email}
        <br />
        with the password {demoLogins.locker.password}
      </p>
      {errorMessage && <strong role="alert">{errorMessage}</strong>}
    </section>
  );
}
