import type { ReactElement } from 'react';
import type { BrowserFileStore } from '../standIns/BrowserFileStore';
import type { BrowserImagePicker } from '../standIns/BrowserImagePicker';
import type { SimulatedNetworkStatus } from '../standIns/SimulatedNetworkStatus';
import { useIsConnected } from './useIsConnected';

export interface DeviceSimulator {
  networkStatus: SimulatedNetworkStatus;
  fileStore: BrowserFileStore;
  imagePicker: BrowserImagePicker;
}

export function DevicePanel({
  networkStatus,
  fileStore,
  imagePicker,
}: DeviceSimulator): ReactElement {
  const isConnected = useIsConnected(networkStatus);

  return (
    <section>
      <h2>Phone</h2>
      <div className="button-grid">
        <label>
          <input
            type="checkbox"
            checked={!isConnected}
            onChange={event =>
              networkStatus.setConnected(!event.target.checked)
            }
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            onChange={event => {
              fileStore.isWriteFailing = event.target.checked;
            }}
          />
          Storage full
        </label>
        <label>
          <input
            type="checkbox"
            onChange={event => {
              imagePicker.isCameraDenied = event.target.checked;
            }}
          />
          Camera denied
        </label>
      </div>
      <p>Reload to restart the app. A private window is a second phone.</p>
    </section>
  );
}
