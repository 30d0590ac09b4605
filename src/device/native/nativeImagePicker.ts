import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { ImagePicker, PickFailure, PickResult } from '../ImagePicker';

function buildOptions(maxSidePx: number | undefined): OptionsCommon {
  // In this mode iOS, and the library on Android, convert HEIC to JPEG.
  const options: OptionsCommon = {
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
  };
  // A quality below 1 makes the library decode the whole image, which takes
  // 240 MB for an 11,000-pixel panorama.
  return maxSidePx
    ? { ...options, maxWidth: maxSidePx, maxHeight: maxSidePx, quality: 0.8 }
    : options;
}

function convertResponse(
  { didCancel, errorCode, assets }: ImagePickerResponse,
  defaultFailure: PickFailure,
): PickResult {
  if (didCancel) {
    return { outcome: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { outcome: 'camera_denied' };
  }
  const { uri, fileSize, fileName, type } = assets?.[0] ?? {};
  // iOS returns an asset without a size if it cannot download an iCloud photo.
  if (!uri || !fileSize) {
    return { outcome: defaultFailure };
  }
  // Android's networking refuses a file part that has no type.
  const formValue = {
    uri,
    name: fileName ?? 'image',
    type: type ?? 'application/octet-stream',
  };
  return { outcome: 'picked', image: { uri, byteCount: fileSize, formValue } };
}

async function takePhoto(options: OptionsCommon): Promise<PickResult> {
  // Android delegates to the camera app, which needs no permission as long as
  // the manifest does not declare CAMERA. iOS would open a black viewfinder.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status === RESULTS.UNAVAILABLE) {
      return { outcome: 'camera_unavailable' };
    }
    if (status !== RESULTS.GRANTED) {
      return { outcome: 'camera_denied' };
    }
  }
  return convertResponse(await launchCamera(options), 'camera_unavailable');
}

export const nativeImagePicker: ImagePicker = {
  async pickImage({ source, maxSidePx }) {
    const options = buildOptions(maxSidePx);
    try {
      return source === 'camera'
        ? await takePhoto(options)
        : convertResponse(await launchImageLibrary(options), 'unreadable');
    } catch (error) {
      console.warn(`image picker failed for source ${source}`, error);
      return { outcome: 'unreadable' };
    }
  },
  openSettings: () => openSettings(),
};
