import { queryRows } from '../../db/rows.js';

/** Returns a Map from member id to `{ id, state, isRequester }`, as `viewerId` may know it. */
export const findConnectionSummaries = async (db, { viewerId, memberIds }) => {
  const rows = await queryRows(
    db,
    {
      name: 'findConnectionSummaries',
      text: `SELECT member_id, id, state, is_requester FROM known_connections($1)
             WHERE member_id = ANY($2) AND state <> 'blocked' AND can_see($1, member_id)`,
    },
    [viewerId, memberIds],
  );
  return new Map(rows.map(({ memberId, ...summary }) => [memberId, summary]));
};
