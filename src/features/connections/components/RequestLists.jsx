import { StyleSheet } from 'react-native';
import { CardSeparator, PagedList } from '../../../components/PagedList';
import { SPACE } from '../../../constants/theme';
import { useRequests } from '../store/useRequests';
import { EmptyList } from './EmptyList';
import { AcceptanceNotice, RequestCard } from './RequestCard';
import { SentRequestRow } from './SentRequestRow';

// The keys reset a pending action when the list recycles a row.
const renderReceived = ({ item }) => (
  <RequestCard key={item.id} connection={item} />
);

const renderSent = ({ item }) => (
  <SentRequestRow key={item.id} connection={item} />
);

export const ReceivedRequests = () => {
  const requests = useRequests('received');
  return (
    <PagedList
      resource={requests}
      renderItem={renderReceived}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        requests.data?.items.length > 0 ? (
          <AcceptanceNotice style={styles.notice} />
        ) : null
      }
      emptyState={<EmptyList listName="received" icon="person-add" />}
    />
  );
};

export const SentRequests = () => (
  <PagedList
    resource={useRequests('sent')}
    renderItem={renderSent}
    emptyState={<EmptyList listName="sent" icon="paper-plane" />}
  />
);

const styles = StyleSheet.create({ notice: { marginBottom: SPACE.lg } });
