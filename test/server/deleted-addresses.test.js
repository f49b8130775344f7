import {
  createOpenReport,
  decideReport,
  fileReport,
  getReport,
} from '../support/reports.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const signInByMail = async ({ email }) => {
  await server.anonymous.post('/v1/sign-in/code', { email });
  return (
    await server.anonymous.post('/v1/sign-in', {
      email,
      code: server.mailer.findCode(email),
    })
  ).body;
};

const hasAddressHash = async member => {
  const { rowCount } = await server.db.query(
    'SELECT FROM users WHERE id = $1 AND email_hash IS NOT NULL',
    [member.id],
  );
  return rowCount === 1;
};

test('a deleted address joins again as a new member', async () => {
  const ana = await server.createMember({ role: 'editor' });
  await ana.delete('/v1/me');
  const { account } = await signInByMail(ana);
  expect(account).toMatchObject({ role: 'member', profile: null });
  expect(account.id).not.toBe(ana.id);
});

test('a report filed after the deletion can only be dismissed', async () => {
  const editor = await server.createMember({ role: 'editor' });
  const ana = await server.createMember();
  await ana.delete('/v1/me');
  const { reportId } = await fileReport(editor, ana, { shouldBlock: true });
  expect((await getReport(editor, reportId)).availableActions).toEqual([
    'dismiss',
  ]);
});

describe('an address deleted while suspended', () => {
  let report;

  beforeEach(async () => {
    report = await createOpenReport(server);
    await decideReport(report.editor, report.reportId, { action: 'suspend' });
    await report.target.delete('/v1/me');
  });

  test('cannot join again', async () => {
    expect((await signInByMail(report.target)).error.code).toBe(
      'addressBarred',
    );
  });

  test('can join again after a reinstatement', async () => {
    await report.editor.delete(`/v1/editor/suspensions/${report.target.id}`);
    expect((await signInByMail(report.target)).account.status).toBe('active');
  });

  test('loses its hash at a reinstatement', async () => {
    await report.editor.delete(`/v1/editor/suspensions/${report.target.id}`);
    expect(await hasAddressHash(report.target)).toBe(false);
  });
});

describe('an address deleted with an open report', () => {
  let report;
  const applyAction = action =>
    decideReport(report.editor, report.reportId, { action });

  beforeEach(async () => {
    report = await createOpenReport(server);
    await report.target.delete('/v1/me');
  });

  test('can join again', async () => {
    expect((await signInByMail(report.target)).account.status).toBe('active');
  });

  test('keeps its hash until the report is dismissed', async () => {
    expect(await hasAddressHash(report.target)).toBe(true);
    await applyAction('dismiss');
    expect(await hasAddressHash(report.target)).toBe(false);
  });

  test('cannot be warned', async () => {
    expect((await applyAction('warn')).body.error.code).toBe(
      'actionUnavailable',
    );
  });

  test('is barred by a later suspension', async () => {
    await applyAction('suspend');
    expect((await signInByMail(report.target)).error.code).toBe(
      'addressBarred',
    );
  });

  test('has its new account suspended if it joined again first', async () => {
    await signInByMail(report.target);
    await applyAction('suspend');
    expect((await signInByMail(report.target)).account).toMatchObject({
      status: 'suspended',
      suspension: { reason: 'harassment' },
    });
  });
});
