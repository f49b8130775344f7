import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { formatDateRange } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { useNextTrip } from '../../trips/store/useTrips';
import { CityCard } from './CityCard';

export const NextTrip = () => {
  const { t } = useTranslation();
  const trip = useNextTrip();
  if (!trip) return null;

  const { city } = trip;
  const dates = formatDateRange(trip.startDate, trip.endDate);
  return (
    <Column gap="md">
      <SectionTitle title={t('guides.nextTrip')} />
      {city.featured ? (
        <CityCard
          city={city}
          subtitle={joinDetails(city.country, dates)}
          canRemove={false}
        />
      ) : (
        <Notice
          tone="primary"
          icon="airplane-outline"
          message={t('guides.noGuideForTrip', { city: city.name, dates })}
        />
      )}
    </Column>
  );
};
