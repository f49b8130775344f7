import { connectionRequestSchema } from '../../../common/schemas/connections.js';
import { fields } from '../../../common/schemas/fields.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  acceptRequest,
  declineRequest,
  removeConversation,
  sendRequest,
  withdrawRequest,
} from './actions.js';
import {
  readBadges,
  readConnection,
  readConversations,
  readRequests,
} from './views.js';

export const routes = [
  { method: 'GET', path: '/v1/badges', access: 'member', handle: readBadges },
  {
    method: 'GET',
    path: '/v1/requests',
    access: 'member',
    query: pageQuerySchema.shape({
      direction: fields.choice(['received', 'sent']).default('received'),
    }),
    handle: readRequests,
  },
  {
    method: 'GET',
    path: '/v1/connections',
    access: 'member',
    query: pageQuerySchema,
    handle: readConversations,
  },
  {
    method: 'POST',
    path: '/v1/connections',
    access: 'member',
    body: connectionRequestSchema,
    handle: sendRequest,
  },
  {
    method: 'GET',
    path: '/v1/connections/:connectionId',
    access: 'member',
    handle: readConnection,
  },
  {
    method: 'DELETE',
    path: '/v1/connections/:connectionId',
    access: 'member',
    handle: removeConversation,
  },
  {
    method: 'PUT',
    path: '/v1/connections/:connectionId/acceptance',
    access: 'member',
    handle: acceptRequest,
  },
  {
    method: 'PUT',
    path: '/v1/connections/:connectionId/decline',
    access: 'member',
    handle: declineRequest,
  },
  {
    method: 'DELETE',
    path: '/v1/connections/:connectionId/request',
    access: 'member',
    handle: withdrawRequest,
  },
];
