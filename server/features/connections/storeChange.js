import { enqueuePush } from '../push/deliverPush.js';
import { getOtherMemberId } from './locks.js';
import { saveConnection } from './queries.js';

/** Saves `connection`, and queues a push of `pushType`, if given, to the member who did not act. */
export const storeChange = async (
  transaction,
  context,
  { connection, actorId, pushType },
) => {
  await saveConnection(transaction, connection);
  if (pushType)
    await enqueuePush(transaction, context, {
      type: pushType,
      actorId,
      recipientId: getOtherMemberId(connection, actorId),
      subjectId: connection.id,
    });
};
