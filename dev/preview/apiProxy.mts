import type { ProxyOptions } from 'vite';

export const API_PREFIX = '/api';

/** Serves the API from the preview's origin, so the server needs no CORS support. */
export function createApiProxy(
  serverUrl: string,
): Record<string, ProxyOptions> {
  return {
    [`${API_PREFIX}/`]: {
      target: serverUrl,
      ws: true,
      rewrite: path => path.slice(API_PREFIX.length),
      // A phone sees a stopped server as a connection failure, not as a 502.
      configure: proxy => {
        proxy.on('error', (_error, request) => request.socket.destroy());
      },
    },
  };
}
