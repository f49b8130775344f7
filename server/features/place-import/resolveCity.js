import { MAX_CITY_DISTANCE_KM } from '../../../common/schemas/editorPlaces.js';
import { UUID_PATTERN } from '../../../common/schemas/fields.js';
import { foldText, foldWords } from '../../../common/text.js';
import { findCity } from '../cities/queries.js';
import { listCitiesByName } from '../editor-cities/queries.js';
import { isNearCity, measureDistanceKm } from '../editor-places/cityArea.js';

export const formatCityName = ({ name, region, country }) =>
  [name, region !== name && region, country].filter(Boolean).join(', ');

const matchesArea = ({ region, country, countryCode }, areaKey) =>
  ['', region ?? ''].some(regionPart =>
    ['', country, countryCode].some(
      countryPart => foldText(regionPart + countryPart) === areaKey,
    ),
  );

/** Lists the cities that `cityQuery` can mean: an id, or a name with an optional region and country. */
export const listMatchingCities = async (db, { cityQuery }) => {
  const cityById =
    UUID_PATTERN.test(cityQuery) && (await findCity(db, { cityId: cityQuery }));
  if (cityById) return [cityById];

  const words = foldWords(cityQuery.replaceAll(',', ' ')).split(' ');
  for (let nameLength = words.length; nameLength > 0; nameLength--) {
    const name = words.slice(0, nameLength).join('');
    const areaKey = words.slice(nameLength).join('');
    const cities = (await listCitiesByName(db, { name })).filter(city =>
      matchesArea(city, areaKey),
    );
    if (cities.length > 0) return cities;
  }
  throw new Error(
    `City "${cityQuery}" not found. Check the spelling, or add the city in the editor console.`,
  );
};

const countFarPositions = (city, positions) =>
  positions.filter(position => !isNearCity(city, position)).length;

const measureMedianDistanceKm = (city, positions) =>
  Float64Array.from(positions, position =>
    measureDistanceKm(city, position),
  ).sort()[Math.floor(positions.length / 2)];

/** Returns the only one of `cities` that has at least half of `positions` near it, or throws. */
export const selectCity = ({ cityQuery, cities, positions }) => {
  const nearCities = cities.filter(
    city => countFarPositions(city, positions) <= positions.length / 2,
  );
  // A district often has its city's name as an alternate name.
  const [city] =
    [nearCities, nearCities.filter(({ isPrimary }) => isPrimary)].find(
      matches => matches.length === 1,
    ) ?? [];
  if (city) return city;

  if (cities.length === 1) {
    throw new Error(
      `${countFarPositions(cities[0], positions)} of ${positions.length} places are too far from ${formatCityName(cities[0])} ` +
        `(median ${measureMedianDistanceKm(cities[0], positions)} km, limit ${MAX_CITY_DISTANCE_KM} km). Check the city and the file.`,
    );
  }
  const choices = cities.map(
    choice =>
      `  "${formatCityName(choice)}"  ${choice.id}  (${measureMedianDistanceKm(choice, positions)} km from the file's places)`,
  );
  const distanceWarning =
    nearCities.length === 0
      ? `, and the file's places are too far from every match (limit ${MAX_CITY_DISTANCE_KM} km)`
      : '';
  throw new Error(
    `City "${cityQuery}" is ambiguous${distanceWarning}. Pass one of these names or ids:\n${choices.join('\n')}`,
  );
};
