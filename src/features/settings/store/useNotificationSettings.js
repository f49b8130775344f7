import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

const SETTINGS_PATH = '/v1/me/notification-settings';

export const useNotificationSettings = createResource({
  name: 'notificationSettings',
  load: () => getApi().get(SETTINGS_PATH),
});

export const savePushToggle = async ({ type, isEnabled }) => {
  const settings = await getApi().put(SETTINGS_PATH, { type, isEnabled });
  await useNotificationSettings.update('', () => settings);
};
