import { messagePageQuerySchema } from '../../../common/schemas/chat.js';
import {
  getReadPositions,
  listMessages,
  requireChatPartner,
} from './queries.js';
import { serializeMessage } from './serializers.js';

const readMessagePage = async (
  { user, params: { connectionId }, query },
  { db },
) => {
  const chat = { connectionId, memberId: user.id };
  const partnerId = await requireChatPartner(db, chat);
  const rows = await listMessages(db, { connectionId, before: query.before });
  return {
    messages: rows.map(serializeMessage),
    readPositions: await getReadPositions(db, { ...chat, partnerId }),
  };
};

export const routes = [
  {
    method: 'GET',
    path: '/v1/connections/:connectionId/messages',
    access: 'member',
    query: messagePageQuerySchema,
    handle: readMessagePage,
  },
];
