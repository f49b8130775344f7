import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { MINUTE_MS } from '../../common/dates.js';
import { createHttpClient } from '../support/httpClient.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const createEmail = () => `${randomUUID()}@example.test`;
const sendCode = email => server.anonymous.post('/v1/sign-in/code', { email });
const signIn = credentials => server.anonymous.post('/v1/sign-in', credentials);

const requestCredentials = async (email = createEmail()) => {
  await sendCode(email);
  return { email, code: server.mailer.findCode(email) };
};

const withWrongCode = ({ email, code }) => ({
  email,
  code: code === '000000' ? '000001' : '000000',
});

const repeatConcurrently = (count, operation) =>
  Promise.all(Array.from({ length: count }, operation));

test('the mailed code gives a token for a new account', async () => {
  const credentials = await requestCredentials();
  const { body } = await signIn(credentials);
  const response = await createHttpClient(server.url, body.token).get('/v1/me');
  expect(response.body.account).toMatchObject({
    email: credentials.email,
    role: 'member',
    profile: null,
  });
});

test('case and surrounding spaces in an address name the same account', async () => {
  const member = await server.createMember();
  const { code } = await requestCredentials(member.email);
  const { body } = await signIn({
    email: ` ${member.email.toUpperCase()} `,
    code,
  });
  expect(body.account.id).toBe(member.id);
});

test('the reply is the same for a known and an unknown address', async () => {
  const member = await server.createMember();
  const known = await sendCode(member.email);
  const unknown = await sendCode(createEmail());
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('a code works once, also under simultaneous use', async () => {
  const credentials = await requestCredentials();
  const responses = await repeatConcurrently(3, () => signIn(credentials));
  expect(responses.map(response => response.status).sort()).toEqual([
    200, 400, 400,
  ]);
});

test('a code expires after 10 minutes', async () => {
  const credentials = await requestCredentials();
  server.clock.setTime(Date.now() + 10 * MINUTE_MS);
  expect((await signIn(credentials)).body.error.code).toBe('codeExpired');
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i incorrect attempts the correct code gives status %i',
  async (attemptCount, expectedStatus) => {
    const credentials = await requestCredentials();
    await repeatConcurrently(attemptCount, () =>
      signIn(withWrongCode(credentials)),
    );
    expect((await signIn(credentials)).status).toBe(expectedStatus);
  },
);

test('the sixth code in an hour is refused with a retry time', async () => {
  const email = createEmail();
  await repeatConcurrently(5, () => sendCode(email));
  expect((await sendCode(email)).body.error).toMatchObject({
    code: 'rateLimited',
    retryAt: expect.any(String),
  });
});

test.each([
  '',
  'ana',
  'ana@example',
  'a@example.test,b@example.test',
  'a@example.test\r\nBcc: b@example.test',
])('the address %j is refused', async email => {
  expect((await sendCode(email)).body.error.fields).toHaveProperty('email');
});

test('a mail failure keeps the previously delivered code valid', async () => {
  const credentials = await requestCredentials();
  jest.spyOn(server.context.logger, 'error').mockImplementationOnce(() => {});
  jest
    .spyOn(server.mailer, 'send')
    .mockRejectedValueOnce(new Error('SMTP unavailable'));
  await sendCode(credentials.email);
  expect((await signIn(credentials)).status).toBe(200);
});

test('the database holds no code in clear text', async () => {
  const { code } = await requestCredentials();
  const { rows } = await server.db.query('SELECT code_hash FROM sign_in_codes');
  expect(rows.some(row => row.code_hash.includes(code))).toBe(false);
});

test('the database holds no token in clear text', async () => {
  const { id, token } = await server.createMember();
  const { rows } = await server.db.query(
    'SELECT token_hash FROM sessions WHERE user_id = $1',
    [id],
  );
  expect([
    rows[0].token_hash.toString(),
    rows[0].token_hash.toString('base64url'),
  ]).not.toContain(token);
});

test('signing out revokes only that session', async () => {
  const firstSession = await server.createMember();
  const secondSession = await server.signInAs(firstSession.email);
  await firstSession.post('/v1/sign-out');
  expect((await firstSession.get('/v1/me')).status).toBe(401);
  expect((await secondSession.get('/v1/me')).status).toBe(200);
});

test('one IP address gets at most 100 codes an hour', async () => {
  await server.db.query('DELETE FROM rate_limits');
  const responses = await repeatConcurrently(101, () =>
    sendCode(createEmail()),
  );
  await server.db.query('DELETE FROM rate_limits');
  expect(responses.filter(response => response.status === 429)).toHaveLength(1);
});
