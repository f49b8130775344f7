import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { CardSeparator, PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SPACE } from '../../../constants/theme';
import { usePendingPostcards } from '../store/postcardOutbox';
import { usePostcards } from '../store/usePostcards';
import { FeedItem } from './FeedItem';
import { PendingPostcard } from './PendingPostcard';

const renderPostcard = ({ item }) => <FeedItem postcard={item} />;

/**
 * The list `listKey` of `usePostcards`. `includesOwn` adds her unsent postcards and the buttons that
 * make one. `emptyKey` is the translation prefix of the empty state, and `emptyAction` an extra button.
 */
export const PostcardListScreen = ({
  title,
  listKey,
  includesOwn,
  emptyKey,
  emptyAction,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef(null);
  const resource = usePostcards(listKey);
  const outboxItems = usePendingPostcards(resource.data?.items);
  const newestPendingId = includesOwn ? outboxItems[0]?.id : undefined;
  const openForm = () => navigation.navigate('PostcardForm');

  // She can open the form from any scroll position, and her new postcard is at the top.
  useEffect(() => {
    if (newestPendingId)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestPendingId]);

  const emptyState = (
    <EmptyState
      icon="images"
      title={t(`${emptyKey}.title`)}
      message={t(`${emptyKey}.message`)}
    >
      {includesOwn && <Button label={t('postcards.make')} onPress={openForm} />}
      {emptyAction}
    </EmptyState>
  );

  return (
    <Screen
      header={
        <Header title={title}>
          {includesOwn && (
            <IconButton
              icon="add"
              label={t('postcards.new')}
              onPress={openForm}
            />
          )}
        </Header>
      }
    >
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
    </Screen>
  );
};

const styles = StyleSheet.create({ outbox: { paddingBottom: SPACE.md } });
