export const listenAddress = process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080';
export const serverUrl = `http://${listenAddress.replace(/^(0\.0\.0\.0)?:/, '127.0.0.1:')}`;
export const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
export const metroPort = Number(process.env.METRO_PORT ?? 8081);
