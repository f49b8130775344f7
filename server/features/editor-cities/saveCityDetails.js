import { parsePosition } from '../../../common/schemas/position.js';
import { InputError } from '../../http/errors.js';
import { findCity } from '../cities/queries.js';
import { isNearCity, measureDistanceKm } from '../editor-places/cityArea.js';
import {
  isCountryCode,
  isTimeZone,
  listWorldCityPositions,
} from './countries.js';
import { listCitiesByName, replaceCityNames, upsertCity } from './queries.js';

const DUPLICATE_DISTANCE_KM = 15;
const REMOTE_DISTANCE_KM = 300;

// Members match by city id, so a second row for one city would split its members.
const assertNotDuplicate = async (db, { cityId, name, position }) => {
  const duplicate = (await listCitiesByName(db, { name })).find(
    city =>
      city.id !== cityId &&
      measureDistanceKm(city, position) < DUPLICATE_DISTANCE_KM,
  );
  if (duplicate)
    throw new InputError({
      name: { code: 'cityExists', city: duplicate.name },
    });
};

// A remote town can be far from every listed city, so distance alone is not an error.
const assertPlausiblePosition = async (db, { countryCode, position }) => {
  const cities = await listWorldCityPositions(db, { countryCode });
  const isNearAnyCity = candidate =>
    cities.some(city => isNearCity(city, candidate));
  if (
    cities.some(city => measureDistanceKm(city, position) < REMOTE_DISTANCE_KM)
  )
    return;

  const { lat, lon } = position;
  if (isNearAnyCity({ lat: lon, lon: lat }))
    throw new InputError({ position: { code: 'positionSwapped' } });
  const signVariants = [
    { lat: -lat, lon },
    { lat, lon: -lon },
    { lat: -lat, lon: -lon },
  ];
  if (signVariants.some(isNearAnyCity))
    throw new InputError({ position: { code: 'positionSign' } });
};

/** Creates or updates the city `cityId`, and makes it searchable. */
export const saveCityDetails = async (db, { cityId, details, now }) => {
  const { name, countryCode, timeZone } = details;
  const position = parsePosition(details.position);
  if (!isCountryCode(countryCode))
    throw new InputError({ countryCode: { code: 'country' } });
  if (!(await isTimeZone(db, { timeZone, now })))
    throw new InputError({ timeZone: { code: 'timeZone' } });
  await assertPlausiblePosition(db, { countryCode, position });
  if (!(await findCity(db, { cityId })))
    await assertNotDuplicate(db, { cityId, name, position });

  await db.runTransaction(async transaction => {
    const city = await upsertCity(transaction, {
      ...details,
      ...position,
      cityId,
    });
    await replaceCityNames(transaction, { city });
  });
};
