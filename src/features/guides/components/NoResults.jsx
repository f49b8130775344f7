import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { clearFilters, usePlaceFilters } from '../store/usePlaceFilters';

/** `onClear` resets the screen's own category or query. */
export const NoResults = ({ onClear }) => {
  const { t } = useTranslation();
  const isOpenNow = usePlaceFilters(filters => filters.isOpenNow);

  const clearAll = () => {
    clearFilters();
    onClear();
  };

  return (
    <EmptyState
      icon="search"
      title={t('filters.noResults')}
      message={t(
        isOpenNow ? 'filters.noResultsOpenNow' : 'filters.noResultsMessage',
      )}
    >
      <Button variant="outline" label={t('filters.clear')} onPress={clearAll} />
    </EmptyState>
  );
};
