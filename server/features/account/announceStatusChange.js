import { queryRows } from '../../db/rows.js';
import { announcePrivateChange } from '../connections/announcements.js';

/** Lists `{ userId, connectionId }` for the other member of each connection that is not blocked. */
export const listConnectedMembers = (db, { userId }) =>
  queryRows(
    db,
    `SELECT id AS connection_id,
       CASE requester_id WHEN $1 THEN addressee_id ELSE requester_id END AS user_id
     FROM connections WHERE $1 IN (requester_id, addressee_id) AND state <> 'blocked'`,
    [userId],
  );

/** Makes the phones of `connectedMembers` reload after a suspension, reinstatement or deletion. */
export const announceStatusChange = (context, connectedMembers) => {
  for (const connectedMember of connectedMembers)
    announcePrivateChange(context, connectedMember);
};
