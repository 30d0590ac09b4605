import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../device/DependenciesContext';
import type {
  ImageSource,
  PickedImage,
  PickFailure,
} from '../device/ImagePicker';
import { BYTES_PER_MEGABYTE, maxMegabytesByKind } from '../domain/media';
import type { Media, MediaKind } from '../services/api';
import { isRefusal } from '../services/apiError';
import { getErrorMessage } from '../services/errorMessages';
import { uploadImage } from '../services/uploadImage';

/** Keeps a 200-megapixel photo within its limit. Plans and panoramas need every pixel. */
const maxSidePxByKind: Partial<Record<MediaKind, number>> = {
  photo: 2560,
  document: 3200,
};

export type UploadState =
  | { status: 'idle' }
  | { status: 'notPicked'; failure: PickFailure }
  | { status: 'uploading'; image: PickedImage; progress: number }
  /** The same image may succeed later. */
  | { status: 'failed'; image: PickedImage; message: string }
  /** Only another image can succeed. */
  | { status: 'refused'; message: string };

export interface ImageUpload {
  state: UploadState;
  /** Resolves when the picker closes; the upload continues. */
  pickImage(source: ImageSource): Promise<void>;
  retryUpload(): void;
  /** Cancels an upload in progress, or forgets a failed one. */
  discardUpload(): void;
}

export function useImageUpload(
  kind: MediaKind,
  onUploaded: (media: Media) => void,
): ImageUpload {
  const { t } = useTranslation();
  const { apiClient, imagePicker } = useDependencies();
  const [state, setState] = useState<UploadState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(undefined);
  const onUploadedRef = useRef(onUploaded);

  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function sendImage(image: PickedImage): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ status: 'uploading', image, progress: 0 });

    const { data, error } = await uploadImage(apiClient, {
      kind,
      image,
      signal,
      onProgress: progress =>
        setState(current =>
          current.status === 'uploading' ? { ...current, progress } : current,
        ),
    });
    if (signal.aborted) {
      return;
    }
    if (!error) {
      onUploadedRef.current(data);
      setState({ status: 'idle' });
    } else if (isRefusal(error)) {
      setState({ status: 'refused', message: getErrorMessage(error) });
    } else {
      setState({ status: 'failed', image, message: getErrorMessage(error) });
    }
  }

  async function pickImage(source: ImageSource): Promise<void> {
    const maxSidePx = maxSidePxByKind[kind];
    const result = await imagePicker.pickImage({ source, maxSidePx });
    if (result.outcome === 'cancelled') {
      return;
    }
    if (result.outcome !== 'picked') {
      return setState({ status: 'notPicked', failure: result.outcome });
    }
    const megabytes = result.image.byteCount / BYTES_PER_MEGABYTE;
    const limit = maxMegabytesByKind[kind];
    if (megabytes > limit) {
      const size = Math.ceil(megabytes * 10) / 10;
      const message = t('media.tooLarge', { size, limit });
      return setState({ status: 'refused', message });
    }
    void sendImage(result.image);
  }

  function retryUpload(): void {
    if (state.status === 'failed') {
      void sendImage(state.image);
    }
  }

  function discardUpload(): void {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, pickImage, retryUpload, discardUpload };
}
