import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECTIONS } from '../../../../common/guideTaxonomy';
import { useHeaderCollapse } from '../../../components/CoverHeader';
import { CoverSheet } from '../../../components/CoverSheet';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { OfflineBanner } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { formatDate } from '../../../i18n/formatDates';
import { CategoryChips } from '../components/CategoryChips';
import { CityFooter } from '../components/CityFooter';
import { CityHeading } from '../components/CityHeading';
import { CityToolbar } from '../components/CityToolbar';
import { FilterBar } from '../components/FilterBar';
import { COVER_COLLAPSE_OFFSET } from '../components/GuideCover';
import { NoResults } from '../components/NoResults';
import { PlaceList } from '../components/PlaceList';
import { SectionTabs } from '../components/SectionTabs';
import { withGuide } from '../components/withGuide';
import {
  clearFilters,
  useFilteredPlaces,
  usePlaceContext,
} from '../store/usePlaceFilters';
import { forgetPosition } from '../store/usePosition';
import { useSectionSelection } from '../store/useSectionSelection';

const resetBrowsingState = () => {
  clearFilters();
  forgetPosition();
};

export const City = withGuide(({ guide, savedAt }) => {
  const { t } = useTranslation();
  const { section, category, selectSection, selectCategory } =
    useSectionSelection({ section: SECTIONS[0] });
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
  const isNeighborhoods = section === 'neighborhood';

  const header = (
    <>
      <CityHeading guide={guide} cityMinute={placeContext.cityMinute} />
      <CoverSheet gap="md" style={styles.sheet}>
        <OfflineBanner
          message={
            savedAt
              ? t('city.offline', { date: formatDate(savedAt) })
              : t('city.offlineNotStored')
          }
        />
        <SectionTabs
          sections={SECTIONS}
          value={section}
          onChange={selectSection}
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
      <CityToolbar
        city={city}
        isCollapsed={isCollapsed}
        section={section}
        category={category}
      />
      <PlaceList
        places={places}
        placeContext={placeContext}
        header={header}
        emptyState={
          sectionPlaces.length > 0 ? (
            <NoResults onClear={() => selectCategory(null)} />
          ) : (
            <EmptyState
              title={t('city.emptySection')}
              message={t('city.emptySectionMessage')}
            />
          )
        }
        footer={<CityFooter guide={guide} />}
        {...scrollProps}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ sheet: { paddingBottom: SPACE.sm } });
