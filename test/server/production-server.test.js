import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { withClient } from '../../dev/server/localDatabase.js';
import { createTestDatabase } from '../support/databases.js';
import { createHttpClient } from '../support/httpClient.js';
import { waitUntil } from '../support/waitUntil.js';

const spawnServer = env => {
  const child = spawn(process.execPath, ['server/index.js'], { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (output += chunk));
  return {
    child,
    getOutput: () => output,
    exitCode: once(child, 'close').then(([code]) => code),
  };
};

const mails = [];

const startSmtpServer = async port => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, acknowledge) => {
      mails.push(await text(stream));
      acknowledge();
    },
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    port: smtpServer.server.address().port,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};

test('missing and invalid settings are named in one line', async () => {
  const server = spawnServer({ PORT: 'eighty' });
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(
    /^.*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*APP_SECRET.*PORT must be.*\n$/,
  );
});

describe('on an empty database', () => {
  let database, smtp, server, baseUrl, anonymous;

  beforeAll(async () => {
    database = await createTestDatabase('empty');
    smtp = await startSmtpServer(0);
    server = spawnServer({
      DATABASE_URL: database.databaseUrl,
      SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
      MAIL_FROM: 'Wrenway <hello@example.test>',
      APP_SECRET: 'a-secret-for-this-test-only',
      PORT: '0',
    });
    const [, port] = await waitUntil(
      () => server.getOutput().match(/"port":(\d+)/),
      { timeoutMs: 110_000 },
    );
    baseUrl = `http://127.0.0.1:${port}`;
    anonymous = createHttpClient(baseUrl);
  }, 120_000);

  afterAll(async () => {
    server.child.kill('SIGKILL');
    await smtp.close();
    await database.drop();
  });

  const signIn = async email => {
    await anonymous.post('/v1/sign-in/code', { email });
    const [, code] = mails.at(-1).match(/code is (\d{6})/);
    return (await anonymous.post('/v1/sign-in', { email, code })).body;
  };

  test('has no demo members', async () => {
    const { rows } = await withClient(database.databaseUrl, client =>
      client.query('SELECT user_id FROM profiles'),
    );
    expect(rows).toEqual([]);
  });

  test('reports its health', async () => {
    expect((await anonymous.get('/health')).body).toEqual({ status: 'ok' });
  });

  test('signs in with a code sent over SMTP', async () => {
    expect((await signIn('ana@example.test')).account.email).toBe(
      'ana@example.test',
    );
  });

  test('reports an SMTP outage and recovers from it', async () => {
    await smtp.close();
    const { status, body } = await anonymous.post('/v1/sign-in/code', {
      email: 'bea@example.test',
    });
    smtp = await startSmtpServer(smtp.port);

    expect([status, body.error.code]).toEqual([503, 'mailUnavailable']);
    expect((await signIn('bea@example.test')).account.email).toBe(
      'bea@example.test',
    );
  });

  test.each([
    ['an unknown route', '/v1/unknown', '{}', 404],
    ['malformed JSON', '/v1/sign-in', '{"email":', 400],
    [
      'an oversized body',
      '/v1/sign-in',
      JSON.stringify({ email: 'a'.repeat(200_000) }),
      413,
    ],
  ])(
    'answers %s in the common error shape',
    async (_description, path, body, expectedStatus) => {
      const response = await fetch(baseUrl + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body,
      });
      expect([response.status, await response.json()]).toEqual([
        expectedStatus,
        { error: { code: expect.any(String), message: expect.any(String) } },
      ]);
    },
  );

  test('logs requests without addresses, tokens or searches', async () => {
    const { token } = await signIn('cleo@example.test');
    await createHttpClient(baseUrl, token).get('/v1/cities?q=reykjavik');
    await waitUntil(() => server.getOutput().includes('/v1/cities'));
    expect(
      ['example.test', token, 'reykjavik'].filter(secret =>
        server.getOutput().includes(secret),
      ),
    ).toEqual([]);
  });

  test('exits with code 0 on SIGTERM', async () => {
    server.child.kill('SIGTERM');
    expect(await server.exitCode).toBe(0);
  });
});
