import { StyleSheet } from 'react-native';
import { CardSeparator, PagedList } from '../../../components/PagedList';
import { SPACE } from '../../../constants/theme';
import { useRequests } from '../store/useRequests';
import { EmptyList } from './EmptyList';
import { AcceptanceNotice, RequestCard } from './RequestCard';
import { SentRequestRow } from './SentRequestRow';

// In both lists, the key resets a pending action when a row is recycled.
const renderSent = ({ item }) => (
  <SentRequestRow key={item.id} connection={item} />
);

export const ReceivedRequests = ({ onAccepted }) => {
  const requests = useRequests('received');
  return (
    <PagedList
      resource={requests}
      renderItem={({ item }) => (
        <RequestCard key={item.id} connection={item} onAccepted={onAccepted} />
      )}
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
