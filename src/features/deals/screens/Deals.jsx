import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SPACE } from '../../../constants/theme';
import { DealList } from '../components/DealList';
import { listDealFilters } from '../dealFilters';
import { useDeals } from '../store/useDeals';

export const Deals = ({ navigation }) => {
  const { t } = useTranslation();
  const resource = useDeals();
  const [filterKey, setFilterKey] = useState(null);
  const filters = listDealFilters(resource.data);
  // A filter disappears with its last deal.
  const selectedFilter =
    filters.find(filter => filter.key === filterKey) ?? filters[0];

  return (
    <Screen
      offlineMessage={t('deals.offline')}
      header={
        <Header isRoot title={t('deals.title')} subtitle={t('deals.subtitle')}>
          <IconButton
            icon="home-outline"
            label={t('stays.title')}
            onPress={() => navigation.navigate('Stays')}
          />
        </Header>
      }
    >
      {filters.length > 1 && (
        <ChipRow style={styles.filters}>
          {filters.map(filter => (
            <Chip
              key={filter.key}
              label={filter.label}
              icon={filter.icon}
              isSelected={filter === selectedFilter}
              onPress={() => setFilterKey(filter.key)}
            />
          ))}
        </ChipRow>
      )}
      {/* The key resets the scroll position when the filter changes. */}
      <DealList
        key={selectedFilter.key}
        resource={resource}
        matchesDeal={selectedFilter.matchesDeal}
        emptyState={
          <EmptyState
            icon="pricetags"
            title={t('deals.emptyTitle')}
            message={t('deals.emptyMessage')}
          >
            <Button
              label={t('deals.browseGuides')}
              onPress={() => navigation.navigate('Guides')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { marginHorizontal: 0, marginBottom: SPACE.xs },
});
