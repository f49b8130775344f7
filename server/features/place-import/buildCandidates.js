import { MAX_TAG_VALUE_LENGTH } from '../../../common/schemas/editorPlaces.js';
import { countCodePoints } from '../../../common/text.js';
import { buildSearchKey } from '../editor-places/searchKey.js';
import { formatAddress } from './formatAddress.js';
import { classifyTags } from './tagRules.js';

const NON_LATIN_LETTER = /(?![\p{Script=Latin}\p{Script=Common}])\p{Letter}/u;
const ROMANIZED_NAME_KEY = /^name:.*(-Latn|_rm|_pinyin)/;

/** Keeps the string values of `rawTags` that OpenStreetMap allows, in a form that PostgreSQL can store. */
const sanitizeTags = rawTags => {
  const tags = {};
  for (const [key, rawValue] of Object.entries(rawTags)) {
    if (typeof rawValue !== 'string') continue;
    const value = rawValue
      .toWellFormed()
      .normalize('NFC')
      .replace(/[\s\p{Control}]+/gu, ' ')
      .trim();
    if (value && countCodePoints(value) <= MAX_TAG_VALUE_LENGTH)
      tags[key] = value;
  }
  return tags;
};

const isInaccessible = tags =>
  tags.disused === 'yes' ||
  tags.abandoned === 'yes' ||
  ['closed', 'off'].includes(tags.opening_hours) ||
  ['private', 'no'].includes(tags.access);

const findSkipReason = ({ sourceId, tags, position, category }) => {
  if (!category) return 'noCategory';
  if (!tags.name && !tags['name:en']) return 'noName';
  if (!sourceId) return 'noSourceId';
  if (!position) return 'noPosition';
  return isInaccessible(tags) ? 'inaccessible' : null;
};

/** Adds `section`, `category` and `skipReason` (null for a usable record) to each of `records`. */
export const classifyRecords = records => {
  const usedSourceIds = new Set();
  return records.map(({ sourceId, position, tags: rawTags }) => {
    const tags = sanitizeTags(rawTags);
    const record = { sourceId, position, tags, ...classifyTags(tags) };
    const skipReason = usedSourceIds.has(sourceId)
      ? 'duplicate'
      : findSkipReason(record);
    if (!skipReason) usedSourceIds.add(sourceId);
    return { ...record, skipReason };
  });
};

// Sights take their English name. Other places keep the name on their sign if it is in Latin script.
const selectNames = ({ tags, section }) => {
  const localName = tags.name ?? tags['name:en'];
  let name = section === 'seeDo' ? tags['name:en'] : undefined;
  if (NON_LATIN_LETTER.test(localName)) {
    const romanizedKey = Object.keys(tags).find(key =>
      ROMANIZED_NAME_KEY.test(key),
    );
    name = tags['name:en'] ?? tags.int_name ?? tags[romanizedKey];
  }
  return name && name !== localName
    ? { name, localName }
    : { name: localName, localName: null };
};

const listPlaceTags = ({ tags, section }) => {
  const offersDiet = diet => ['yes', 'only'].includes(tags[`diet:${diet}`]);
  return [
    offersDiet('vegetarian') && 'vegetarian',
    offersDiet('vegan') && 'vegan',
    ['yes', 'designated'].includes(tags.wheelchair) && 'stepFree',
    tags.outdoor_seating && tags.outdoor_seating !== 'no' && 'terrace',
    section === 'seeDo' && tags.fee === 'no' && 'free',
  ].filter(Boolean);
};

// Rank 0 belongs to the bundled candidates, which already have a tip.
const calculateRank = ({ tags, address }) =>
  1 +
  (tags.brand ? 8 : 0) +
  (tags.wikidata || tags.wikipedia ? 0 : 4) +
  (address ? 0 : 2) +
  (tags.opening_hours ? 0 : 1);

/** Returns the `places` columns for a usable `record`. `year` is the year of the export, or null. */
export const buildCandidate = (record, { countryCode, year }) => {
  const { sourceId, section, category, position, tags } = record;
  const { name, localName } = selectNames(record);
  const address = formatAddress(tags, countryCode);
  return {
    source_id: sourceId,
    section,
    category,
    name,
    local_name: localName,
    lat: position.lat,
    lon: position.lon,
    address,
    local_address: NON_LATIN_LETTER.test(address) ? address : null,
    tags: listPlaceTags(record),
    hours: tags.opening_hours ?? null,
    hours_seen: tags.opening_hours ? year : null,
    seen: year,
    search_key: buildSearchKey({ name, localName, address }, [
      tags['name:en'],
      tags.cuisine,
      category,
    ]),
    source_rank: calculateRank({ tags, address }),
  };
};
