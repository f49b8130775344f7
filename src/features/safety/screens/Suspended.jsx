import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { PageIntro } from '../../../components/PageIntro';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useSession } from '../../../services/session';
import { confirmSignOut } from '../../sign-in/confirmSignOut';
import { refreshAccount } from '../../sign-in/store/sessionActions';
import { NoticeCard } from '../components/NoticeCard';

const STATUS_POLL_INTERVAL_MS = 15_000;

export const Suspended = ({ navigation }) => {
  const { t } = useTranslation();
  const suspension = useSession(session => session.account?.suspension);

  // A suspended account has no socket that could announce its reinstatement.
  useEffect(() => {
    const timer = setInterval(refreshAccount, STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Screen
      header={
        <Header isRoot>
          <IconButton
            icon="log-out-outline"
            label={t('signOut.action')}
            onPress={confirmSignOut}
          />
        </Header>
      }
      footer={
        <>
          <Button
            icon="map-outline"
            label={t('suspended.readGuides')}
            onPress={() => navigation.navigate('GuideLibrary')}
          />
          <Button
            variant="plain"
            label={t('deleteAccount.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      }
    >
      <ScrollContent onRefresh={refreshAccount}>
        <PageIntro
          icon="pause-circle"
          title={t('suspended.title')}
          message={t('suspended.message')}
        />
        {suspension && (
          <NoticeCard title={t('suspended.reason')} notice={suspension} />
        )}
      </ScrollContent>
    </Screen>
  );
};
