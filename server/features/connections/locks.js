import { NotFoundError } from '../../http/errors.js';
import { lockActiveAccount } from '../account/locks.js';
import { assertVisible, lockMemberPair } from '../members/visibility.js';
import { findOwnConnection } from './queries.js';

export const getOtherMemberId = ({ requesterId, addresseeId }, userId) =>
  userId === requesterId ? addresseeId : requesterId;

/** Locks the caller's account and the pair, then throws unless the two may see each other. */
export const lockVisiblePair = async (transaction, { userId, memberId }) => {
  await lockActiveAccount(transaction, { userId });
  await lockMemberPair(transaction, userId, memberId);
  await assertVisible(transaction, { viewerId: userId, memberId });
};

/** Returns the row under the pair's lock. Throws unless `userId` may act on it. */
export const lockConnection = async (transaction, { connectionId, userId }) => {
  const readConnection = async () => {
    const connection = await findOwnConnection(transaction, {
      connectionId,
      userId,
    });
    if (!connection || connection.state === 'blocked')
      throw new NotFoundError('Member');
    return connection;
  };
  const memberId = getOtherMemberId(await readConnection(), userId);
  await lockVisiblePair(transaction, { userId, memberId });
  // The row can change while the lock is awaited.
  return readConnection();
};
