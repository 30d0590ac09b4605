import axios, { AxiosError } from 'axios';
import { buildSession } from '../../test/builders';
import { createFakeDevice } from '../../test/device/createFakeDevice';
import { createHttpApiClient } from './httpApiClient';
import { readSession } from './sessionStorage';

const SERVER_URL = 'https://hasp.example.com';
const readRequest = { operationId: 'getAccount', url: '/account' };
const startRequest = {
  operationId: 'startPermit',
  url: '/permits/1/start',
  method: 'POST',
};

const success = { status: 200, data: { id: '1' } };
const unauthenticated = {
  status: 401,
  data: { code: 'unauthenticated', reason: 'Sign in again.' },
};
const unavailable = {
  status: 503,
  data: { code: 'unavailable', reason: 'Try again.' },
};
const timeout = { errorCode: AxiosError.ETIMEDOUT };
const refreshed = {
  status: 200,
  data: buildSession({ accessToken: 'access-2', refreshToken: 'refresh-2' }),
};

/** Creates a signed-in client whose requests `getReply` answers. */
function createFixture(getReply) {
  const requests = [];
  axios.defaults.adapter = async config => {
    requests.push(config);
    const { errorCode, ...reply } = getReply(config, requests.length);
    const response = errorCode ? undefined : { ...reply, config, headers: {} };
    if (!response || response.status >= 400) {
      throw new AxiosError('request failed', errorCode, config, {}, response);
    }
    return response;
  };
  const { tokenStorage, deviceInfo } = createFakeDevice();
  const client = createHttpApiClient({ tokenStorage, ...deviceInfo });
  const listener = { onReachability: jest.fn(), onSessionRefused: jest.fn() };
  client.setListener(listener);
  client.configure(SERVER_URL, buildSession());

  async function sendRequest(request) {
    const result = client.sendRequest(request);
    await jest.runAllTimersAsync();
    return result;
  }
  return { client, listener, requests, sendRequest, tokenStorage };
}

function createExpiredTokenFixture(refreshReply) {
  return createFixture(({ url, headers }) => {
    if (url === '/auth/refresh') {
      return refreshReply;
    }
    return headers.Authorization === 'Bearer access-2'
      ? success
      : unauthenticated;
  });
}

jest.useFakeTimers();

it('sends the bearer token and the device id with a 15 s timeout', async () => {
  const { requests, sendRequest } = createFixture(() => success);

  await sendRequest(readRequest);

  expect(requests[0]).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: 'Bearer access-1', 'X-Device-Id': 'test-device' },
  });
});

it('encodes query parameters and joins arrays with commas', async () => {
  const { requests, sendRequest } = createFixture(() => success);
  const params = { ids: ['a', 'b'], search: 'P&ID #1', cursor: undefined };

  await sendRequest({ ...readRequest, params });

  expect(axios.getUri(requests[0])).toBe(
    'https://hasp.example.com/account?ids=a%2Cb&search=P%26ID%20%231',
  );
});

it('shares one refresh between concurrent requests', async () => {
  const { requests, sendRequest } = createExpiredTokenFixture(refreshed);

  const results = await Promise.all([
    sendRequest(readRequest),
    sendRequest(readRequest),
  ]);

  expect(results).toEqual([{ data: { id: '1' } }, { data: { id: '1' } }]);
  expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
});

it('stores the rotated tokens', async () => {
  const { sendRequest, tokenStorage } = createExpiredTokenFixture(refreshed);

  await sendRequest(readRequest);

  const { session } = await readSession(tokenStorage);
  expect(session.refreshToken).toBe('refresh-2');
});

it('reports a refused refresh', async () => {
  const { listener, sendRequest } = createExpiredTokenFixture(unauthenticated);

  await sendRequest(readRequest);

  expect(listener.onSessionRefused).toHaveBeenCalledTimes(1);
});

it('reports a disabled account as a refused session', async () => {
  const data = { code: 'disabled', reason: 'This account is disabled.' };
  const { listener, sendRequest } = createFixture(() => ({
    status: 403,
    data,
  }));

  await sendRequest(readRequest);

  expect(listener.onSessionRefused).toHaveBeenCalledWith({
    ...data,
    status: 403,
  });
});

it.each([
  ['times out', timeout],
  ['gets a server error', unavailable],
])('keeps the session when the refresh %s', async (_name, refreshReply) => {
  const { listener, sendRequest } = createExpiredTokenFixture(refreshReply);

  await sendRequest(readRequest);

  expect(listener.onSessionRefused).not.toHaveBeenCalled();
});

it('retries a read after a timeout', async () => {
  const { sendRequest } = createFixture((_config, attempt) =>
    attempt < 3 ? timeout : success,
  );

  expect(await sendRequest(readRequest)).toEqual({ data: { id: '1' } });
});

it('reports the server unreachable before it retries', async () => {
  const { listener, sendRequest } = createFixture((_config, attempt) =>
    attempt === 1 ? timeout : success,
  );

  await sendRequest(readRequest);

  expect(listener.onReachability.mock.calls).toEqual([[false], [true]]);
});

it.each([
  ['timeout', timeout],
  ['unavailable', unavailable],
])('does not retry Start after %s', async (expectedCode, reply) => {
  const { requests, sendRequest } = createFixture(() => reply);

  const { error } = await sendRequest(startRequest);

  expect(error.code).toBe(expectedCode);
  expect(requests).toHaveLength(1);
});

it.each([
  [200, '<html>Guest Wi-Fi</html>'],
  [200, null],
  [403, '<html>Blocked</html>'],
])(
  'does not attribute status %d with body %p to the server',
  async (status, data) => {
    const { sendRequest } = createFixture(() => ({ status, data }));

    expect(await sendRequest(startRequest)).toEqual({
      error: { code: 'unexpected_response' },
    });
  },
);

it('accepts a response without content', async () => {
  const { sendRequest } = createFixture(() => ({ status: 204, data: '' }));

  expect(await sendRequest(startRequest)).toEqual({ data: null });
});

it('cancels a retry when another user signs in', async () => {
  const { client, listener, requests, sendRequest } = createFixture(
    () => timeout,
  );
  listener.onReachability.mockImplementation(() =>
    client.configure(SERVER_URL, buildSession({ accessToken: 'other-user' })),
  );

  const { error } = await sendRequest(readRequest);

  expect(error).toEqual({ code: 'cancelled' });
  expect(requests).toHaveLength(1);
});

it("does not accept a captive portal's page as an image", async () => {
  const { sendRequest } = createFixture(() => ({
    status: 200,
    data: '<html>',
  }));

  expect(await sendRequest({ ...readRequest, isImage: true })).toEqual({
    error: { code: 'unexpected_response' },
  });
});

it('cancels a request whose own signal is aborted', async () => {
  const controller = new AbortController();
  const { sendRequest } = createFixture(() => {
    controller.abort();
    return success;
  });

  expect(
    await sendRequest({ ...startRequest, signal: controller.signal }),
  ).toEqual({
    error: { code: 'cancelled' },
  });
});

it('does not report the server unreachable when an image times out', async () => {
  const { listener, sendRequest } = createFixture(() => timeout);

  await sendRequest({ ...readRequest, isImage: true });

  expect(listener.onReachability).not.toHaveBeenCalled();
});
