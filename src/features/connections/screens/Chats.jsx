import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { SPACE } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import { ConversationList } from '../components/ConversationList';
import { ReceivedRequests, SentRequests } from '../components/RequestLists';
import { useBadges } from '../store/useBadges';

export const Chats = () => {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('conversations');
  const requestCount = useBadges().data?.requestCount ?? 0;
  const options = [
    { value: 'conversations', label: t('connections.conversations.segment') },
    {
      value: 'received',
      label: joinDetails(t('connections.received.segment'), requestCount),
    },
    { value: 'sent', label: t('connections.sent.segment') },
  ];
  return (
    <Screen
      header={
        <Header
          isRoot
          title={t('tabs.Chats')}
          subtitle={t('connections.subtitle')}
        />
      }
    >
      <Segments
        options={options}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      {segment === 'conversations' && (
        <ConversationList
          requestCount={requestCount}
          onOpenRequests={() => setSegment('received')}
        />
      )}
      {segment === 'received' && (
        <ReceivedRequests onAccepted={() => setSegment('conversations')} />
      )}
      {segment === 'sent' && <SentRequests />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.md },
});
