import { API_HEADER } from '../../../common/apiHeader';

export const FIXED_CODE = '204817';

export const LISBON = {
  id: '00000000-0000-4000-8000-00000000c171',
  name: 'Lisbon',
  region: 'Lisbon',
  country: 'Portugal',
  timeZone: 'Europe/Lisbon',
  featured: true,
  coverUrl: null,
};

const ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';

export const FIXED_ACCOUNT = {
  id: ACCOUNT_ID,
  email: 'ana@example.test',
  role: 'member',
  status: 'active',
  profile: {
    id: ACCOUNT_ID,
    displayName: 'Ana',
    bio: '',
    photoId: null,
    photoUrl: null,
    homeCity: LISBON,
    personalityType: 'slowWanderer',
    axisScores: { pace: 22, budget: 44, social: 33, planning: 11 },
  },
};

export const buildErrorReply = (status, code) => ({
  status,
  data: { error: { code, message: code } },
});

/**
 * A fake server that signs in a fixed user, as an axios adapter. `handlers` maps "METHOD /path" to a
 * function from the request to `{ status?, headers?, data }`; a handler that throws is a network failure.
 */
export const createFakeAccountsServer = ({
  account = FIXED_ACCOUNT,
  handlers: extraHandlers,
} = {}) => {
  const requests = [];
  const handlers = {
    'GET /health': () => ({ data: { status: 'ok' } }),
    'POST /v1/sign-in/code': () => ({ data: {} }),
    'POST /v1/sign-in': ({ body }) =>
      body.code === FIXED_CODE
        ? { data: { token: `token-${account.id}`, account } }
        : buildErrorReply(400, 'codeIncorrect'),
    'POST /v1/sign-out': () => ({ status: 204 }),
    'GET /v1/me': () => ({ data: { account } }),
    ...extraHandlers,
  };

  const httpAdapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      route,
      params: config.params,
      headers: config.headers,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const {
      status = 200,
      data,
      headers = { [API_HEADER]: '1' },
    } = handlers[route]
      ? await handlers[route](request)
      : buildErrorReply(404, 'notFound');
    return { status, data, headers, config };
  };

  return { account, requests, handlers, httpAdapter };
};
