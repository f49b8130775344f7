import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '../../../components/ButtonPair';
import { useAction } from '../../../components/useAction';
import { joinDetails } from '../../../i18n/formatText';
import { getDevice } from '../../../services/runtime';

export const TravelButtons = ({ guide, place }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openDirections] = useAction(() =>
    getDevice().links.openDirections(place),
  );

  const showDriver = () =>
    navigation.navigate('LargeText', {
      title: t('place.showDriver'),
      intro: guide.essentials.driverPhrase,
      text: place.localName ?? place.name,
      detail: place.localAddress ?? place.address,
      translation: joinDetails(
        guide.essentials.driverPhrase && t('place.driverPhrase'),
        place.localName && place.name,
        place.localAddress && place.address,
      ),
    });

  return (
    <ButtonPair
      secondary={{ label: t('place.showDriver'), onPress: showDriver }}
      primary={{
        icon: 'navigate',
        label: t('place.directions'),
        onPress: openDirections,
      }}
    />
  );
};
