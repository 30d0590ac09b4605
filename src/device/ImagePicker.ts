export type ImageSource = 'camera' | 'gallery';

export interface PickOptions {
  source: ImageSource;
  /** Scales a larger image down. Without it, the image keeps its resolution. */
  maxSidePx?: number;
}

export interface PickedImage {
  /** A local URI that `Image` can display. */
  uri: string;
  byteCount: number;
  /** The value that `FormData.append` takes for this file. */
  formValue: Blob | { uri: string; name: string; type: string };
}

export type PickResult =
  | { outcome: 'picked'; image: PickedImage }
  | { outcome: 'cancelled' }
  | { outcome: PickFailure };

export type PickFailure = 'camera_denied' | 'camera_unavailable' | 'unreadable';

export interface ImagePicker {
  /** Opens the system's camera or gallery. Never rejects. */
  pickImage(options: PickOptions): Promise<PickResult>;
  /** Opens the system screen on which the user can allow the camera. */
  openSettings(): Promise<void>;
}
