import { queryRows } from '../../db/rows.js';
import { deleteImages } from '../media/images.js';
import {
  announceStatusChange,
  listConnectedMembers,
} from './announceStatusChange.js';

/** Erases the address hash of a deleted account, unless it is barred or has an open report. */
export const eraseUnneededAddressHash = (transaction, { userId }) =>
  transaction.query(
    `UPDATE users SET email_hash = NULL
     WHERE id = $1 AND status = 'deleted' AND NOT is_barred
       AND NOT EXISTS (SELECT FROM reports WHERE target_user_id = $1 AND state = 'open')`,
    [userId],
  );

const eraseCredentials = async (transaction, { userId }) => {
  // This row lock waits for uploads, reports and pair changes in progress, and delays new ones.
  await transaction.query(
    `UPDATE users SET is_barred = (status = 'suspended'), status = 'deleted', email = NULL,
       role = 'member'
     WHERE id = $1 AND status <> 'deleted'`,
    [userId],
  );
  await transaction.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await transaction.query(
    'DELETE FROM sign_in_codes WHERE email_hash = (SELECT email_hash FROM users WHERE id = $1)',
    [userId],
  );
  await eraseUnneededAddressHash(transaction, { userId });
};

const eraseContent = async (transaction, { userId, mediaStore }) => {
  // Cascades to every table of her content.
  await transaction.query('DELETE FROM profiles WHERE user_id = $1', [userId]);
  // An accepted connection stays, so that the other member's chat can say that it has ended.
  await transaction.query(
    `DELETE FROM connections
     WHERE $1 IN (requester_id, addressee_id)
       AND state NOT IN ('selfiePending', 'verified') AND gate_closed_at IS NULL`,
    [userId],
  );
  await transaction.query(
    "UPDATE moderation_actions SET message = '' WHERE target_user_id = $1",
    [userId],
  );
  const images = await queryRows(
    transaction,
    'SELECT id FROM media WHERE owner_id = $1',
    [userId],
  );
  await deleteImages(transaction, {
    mediaStore,
    imageIds: images.map(image => image.id),
  });
};

export const deleteAccount = async ({ user: { id: userId } }, context) => {
  const { db, mediaStore, realtime } = context;
  const connectedMembers = await db.runTransaction(async transaction => {
    await eraseCredentials(transaction, { userId });
    const members = await listConnectedMembers(transaction, { userId });
    await eraseContent(transaction, { userId, mediaStore });
    return members;
  });
  realtime.disconnectUser(userId);
  announceStatusChange(context, connectedMembers);
};
