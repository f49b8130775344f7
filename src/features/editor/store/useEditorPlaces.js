import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';
import { buildCityPath, queryCity } from './useEditorCities';

/** A city's draft, published and removed places, in the guide's order. */
export const useEditorPlaces = createResource({
  name: 'editorPlaces',
  load: async cityId => (await queryCity('/places', { cityId })).places,
});

/** The key is the JSON of `{ cityId, hours }`. The data is `{ schedule, today }`. */
export const useSchedulePreview = createResource({
  name: 'schedulePreview',
  scope: 'memory',
  load: key => queryCity('/schedule', JSON.parse(key)),
});

const changePlaces = async (cityId, { method, subpath, body }) => {
  const { places } = await getApi()[method](
    buildCityPath(cityId) + subpath,
    body,
  );
  await useEditorPlaces.update(cityId, () => places);
};

export const addDrafts = (cityId, placeIds) =>
  changePlaces(cityId, {
    method: 'post',
    subpath: '/drafts',
    body: { placeIds },
  });

export const saveStatus = (cityId, { placeIds, status }) =>
  changePlaces(cityId, {
    method: 'put',
    subpath: '/place-status',
    body: { placeIds, status },
  });

export const movePlace = (cityId, { placeId, beforePlaceId }) =>
  changePlaces(cityId, {
    method: 'put',
    subpath: `/places/${placeId}/order`,
    body: { beforePlaceId },
  });

export const savePlace = async (cityId, { placeId, values }) => {
  const { place } = await getApi().put(
    `${buildCityPath(cityId)}/places/${placeId}`,
    values,
  );
  await useEditorPlaces.update(cityId, places =>
    places.some(({ id }) => id === placeId)
      ? places.map(other => (other.id === placeId ? place : other))
      : [...places, place],
  );
};
