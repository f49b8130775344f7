import { useEffect } from 'react';
import { useDealCatalog, useRedemptions } from './store/useDeals';
import { removeExpired, useUnexpired } from './store/useUnexpired';

/** Stores the deals for offline use at launch, and erases each revealed code when it expires. */
export const DealEffects = () => {
  const redemptions = useRedemptions.useEntries(entries => entries['']?.data);
  const unexpiredRedemptions = useUnexpired(redemptions);
  const hasExpiredCode = unexpiredRedemptions.length < redemptions?.length;

  useEffect(() => {
    useDealCatalog.refresh();
    useRedemptions.refresh();
  }, []);

  useEffect(() => {
    if (hasExpiredCode) useRedemptions.updateAll(removeExpired);
  }, [hasExpiredCode]);

  return null;
};
