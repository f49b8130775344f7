import { MAX_WISH_CITY_COUNT } from '../../../common/schemas/trips.js';
import { ApiError, CountLimitError } from '../../http/errors.js';
import { requireCity } from '../cities/queries.js';
import { serializeCity } from '../cities/serializers.js';
import {
  deleteWishCity,
  insertWishCity,
  listWishCities,
  lockProfile,
} from './queries.js';

export const readWishCities = async ({ user }, { db }) => ({
  cities: (await listWishCities(db, { userId: user.id })).map(serializeCity),
});

export const addWishCity = ({ user, params: { cityId } }, { db }) =>
  db.runTransaction(async transaction => {
    const { homeCityId } = await lockProfile(transaction, { userId: user.id });
    if (cityId === homeCityId)
      throw new ApiError(409, 'wishIsHomeCity', 'cityId equals homeCityId');
    await requireCity(transaction, { cityId });
    await insertWishCity(transaction, { userId: user.id, cityId });
    const { cities } = await readWishCities({ user }, { db: transaction });
    if (cities.length > MAX_WISH_CITY_COUNT)
      throw new CountLimitError(
        'wishCityLimit',
        'Wish city',
        MAX_WISH_CITY_COUNT,
      );
    return { cities };
  });

export const removeWishCity = async ({ user, params }, { db }) => {
  await deleteWishCity(db, { userId: user.id, cityId: params.cityId });
};
