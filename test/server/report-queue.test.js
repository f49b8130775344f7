import { PAGE_SIZE } from '../../common/limits.js';
import { blockMember, createMembers, listAllIds } from '../support/members.js';
import {
  createOpenReport,
  decideReport,
  fileReport,
  getReport,
} from '../support/reports.js';
import { setUpServer } from './support/setUpServer.js';

const QUEUE_PATH = '/v1/editor/reports';

const server = setUpServer();

beforeEach(() => server.db.query('TRUNCATE reports CASCADE'));

const fileReportsByNewMembers = async (target, reporterCount) => {
  const reporters = await createMembers(server, reporterCount);
  const responses = await Promise.all(
    reporters.map(reporter => fileReport(reporter, target)),
  );
  return responses.map(response => response.reportId).sort();
};

test('a flagged account precedes older reports, across pages', async () => {
  server.clock.setTime('2027-06-01T12:00:00Z');
  const { editor, reportId: oldestId } = await createOpenReport(server);
  server.clock.setTime('2027-06-02T12:00:00Z');
  const { reportId: newerId } = await createOpenReport(server);
  const flaggedIds = await fileReportsByNewMembers(
    await server.createMember(),
    PAGE_SIZE + 1,
  );
  expect(await listAllIds(editor, QUEUE_PATH)).toEqual([
    ...flaggedIds,
    oldestId,
    newerId,
  ]);
});

test('three reporters flag an account without suspending it', async () => {
  const { editor, target, reportId } = await createOpenReport(server);
  await fileReportsByNewMembers(target, 2);
  expect(await getReport(editor, reportId)).toMatchObject({
    isFlagged: true,
    target: { isSuspended: false },
  });
});

test('three reports from two members do not flag', async () => {
  const { editor, reporter, target, reportId } = await createOpenReport(server);
  await fileReport(reporter, target);
  await fileReportsByNewMembers(target, 1);
  expect((await getReport(editor, reportId)).isFlagged).toBe(false);
});

test('a dismissed report does not count toward the flag', async () => {
  const { editor, target, reportId } = await createOpenReport(server);
  const [otherReportId] = await fileReportsByNewMembers(target, 2);
  await decideReport(editor, otherReportId, { action: 'dismiss' });
  expect((await getReport(editor, reportId)).isFlagged).toBe(false);
});

test('no response names the reporter', async () => {
  const { editor, reporter, target, reportId } = await createOpenReport(server);
  const queue = await editor.get(QUEUE_PATH);
  await decideReport(editor, reportId, { action: 'warn' });
  const responseText = JSON.stringify([
    queue.body,
    await getReport(editor, reportId),
    (await editor.get('/v1/editor/moderation-actions')).body,
    (await target.get('/v1/me')).body,
  ]);
  expect(responseText).not.toContain(reporter.id);
  expect(responseText).not.toContain(reporter.displayName);
});

test('blocking the editor does not hide the reported profile', async () => {
  const { editor, target, reportId } = await createOpenReport(server);
  await blockMember(target, editor);
  expect((await getReport(editor, reportId)).target.profile.displayName).toBe(
    target.displayName,
  );
});

describe('a report about the editor herself', () => {
  let editor;
  let reportId;

  beforeEach(async () => {
    editor = await server.createMember({ role: 'editor' });
    [reportId] = await fileReportsByNewMembers(editor, 1);
  });

  test('is absent from her queue', async () => {
    expect(await listAllIds(editor, QUEUE_PATH)).toEqual([]);
  });

  test('cannot be read by her', async () => {
    expect((await getReport(editor, reportId)).error.code).toBe('notFound');
  });

  test('cannot be decided by her', async () => {
    expect(
      (await decideReport(editor, reportId, { action: 'dismiss' })).status,
    ).toBe(404);
  });

  test('is absent from her history after another editor decides it', async () => {
    const otherEditor = await server.createMember({ role: 'editor' });
    await decideReport(otherEditor, reportId, { action: 'dismiss' });
    expect(
      await listAllIds(otherEditor, '/v1/editor/moderation-actions'),
    ).toHaveLength(1);
    expect(await listAllIds(editor, '/v1/editor/moderation-actions')).toEqual(
      [],
    );
  });
});
