import { useMemo } from 'react';
import { create } from 'zustand';
import {
  countByCategory,
  filterPlaces,
  NO_FILTERS,
  sortByDistance,
} from '../placeFilters';
import { useCityMinute } from './useCityMinute';
import { usePosition } from './usePosition';
import { useSavedPlaces } from './useSavedPlaces';

/** Shared by the list, search and map of the open city. */
export const usePlaceFilters = create(() => NO_FILTERS);

export const setFilters = changes => usePlaceFilters.setState(changes);

export const clearFilters = () => setFilters(NO_FILTERS);

export const toggleTag = tag =>
  setFilters(({ tags }) => ({
    tags: tags.includes(tag)
      ? tags.filter(otherTag => otherTag !== tag)
      : [...tags, tag],
  }));

/** Returns what a place row needs beyond the place itself. */
export const usePlaceContext = guide => {
  const cityMinute = useCityMinute(guide);
  const position = usePosition(state => state.position);
  const { savedPlaceIds } = useSavedPlaces();
  return useMemo(
    () => ({ guide, cityMinute, position, savedPlaceIds }),
    [guide, cityMinute, position, savedPlaceIds],
  );
};

/** Applies the filters, `category` and the distance order to `candidates`. The counts ignore `category`. */
export const useFilteredPlaces = (
  candidates,
  { placeContext, section, category },
) => {
  const filters = usePlaceFilters();
  const { position } = placeContext;

  const { matches, categoryCounts } = useMemo(() => {
    // A neighborhood has no hours, tags or parent neighborhood.
    const applicableFilters = section === 'neighborhood' ? NO_FILTERS : filters;
    const filteredPlaces = filterPlaces(
      candidates,
      applicableFilters,
      placeContext,
    );
    return {
      matches: position
        ? sortByDistance(filteredPlaces, position)
        : filteredPlaces,
      categoryCounts: countByCategory(filteredPlaces),
    };
  }, [candidates, filters, placeContext, position, section]);

  const places = useMemo(
    () =>
      category ? matches.filter(place => place.category === category) : matches,
    [matches, category],
  );
  return { places, categoryCounts, matchCount: matches.length };
};
