import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverHeader } from '../../../components/CoverHeader';

export const CityToolbar = memo(({ city, section, category, isCollapsed }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (name, params) =>
    navigation.navigate(name, { cityId: city.id, ...params });
  const essentialsAction = {
    icon: 'shield-checkmark-outline',
    label: t('essentials.title'),
    onPress: () => openScreen('Essentials'),
  };
  const mapSelection = section === 'neighborhood' ? {} : { section, category };
  return (
    <CoverHeader
      title={city.name}
      isCollapsed={isCollapsed}
      actions={[
        ...(isCollapsed ? [essentialsAction] : []),
        {
          icon: 'search-outline',
          label: t('city.search', { city: city.name }),
          onPress: () => openScreen('CitySearch'),
        },
        {
          icon: 'map-outline',
          label: t('city.map'),
          onPress: () => openScreen('CityMap', mapSelection),
        },
      ]}
    />
  );
});
