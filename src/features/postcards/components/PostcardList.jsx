import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Layout';
import { CardSeparator, PagedList } from '../../../components/PagedList';
import { SPACE } from '../../../constants/theme';
import { usePendingPostcards } from '../store/postcardOutbox';
import { FeedItem } from './FeedItem';
import { PendingPostcard } from './PendingPostcard';

const renderPostcard = ({ item }) => <FeedItem postcard={item} />;

/** `showsOutbox` puts her unsent postcards above those of `resource`. */
export const PostcardList = ({ resource, showsOutbox, emptyState }) => {
  const listRef = useRef(null);
  const outboxItems = usePendingPostcards(resource.data?.items);
  const newestPendingId = showsOutbox ? outboxItems[0]?.id : undefined;

  // She can open the editor from any scroll position, and her new postcard is at the top.
  useEffect(() => {
    if (newestPendingId)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestPendingId]);

  return (
    <PagedList
      ref={listRef}
      resource={resource}
      renderItem={renderPostcard}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        newestPendingId && (
          <Column gap="md" style={styles.outbox}>
            {outboxItems.map(item => (
              <PendingPostcard key={item.id} item={item} />
            ))}
          </Column>
        )
      }
      emptyState={newestPendingId ? null : emptyState}
    />
  );
};

const styles = StyleSheet.create({ outbox: { paddingBottom: SPACE.md } });
