type ServerUrlError = 'empty' | 'malformed' | 'insecure';

export type ServerUrlResult =
  | { url: string; error?: undefined }
  | { url?: undefined; error: ServerUrlError };

// React Native's URL class neither validates nor normalises its input.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])(?::(\d+))?((?:\/[\w.~%-]+)*)\/*$/i;
const MAX_PORT = 65535;

/**
 * Normalises an address as typed. Cached data and queued actions are stored per
 * URL, so all spellings of one address must give the same `url`.
 */
export function parseServerUrl(
  address: string,
  isHttpAllowed: boolean,
): ServerUrlResult {
  const trimmedAddress = address.trim();
  if (!trimmedAddress) {
    return { error: 'empty' };
  }

  const [, scheme = 'https', host, portText, path = ''] =
    ADDRESS_PATTERN.exec(trimmedAddress) ?? [];
  const isHttp = scheme.toLowerCase() === 'http';
  const defaultPort = isHttp ? 80 : 443;
  const port = Number(portText ?? defaultPort);
  if (!host || port < 1 || port > MAX_PORT) {
    return { error: 'malformed' };
  }
  if (isHttp && !isHttpAllowed) {
    return { error: 'insecure' };
  }

  const portSuffix = port === defaultPort ? '' : `:${port}`;
  const origin = `${scheme}://${host}${portSuffix}`.toLowerCase();
  return { url: origin + path };
}

/** Omits the scheme that parseServerUrl assumes. */
export function formatServerUrl(url: string): string {
  return url.replace(/^https:\/\//, '');
}
