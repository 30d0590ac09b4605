import type { PickedImage } from '../device/ImagePicker';
import type { Media, MediaKind } from './api';
import type { ApiClient, ApiResult } from './ApiClient';

/** Covers the server's work, which may wait for other uploads. */
const PROCESSING_TIMEOUT_MS = 120_000;
const MIN_BYTES_PER_SECOND = 25_000;

interface Upload {
  kind: MediaKind;
  image: PickedImage;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Never rejects. */
export function uploadImage(
  apiClient: ApiClient,
  { kind, image, signal, onProgress }: Upload,
): Promise<ApiResult<Media>> {
  const body = new FormData();
  body.append('kind', kind);
  // dev/ compiles this file with the DOM's FormData type, which has no `{ uri }` parts.
  body.append('file', image.formValue as Blob);
  const transferTimeoutMs = (image.byteCount / MIN_BYTES_PER_SECOND) * 1000;

  return apiClient.sendRequest({
    operationId: 'uploadMedia',
    url: '/media',
    method: 'POST',
    body,
    timeoutMs: PROCESSING_TIMEOUT_MS + Math.ceil(transferTimeoutMs),
    signal,
    onUploadProgress: onProgress,
  }) as Promise<ApiResult<Media>>;
}
