import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

export const buildCityPath = cityId => `/v1/editor/cities/${cityId}`;

export const queryCity = (subpath, { cityId, ...params }) =>
  getApi().get(buildCityPath(cityId) + subpath, { params });

export const useEditorCities = createResource({
  name: 'editorCities',
  load: async () => (await getApi().get('/v1/editor/cities')).cities,
});

export const useEditorCity = createResource({
  name: 'editorCity',
  load: async cityId => (await queryCity('', { cityId })).city,
});

export const useCountries = createResource({
  name: 'editorCountries',
  load: () => getApi().get('/v1/editor/countries'),
});

const putCity = async (cityId, subpath, body) => {
  const { city } = await getApi().put(buildCityPath(cityId) + subpath, body);
  await useEditorCity.update(cityId, () => city);
};

export const startGuide = cityId => putCity(cityId, '/guide');

export const saveCityDetails = (cityId, details) =>
  putCity(cityId, '', details);

export const saveIntroduction = (cityId, values) =>
  putCity(cityId, '/introduction', values);

export const saveFeatured = (cityId, featured) =>
  putCity(cityId, '/featured', { featured });

/** Saves the keys that `buildChanges(essentials)` returns. After a conflict, a retry builds on the latest revision. */
export const saveEssentials = async (cityId, buildChanges) => {
  const { essentials } = useEditorCity.getData(cityId);
  try {
    await putCity(cityId, '/essentials', {
      ...essentials,
      ...buildChanges(essentials),
    });
  } catch (error) {
    if (error.code === 'essentialsChanged') await useEditorCity.refresh(cityId);
    throw error;
  }
};

export const listCityUses = async cityId =>
  (await queryCity('/uses', { cityId })).uses;

export const deleteCity = async cityId => {
  await getApi().delete(buildCityPath(cityId));
  await useEditorCities.update('', cities =>
    cities?.filter(city => city.id !== cityId),
  );
};
