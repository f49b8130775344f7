import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { CityRow } from './CityRow';

/** One of her own trips, which opens its form. */
export const TripRow = ({ trip, trailing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CityRow
      city={trip.city}
      subtitle={joinDetails(
        formatDateRange(trip.startDate, trip.endDate),
        t(`trips.purposes.${trip.purpose}`),
        t(`trips.visibilities.${trip.visibility}.name`),
      )}
      trailing={trailing}
      onPress={() => navigation.navigate('TripForm', { trip })}
    />
  );
};
