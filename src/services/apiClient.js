import axios from 'axios';
import { API_HEADER } from '../../common/apiHeader';
import { ServiceError } from './ServiceError';

const REQUEST_TIMEOUT_MS = 10_000;

// axios leaves a truncated JSON body as a string.
const isApiResponse = ({ status, headers, data }) =>
  Boolean(headers[API_HEADER]) &&
  (status === 204 || status === 304 || typeof data === 'object');

/** `adapter` replaces the axios transport. Every method resolves to the response body or throws a ServiceError. */
export const createApiClient = ({
  baseUrl,
  adapter,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) => {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    validateStatus: null,
    adapter,
  });
  let session = { token: null, abortController: new AbortController() };
  let listeners = {};

  const buildAuthHeaders = token =>
    token ? { Authorization: `Bearer ${token}` } : {};

  const sendRequest = async ({ token = session.token, ...config }) => {
    const { signal } = session.abortController;
    const attemptRequest = () =>
      http.request({
        ...config,
        signal,
        headers: { ...config.headers, ...buildAuthHeaders(token) },
      });
    const response = await attemptRequest()
      .catch(attemptRequest)
      .catch(() => null);

    const description = `${config.method} ${config.url}`;
    if (signal.aborted)
      throw new ServiceError({
        code: 'canceled',
        message: `${description}: session changed`,
      });
    const isReachable = response !== null && isApiResponse(response);
    listeners.onReachabilityChange?.(isReachable);
    if (!isReachable)
      throw new ServiceError({
        code: 'unreachable',
        message: `${description}: server unreachable`,
      });

    const { status, data } = response;
    if (status === 401 && token && token === session.token)
      listeners.onUnauthorized?.();
    if (status === 403) listeners.onForbidden?.();
    if (status >= 400) throw new ServiceError({ ...data.error, status });
    return status === 204 || status === 304 ? null : data;
  };

  return {
    baseUrl,
    get: (url, config) => sendRequest({ ...config, method: 'GET', url }),
    post: (url, data, config) =>
      sendRequest({ ...config, method: 'POST', url, data }),
    put: (url, data, config) =>
      sendRequest({ ...config, method: 'PUT', url, data }),
    delete: (url, config) => sendRequest({ ...config, method: 'DELETE', url }),
    buildImageSource: imageUrl => ({
      uri: `${baseUrl}${imageUrl}`,
      headers: buildAuthHeaders(session.token),
    }),
    /** Aborts the requests of the previous session, so that no response crosses accounts. */
    setToken: token => {
      session.abortController.abort();
      session = { token, abortController: new AbortController() };
    },
    /** `nextListeners` is `{ onUnauthorized(), onForbidden(), onReachabilityChange(isReachable) }`. */
    setListeners: nextListeners => {
      listeners = nextListeners;
    },
  };
};
