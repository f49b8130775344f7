import { QUOTED_MESSAGE_COUNT } from '../../../common/schemas/reports.js';
import { queryRow } from '../../db/rows.js';

/** Includes blocked, suspended and deleted members, so that the response does not tell them apart. */
export const isReportable = async (db, { memberId }) =>
  (await queryRow(
    db,
    `SELECT id FROM users
     WHERE id = $1 AND (status = 'deleted' OR EXISTS (SELECT FROM profiles WHERE user_id = $1))`,
    [memberId],
  )) !== null;

export const isConnectionOfPair = async (
  db,
  { connectionId, reporterId, memberId },
) =>
  (await queryRow(
    db,
    `SELECT id FROM connections
     WHERE id = $1 AND (requester_id, addressee_id) IN (($2, $3), ($3, $2))`,
    [connectionId, reporterId, memberId],
  )) !== null;

/** Returns false if `id` exists. */
export const insertReport = async (
  db,
  { id, reporterId, memberId, reason, note, source, now },
) => {
  const { rowCount } = await db.query(
    `INSERT INTO reports (id, reporter_id, target_user_id, reason, note, source, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
    [id, reporterId, memberId, reason, note, source, now],
  );
  return rowCount === 1;
};

/** Keeps the edits made before a retry, unless the report is decided. Returns false for another pair's `id`. */
export const updateOwnReport = async (
  db,
  { id, reporterId, memberId, reason, note },
) => {
  const { rowCount } = await db.query(
    `UPDATE reports SET reason = CASE state WHEN 'open' THEN $4 ELSE reason END,
       note = CASE state WHEN 'open' THEN $5 ELSE note END
     WHERE id = $1 AND reporter_id = $2 AND target_user_id = $3`,
    [id, reporterId, memberId, reason, note],
  );
  return rowCount === 1;
};

export const quoteLastMessages = (db, { id, connectionId }) =>
  db.query(
    `INSERT INTO quoted_messages (report_id, sequence_no, sender_id, body, has_image, sent_at)
     SELECT $1, sequence_no, sender_id, body, image_id IS NOT NULL, sent_at
     FROM messages WHERE connection_id = $2 ORDER BY sequence_no DESC LIMIT $3`,
    [id, connectionId, QUOTED_MESSAGE_COUNT],
  );

export const rejectSelfie = (db, { connectionId, memberId }) =>
  db.query(
    'UPDATE selfies SET confirmed_by_other = false WHERE connection_id = $1 AND user_id = $2',
    [connectionId, memberId],
  );
