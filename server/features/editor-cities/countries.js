import { countries } from 'countries-list';
import { queryRow, queryRows } from '../../db/rows.js';
import { getUtcOffsetMinutes } from '../../time.js';

export const isCountryCode = countryCode => countryCode in countries;

/** Dates are computed in both Node and PostgreSQL, so both must support `timeZone`. */
export const isTimeZone = async (db, { timeZone, now }) => {
  try {
    getUtcOffsetMinutes(now, timeZone);
  } catch {
    return false;
  }
  const row = await queryRow(
    db,
    'SELECT FROM pg_timezone_names WHERE name = $1',
    [timeZone],
  );
  return row !== null;
};

export const listWorldCityPositions = (db, { countryCode }) =>
  queryRows(
    db,
    'SELECT lat, lon FROM cities WHERE country_code = $1 AND geonames_id IS NOT NULL',
    [countryCode],
  );

/** Lists every country with the time zones of its cities, most populous first. */
export const listCountries = async db => {
  const zoneRows = await queryRows(
    db,
    `SELECT country_code, time_zone FROM cities
     GROUP BY country_code, time_zone ORDER BY sum(population) DESC`,
  );
  return Object.entries(countries)
    .map(([code, { name }]) => ({
      code,
      name,
      timeZones: zoneRows
        .filter(row => row.countryCode === code)
        .map(row => row.timeZone),
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
};
