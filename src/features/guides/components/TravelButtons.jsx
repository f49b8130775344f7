import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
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
    <Row gap="md">
      <Button
        variant="outline"
        label={t('place.showDriver')}
        onPress={showDriver}
        style={styles.button}
      />
      <Button
        icon="navigate"
        label={t('place.directions')}
        onPress={openDirections}
        style={styles.button}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: 8 } });
