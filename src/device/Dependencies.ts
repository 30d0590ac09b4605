import type { ApiClient } from '../services/ApiClient';
import type { RealtimeClient } from '../services/RealtimeClient';
import type { AppConfig } from './AppConfig';
import type { Clipboard } from './Clipboard';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceInfo } from './DeviceInfo';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { ImagePicker } from './ImagePicker';
import type { ImageStore } from './ImageStore';
import type { MotionSensor } from './MotionSensor';
import type { NetworkStatus } from './NetworkStatus';
import type { Notifications } from './Notifications';
import type { TagIO } from './TagIO';
import type { TokenStorage } from './TokenStorage';
import type { WebView } from './WebView';

/** Everything that the entry point passes to App. */
export interface Dependencies {
  apiClient: ApiClient;
  realtimeClient: RealtimeClient;
  config: AppConfig;
  tagIO: TagIO;
  tokenStorage: TokenStorage;
  fileStore: FileStore;
  imageStore: ImageStore;
  imagePicker: ImagePicker;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  haptics: Haptics;
  clipboard: Clipboard;
  deviceInfo: DeviceInfo;
  motionSensor: MotionSensor;
  DateTimePicker: DateTimePicker;
  WebView: WebView;
}
