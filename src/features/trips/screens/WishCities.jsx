import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_WISH_CITY_COUNT } from '../../../../common/schemas/trips';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { ResourceState } from '../../../components/ResourceState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useAction } from '../../../components/useAction';
import { CityPicker } from '../../cities/components/CityPicker';
import { WishCityList } from '../components/WishCityList';
import { addWishCity, useWishCities } from '../store/useWishCities';

export const WishCities = () => {
  const { t } = useTranslation();
  const resource = useWishCities();
  const cities = resource.data;
  const isFull = cities?.length >= MAX_WISH_CITY_COUNT;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [addCity, isAdding] = useAction(city => {
    setIsPickerOpen(false);
    return addWishCity(city.id);
  });

  return (
    <Screen
      header={
        <Header
          title={t('wishCities.title')}
          subtitle={
            cities &&
            t('wishCities.count', {
              count: cities.length,
              max: MAX_WISH_CITY_COUNT,
            })
          }
        />
      }
      footer={
        <>
          {isFull && <Notice message={t('wishCities.full')} />}
          <Button
            icon="add"
            label={t('wishCities.add')}
            disabled={isFull}
            isLoading={isAdding}
            requiresConnection
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      }
    >
      <ScrollContent onRefresh={resource.refresh}>
        {cities ? (
          <WishCityList cities={cities} />
        ) : (
          <ResourceState resource={resource} />
        )}
      </ScrollContent>
      {isPickerOpen && (
        <CityPicker
          title={t('wishCities.add')}
          onSelect={addCity}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
};
