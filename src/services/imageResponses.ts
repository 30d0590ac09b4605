import { AxiosError, isAxiosError, type AxiosResponse } from 'axios';

function readBlob(
  blob: Blob,
  method: 'readAsDataURL' | 'readAsText',
): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
}

function hasContentType(response: AxiosResponse, prefix: string): boolean {
  return String(response.headers['content-type']).startsWith(prefix);
}

/** Returns the body of a blob response in base64. */
export async function readImageBody(response: AxiosResponse): Promise<string> {
  // A captive portal answers 200 with HTML, which must not be cached as an image.
  if (!hasContentType(response, 'image/')) {
    throw new AxiosError(
      'response body is not an image',
      AxiosError.ERR_BAD_RESPONSE,
      response.config,
      response.request,
      response,
    );
  }
  const dataUrl = await readBlob(response.data, 'readAsDataURL');
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

/** An error interceptor: parses a JSON error body that was received as a blob. */
export async function parseBlobErrorBody(error: unknown): Promise<never> {
  const response = isAxiosError(error) ? error.response : undefined;
  if (
    response?.config.responseType === 'blob' &&
    hasContentType(response, 'application/json')
  ) {
    response.data = JSON.parse(await readBlob(response.data, 'readAsText'));
  }
  throw error;
}
