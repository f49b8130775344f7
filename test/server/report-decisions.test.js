import { followMember, getProfile, listAllIds } from '../support/members.js';
import {
  createOpenReport,
  decideReport,
  fileReport,
  getReport,
} from '../support/reports.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const getAccount = async member => (await member.get('/v1/me')).body.account;

const acknowledgeWarning = (member, warning) =>
  member.put(`/v1/me/warnings/${warning.id}/acknowledgment`);

const createDecidedReport = async decision => {
  const report = await createOpenReport(server);
  await decideReport(report.editor, report.reportId, decision);
  return report;
};

test.each([
  ['dismiss', 'dismissed'],
  ['warn', 'actioned'],
  ['suspend', 'actioned'],
])(
  '%s closes the report as %s, and records who and when',
  async (action, state) => {
    const createdAt = '2027-06-01T12:00:00.000Z';
    server.clock.setTime(createdAt);
    const { editor, reportId } = await createDecidedReport({ action });
    expect(await getReport(editor, reportId)).toMatchObject({
      state,
      actions: [{ action, editorName: editor.displayName, createdAt }],
    });
  },
);

test('a repeated decision is recorded once', async () => {
  const { editor, reportId } = await createDecidedReport({ action: 'warn' });
  expect(
    (await decideReport(editor, reportId, { action: 'warn' })).status,
  ).toBe(204);
  expect((await getReport(editor, reportId)).actions).toHaveLength(1);
});

test('of two concurrent decisions, one is refused', async () => {
  const { editor, reportId } = await createOpenReport(server);
  const otherEditor = await server.createMember({ role: 'editor' });
  const responses = await Promise.all([
    decideReport(editor, reportId, { action: 'dismiss' }),
    decideReport(otherEditor, reportId, { action: 'suspend' }),
  ]);
  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
});

describe('a warning', () => {
  test("has the editor's reason and message", async () => {
    const notice = { reason: 'fake', message: 'Use your own photo.' };
    const { target } = await createDecidedReport({ action: 'warn', ...notice });
    expect((await getAccount(target)).warning).toMatchObject(notice);
  });

  test('ends when she acknowledges it', async () => {
    const { target } = await createDecidedReport({ action: 'warn' });
    await acknowledgeWarning(target, (await getAccount(target)).warning);
    expect((await getAccount(target)).warning).toBeNull();
  });

  test('cannot be acknowledged by another member', async () => {
    const { reporter, target } = await createDecidedReport({ action: 'warn' });
    const { warning } = await getAccount(target);
    await acknowledgeWarning(reporter, warning);
    expect((await getAccount(target)).warning).toEqual(warning);
  });
});

describe('a suspension', () => {
  test('hides her profile', async () => {
    const { reporter, target } = await createDecidedReport({
      action: 'suspend',
    });
    expect((await getProfile(reporter, target)).error.code).toBe('notFound');
  });

  test('tells her why', async () => {
    const { target } = await createDecidedReport({ action: 'suspend' });
    expect(await getAccount(target)).toMatchObject({
      status: 'suspended',
      suspension: { reason: 'harassment' },
    });
  });

  test('leaves the guides readable', async () => {
    const { target } = await createDecidedReport({ action: 'suspend' });
    expect((await target.get('/v1/guides')).status).toBe(200);
  });

  test('closes the other open reports about her', async () => {
    const { editor, reporter, target, reportId } =
      await createOpenReport(server);
    const other = await fileReport(reporter, target);
    await decideReport(editor, reportId, { action: 'suspend' });
    expect((await getReport(editor, other.reportId)).state).toBe('actioned');
  });

  test('is listed for editors', async () => {
    const { editor, target } = await createDecidedReport({ action: 'suspend' });
    expect(await listAllIds(editor, '/v1/editor/suspensions')).toContain(
      target.id,
    );
  });
});

describe('a reinstatement', () => {
  test('restores her profile and follows', async () => {
    const { editor, reporter, target, reportId } =
      await createOpenReport(server);
    await followMember(reporter, target);
    await decideReport(editor, reportId, { action: 'suspend' });
    await editor.delete(`/v1/editor/suspensions/${target.id}`);
    expect((await getProfile(reporter, target)).isFollowing).toBe(true);
  });

  test('is recorded once when repeated', async () => {
    const { editor, target, reportId } = await createDecidedReport({
      action: 'suspend',
    });
    await editor.delete(`/v1/editor/suspensions/${target.id}`);
    await editor.delete(`/v1/editor/suspensions/${target.id}`);
    expect((await getReport(editor, reportId)).actions).toMatchObject([
      { action: 'reinstate' },
      { action: 'suspend' },
    ]);
  });
});
