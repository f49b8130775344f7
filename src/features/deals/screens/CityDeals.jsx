import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { DealList } from '../components/DealList';
import { useDeals } from '../store/useDeals';

export const CityDeals = ({ navigation, route }) => {
  const { t } = useTranslation();
  const resource = useDeals();
  const { city } = route.params;
  return (
    <Screen
      offlineMessage={t('deals.offline')}
      header={
        <Header
          title={t('deals.cityTitle', { city: city.name })}
          subtitle={t('deals.subtitle')}
        />
      }
    >
      <DealList
        resource={resource}
        matchesDeal={deal => deal.cityId === city.id}
        city={city}
        emptyState={
          <EmptyState
            icon="pricetags"
            title={t('deals.cityEmptyTitle', { city: city.name })}
            message={t('deals.emptyMessage')}
          >
            <Button
              label={t('deals.seeAll')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Deals' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};
