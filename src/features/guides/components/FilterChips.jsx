import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { useIsMember } from '../../../services/session';
import { TAG_ICONS } from '../appearance';
import {
  setFilters,
  toggleTag,
  usePlaceFilters,
} from '../store/usePlaceFilters';
import {
  forgetPosition,
  requestPosition,
  usePosition,
} from '../store/usePosition';

export const OpenNowChip = memo(() => {
  const { t } = useTranslation();
  const isOpenNow = usePlaceFilters(filters => filters.isOpenNow);
  return (
    <Chip
      icon="time-outline"
      label={t('filters.openNow')}
      isSelected={isOpenNow}
      onPress={() => setFilters({ isOpenNow: !isOpenNow })}
    />
  );
});

export const SavedChip = memo(() => {
  const { t } = useTranslation();
  const isSavedOnly = usePlaceFilters(filters => filters.isSavedOnly);
  if (!useIsMember()) return null;
  return (
    <Chip
      icon="bookmark-outline"
      label={t('filters.saved')}
      isSelected={isSavedOnly}
      onPress={() => setFilters({ isSavedOnly: !isSavedOnly })}
    />
  );
});

export const TagChip = memo(({ tag }) => {
  const { t } = useTranslation();
  const isSelected = usePlaceFilters(filters => filters.tags.includes(tag));
  return (
    <Chip
      icon={TAG_ICONS[tag]}
      label={t(`tags.${tag}`)}
      isSelected={isSelected}
      onPress={() => toggleTag(tag)}
    />
  );
});

export const NeighborhoodChip = memo(({ neighborhood }) => {
  const isSelected = usePlaceFilters(
    filters => filters.neighborhoodId === neighborhood.id,
  );
  return (
    <Chip
      label={neighborhood.name}
      isSelected={isSelected}
      onPress={() =>
        setFilters({ neighborhoodId: isSelected ? null : neighborhood.id })
      }
    />
  );
});

export const NearestFirstChip = memo(() => {
  const { t } = useTranslation();
  const { position, isLocating } = usePosition();
  return (
    <Chip
      icon="navigate-outline"
      label={t(isLocating ? 'nearest.locating' : 'nearest.label')}
      isSelected={position !== null}
      disabled={isLocating}
      onPress={position ? forgetPosition : requestPosition}
    />
  );
});
