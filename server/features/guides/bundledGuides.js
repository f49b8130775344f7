import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { queryRow } from '../../db/rows.js';
import { buildSearchKey } from '../editor-places/searchKey.js';
import { encodeSvg } from '../media/encodeImage.js';
import { storeImage } from '../media/images.js';

const DATA_DIRECTORY = new URL('../../data/', import.meta.url);
const COVER_WIDTH = 1080;

export const listBundledGuides = async () => {
  const fileNames = await readdir(new URL('guides', DATA_DIRECTORY));
  return fileNames
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => path.basename(fileName, '.json'));
};

export const readBundledGuide = async guideName =>
  JSON.parse(
    await readFile(new URL(`guides/${guideName}.json`, DATA_DIRECTORY), 'utf8'),
  );

/** Inserts `places`, given in the format of docs/guide-format.md. */
export const insertGuidePlaces = (db, { cityId, places }) => {
  const placesWithIds = places.map(place => ({ ...place, id: randomUUID() }));
  const neighborhoodIds = new Map(
    placesWithIds
      .filter(place => place.section === 'neighborhood')
      .map(({ name, id }) => [name, id]),
  );
  const rows = placesWithIds.map((place, index) => ({
    ...place,
    city_id: cityId,
    status: place.candidate ? 'candidate' : 'published',
    sort_order: index,
    local_name: place.localName,
    local_address: place.localAddress,
    source_id: place.sourceId,
    neighborhood_id: neighborhoodIds.get(place.neighborhood),
    tags: place.tags ?? [],
    hours_seen: place.hoursSeen,
    good_for: place.goodFor,
    search_key: buildSearchKey(place),
  }));
  const columns = `id, city_id, status, section, category, sort_order, name, local_name, lat, lon,
    address, local_address, tip, source_id, seen, neighborhood_id, station, tags, hours, hours_seen,
    character, good_for, evening, search_key`;
  return db.query(
    `INSERT INTO places (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::places, $1)`,
    [JSON.stringify(rows)],
  );
};

/** Skips a city that an editor has deleted, or has already added places to. */
export const loadBundledGuide = async (
  transaction,
  { guideName, mediaStore, now },
) => {
  const { city, essentials, water, places } = await readBundledGuide(guideName);
  const cityRow = await queryRow(
    transaction,
    `SELECT id FROM cities
     WHERE geonames_id = $1 AND NOT EXISTS (SELECT FROM places WHERE city_id = cities.id)`,
    [city.geonamesId],
  );
  if (!cityRow) return;

  const image = await encodeSvg(
    await readFile(new URL(`covers/${guideName}.svg`, DATA_DIRECTORY)),
    { width: COVER_WIDTH },
  );
  const coverId = await storeImage(transaction, {
    mediaStore,
    image,
    kind: 'cover',
    ownerId: null,
    now,
  });
  await transaction.query(
    `UPDATE cities
     SET featured = true, osm_id = $2, introduction = $3, essentials = $4, water = $5, cover_id = $6
     WHERE id = $1`,
    [
      cityRow.id,
      city.osmId,
      city.introduction,
      essentials,
      JSON.stringify(water),
      coverId,
    ],
  );
  await insertGuidePlaces(transaction, { cityId: cityRow.id, places });
};
