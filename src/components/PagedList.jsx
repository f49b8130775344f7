import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { Button } from './Button';
import { ResourceState, Spinner, useRefreshControl } from './ResourceState';
import { useContentPadding } from './Screen';

export const CardSeparator = () => <View style={styles.separator} />;

/** A list over a paged resource, with its loading, error, empty and next-page states. */
export const PagedList = ({ resource, emptyState, ...listProps }) => {
  const { t } = useTranslation();
  const { data, refresh, loadMore, isLoadingMore, loadMoreError } = resource;
  return (
    <FlashList
      data={data?.items ?? []}
      keyExtractor={item => item.id}
      contentContainerStyle={useContentPadding()}
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first item is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(refresh)}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        data ? emptyState : <ResourceState resource={resource} />
      }
      ListFooterComponent={
        <>
          {isLoadingMore && <Spinner />}
          {loadMoreError && (
            <Button
              variant="plain"
              label={t('common.loadMore')}
              requiresConnection
              onPress={loadMore}
            />
          )}
        </>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({ separator: { height: SPACE.lg } });
