import {
  MAX_SEARCH_LENGTH,
  MIN_CITY_QUERY_LENGTH,
} from '../../../common/limits.js';
import { fields, yup } from '../../../common/schemas/fields.js';
import { foldText, foldWords } from '../../../common/text.js';
import { searchCities } from './queries.js';
import { serializeCity } from './serializers.js';

const matchesArea = (city, areaKey) =>
  [city.region ?? '', city.country].some(area =>
    foldText(area).startsWith(areaKey),
  );

const MAX_AREA_WORD_COUNT = 3;
const RESULT_LIMIT = 12;
const LIMIT_BEFORE_AREA_FILTER = 200;

// If the whole query names no city, its last words are read as a region or country: "Porto, Portugal".
const listCities = async ({ query }, { db }) => {
  const words = foldWords(query.q.replaceAll(',', ' ')).split(' ');
  for (
    let areaWordCount = 0;
    areaWordCount <= MAX_AREA_WORD_COUNT;
    areaWordCount++
  ) {
    const nameWordCount = words.length - areaWordCount;
    const nameKey = words.slice(0, nameWordCount).join('');
    if (nameKey.length < MIN_CITY_QUERY_LENGTH) break;
    const areaKey = words.slice(nameWordCount).join('');
    const cities = (
      await searchCities(db, {
        nameKey,
        limit: areaKey ? LIMIT_BEFORE_AREA_FILTER : RESULT_LIMIT,
      })
    ).filter(city => !areaKey || matchesArea(city, areaKey));
    if (cities.length > 0) return { cities: cities.map(serializeCity) };
  }
  return { cities: [] };
};

export const routes = [
  {
    method: 'GET',
    path: '/v1/cities',
    access: 'account',
    query: yup.object({ q: fields.line(MAX_SEARCH_LENGTH).default('') }),
    handle: listCities,
  },
];
