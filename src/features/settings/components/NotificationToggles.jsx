import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PUSH_TYPES } from '../../../../common/pushTypes';
import { Button } from '../../../components/Button';
import { ToggleRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ResourceStateRow } from '../../../components/ResourceStateRow';
import { RowGroup } from '../../../components/RowGroup';
import { useAction } from '../../../components/useAction';
import { useIsOnline } from '../../../services/connectivity';
import { getDevice } from '../../../services/runtime';
import { usePushPermission } from '../../push/usePushGateway';
import {
  savePushToggle,
  useNotificationSettings,
} from '../store/useNotificationSettings';

const PUSH_TYPE_ICONS = {
  request: 'person-add',
  acceptance: 'checkmark-circle',
  selfie: 'camera',
  message: 'chatbubble',
  postcard: 'images',
};

const PushToggle = ({ type, isEnabled }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [requestedValue, setRequestedValue] = useState(isEnabled);
  const [saveValue, isPending] = useAction(value => {
    setRequestedValue(value);
    return savePushToggle({ type, isEnabled: value });
  });
  return (
    <ToggleRow
      icon={PUSH_TYPE_ICONS[type]}
      title={t(`notificationSettings.types.${type}`)}
      value={isPending ? requestedValue : isEnabled}
      disabled={!isOnline}
      onChange={saveValue}
    />
  );
};

const BadgesOnlyNotice = ({ hasPushGateway }) => {
  const { t } = useTranslation();
  const permission = usePushPermission(state =>
    hasPushGateway ? state.permission : 'unavailable',
  );
  const [openSettings] = useAction(() => getDevice().links.openSettings());
  if (permission === 'granted') return null;
  return (
    <>
      <Notice
        icon="notifications-off-outline"
        message={t(`notificationSettings.badgesOnly.${permission}`)}
      />
      {permission === 'denied' && (
        <Button
          variant="soft"
          isCompact
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
    </>
  );
};

export const NotificationToggles = () => {
  const { t } = useTranslation();
  const resource = useNotificationSettings();
  const { data } = resource;
  return (
    <RowGroup
      title={t('notificationSettings.title')}
      notice={data && <BadgesOnlyNotice hasPushGateway={data.hasPushGateway} />}
    >
      {data &&
        PUSH_TYPES.map(type => (
          <PushToggle
            key={type}
            type={type}
            isEnabled={!data.mutedPushTypes.includes(type)}
          />
        ))}
      {!data && <ResourceStateRow resource={resource} />}
    </RowGroup>
  );
};
