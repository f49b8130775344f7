import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECTIONS } from '../../../../common/guideTaxonomy';
import { Button } from '../../../components/Button';
import {
  CoverHeader,
  useHeaderCollapse,
} from '../../../components/CoverHeader';
import { CoverSheet } from '../../../components/CoverSheet';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { OfflineBanner } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { createStyles, SPACE } from '../../../constants/theme';
import { formatDate } from '../../../i18n/formatDates';
import { CategoryChips } from '../components/CategoryChips';
import { CityFooter } from '../components/CityFooter';
import { FilterBar } from '../components/FilterBar';
import { COVER_COLLAPSE_OFFSET, GuideCover } from '../components/GuideCover';
import { NoResults } from '../components/NoResults';
import { PlaceList } from '../components/PlaceList';
import { withGuide } from '../components/withGuide';
import { formatClock } from '../formatPlace';
import {
  clearFilters,
  useFilteredPlaces,
  usePlaceContext,
} from '../store/usePlaceFilters';
import { forgetPosition } from '../store/usePosition';

const resetBrowsingState = () => {
  clearFilters();
  forgetPosition();
};

export const City = withGuide(({ guide, savedAt, navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ section, category }, setSelection] = useState({
    section: SECTIONS[0],
    category: null,
  });
  const [isCollapsed, scrollProps] = useHeaderCollapse(COVER_COLLAPSE_OFFSET);
  const placeContext = usePlaceContext(guide);
  const sectionPlaces = useMemo(
    () => guide.places.filter(place => place.section === section),
    [guide, section],
  );
  const { places, matchCount, categoryCounts } = useFilteredPlaces(
    sectionPlaces,
    { placeContext, section, category },
  );
  useEffect(() => resetBrowsingState, []);

  const { city } = guide;
  const openScreen = (name, params) =>
    navigation.navigate(name, { cityId: city.id, ...params });
  const selectCategory = nextCategory =>
    setSelection({ section, category: nextCategory });
  const isNeighborhoods = section === 'neighborhood';

  const header = (
    <>
      <GuideCover
        guide={guide}
        title={city.name}
        subtitle={t('city.localTime', {
          country: city.country,
          time: formatClock(placeContext.cityMinute),
        })}
      >
        <Button
          variant="plain"
          isCompact
          icon="shield-checkmark"
          label={t('essentials.title')}
          onPress={() => openScreen('Essentials')}
          style={styles.essentials}
        />
      </GuideCover>
      <CoverSheet gap="md" style={styles.sheet}>
        <OfflineBanner
          message={
            savedAt
              ? t('city.offline', { date: formatDate(savedAt) })
              : t('city.offlineNotStored')
          }
        />
        <Segments
          options={SECTIONS.map(value => ({
            value,
            label: t(`sections.${value}`),
          }))}
          value={section}
          onChange={value => setSelection({ section: value, category: null })}
        />
        {isNeighborhoods && city.introduction !== '' && (
          <Text color="muted">{city.introduction}</Text>
        )}
        <Column>
          <CategoryChips
            section={section}
            category={category}
            categoryCounts={categoryCounts}
            matchCount={matchCount}
            onChange={selectCategory}
          />
          {!isNeighborhoods && (
            <FilterBar
              guide={guide}
              section={section}
              resultCount={places.length}
            />
          )}
        </Column>
      </CoverSheet>
    </>
  );

  return (
    <Screen>
      <CoverHeader
        title={city.name}
        isCollapsed={isCollapsed}
        actions={[
          ...(isCollapsed
            ? [
                {
                  icon: 'shield-checkmark-outline',
                  label: t('essentials.title'),
                  onPress: () => openScreen('Essentials'),
                },
              ]
            : []),
          {
            icon: 'search-outline',
            label: t('city.search', { city: city.name }),
            onPress: () => openScreen('CitySearch'),
          },
          {
            icon: 'map-outline',
            label: t('city.map'),
            onPress: () =>
              openScreen(
                'CityMap',
                isNeighborhoods ? {} : { section, category },
              ),
          },
        ]}
      />
      <PlaceList
        places={places}
        placeContext={placeContext}
        header={header}
        ListEmptyComponent={
          sectionPlaces.length > 0 ? (
            <NoResults onClear={() => selectCategory(null)} />
          ) : (
            <EmptyState
              title={t('city.emptySection')}
              message={t('city.emptySectionMessage')}
            />
          )
        }
        ListFooterComponent={<CityFooter guide={guide} />}
        {...scrollProps}
      />
    </Screen>
  );
});

const useStyles = createStyles(colors => ({
  essentials: { paddingHorizontal: SPACE.lg, backgroundColor: colors.surface },
  sheet: { paddingBottom: SPACE.sm },
}));
