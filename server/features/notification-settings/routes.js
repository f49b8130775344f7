import { pushToggleSchema } from '../../../common/schemas/notificationSettings.js';
import { listMutedPushTypes, updatePushToggle } from './queries.js';

const readSettings = async ({ user }, { db, pushGateway }) => ({
  mutedPushTypes: await listMutedPushTypes(db, { userId: user.id }),
  hasPushGateway: Boolean(pushGateway),
});

const togglePushType = async ({ user, body }, context) => {
  await updatePushToggle(context.db, { ...body, userId: user.id });
  return readSettings({ user }, context);
};

const route = { path: '/v1/me/notification-settings', access: 'member' };

export const routes = [
  { ...route, method: 'GET', handle: readSettings },
  { ...route, method: 'PUT', body: pushToggleSchema, handle: togglePushType },
];
