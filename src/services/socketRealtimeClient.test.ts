import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { buildSession } from '../../test/builders';
import { createSocketRealtimeClient } from './socketRealtimeClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function connectClient(serverUrl = 'https://hasp.example.com') {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  io.mockReturnValue(socket);
  let session = buildSession();
  const client = createSocketRealtimeClient({
    getSession: () => session,
    async refreshSession() {
      session = buildSession({ accessToken: 'access-2' });
      return { data: session };
    },
  });
  client.connect(serverUrl, {
    onReady: jest.fn(),
    onDisconnect: jest.fn(),
    onPermit: jest.fn(),
    onPoints: jest.fn(),
  });
  const [url, options] = io.mock.lastCall;
  return { client, options, socket, url };
}

function rejectConnection(socket) {
  socket.active = false;
  socket.emit('connect_error');
}

it('puts the path of the server address before /socket.io', () => {
  const { options, url } = connectClient('https://example.com:8443/hasp');

  expect([url, options.path]).toEqual([
    'https://example.com:8443',
    '/hasp/socket.io',
  ]);
});

it('reconnects with a refreshed token after a rejection', async () => {
  const { options, socket } = connectClient();

  rejectConnection(socket);
  await jest.runAllTimersAsync();

  expect(socket.connect).toHaveBeenCalledTimes(1);
  expect(await new Promise(options.auth)).toEqual({ token: 'access-2' });
});

it('leaves reconnection after a network error to socket.io', async () => {
  const { socket } = connectClient();

  socket.emit('connect_error');
  await jest.runAllTimersAsync();

  expect(socket.connect).not.toHaveBeenCalled();
});

it('does not reconnect after disconnect', async () => {
  const { client, socket } = connectClient();
  rejectConnection(socket);

  client.disconnect();
  await jest.runAllTimersAsync();

  expect(socket.connect).not.toHaveBeenCalled();
});
