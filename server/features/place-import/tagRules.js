import {
  CATEGORIES_BY_SECTION,
  SECTIONS,
} from '../../../common/guideTaxonomy.js';
import { toRadians } from '../../../common/geo.js';

const QUERY_RADIUS_DEGREES = 0.09;

// Each rule is [category, OpenStreetMap key, values]. The first matching rule applies.
const TAG_RULES = [
  ['dessert', 'amenity', ['ice_cream']],
  ['cafe', 'amenity', ['cafe']],
  ['restaurant', 'amenity', ['restaurant']],
  ['bar', 'amenity', ['bar', 'pub', 'biergarten']],
  ['quickBite', 'amenity', ['fast_food']],
  ['market', 'amenity', ['marketplace', 'food_court']],
  ['bakery', 'shop', ['bakery']],
  ['dessert', 'shop', ['pastry', 'confectionery', 'chocolate', 'ice_cream']],
  ['museum', 'tourism', ['museum', 'gallery']],
  ['worship', 'amenity', ['place_of_worship']],
  [
    'performance',
    'amenity',
    ['theatre', 'arts_centre', 'music_venue', 'concert_hall'],
  ],
  ['wellness', 'amenity', ['public_bath']],
  ['wellness', 'leisure', ['sauna']],
  ['viewpoint', 'tourism', ['viewpoint']],
  ['park', 'leisure', ['park', 'garden']],
  ['walk', 'leisure', ['nature_reserve']],
  ['walk', 'natural', ['beach']],
  ['shopping', 'shop', ['mall', 'department_store', 'books']],
  ['landmark', 'tourism', ['attraction', 'zoo', 'aquarium', 'theme_park']],
  [
    'landmark',
    'historic',
    [
      'monument',
      'castle',
      'palace',
      'fort',
      'city_gate',
      'ruins',
      'archaeological_site',
    ],
  ],
  ['residential', 'place', ['suburb', 'quarter', 'neighbourhood']],
];

const findSection = category =>
  SECTIONS.find(section => CATEGORIES_BY_SECTION[section].includes(category));

/** Returns `{ section, category }` for OpenStreetMap `tags`, or null. A tag can hold `a;b`. */
export const classifyTags = tags => {
  const [category] =
    TAG_RULES.find(([, key, values]) =>
      tags[key]?.split(';').some(value => values.includes(value.trim())),
    ) ?? [];
  return category ? { section: findSection(category), category } : null;
};

/** Builds the Overpass query for every rule, within about 10 km of the position `{ lat, lon }`. */
export const buildOverpassQuery = ({ lat, lon }) => {
  const lonRadius = QUERY_RADIUS_DEGREES / Math.cos(toRadians(lat));
  const boundingBox = [
    Math.max(lat - QUERY_RADIUS_DEGREES, -90),
    Math.max(lon - lonRadius, -180),
    Math.min(lat + QUERY_RADIUS_DEGREES, 90),
    Math.min(lon + lonRadius, 180),
  ].map(degrees => degrees.toFixed(2));
  const valuesByKey = {};
  for (const [, key, values] of TAG_RULES)
    (valuesByKey[key] ??= []).push(...values);
  return [
    `[out:json][timeout:180][bbox:${boundingBox.join(',')}];`,
    '(',
    ...Object.entries(valuesByKey).map(
      ([key, values]) => `  nwr["name"]["${key}"~"^(${values.join('|')})$"];`,
    ),
    ');',
    'out center;',
  ].join('\n');
};
