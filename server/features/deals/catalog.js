import { getLocalDate } from '../../time.js';
import { listDealCities, listLiveDeals } from './queries.js';

const addNextTrip = (city, now) => {
  const today = getLocalDate(now, city.timeZone);
  return { ...city, nextTrip: city.trips.find(trip => trip.endDate >= today) };
};

const moveTripCitiesFirst = cities => [
  ...cities
    .filter(city => city.nextTrip)
    .sort((first, second) =>
      first.nextTrip.startDate.localeCompare(second.nextTrip.startDate),
    ),
  ...cities.filter(city => !city.nextTrip),
];

/** Returns every live deal and its city, ordered by the coming trips of `userId`, her home city, then city name. */
export const loadCatalog = async (db, { userId, now }) => {
  const deals = await listLiveDeals(db, { now });
  const cityIds = [...new Set(deals.map(deal => deal.cityId))];
  const cityRows = await listDealCities(db, { userId, cityIds, now });
  const cities = moveTripCitiesFirst(
    cityRows.map(city => addNextTrip(city, now)),
  );

  const dealsByCityId = new Map(cityIds.map(cityId => [cityId, []]));
  for (const deal of deals) dealsByCityId.get(deal.cityId).push(deal);
  return { cities, deals: cities.flatMap(city => dealsByCityId.get(city.id)) };
};
