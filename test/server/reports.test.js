import { MAX_REPORTS_PER_DAY } from '../../common/schemas/reports.js';
import { createConnectedPair, getStoredState } from '../support/connections.js';
import { blockMember, createMembers, listAllIds } from '../support/members.js';
import {
  createOpenReport,
  fileReport,
  getReport,
  insertChat,
} from '../support/reports.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const readAsEditor = async reportId =>
  getReport(await server.createMember({ role: 'editor' }), reportId);

test('a report alone does not block', async () => {
  const { reporter } = await createOpenReport(server);
  expect(await listAllIds(reporter, '/v1/blocks')).toEqual([]);
});

test('a report with shouldBlock blocks', async () => {
  const { reporter, target } = await createOpenReport(server, {
    shouldBlock: true,
  });
  expect(await listAllIds(reporter, '/v1/blocks')).toEqual([target.id]);
});

test('a repeated id is one report, with the latest note', async () => {
  const { editor, reporter, target, reportId } = await createOpenReport(server);
  await fileReport(reporter, target, { id: reportId, note: 'More detail' });
  expect(await getReport(editor, reportId)).toMatchObject({
    note: 'More detail',
    otherReports: [],
  });
});

test("the id of another member's report is refused", async () => {
  const { editor, target, reportId } = await createOpenReport(server, {
    note: 'Original',
  });
  const { status } = await fileReport(await server.createMember(), target, {
    id: reportId,
    note: 'Replaced',
  });
  expect(status).toBe(400);
  expect((await getReport(editor, reportId)).note).toBe('Original');
});

test('a member cannot report herself', async () => {
  const ana = await server.createMember();
  expect((await fileReport(ana, ana)).status).toBe(400);
});

test('a chat report quotes the last 20 messages in order', async () => {
  const { ana, bea, connectionId } = await createConnectedPair(
    server,
    'verified',
  );
  const messages = Array.from({ length: 23 }, (_, index) => [
    index % 3 === 0 ? ana : bea,
    `Message ${index}`,
  ]);
  await insertChat(server, connectionId, messages);
  const { reportId } = await fileReport(ana, bea, {
    source: 'chat',
    connectionId,
  });
  expect((await readAsEditor(reportId)).quotedMessages).toMatchObject(
    messages
      .slice(3)
      .map(([sender, body]) => ({ body, isFromTarget: sender === bea })),
  );
});

test('a profile report quotes nothing', async () => {
  const { ana, bea, connectionId } = await createConnectedPair(
    server,
    'verified',
  );
  await insertChat(server, connectionId, [[bea, 'Private']]);
  const { reportId } = await fileReport(ana, bea, { connectionId });
  expect((await readAsEditor(reportId)).quotedMessages).toEqual([]);
});

test('a chat report still quotes after the reported member blocks', async () => {
  const { ana, bea, connectionId } = await createConnectedPair(
    server,
    'verified',
  );
  await insertChat(server, connectionId, [[bea, 'A threat']]);
  await blockMember(bea, ana);
  const { reportId } = await fileReport(ana, bea, {
    source: 'chat',
    connectionId,
  });
  expect((await readAsEditor(reportId)).quotedMessages).toMatchObject([
    { body: 'A threat' },
  ]);
});

test("another pair's chat cannot be quoted", async () => {
  const { bea, connectionId } = await createConnectedPair(server, 'verified');
  const editor = await server.createMember({ role: 'editor' });
  expect(
    (await fileReport(editor, bea, { source: 'chat', connectionId })).status,
  ).toBe(404);
});

test('a selfie rejection blocks the connection', async () => {
  const { ana, bea, connectionId } = await createConnectedPair(
    server,
    'selfiePending',
  );
  await fileReport(bea, ana, {
    source: 'selfie',
    reason: 'fake',
    connectionId,
  });
  expect(await getStoredState(server, connectionId)).toBe('blocked');
});

test('a report over the daily limit says when she can go on', async () => {
  server.clock.setTime('2027-06-01T12:00:00Z');
  const [ana, bea] = await createMembers(server, 2);
  for (let index = 0; index < MAX_REPORTS_PER_DAY; index++)
    await fileReport(ana, bea);
  expect((await fileReport(ana, bea)).body.error).toMatchObject({
    code: 'reportLimit',
    retryAt: '2027-06-02T12:00:00.000Z',
  });
});
