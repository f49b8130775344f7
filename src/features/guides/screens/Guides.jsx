import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { CityGrid } from '../components/CityGrid';
import { NextTrip } from '../components/NextTrip';

export const Guides = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen
      offlineMessage={t('guides.offline')}
      header={
        <Header
          isRoot
          title={t('guides.title')}
          subtitle={t('guides.subtitle')}
        >
          <IconButton
            icon="bookmark-outline"
            label={t('saved.title')}
            onPress={() => navigation.navigate('SavedPlaces')}
          />
        </Header>
      }
    >
      <CityGrid>
        <NextTrip />
      </CityGrid>
    </Screen>
  );
};
