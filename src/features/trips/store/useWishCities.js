import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

export const useWishCities = createResource({
  name: 'wishCities',
  load: async () => (await getApi().get('/v1/wish-cities')).cities,
});

export const addWishCity = async cityId => {
  const { cities } = await getApi().put(`/v1/wish-cities/${cityId}`);
  await useWishCities.update('', () => cities);
};

export const removeWishCity = async cityId => {
  await getApi().delete(`/v1/wish-cities/${cityId}`);
  await useWishCities.update('', cities =>
    cities?.filter(city => city.id !== cityId),
  );
};
