import { useMemo } from 'react';
import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';
import { removeExpired, useUnexpired } from './useUnexpired';

export const useDealCatalog = createResource({
  name: 'dealCatalog',
  load: () => getApi().get('/v1/deals'),
});

export const useRedemptions = createResource({
  name: 'redemptions',
  load: async () => {
    const { redemptions } = await getApi().get('/v1/redemptions');
    return removeExpired(redemptions);
  },
});

/** Records the redemption, stores its code and link on the phone, and returns it. */
export const redeemDeal = async dealId => {
  try {
    const { redemption } = await getApi().put(`/v1/redemptions/${dealId}`);
    await useRedemptions.update('', (redemptions = []) => [
      ...redemptions.filter(stored => stored.dealId !== dealId),
      redemption,
    ]);
    return redemption;
  } catch (error) {
    if (error.code === 'notFound') useDealCatalog.refresh();
    throw error;
  }
};

const joinCatalog = ({ cities, deals, redemptions }) => {
  const citiesById = new Map(cities.map(city => [city.id, city]));
  const redemptionsByDealId = new Map(
    redemptions.map(redemption => [redemption.dealId, redemption]),
  );
  const dealCityIds = new Set(deals.map(deal => deal.cityId));
  return {
    cities: cities.filter(city => dealCityIds.has(city.id)),
    deals: deals.map(deal => ({
      ...deal,
      city: citiesById.get(deal.cityId),
      redemption: redemptionsByDealId.get(deal.id),
    })),
  };
};

/** A resource of the unexpired `{ cities, deals }`. Each deal has its `city` and, once revealed, its `redemption`. */
export const useDeals = () => {
  const catalog = useDealCatalog();
  const { data: redemptions, refresh: refreshRedemptions } = useRedemptions();
  const deals = useUnexpired(catalog.data?.deals);
  const cities = catalog.data?.cities;
  const data = useMemo(
    () =>
      cities && joinCatalog({ cities, deals, redemptions: redemptions ?? [] }),
    [cities, deals, redemptions],
  );
  return {
    data,
    error: catalog.error,
    refresh: () => Promise.all([catalog.refresh(), refreshRedemptions()]),
  };
};
