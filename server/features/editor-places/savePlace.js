import {
  formatPosition,
  parsePosition,
} from '../../../common/schemas/position.js';
import { InputError, NotFoundError } from '../../http/errors.js';
import { compileHours } from '../guides/compileHours.js';
import { isNearCity, measureDistanceKm } from './cityArea.js';
import {
  detachVenues,
  findPlace,
  listPlacesById,
  upsertPlace,
} from './queries.js';
import { buildSearchKey } from './searchKey.js';

const assertNearCity = (city, position) => {
  if (isNearCity(city, position)) return;
  const isSwapped = isNearCity(city, { lat: position.lon, lon: position.lat });
  throw new InputError({
    position: {
      code: isSwapped ? 'positionSwapped' : 'positionTooFar',
      city: city.name,
      distanceKm: measureDistanceKm(city, position),
    },
  });
};

const assertNeighborhood = async (db, { cityId, placeId, neighborhoodId }) => {
  const [neighborhood] = await listPlacesById(db, {
    cityId,
    placeIds: [neighborhoodId],
  });
  if (neighborhood?.section !== 'neighborhood' || neighborhoodId === placeId)
    throw new InputError({ neighborhoodId: { code: 'neighborhood' } });
};

const toColumnValues = place => ({
  status: place.status,
  section: place.section,
  category: place.category,
  name: place.name,
  local_name: place.localName || null,
  lat: place.lat,
  lon: place.lon,
  address: place.address,
  local_address: place.localAddress || null,
  tip: place.tip,
  neighborhood_id: place.neighborhoodId,
  station: place.station || null,
  tags: [...new Set(place.tags)],
  hours: place.hours || null,
  hours_seen: place.hours ? place.hoursSeen : null,
  character: place.character || null,
  good_for: place.goodFor.length > 0 ? place.goodFor : null,
  evening: place.evening || null,
  search_key: buildSearchKey(place),
});

/** Creates or replaces the place `placeId` in the locked `city`, and returns its row. */
export const savePlace = async (
  transaction,
  { city, placeId, values, now },
) => {
  const cityId = city.id;
  const storedPlace = await findPlace(transaction, { placeId });
  if (storedPlace && storedPlace.cityId !== cityId)
    throw new NotFoundError('Place');

  const place = {
    ...values,
    ...parsePosition(values.position),
    hoursSeen: storedPlace?.hoursSeen,
  };

  // Only changed values are checked, so an imported value never blocks an unrelated edit.
  if (!storedPlace || formatPosition(storedPlace) !== formatPosition(place))
    assertNearCity(city, place);
  if (place.hours && place.hours !== storedPlace?.hours) {
    if (!compileHours(place.hours, { countryCode: city.countryCode, now }))
      throw new InputError({ hours: { code: 'hours' } });
    place.hoursSeen = now.getUTCFullYear();
  }
  if (place.neighborhoodId)
    await assertNeighborhood(transaction, { ...place, cityId, placeId });
  if (
    storedPlace?.section === 'neighborhood' &&
    place.section !== 'neighborhood'
  )
    await detachVenues(transaction, { neighborhoodId: placeId });

  return upsertPlace(transaction, {
    cityId,
    placeId,
    columnValues: toColumnValues(place),
  });
};
