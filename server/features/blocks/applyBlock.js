import { blockConnection } from '../connections/blockConnection.js';
import { deleteFollow } from '../follows/queries.js';
import { insertBlock } from './queries.js';

/** The caller holds `lockMemberPair`. Returns the connection to announce after the commit, or null. */
export const applyBlock = async (
  transaction,
  { blockerId, blockedId, now },
) => {
  await insertBlock(transaction, { blockerId, blockedId, now });
  await deleteFollow(transaction, {
    followerId: blockerId,
    followeeId: blockedId,
  });
  await deleteFollow(transaction, {
    followerId: blockedId,
    followeeId: blockerId,
  });
  return blockConnection(transaction, {
    memberIds: [blockerId, blockedId],
    now,
  });
};
