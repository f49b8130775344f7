import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Screen, ScrollContent } from '../../../components/Screen';
import { AcceptanceNotice, RequestCard } from '../components/RequestCard';
import { SentRequestRow } from '../components/SentRequestRow';

export const Request = ({ connection }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // She can leave during the request, and going back would then close another screen.
  const goBack = () => navigation.isFocused() && navigation.goBack();
  return (
    <Screen header={<Header title={t('connections.requestTitle')} />}>
      <ScrollContent>
        {connection.isRequester ? (
          <SentRequestRow connection={connection} onWithdrawn={goBack} />
        ) : (
          <>
            <RequestCard connection={connection} onDeclined={goBack} />
            <AcceptanceNotice />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};
