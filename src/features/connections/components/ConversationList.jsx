import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { SPACE } from '../../../constants/theme';
import { useRefreshOnMessage } from '../store/liveUpdates';
import { useConversations } from '../store/useConversations';
import { useRequests } from '../store/useRequests';
import { ConversationRow } from './ConversationRow';
import { EmptyList } from './EmptyList';

const renderConversation = ({ item }) => <ConversationRow connection={item} />;

const RequestsBanner = ({ requestCount, onPress }) => {
  const { t } = useTranslation();
  const newestRequest = useRequests('received').data?.items[0];
  return (
    <Card tone="primary" style={styles.banner}>
      <ListRow
        icon="person-add"
        leading={
          newestRequest && <Avatar member={newestRequest.member} size={44} />
        }
        title={t('connections.banner.title', { count: requestCount })}
        subtitle={t('connections.banner.subtitle')}
        onPress={onPress}
      />
    </Card>
  );
};

export const ConversationList = ({ requestCount, onOpenRequests }) => {
  const conversations = useConversations();
  useRefreshOnMessage(conversations.refresh);
  return (
    <PagedList
      resource={conversations}
      renderItem={renderConversation}
      ListHeaderComponent={
        requestCount > 0 ? (
          <RequestsBanner
            requestCount={requestCount}
            onPress={onOpenRequests}
          />
        ) : null
      }
      emptyState={<EmptyList listName="conversations" icon="chatbubbles" />}
    />
  );
};

const styles = StyleSheet.create({
  banner: {
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    marginBottom: SPACE.sm,
  },
});
