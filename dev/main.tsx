import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Dependencies } from '../src/device/Dependencies';
import { createHttpApiClient } from '../src/services/httpApiClient';
import { createSocketRealtimeClient } from '../src/services/socketRealtimeClient';
import { SimulatedTagIO } from './nfc/SimulatedTagIO';
import { TagSimulatorPanel } from './nfc/TagSimulatorPanel';
import { API_PREFIX } from './preview/apiProxy.mts';
import { DevicePanel, type DeviceSimulator } from './preview/DevicePanel';
import { LoginPanel } from './preview/LoginPanel';
import { MotionPanel } from './preview/MotionPanel';
import { ReminderPanel } from './preview/ReminderPanel';
import { SystemBars } from './preview/SystemBars';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { browserDeviceInfo } from './standIns/browserDeviceInfo';
import { BrowserFileStore } from './standIns/BrowserFileStore';
import { BrowserImagePicker } from './standIns/BrowserImagePicker';
import { browserTokenStorage } from './standIns/browserTokenStorage';
import { createBrowserImageStore } from './standIns/createBrowserImageStore';
import { IframeWebView } from './standIns/IframeWebView';
import { installBackButton } from './standIns/installBackButton';
import { installSimulatedFontScale } from './standIns/installSimulatedFontScale';
import { installSimulatedNetwork } from './standIns/installSimulatedNetwork';
import { patchReactNativeWeb } from './standIns/patchReactNativeWeb';
import { SimulatedMotionSensor } from './standIns/SimulatedMotionSensor';
import { SimulatedNotifications } from './standIns/SimulatedNotifications';

declare global {
  /** End-to-end tests control the stand-ins through these properties. */
  interface Window {
    deviceSimulator: DeviceSimulator;
    motionSimulator: SimulatedMotionSensor;
    notificationSimulator: SimulatedNotifications;
    tagSimulator: SimulatedTagIO;
    setFontScale: (fontScale: number) => void;
  }
}

installBackButton();
const networkStatus = installSimulatedNetwork();
const fileStore = new BrowserFileStore();
const imagePicker = new BrowserImagePicker();
const notifications = new SimulatedNotifications();
const tagIO = new SimulatedTagIO();
const motionSensor = new SimulatedMotionSensor();
const apiClient = createHttpApiClient({
  tokenStorage: browserTokenStorage,
  getDeviceId: browserDeviceInfo.getDeviceId,
});

const dependencies: Dependencies = {
  config: {
    defaultServerUrl: location.origin + API_PREFIX,
    isHttpAllowed: true,
  },
  apiClient,
  realtimeClient: createSocketRealtimeClient(apiClient),
  tagIO,
  tokenStorage: browserTokenStorage,
  fileStore,
  imageStore: createBrowserImageStore(fileStore),
  imagePicker,
  networkStatus,
  notifications,
  haptics: { play: () => undefined },
  clipboard: navigator.clipboard,
  deviceInfo: browserDeviceInfo,
  motionSensor,
  DateTimePicker: BrowserDateTimePicker,
  WebView: IframeWebView,
};

patchReactNativeWeb();

window.deviceSimulator = { networkStatus, fileStore, imagePicker };
window.motionSimulator = motionSensor;
window.notificationSimulator = notifications;
window.tagSimulator = tagIO;
window.setFontScale = installSimulatedFontScale();

createRoot(document.getElementById('root')!).render(
  <>
    <App dependencies={dependencies} />
    <SystemBars networkStatus={networkStatus} />
  </>,
);

// Absent when phone.html is opened without its frame, index.html.
const controlsElement = window.parent.document.getElementById('controls');
if (controlsElement) {
  // A new container for each load of the iframe: React attaches its listeners once per element.
  const container = window.parent.document.createElement('div');
  controlsElement.replaceChildren(container);
  createRoot(container).render(
    <>
      <div className="control-column">
        <LoginPanel dependencies={dependencies} />
        <DevicePanel {...window.deviceSimulator} />
        <MotionPanel motionSensor={motionSensor} />
        <ReminderPanel notifications={notifications} />
      </div>
      <div className="control-column">
        <TagSimulatorPanel tagIO={tagIO} apiClient={apiClient} />
      </div>
    </>,
  );
}
