import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useSession } from '../../../services/session';
import { confirmSignOut } from '../../sign-in/confirmSignOut';
import { NotificationToggles } from '../components/NotificationToggles';

export const Settings = ({ navigation }) => {
  const { t } = useTranslation();
  const email = useSession(session => session.account?.email);
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <NotificationToggles />
        <RowGroup title={t('settings.privacy')}>
          <ListRow
            icon="ban"
            tone="violet"
            title={t('blockedMembers.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <ListRow
            icon="eye"
            tone="violet"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <RowGroup title={t('settings.account')}>
          <ListRow
            icon="log-out"
            tone="blue"
            title={t('signOut.action')}
            aria-label={t('signOut.action')}
            subtitle={email}
            trailing={null}
            onPress={confirmSignOut}
          />
          <ListRow
            icon="trash"
            tone="error"
            title={t('deleteAccount.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <RowGroup title={t('settings.about')}>
          <ListRow
            icon="ribbon"
            tone="teal"
            title={t('credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};
