import { measureDistanceMeters } from '../../../common/geo';
import { getOpeningStatus } from '../../../common/schedule';

export const NO_FILTERS = {
  isOpenNow: false,
  isSavedOnly: false,
  tags: [],
  neighborhoodId: null,
};

export const countFilters = ({
  isOpenNow,
  isSavedOnly,
  tags,
  neighborhoodId,
}) => [isOpenNow, isSavedOnly, neighborhoodId, ...tags].filter(Boolean).length;

export const hasTag = (place, tag) =>
  place.tags.includes(tag) ||
  (tag === 'vegetarian' && place.tags.includes('vegan'));

export const filterPlaces = (
  places,
  { isOpenNow, isSavedOnly, tags, neighborhoodId },
  { cityMinute, savedPlaceIds },
) =>
  places.filter(
    place =>
      (!isSavedOnly || savedPlaceIds.has(place.id)) &&
      (!neighborhoodId || place.neighborhoodId === neighborhoodId) &&
      tags.every(tag => hasTag(place, tag)) &&
      (!isOpenNow || getOpeningStatus(place.schedule, cityMinute)?.isOpen),
  );

export const sortByDistance = (places, position) =>
  places
    .map(place => ({ place, distance: measureDistanceMeters(position, place) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ place }) => place);

export const countByCategory = places => {
  const counts = {};
  for (const { category } of places)
    counts[category] = (counts[category] ?? 0) + 1;
  return counts;
};
