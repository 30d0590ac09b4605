import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import type { ScannedTag } from '../../../domain/tagRecord';
import { TagError } from '../../TagError';
import type { NfcAvailability, TagIO } from '../../TagIO';
import { createAndroidDriver } from './androidDriver';
import { createSessionRunner } from './createSessionRunner';
import { createIosDriver } from './iosDriver';

async function getAvailability(): Promise<NfcAvailability> {
  // On Android, isSupported rejects while there is no activity; isEnabled then decides.
  if (!(await NfcManager.isSupported().catch(() => true))) {
    return 'unsupported';
  }
  return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
}

/** With NFC off, a request on Android would wait without an error. */
async function assertEnabled(): Promise<void> {
  const availability = await getAvailability();
  if (availability !== 'enabled') {
    throw new TagError(`nfc_${availability}`);
  }
}

/** On Android, NfcManager.start rejects until the activity has been resumed. */
function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background') {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Create one instance: the library keeps a single listener per event. */
export function createNativeTagIO(): TagIO {
  const driver =
    Platform.OS === 'ios' ? createIosDriver() : createAndroidDriver();
  const runDriverSession = createSessionRunner(driver);
  const runExclusively = pLimit(1);

  async function startManager(
    onLaunchTag: (tag: ScannedTag) => void,
  ): Promise<void> {
    if (await NfcManager.isSupported()) {
      await NfcManager.start();
      const launchTag = await driver.getLaunchTag();
      if (launchTag) {
        onLaunchTag(launchTag);
      }
    }
  }

  return {
    hasSystemSheet: driver.hasSystemSheet,
    getAvailability,
    addAvailabilityListener: driver.addAvailabilityListener,
    openSettings: driver.openSettings,
    acquireReaderMode: driver.acquireReaderMode,

    start(onLaunchTag) {
      // Exclusive because Android would hand the launch intent's tag to a pending request, which
      // would turn an old tap into a scan.
      void waitForForeground().then(() =>
        runExclusively(() => startManager(onLaunchTag)),
      );
      return driver.addBackgroundTagListener(onLaunchTag);
    },

    runSession: request =>
      runExclusively(async () => {
        await assertEnabled();
        return runDriverSession(request);
      }),
  };
}
