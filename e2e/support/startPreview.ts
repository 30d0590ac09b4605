import { createApiProxy } from '../../dev/preview/apiProxy.mts';
import { PREVIEW_DIRECTORY } from './buildArtifacts';

interface Preview {
  url: string;
  close: () => Promise<void>;
}

/** Serves the built preview on a free port, with the API of `serverUrl` on the same origin. */
export async function startPreview(serverUrl: string): Promise<Preview> {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: PREVIEW_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(serverUrl) },
  });
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}
