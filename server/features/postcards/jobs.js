import { randomUUID } from 'node:crypto';
import { queryRow, queryRows } from '../../db/rows.js';
import { deliverPush } from '../push/deliverPush.js';

const FAN_OUT_JOB_NAME = 'fan-out-postcard';
// A queue of its own, so that a large audience does not delay the pushes of chats and requests.
export const POSTCARD_PUSH_JOB_NAME = 'deliver-postcard-push';

/** Queues one job whatever the number of followers, so that publishing does not wait for them. */
export const enqueueFanOut = async (
  transaction,
  { jobQueue, pushGateway },
  postcardId,
) => {
  if (pushGateway)
    await jobQueue.enqueue(transaction, FAN_OUT_JOB_NAME, { postcardId });
};

/** Queues one push for each follower, the first time that it runs for `postcardId`. */
export const fanOutPostcard = ({ postcardId }, { db, jobQueue }) =>
  db.runTransaction(async transaction => {
    const follows = await queryRows(
      transaction,
      `WITH postcard AS (
         UPDATE postcards SET is_fanned_out = true
         WHERE id = $1 AND NOT is_fanned_out RETURNING user_id)
       SELECT follower_id, followee_id FROM postcard JOIN follows ON followee_id = user_id`,
      [postcardId],
    );
    await jobQueue.enqueueMany(
      transaction,
      POSTCARD_PUSH_JOB_NAME,
      follows.map(({ followerId, followeeId }) => ({
        id: randomUUID(),
        type: 'postcard',
        actorId: followeeId,
        recipientId: followerId,
        subjectId: postcardId,
      })),
    );
  });

/** Drops the push if the postcard or the follow was deleted after the fan-out. */
const deliverPostcardPush = async (push, context) => {
  const follow = await queryRow(
    context.db,
    {
      name: 'findPostcardFollow',
      text: `SELECT follower_id FROM postcards JOIN follows ON followee_id = user_id
             WHERE postcards.id = $1 AND follower_id = $2`,
    },
    [push.subjectId, push.recipientId],
  );
  if (follow) await deliverPush(push, context);
};

export const jobs = [
  { name: FAN_OUT_JOB_NAME, run: fanOutPostcard },
  { name: POSTCARD_PUSH_JOB_NAME, run: deliverPostcardPush },
];
