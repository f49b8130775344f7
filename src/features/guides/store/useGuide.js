import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

export const useFeaturedCities = createResource({
  name: 'featuredCities',
  scope: 'device',
  load: async () => (await getApi().get('/v1/guides')).cities,
});

const loadGuide = async (cityId, storedGuide) => {
  const headers = storedGuide && {
    'If-None-Match': `W/"${storedGuide.version}"`,
  };
  // The response is null for a 304.
  return (
    (await getApi().get(`/v1/guides/${cityId}`, { headers })) ?? storedGuide
  );
};

export const useGuide = createResource({
  name: 'guide',
  scope: 'device',
  load: loadGuide,
});

const selectStoredGuides = entries =>
  Object.values(entries)
    .filter(entry => entry.savedAt !== null)
    .map(entry => entry.data);

/** Returns the guides that are whole in this phone's storage. */
export const useStoredGuides = () => {
  useEffect(() => {
    useGuide.restoreAll();
  }, []);
  return useGuide.useEntries(useShallow(selectStoredGuides));
};

const placeIndexes = new WeakMap();

export const findPlace = (guide, placeId) => {
  if (!placeId) return undefined;
  if (!placeIndexes.has(guide))
    placeIndexes.set(
      guide,
      new Map(guide.places.map(place => [place.id, place])),
    );
  return placeIndexes.get(guide).get(placeId);
};
