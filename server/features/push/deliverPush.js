import { randomUUID } from 'node:crypto';
import { queryRow } from '../../db/rows.js';

export const PUSH_JOB_NAME = 'deliver-push';

// A lock screen is public, so no text names a city, a date or the content of a message.
const BODY_BUILDERS = {
  request: name => `${name} would like to connect.`,
  acceptance: name => `${name} accepted your request.`,
  selfie: name => `Your selfie check with ${name} has an update.`,
  message: name => `${name} sent you a message.`,
  postcard: name => `${name} posted a new postcard.`,
};

/** `id` is stable across retries, so a gateway can discard duplicates. `subjectId` is what a tap opens. */
const buildPushPayload = ({ id, type, subjectId, actorName }) => ({
  id,
  type,
  subjectId,
  title: 'Wrenway',
  body: BODY_BUILDERS[type](actorName),
});

/** Queues a push in the `transaction` of its cause. */
export const enqueuePush = async (
  transaction,
  { jobQueue, pushGateway },
  { type, actorId, recipientId, subjectId },
) => {
  if (pushGateway)
    await jobQueue.enqueue(transaction, PUSH_JOB_NAME, {
      id: randomUUID(),
      type,
      actorId,
      recipientId,
      subjectId,
    });
};

/** Checks visibility and the recipient's toggles at delivery time. */
export const deliverPush = async (push, { db, pushGateway }) => {
  const actor = await queryRow(
    db,
    {
      name: 'findPushActor',
      text: `SELECT actor.display_name FROM visible_members($1) actor, profiles recipient
             WHERE actor.id = $2 AND recipient.user_id = $1
               AND $3 <> ALL (recipient.muted_push_types)`,
    },
    [push.recipientId, push.actorId, push.type],
  );
  if (actor)
    await pushGateway?.send(
      push.recipientId,
      buildPushPayload({ ...push, actorName: actor.displayName }),
    );
};
