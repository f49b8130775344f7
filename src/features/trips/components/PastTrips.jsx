import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_SIZE } from '../../../../common/limits';
import { Column } from '../../../components/Layout';
import { ResourceStateRow } from '../../../components/ResourceStateRow';
import { SectionTitle, TextButton } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { formatMonth } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { usePastTrips } from '../store/usePastTrips';
import { CityRow } from './CityRow';

const INITIAL_ROW_COUNT = 3;

/** The section of another member's profile with her past trips, by month. */
export const PastTrips = ({ memberId }) => {
  const { t } = useTranslation();
  const resource = usePastTrips(memberId);
  const trips = resource.data;
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Column gap="xs">
      <SectionTitle title={t('trips.past')} />
      {!trips && <ResourceStateRow resource={resource} />}
      {trips?.length === 0 && (
        <Text color="muted">{t('trips.noPastTrips')}</Text>
      )}
      {trips?.slice(0, rowCount).map(trip => (
        <CityRow
          key={trip.id}
          city={trip.city}
          subtitle={joinDetails(
            formatMonth(trip.month),
            t(`trips.purposes.${trip.purpose}`),
          )}
        />
      ))}
      {trips?.length > rowCount && (
        <TextButton
          label={t('trips.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
};
