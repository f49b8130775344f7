import { randomUUID } from 'node:crypto';

/** Returns the response, with the `reportId`. */
export const fileReport = async (reporter, target, fields) => {
  const report = {
    id: randomUUID(),
    memberId: target.id,
    reason: 'harassment',
    ...fields,
  };
  return {
    ...(await reporter.post('/v1/reports', report)),
    reportId: report.id,
  };
};

export const decideReport = (editor, reportId, decision) =>
  editor.put(`/v1/editor/reports/${reportId}/decision`, decision);

export const getReport = async (editor, reportId) =>
  (await editor.get(`/v1/editor/reports/${reportId}`)).body;

/** Returns `{ editor, reporter, target, reportId }`: three new members and one open report. */
export const createOpenReport = async (server, fields) => {
  const editor = await server.createMember({
    displayName: 'Marta',
    role: 'editor',
  });
  const reporter = await server.createMember({ displayName: 'Rita' });
  const target = await server.createMember({ displayName: 'Tess' });
  const { reportId } = await fileReport(reporter, target, fields);
  return { editor, reporter, target, reportId };
};

/** Stores `messages`, each `[sender, body]`, as the whole chat of `connectionId`. */
export const insertChat = async (server, connectionId, messages) => {
  for (const [index, [sender, body]] of messages.entries()) {
    await server.db.query(
      `INSERT INTO messages (id, connection_id, sender_id, sequence_no, body, sent_at)
       VALUES (gen_random_uuid(), $1, $2, $3, $4, now())`,
      [connectionId, sender.id, index + 1, body],
    );
  }
};
