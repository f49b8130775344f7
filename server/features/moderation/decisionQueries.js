import { queryRow, queryRows } from '../../db/rows.js';
import { selectSameAddressIds } from './queries.js';

/** Serializes decisions about one address with each other and with its deletion. Returns the account ids. */
export const lockAccountsOfAddress = async (transaction, { userId }) => {
  const accounts = await queryRows(
    transaction,
    `SELECT id FROM users WHERE id IN ${selectSameAddressIds('$1')} ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  return accounts.map(account => account.id);
};

export const insertAction = (
  db,
  { editorId, userId, reportId, action, reason, message = '', now },
) =>
  queryRow(
    db,
    `INSERT INTO moderation_actions
       (editor_id, target_user_id, report_id, action, reason, message, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [editorId, userId, reportId, action, reason, message, now],
  );

export const findAction = (db, { actionId }) =>
  queryRow(db, 'SELECT * FROM moderation_actions WHERE id = $1', [actionId]);

export const findLatestSuspension = (db, { userId }) =>
  queryRow(
    db,
    `SELECT report_id FROM moderation_actions WHERE target_user_id = $1 AND action = 'suspend'
     ORDER BY created_at DESC LIMIT 1`,
    [userId],
  );

export const closeReport = (db, { reportId, state, decisionId }) =>
  db.query('UPDATE reports SET state = $2, decision_id = $3 WHERE id = $1', [
    reportId,
    state,
    decisionId,
  ]);

export const closeOpenReports = (db, { userIds, decisionId }) =>
  db.query(
    `UPDATE reports SET state = 'actioned', decision_id = $2
     WHERE target_user_id = ANY($1) AND state = 'open'`,
    [userIds, decisionId],
  );

/** A deleted account keeps its status, and its address is barred instead. Returns false if nothing changed. */
export const setSuspended = async (db, { userId, isSuspended }) => {
  const { rowCount } = await db.query(
    `UPDATE users SET is_barred = ($2 AND status = 'deleted'),
       status = CASE WHEN status = 'deleted' THEN status WHEN $2 THEN 'suspended' ELSE 'active' END
     WHERE id = $1 AND (status = 'suspended' OR is_barred) <> $2`,
    [userId, isSuspended],
  );
  return rowCount === 1;
};
