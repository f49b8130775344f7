import { measureDistanceMeters } from '../../../common/geo.js';
import { parsePosition } from '../../../common/schemas/position.js';
import { InputError } from '../../http/errors.js';
import { findCity } from '../cities/queries.js';
import { isCountryCode, isTimeZone } from './countries.js';
import { listCitiesByName, replaceCityNames, upsertCity } from './queries.js';

const DUPLICATE_DISTANCE_METERS = 15_000;

// Members match by city id, so a second row for one city would split its members.
const assertNotDuplicate = async (db, { cityId, name, position }) => {
  const duplicate = (await listCitiesByName(db, { name })).find(
    city =>
      city.id !== cityId &&
      measureDistanceMeters(city, position) < DUPLICATE_DISTANCE_METERS,
  );
  if (duplicate)
    throw new InputError({
      name: { code: 'cityExists', city: duplicate.name },
    });
};

/** Creates or updates the city `cityId`, and makes it searchable. */
export const saveCityDetails = async (db, { cityId, details, now }) => {
  const { name, countryCode, timeZone } = details;
  const position = parsePosition(details.position);
  if (!isCountryCode(countryCode))
    throw new InputError({ countryCode: { code: 'country' } });
  if (!(await isTimeZone(db, { timeZone, now })))
    throw new InputError({ timeZone: { code: 'timeZone' } });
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
