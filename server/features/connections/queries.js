import { queryRow } from '../../db/rows.js';

/** Returns the row if `userId` is one of its two members, or null. */
export const findOwnConnection = (db, { connectionId, userId }) =>
  queryRow(
    db,
    'SELECT * FROM connections WHERE id = $1 AND $2 IN (requester_id, addressee_id)',
    [connectionId, userId],
  );

export const findLatestConnection = (db, { memberIds }) =>
  queryRow(
    db,
    `SELECT * FROM connections WHERE (requester_id, addressee_id) IN (($1, $2), ($2, $1))
     ORDER BY state = 'blocked', created_at DESC LIMIT 1`,
    memberIds,
  );

export const saveConnection = (db, connection) =>
  db.query(
    `INSERT INTO connections (id, requester_id, addressee_id, kind, state, is_withdrawn,
       was_declined, created_at, active_at, gate_closed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE SET requester_id = $2, addressee_id = $3, kind = $4, state = $5,
       is_withdrawn = $6, was_declined = $7, created_at = $8, active_at = $9, gate_closed_at = $10`,
    [
      connection.id,
      connection.requesterId,
      connection.addresseeId,
      connection.kind,
      connection.state,
      connection.isWithdrawn,
      connection.wasDeclined,
      connection.createdAt,
      connection.activeAt,
      connection.gateClosedAt,
    ],
  );

export const markRemoved = (db, { connectionId, userId }) =>
  db.query(
    `UPDATE connections SET removed_by = array_append(removed_by, $2)
     WHERE id = $1 AND $2 <> ALL (removed_by)`,
    [connectionId, userId],
  );
