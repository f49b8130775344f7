import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { countFilters } from '../placeFilters';
import { findPlace } from '../store/useGuide';
import { usePlaceFilters } from '../store/usePlaceFilters';
import { AllFilters } from './AllFilters';
import {
  NearestFirstChip,
  NeighborhoodChip,
  OpenNowChip,
  SavedChip,
  TagChip,
} from './FilterChips';

const QuickFilters = memo(({ guide, section, canSort, onOpenChange }) => {
  const { t } = useTranslation();
  const filters = usePlaceFilters();
  const filterCount = countFilters(filters);
  const tags = new Set([
    section === 'seeDo' ? 'free' : 'vegetarian',
    ...filters.tags,
  ]);
  const neighborhood = findPlace(guide, filters.neighborhoodId);
  return (
    <ChipRow>
      <Chip
        icon="options-outline"
        label={
          filterCount
            ? t('filters.withCount', {
                label: t('filters.title'),
                count: filterCount,
              })
            : t('filters.title')
        }
        onPress={() => onOpenChange(true)}
      />
      {neighborhood && <NeighborhoodChip neighborhood={neighborhood} />}
      <OpenNowChip />
      {[...tags].map(tag => (
        <TagChip key={tag} tag={tag} />
      ))}
      {canSort && <NearestFirstChip />}
      <SavedChip />
    </ChipRow>
  );
});

/** The most used filters and every active one, with a sheet for the rest. */
export const FilterBar = ({ guide, section, resultCount, canSort = true }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <QuickFilters
        guide={guide}
        section={section}
        canSort={canSort}
        onOpenChange={setIsSheetOpen}
      />
      {isSheetOpen && (
        <AllFilters
          guide={guide}
          resultCount={resultCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
