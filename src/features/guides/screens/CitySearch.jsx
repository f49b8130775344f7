import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { HeaderBar } from '../../../components/Header';
import { BackButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { SPACE } from '../../../constants/theme';
import { FilterBar } from '../components/FilterBar';
import { NoResults } from '../components/NoResults';
import { PlaceList } from '../components/PlaceList';
import { withGuide } from '../components/withGuide';
import { hasTag } from '../placeFilters';
import { buildSearchIndex, searchPlaces } from '../placeSearch';
import { findPlace } from '../store/useGuide';
import { useFilteredPlaces, usePlaceContext } from '../store/usePlaceFilters';

const indexGuide = (guide, t) => {
  const categoryLabels = t('categories', { returnObjects: true });
  const tagLabels = Object.entries(t('tags', { returnObjects: true }));
  return buildSearchIndex(guide.places, place => {
    const neighborhood = findPlace(guide, place.neighborhoodId);
    const { name, plural } = categoryLabels[place.category];
    const tags = tagLabels
      .filter(([tag]) => hasTag(place, tag))
      .map(([, label]) => label);
    return [
      name,
      plural,
      neighborhood?.name,
      neighborhood?.localName,
      place.address,
      ...tags,
    ].join(' ');
  });
};

export const CitySearch = withGuide(({ guide }) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const placeContext = usePlaceContext(guide);
  // The screen paints before the index is built.
  const indexedGuide = useDeferredValue(guide, null);
  const searchIndex = useMemo(
    () => indexedGuide && indexGuide(indexedGuide, t),
    [indexedGuide, t],
  );
  const matches = useMemo(
    () =>
      searchIndex && query ? searchPlaces(searchIndex, query) : guide.places,
    [guide, searchIndex, query],
  );
  const { places } = useFilteredPlaces(matches, { placeContext });

  const changeQuery = text => {
    setQuery(text);
    listRef.current?.scrollToTop({ animated: false });
  };

  return (
    <Screen>
      <HeaderBar>
        <BackButton />
        <SearchInput
          autoFocus
          label={t('city.search', { city: guide.city.name })}
          value={query}
          onChangeText={changeQuery}
          style={styles.input}
        />
      </HeaderBar>
      <View style={styles.filters}>
        <FilterBar guide={guide} resultCount={places.length} />
      </View>
      <PlaceList
        ref={listRef}
        places={places}
        placeContext={placeContext}
        onScrollBeginDrag={Keyboard.dismiss}
        emptyState={<NoResults onClear={() => changeQuery('')} />}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  input: { flex: 1 },
  filters: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
});
