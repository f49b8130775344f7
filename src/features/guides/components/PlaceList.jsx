import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentPadding } from '../../../components/Screen';
import { SPACE } from '../../../constants/theme';
import { PlaceRow } from './PlaceRow';

// These are items, because FlashList always mounts a ListFooterComponent, and fills a whole screen
// with rows below a ListHeaderComponent.
const HEADER_ITEM = { id: 'header', slot: 'header' };
const EMPTY_STATE_ITEM = { id: 'emptyState', slot: 'emptyState' };
const FOOTER_ITEM = { id: 'footer', slot: 'footer' };

const extractKey = item => item.id;
const getItemType = item => item.slot ?? 'place';
// A filter replaces the rows, so there is no position to maintain.
const NO_POSITION_MAINTENANCE = { disabled: true };
const SCROLLED_DRAW_DISTANCE = 250;
// FlashList renders its pooled rows again whenever a filter changes.
const MAX_POOLED_ITEM_COUNT = 2;

/** `header` spans the full width of the screen. `emptyState` shows when there are no `places`. */
export const PlaceList = ({
  places,
  placeContext,
  header,
  emptyState,
  footer,
  onScroll,
  ...listProps
}) => {
  const [isScrolled, setIsScrolled] = useState(false);
  const { paddingBottom } = useContentPadding();
  const hasHeader = Boolean(header);
  const items = useMemo(
    () => [
      ...(hasHeader ? [HEADER_ITEM] : []),
      ...(places.length > 0 ? places : [EMPTY_STATE_ITEM]),
      FOOTER_ITEM,
    ],
    [hasHeader, places],
  );
  const slots = {
    header,
    emptyState: <View style={styles.inset}>{emptyState}</View>,
    footer: <View style={styles.inset}>{footer}</View>,
  };

  const renderItem = ({ item }) =>
    item.slot ? (
      slots[item.slot]
    ) : (
      <PlaceRow place={item} placeContext={placeContext} style={styles.inset} />
    );

  const handleScroll = event => {
    setIsScrolled(event.nativeEvent.contentOffset.y > 0);
    onScroll?.(event);
  };

  return (
    <FlashList
      data={items}
      keyExtractor={extractKey}
      getItemType={getItemType}
      renderItem={renderItem}
      // At the top, where she changes filters, rows beyond the screen would only delay each repaint.
      drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : 0}
      maxItemsInRecyclePool={MAX_POOLED_ITEM_COUNT}
      onScroll={handleScroll}
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({ inset: { marginHorizontal: SPACE.gutter } });
