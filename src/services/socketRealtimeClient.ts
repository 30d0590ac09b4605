import { io, type Socket } from 'socket.io-client';
import type { PermitPoint } from './api';
import type { ApiClient } from './ApiClient';
import type { RealtimeClient, RealtimeListener } from './RealtimeClient';

const JOIN_TIMEOUT_MS = 15_000;
const RECONNECTION_DELAY_MS = 1_000;
const MAX_RECONNECTION_DELAY_MS = 10_000;

export function createSocketRealtimeClient(
  apiClient: Pick<ApiClient, 'getSession' | 'refreshSession'>,
): RealtimeClient {
  let currentSocket: Socket | undefined;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;
  let rejectionCount = 0;

  /** socket.io does not reconnect after the server rejects or ends a session. */
  function reconnectIfRejected(socket: Socket): void {
    if (socket.active || socket !== currentSocket) {
      return;
    }
    const delayMs = Math.min(
      RECONNECTION_DELAY_MS * rejectionCount ** 2,
      MAX_RECONNECTION_DELAY_MS,
    );
    rejectionCount += 1;
    reconnectionTimer = setTimeout(async () => {
      await apiClient.refreshSession();
      if (socket === currentSocket) {
        socket.connect();
      }
    }, delayMs);
  }

  function openSocket(serverUrl: string, listener: RealtimeListener): Socket {
    // socket.io reads a path in the URL as a namespace.
    const origin = serverUrl.split('/').slice(0, 3).join('/');
    const socket = io(origin, {
      path: `${serverUrl.slice(origin.length)}/socket.io`,
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: RECONNECTION_DELAY_MS,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      auth: sendAuth =>
        sendAuth({ token: apiClient.getSession()?.accessToken }),
    });
    socket.on('session:ready', () => {
      rejectionCount = 0;
      listener.onReady();
    });
    socket.on('permit:state', listener.onPermit);
    socket.on('point:state', (event: { points: PermitPoint[] }) =>
      listener.onPoints(event.points),
    );
    socket.on('plan:changed', (event: { planId: string }) =>
      listener.onPlanChange(event.planId),
    );
    socket.on('connect_error', () => reconnectIfRejected(socket));
    socket.on('disconnect', () => {
      listener.onDisconnect();
      reconnectIfRejected(socket);
    });
    return socket;
  }

  function disconnect(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    clearTimeout(reconnectionTimer);
    socket?.disconnect();
  }

  return {
    connect(serverUrl, listener) {
      disconnect();
      currentSocket = openSocket(serverUrl, listener);
    },
    disconnect,
    async joinRoom({ name, payload }) {
      if (!currentSocket?.connected) {
        return { isJoined: false };
      }
      return currentSocket
        .timeout(JOIN_TIMEOUT_MS)
        .emitWithAck(`${name}:join`, payload)
        .catch(() => ({ isJoined: false }));
    },
    leaveRoom({ name, payload }) {
      // A disconnected socket would buffer the event for the next connection.
      if (currentSocket?.connected) {
        currentSocket.emit(`${name}:leave`, payload);
      }
    },
  };
}
