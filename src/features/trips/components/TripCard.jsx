import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDays } from '../../../../common/dates';
import { Badge } from '../../../components/Badge';
import { CityCover } from '../../../components/CityCover';
import { Scrim } from '../../../components/Gradient';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { formatDateRange } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { VISIBILITY_ICONS } from '../appearance';
import { TripMenuButton } from './TripMenuButton';

/** One of her upcoming trips, on its city's cover. */
export const TripCard = ({ trip }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city, startDate, endDate, purpose, visibility } = trip;
  return (
    <View style={styles.card}>
      <Touchable onPress={() => navigation.navigate('TripForm', { trip })}>
        <CityCover city={city} style={styles.cover}>
          <Scrim height="65%" />
          <Column gap="xl" style={styles.content}>
            <Badge
              tone="overlay"
              icon={VISIBILITY_ICONS[visibility]}
              label={t(`trips.visibilities.${visibility}.name`)}
            />
            <Column>
              <Text variant="heading" color="white" numberOfLines={1}>
                {city.name}
              </Text>
              <Text color="white">
                {joinDetails(
                  formatDateRange(startDate, endDate),
                  t('trips.dayCount', { count: countDays(startDate, endDate) }),
                  t(`trips.purposes.${purpose}`),
                )}
              </Text>
            </Column>
          </Column>
        </CityCover>
      </Touchable>
      <TripMenuButton
        key={trip.id}
        trip={trip}
        variant="overlay"
        style={styles.menuButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: { marginVertical: SPACE.sm },
  cover: { borderRadius: RADIUS.lg },
  content: {
    minHeight: 184,
    padding: SPACE.lg,
    justifyContent: 'space-between',
  },
  menuButton: { position: 'absolute', top: SPACE.md, right: SPACE.md },
});
