import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

const SETTINGS_PATH = '/v1/me/notification-settings';

export const useNotificationSettings = createResource({
  name: 'notificationSettings',
  load: () => getApi().get(SETTINGS_PATH),
});

export const savePushToggle = async ({ type, isEnabled }) => {
  await getApi().put(SETTINGS_PATH, { type, isEnabled });
  // Only `type` changes, because the responses of two toggles can arrive out of order.
  await useNotificationSettings.update('', settings => {
    const otherTypes = settings.mutedPushTypes.filter(
      mutedType => mutedType !== type,
    );
    return {
      ...settings,
      mutedPushTypes: isEnabled ? otherTypes : [...otherTypes, type],
    };
  });
};
