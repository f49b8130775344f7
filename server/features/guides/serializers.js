import { serializeCity } from '../cities/serializers.js';

export const serializeGuideSummary = row => ({
  ...serializeCity(row),
  placeCount: row.placeCount,
  nameKeys: row.nameKeys,
});

export const serializeGuideCity = row => ({
  ...serializeCity(row),
  lat: row.lat,
  lon: row.lon,
  osmId: row.osmId,
  introduction: row.introduction,
});

const PLACE_KEYS = [
  'id',
  'section',
  'category',
  'name',
  'localName',
  'lat',
  'lon',
  'address',
  'localAddress',
  'tip',
  'sourceId',
  'seen',
  'neighborhoodId',
  'station',
  'tags',
  'schedule',
  'hoursSeen',
  'character',
  'goodFor',
  'evening',
];

/** Omits null values to keep the stored guide small. */
export const serializePlace = row =>
  Object.fromEntries(
    PLACE_KEYS.filter(key => row[key] !== null).map(key => [key, row[key]]),
  );
