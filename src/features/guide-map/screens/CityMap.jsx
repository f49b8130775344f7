import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { RaisedCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { HeaderBar } from '../../../components/Header';
import { BackButton, IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import {
  Screen,
  ScrollContent,
  useBottomInset,
} from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { useIsOnline } from '../../../services/connectivity';
import { CategoryChips } from '../../guides/components/CategoryChips';
import { FilterBar } from '../../guides/components/FilterBar';
import { PlaceRow } from '../../guides/components/PlaceRow';
import { SectionTabs } from '../../guides/components/SectionTabs';
import { withGuide } from '../../guides/components/withGuide';
import {
  clearFilters,
  useFilteredPlaces,
  usePlaceContext,
} from '../../guides/store/usePlaceFilters';
import { requestPosition } from '../../guides/store/usePosition';
import { useSectionSelection } from '../../guides/store/useSectionSelection';
import { GuideMap } from '../components/GuideMap';
import { MapCaption } from '../components/MapCaption';
import { useMapCamera } from '../useMapCamera';

const SECTION_OPTIONS = [null, 'eatDrink', 'seeDo'];

const listVenues = (guide, section) =>
  guide.places.filter(place =>
    section ? place.section === section : place.section !== 'neighborhood',
  );

export const CityMap = withGuide(
  ({ guide, place: focusPlace, route, navigation }) => {
    const { t } = useTranslation();
    const bottomInset = useBottomInset();
    const { section, category, selectSection, selectCategory } =
      useSectionSelection(route.params);
    const [selectedPlaceId, setSelectedPlaceId] = useState(focusPlace?.id);
    const [failures, setFailures] = useState({ streets: false, sketch: false });
    const isSketch = !useIsOnline() || !guide.mapStyleUrl || failures.streets;

    const placeContext = usePlaceContext(guide);
    const venues = useMemo(() => listVenues(guide, section), [guide, section]);
    const { places, matchCount, categoryCounts } = useFilteredPlaces(venues, {
      placeContext,
      section,
      category,
    });
    const selectedPlace = venues.find(
      place =>
        place.id === selectedPlaceId &&
        (place === focusPlace || places.includes(place)),
    );
    const [camera, centerOn] = useMapCamera({
      city: guide.city,
      places,
      focusPlace,
      selectionKey: `${section}:${category}`,
    });

    const centerOnMember = async () => {
      const position = await requestPosition();
      if (position) centerOn(position);
    };

    const clearAll = () => {
      clearFilters();
      selectCategory(null);
    };

    return (
      <Screen>
        <HeaderBar style={styles.header}>
          <BackButton />
          <SectionTabs
            sections={SECTION_OPTIONS}
            value={section}
            onChange={selectSection}
            style={styles.segments}
          />
        </HeaderBar>
        <View style={styles.filters}>
          {section && (
            <CategoryChips
              section={section}
              category={category}
              categoryCounts={categoryCounts}
              matchCount={matchCount}
              onChange={selectCategory}
            />
          )}
          <FilterBar
            guide={guide}
            section={section}
            resultCount={places.length}
            canSort={false}
          />
        </View>
        {isSketch && failures.sketch ? (
          <ScrollContent>
            <EmptyState
              icon="map"
              title={t('map.failedTitle')}
              message={t('map.failedMessage')}
            >
              <Button label={t('map.backToList')} onPress={navigation.goBack} />
            </EmptyState>
          </ScrollContent>
        ) : (
          <Column fill>
            <GuideMap
              guide={guide}
              places={places}
              selectedPlace={selectedPlace}
              position={placeContext.position}
              camera={camera}
              isSketch={isSketch}
              onSelectPlace={place => setSelectedPlaceId(place?.id)}
              onError={() =>
                setFailures({
                  ...failures,
                  [isSketch ? 'sketch' : 'streets']: true,
                })
              }
            />
            <Column
              gap="sm"
              style={[styles.footer, { bottom: bottomInset + SPACE.lg }]}
            >
              <Row
                justify="space-between"
                align="flex-end"
                style={styles.passThrough}
              >
                <View style={styles.caption}>
                  <MapCaption isSketch={isSketch} />
                </View>
                <IconButton
                  icon="locate"
                  variant="floating"
                  label={t('map.locate')}
                  onPress={centerOnMember}
                />
              </Row>
              <RaisedCard style={styles.card}>
                {selectedPlace ? (
                  <PlaceRow
                    place={selectedPlace}
                    placeContext={placeContext}
                    maxTipLineCount={2}
                    style={styles.placeRow}
                  />
                ) : (
                  <Text align="center" style={styles.hint}>
                    {t('map.hint', { count: places.length })}
                  </Text>
                )}
                {places.length === 0 && (
                  <Button
                    variant="plain"
                    isCompact
                    label={t('filters.clear')}
                    onPress={clearAll}
                  />
                )}
              </RaisedCard>
            </Column>
          </Column>
        )}
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.xs },
  segments: { flex: 1 },
  filters: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  footer: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
  caption: { flexShrink: 1 },
  card: { paddingHorizontal: SPACE.lg },
  placeRow: { borderTopWidth: 0 },
  hint: { paddingVertical: SPACE.md },
});
