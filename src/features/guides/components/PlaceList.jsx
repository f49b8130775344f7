import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useContentPadding } from '../../../components/Screen';
import { SPACE } from '../../../constants/theme';
import { PlaceRow } from './PlaceRow';

const extractKey = place => place.id;
// A filter replaces the rows, so there is no position to maintain.
const NO_POSITION_MAINTENANCE = { disabled: true };

/** `header` spans the full width of the screen. */
export const PlaceList = ({
  places,
  placeContext,
  header,
  onScroll,
  ...listProps
}) => {
  const [isScrolled, setIsScrolled] = useState(false);
  const renderItem = useCallback(
    ({ item }) => <PlaceRow place={item} placeContext={placeContext} />,
    [placeContext],
  );

  const handleScroll = event => {
    setIsScrolled(event.nativeEvent.contentOffset.y > 0);
    onScroll?.(event);
  };

  return (
    <FlashList
      data={places}
      keyExtractor={extractKey}
      renderItem={renderItem}
      // At the top, where she changes filters, rows beyond the screen would only delay each repaint.
      drawDistance={isScrolled ? undefined : 0}
      onScroll={handleScroll}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ ...useContentPadding(), ...styles.content }}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  header: { marginHorizontal: -SPACE.gutter },
  content: { paddingTop: 0 },
});
