import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../i18n/formatText';
import { useWishCities } from '../store/useWishCities';
import { THUMBNAIL_SIZE } from './CityRow';

export const WishCitiesRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cities = [] } = useWishCities();
  return (
    <ListRow
      leading={<IconTile icon="heart-outline" size={THUMBNAIL_SIZE} />}
      title={t('wishCities.title')}
      subtitle={
        joinDetails(...cities.map(city => city.name)) || t('wishCities.addHint')
      }
      onPress={() => navigation.navigate('WishCities')}
    />
  );
};
