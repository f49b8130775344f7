import { execFile } from 'node:child_process';
import { suspendMember } from '../support/members.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const runGrantEditor = (args, env = { DATABASE_URL: server.databaseUrl }) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      ['server/commands/grantEditor.js', ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

test('promotes the account, whatever the case of the address', async () => {
  const ana = await server.createMember();
  expect(
    (await runGrantEditor([` ${ana.email.toUpperCase()} `])).exitCode,
  ).toBe(0);
  expect((await ana.get('/v1/editor/reports')).status).toBe(200);
});

test('fails for an address without an account', async () => {
  expect(await runGrantEditor(['nobody@example.test'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(
      'No account has the address "nobody@example.test"',
    ),
  });
});

test('fails for a suspended account', async () => {
  const ana = await server.createMember();
  await suspendMember(server, ana);
  expect(await runGrantEditor([ana.email])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('is suspended'),
  });
});

test('prints the usage without an argument', async () => {
  expect(await runGrantEditor([])).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('Usage: npm run editor:grant -- EMAIL'),
  });
});

test('names a missing DATABASE_URL', async () => {
  const { stderr } = await runGrantEditor(['ana@example.test'], {
    DATABASE_URL: '',
  });
  expect(stderr).toContain('DATABASE_URL is not set');
});
