import pLimit from 'p-limit';
import type { ImageStore } from '../device/ImageStore';
import type { ImageReference } from '../domain/media';
import type { ApiClient, ApiResult } from './ApiClient';

// Android allows five requests per host, and an action must not wait for images.
const MAX_CONCURRENT_DOWNLOADS = 3;
const DOWNLOAD_TIMEOUT_MS = 120_000;

function getFileName({ url, rendition }: ImageReference): string {
  const id = url.slice(url.lastIndexOf('/') + 1);
  return `${id}.${rendition}.jpg`;
}

/** Downloads each rendition once, and keeps it in a file until `clear`. No method rejects. */
export class MediaCache {
  private readonly uris = new Map<string, string>();
  private readonly downloads = new Map<string, Promise<ApiResult<string>>>();
  private readonly runLimited = pLimit(MAX_CONCURRENT_DOWNLOADS);
  private abortController = new AbortController();

  constructor(
    private readonly apiClient: ApiClient,
    private readonly imageStore: ImageStore,
  ) {}

  /** Returns the URI without I/O, if an earlier call has found or downloaded the file. */
  getKnownUri(image: ImageReference): string | undefined {
    return this.uris.get(getFileName(image));
  }

  async findUri(image: ImageReference): Promise<string | undefined> {
    const fileName = getFileName(image);
    const uri =
      this.uris.get(fileName) ??
      (await this.imageStore.findUri(fileName).catch(() => undefined));
    if (uri) {
      this.uris.set(fileName, uri);
    }
    return uri;
  }

  /** Resolves to the file's URI. Concurrent callers share one request. */
  downloadImage(image: ImageReference): Promise<ApiResult<string>> {
    const fileName = getFileName(image);
    const { signal } = this.abortController;
    const download =
      this.downloads.get(fileName) ??
      this.runLimited(() => this.downloadIfAbsent(image, signal)).finally(() =>
        this.downloads.delete(fileName),
      );
    this.downloads.set(fileName, download);
    return download;
  }

  async readDataUrl(image: ImageReference): Promise<ApiResult<string>> {
    try {
      const content = await this.imageStore.read(getFileName(image));
      return { data: `data:image/jpeg;base64,${content}` };
    } catch {
      return { error: { code: 'storage_failed' } };
    }
  }

  async clear(): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    // A download that is already writing its file must finish first.
    await Promise.all(this.downloads.values());
    await this.imageStore.clear().catch(console.warn);
    this.uris.clear();
  }

  private async downloadIfAbsent(
    image: ImageReference,
    signal: AbortSignal,
  ): Promise<ApiResult<string>> {
    const existingUri = await this.findUri(image);
    if (existingUri) {
      return { data: existingUri };
    }
    const { data, error } = await this.apiClient.sendRequest({
      operationId: 'downloadMedia',
      url: image.url,
      params: { rendition: image.rendition },
      isImage: true,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
      signal,
    });
    if (error) {
      return { error };
    }
    try {
      const fileName = getFileName(image);
      const uri = await this.imageStore.write(fileName, data as string);
      this.uris.set(fileName, uri);
      return { data: uri };
    } catch {
      return { error: { code: 'storage_failed' } };
    }
  }
}
