import { queryRow, queryRows } from '../../db/rows.js';

export const listSelfies = (db, { connectionId }) =>
  queryRows(db, 'SELECT * FROM selfies WHERE connection_id = $1', [
    connectionId,
  ]);

/** Does not authorize: pass the image id to `findReadableImage`. */
export const findOtherSelfie = (db, { connectionId, userId }) =>
  queryRow(
    db,
    'SELECT image_id, taken_at FROM selfies WHERE connection_id = $1 AND user_id <> $2',
    [connectionId, userId],
  );

/** Returns false if `imageId` already serves another gate. */
export const insertSelfie = async (
  db,
  { connectionId, userId, imageId, takenAt },
) => {
  const { rowCount } = await db.query(
    `INSERT INTO selfies (connection_id, user_id, image_id, taken_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (image_id) DO NOTHING`,
    [connectionId, userId, imageId, takenAt],
  );
  return rowCount === 1;
};

export const markOtherSelfieConfirmed = (db, { connectionId, userId }) =>
  db.query(
    'UPDATE selfies SET confirmed_by_other = true WHERE connection_id = $1 AND user_id <> $2',
    [connectionId, userId],
  );

/** A gate with a deleted account can never finish, so the remaining selfie starts its retention period. */
export const closeOrphanedGates = (db, { now }) =>
  db.query(
    `UPDATE connections SET gate_closed_at = $1
     WHERE state = 'selfiePending' AND gate_closed_at IS NULL AND EXISTS (
       SELECT FROM users WHERE id IN (requester_id, addressee_id) AND status = 'deleted')`,
    [now],
  );

export const listExpiredImageIds = async (db, { closedBefore, limit }) => {
  const rows = await queryRows(
    db,
    `SELECT image_id FROM selfies JOIN connections ON connections.id = selfies.connection_id
     WHERE image_id IS NOT NULL AND gate_closed_at <= $1 LIMIT $2`,
    [closedBefore, limit],
  );
  return rows.map(row => row.imageId);
};

// An open gate whose last step was at or before $1.
const IS_IDLE_GATE =
  "state = 'selfiePending' AND gate_closed_at IS NULL AND active_at <= $1";

export const listIdleGates = (db, { idleSince }) =>
  queryRows(
    db,
    `SELECT id, requester_id, addressee_id FROM connections
     WHERE ${IS_IDLE_GATE} AND EXISTS (SELECT FROM selfies WHERE connection_id = connections.id)`,
    [idleSince],
  );

/** Returns the image ids of the deleted selfies. Deletes nothing if the gate is no longer idle. */
export const deleteIdleSelfies = async (db, { connectionId, idleSince }) => {
  const rows = await queryRows(
    db,
    `DELETE FROM selfies
     WHERE connection_id = (SELECT id FROM connections WHERE id = $2 AND ${IS_IDLE_GATE})
     RETURNING image_id`,
    [idleSince, connectionId],
  );
  return rows.map(row => row.imageId);
};
