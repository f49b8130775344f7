import {
  MAX_MESSAGES_PER_MINUTE,
  MESSAGE_PAGE_SIZE,
} from '../../../common/schemas/chat.js';
import { queryRow, queryRows } from '../../db/rows.js';
import { ApiError, InputError, NotFoundError } from '../../http/errors.js';

const REFUSAL_ERRORS = {
  unauthorized: () => new ApiError(401, 'unauthorized', 'Session is revoked'),
  suspended: () => new ApiError(403, 'suspended', 'Account is suspended'),
  chatNotFound: () => new NotFoundError('Verified connection'),
  idConflict: () => new InputError({ id: { code: 'invalid' } }),
  invalidImage: () => new InputError({ imageId: { code: 'image' } }),
  rateLimited: ({ retryAt }) =>
    new ApiError(
      429,
      'rateLimited',
      `Message rate limit exceeded: ${MAX_MESSAGES_PER_MINUTE} per minute`,
      { retryAt },
    ),
};

/** Returns the id of the other member, or throws a 404 unless `memberId` may use this chat. */
export const requireChatPartner = async (db, { memberId, connectionId }) => {
  const { partnerId } = await queryRow(
    db,
    {
      name: 'findChatPartner',
      text: 'SELECT find_chat_partner($1, $2) AS partner_id',
    },
    [memberId, connectionId],
  );
  if (!partnerId) throw REFUSAL_ERRORS.chatNotFound();
  return partnerId;
};

/** Returns the message row with `partnerId`, or throws the ApiError of the refusal. */
export const storeMessage = async (
  db,
  { sessionId, id, connectionId, body, imageId, now, pushQueueName },
) => {
  const row = await queryRow(
    db,
    {
      name: 'storeMessage',
      text: `SELECT refusal, retry_at, partner_id, (message).*, media.width, media.height
             FROM store_message($1, $2, $3, $4, $5, $6, $7, $8)
             LEFT JOIN media ON media.id = (message).image_id`,
    },
    [
      sessionId,
      id,
      connectionId,
      body,
      imageId,
      now,
      MAX_MESSAGES_PER_MINUTE,
      pushQueueName,
    ],
  );
  if (row.refusal) throw REFUSAL_ERRORS[row.refusal](row);
  return row;
};

/** Returns the page that ends before the sequence number `before`, or the newest page. Oldest first. */
export const listMessages = (db, { connectionId, before = null }) =>
  queryRows(
    db,
    `SELECT page.*, media.width, media.height
     FROM (
       SELECT * FROM messages
       WHERE connection_id = $1 AND ($2::integer IS NULL OR sequence_no < $2)
       ORDER BY sequence_no DESC LIMIT $3) page
     LEFT JOIN media ON media.id = page.image_id
     ORDER BY sequence_no`,
    [connectionId, before, MESSAGE_PAGE_SIZE],
  );

/** Maps both member ids to the sequence number up to which that member has no unread message. */
export const getReadPositions = async (
  db,
  { connectionId, memberId, partnerId },
) => {
  const rows = await queryRows(
    db,
    `SELECT reader_id, coalesce(
       (SELECT min(sequence_no) - 1 FROM messages
        WHERE connection_id = $1 AND sender_id = author_id AND read_at IS NULL),
       (SELECT max(sequence_no) FROM messages WHERE connection_id = $1),
       0) AS sequence_no
     FROM (VALUES ($2::uuid, $3::uuid), ($3, $2)) pair (reader_id, author_id)`,
    [connectionId, memberId, partnerId],
  );
  return Object.fromEntries(rows.map(row => [row.readerId, row.sequenceNo]));
};

/** Marks the messages of `senderId` up to `sequenceNo`. Returns the last number marked, or null. */
export const markMessagesRead = async (
  db,
  { connectionId, senderId, sequenceNo, now },
) => {
  const { lastSequenceNo } = await queryRow(
    db,
    `WITH marked AS (
       UPDATE messages SET read_at = $4
       WHERE connection_id = $1 AND sender_id = $2 AND sequence_no <= $3 AND read_at IS NULL
       RETURNING sequence_no)
     SELECT max(sequence_no) AS last_sequence_no FROM marked`,
    [connectionId, senderId, sequenceNo, now],
  );
  return lastSequenceNo;
};

/** Returns null if the message is erased. `recipientId` is null if its chat has closed. */
export const findMessageState = (db, { messageId }) =>
  queryRow(
    db,
    {
      name: 'findMessageState',
      // A condition on read_at here can make the planner scan the whole index of unread messages.
      text: `SELECT sender_id, connection_id, read_at,
               find_chat_partner(sender_id, connection_id) AS recipient_id
             FROM messages WHERE id = $1`,
    },
    [messageId],
  );
