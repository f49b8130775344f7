import { queryRow } from '../../db/rows.js';
import { queryTimePage } from '../../db/timePage.js';

/** A connection is enough, so that a member who blocks first cannot prevent being blocked in return. */
export const canBlockMember = async (db, { blockerId, blockedId }) => {
  const { canBlock } = await queryRow(
    db,
    `SELECT can_see($1, $2)
       OR EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2)
       OR EXISTS (SELECT FROM connections WHERE (requester_id, addressee_id) IN (($1, $2), ($2, $1)))
       AS can_block`,
    [blockerId, blockedId],
  );
  return canBlock;
};

/** Does nothing if either account is deleted. */
export const insertBlock = (db, { blockerId, blockedId, now }) =>
  db.query(
    `INSERT INTO blocks (blocker_id, blocked_id, created_at)
     SELECT blocker.user_id, blocked.user_id, $3 FROM profiles blocker, profiles blocked
     WHERE blocker.user_id = $1 AND blocked.user_id = $2
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId, now],
  );

export const deleteBlock = (db, { blockerId, blockedId }) =>
  db.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);

/** A block hides both profiles, so an entry has only the name. */
export const getBlockPage = (db, { blockerId, cursor }) =>
  queryTimePage(db, {
    sql: `SELECT blocked_id AS id, created_at, display_name
          FROM blocks JOIN profiles ON user_id = blocked_id WHERE blocker_id = $1`,
    values: [blockerId],
    cursor,
    serializeRow: ({ id, displayName, createdAt }) => ({
      id,
      displayName,
      blockedAt: createdAt,
    }),
  });
