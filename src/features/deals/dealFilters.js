import { t } from 'i18next';

const buildCityFilter = city => ({
  key: city.id,
  label: city.name,
  icon: city.hasTrip ? 'airplane-outline' : undefined,
  matchesDeal: deal => deal.cityId === city.id,
});

/** Lists `{ key, label, icon?, matchesDeal }`. The first filter matches every deal, and each other at least one. */
export const listDealFilters = ({ cities = [], deals = [] } = {}) => {
  const revealedFilter = {
    key: 'revealed',
    label: t('deals.revealedFilter'),
    icon: 'ticket-outline',
    matchesDeal: deal => Boolean(deal.redemption),
  };
  return [
    { key: 'all', label: t('deals.allCities'), matchesDeal: () => true },
    ...(deals.some(revealedFilter.matchesDeal) ? [revealedFilter] : []),
    ...cities.map(buildCityFilter),
  ];
};
