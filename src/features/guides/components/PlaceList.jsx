import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useContentPadding } from '../../../components/Screen';
import { SPACE } from '../../../constants/theme';
import { PlaceRow } from './PlaceRow';

const extractKey = place => place.id;
// About one row. Every filter change renders all rows within this distance again.
const DRAW_DISTANCE = 120;
// A filter replaces the rows, so there is no position to maintain.
const NO_POSITION_MAINTENANCE = { disabled: true };

/** `header` spans the full width of the screen. */
export const PlaceList = ({ places, placeContext, header, ...listProps }) => {
  const renderItem = useCallback(
    ({ item }) => <PlaceRow place={item} placeContext={placeContext} />,
    [placeContext],
  );
  return (
    <FlashList
      data={places}
      keyExtractor={extractKey}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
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
