import { lockMemberPair } from '../members/visibility.js';
import {
  findLatestConnection,
  markRemoved,
  saveConnection,
} from './queries.js';
import { applyBlock } from './stateMachine.js';

/**
 * Moves the pair's connection to blocked, and returns its row or null. `memberIds` starts with the
 * blocker, whose list drops the connection.
 */
export const blockConnection = async (transaction, { memberIds, now }) => {
  await lockMemberPair(transaction, ...memberIds);
  const previous = await findLatestConnection(transaction, { memberIds });
  if (!previous) return null;
  const connection = applyBlock(previous, { now });
  if (connection !== previous) await saveConnection(transaction, connection);
  await markRemoved(transaction, {
    connectionId: connection.id,
    userId: memberIds[0],
  });
  return connection;
};
