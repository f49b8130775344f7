import { deliverPush } from '../push/deliverPush.js';
import { findMessageState } from './queries.js';

export const MESSAGE_PUSH_JOB_NAME = 'deliver-message-push';

const deliverMessagePush = async ({ messageId }, context) => {
  const message = await findMessageState(context.db, { messageId });
  if (!message?.recipientId || message.readAt) return;
  await deliverPush(
    {
      id: messageId,
      type: 'message',
      actorId: message.senderId,
      recipientId: message.recipientId,
      subjectId: message.connectionId,
    },
    context,
  );
};

export const jobs = [{ name: MESSAGE_PUSH_JOB_NAME, run: deliverMessagePush }];
