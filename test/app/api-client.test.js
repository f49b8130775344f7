import { createApiClient } from '../../src/services/apiClient';
import {
  buildErrorReply,
  createFakeAccountsServer,
} from './support/fakeAccountsServer';

const createClient = handleRequest => {
  const server = createFakeAccountsServer({
    handlers: { 'GET /sample': handleRequest },
  });
  const api = createApiClient({
    baseUrl: 'http://127.0.0.1',
    adapter: server.httpAdapter,
  });
  const onUnauthorized = jest.fn();
  api.setListeners({ onUnauthorized });
  api.setToken('first-token');
  return { api, requests: server.requests, onUnauthorized };
};

const failRequest = () => Promise.reject(new Error('timeout exceeded'));

test('sends the token as a bearer header', async () => {
  const { api, requests } = createClient(() => ({ data: {} }));
  await api.get('/sample');
  expect(requests[0].headers.Authorization).toBe('Bearer first-token');
});

test('retries after a timeout', async () => {
  const { api } = createClient(
    jest.fn(() => ({ data: { value: 1 } })).mockImplementationOnce(failRequest),
  );
  expect(await api.get('/sample')).toEqual({ value: 1 });
});

test('reports unreachable after exactly two attempts', async () => {
  const { api, requests } = createClient(failRequest);
  await expect(api.get('/sample')).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(requests).toHaveLength(2);
});

test.each([200, 401, 502])(
  'an HTML page with status %i counts as unreachable and keeps the session',
  async status => {
    const { api, onUnauthorized } = createClient(() => ({
      status,
      data: '<html>Log in to Wi-Fi</html>',
    }));
    await expect(api.get('/sample')).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test("a previous session's 401 does not end the next session", async () => {
  const { api, onUnauthorized } = createClient(() => {
    api.setToken('second-token');
    return buildErrorReply(401, 'unauthorized');
  });
  await expect(api.get('/sample')).rejects.toMatchObject({ code: 'canceled' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
